import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';

import { assertError } from './support/apiClient.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { BLANK_JPEG, createBlankImage } from './support/images.js';
import { STUB_PAYSLIP, setUpFileDatabase, startStubbedServer } from './support/stubbedServer.js';
import { HIGH_LIMITS } from './support/testConfig.js';
import { waitUntil } from './support/waitUntil.js';

const MAX_IMAGE_BYTES = 15 * 1024 * 1024;
const MULTIPART_TYPE = 'multipart/form-data; boundary=boundary';
const PART_HEADER =
  '--boundary\r\nContent-Disposition: form-data; name="image"; filename="payslip.jpg"\r\n\r\n';

const database = await setUpFileDatabase();

function createPaddedJpeg(byteCount) {
  return Buffer.concat([BLANK_JPEG], byteCount);
}

/** Sends the headers and the start of an image part, and leaves the request open. */
async function startUpload(server, headers) {
  const request = createRequest(`${server.url}/ocr/payslip`, {
    method: 'POST',
    headers: { 'Content-Type': MULTIPART_TYPE, Expect: '100-continue', ...headers },
  });
  // Destroying an unanswered request emits ECONNRESET.
  request.on('error', () => {});
  await once(request, 'continue');
  request.write(PART_HEADER);
  return request;
}

for (const format of ['jpeg', 'png', 'webp']) {
  test(`a ${format} image is recognized, whatever its name and declared type`, async t => {
    const server = await startStubbedServer(t, database.url);
    const image = await createBlankImage({ format });
    await server.http
      .post('/ocr/payslip')
      .attach('image', image, { filename: 'notes.txt', contentType: 'text/plain' })
      .expect(200, STUB_PAYSLIP);
    assert.deepEqual(server.recognizer.receivedImages, [image]);
  });
}

const UNSUPPORTED_FILES = {
  'an empty file': Buffer.alloc(0),
  'a PDF': Buffer.from('%PDF-1.7\n'),
  'an SVG': Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  'a GIF': Buffer.from('R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7', 'base64'),
  'a JPEG truncated in its header': BLANK_JPEG.subarray(0, 20),
};

for (const [description, file] of Object.entries(UNSUPPORTED_FILES)) {
  test(`${description} named payslip.jpg gets 415`, async t => {
    const server = await startStubbedServer(t, database.url);
    assertError(await server.scanImage(file), 415, 'unsupported_image');
    assert.deepEqual(server.recognizer.receivedImages, []);
  });
}

test('the size limit is exactly 15 MB', async t => {
  const server = await startStubbedServer(t, database.url);
  await server.scanImage(createPaddedJpeg(MAX_IMAGE_BYTES)).expect(200);
  assertError(
    await server.scanImage(createPaddedJpeg(MAX_IMAGE_BYTES + 1)),
    413,
    'image_too_large',
  );
});

test('a client that sends all of a 30 MB upload receives the 413', async t => {
  const server = await startStubbedServer(t, database.url);
  assertError(
    await server.scanImage(createPaddedJpeg(2 * MAX_IMAGE_BYTES)),
    413,
    'image_too_large',
  );
});

test('an excessive Content-Length gets 413 before the body is sent', async t => {
  const server = await startStubbedServer(t, database.url);
  const upload = await startUpload(server, { 'Content-Length': 2 * MAX_IMAGE_BYTES });
  const [response] = await once(upload, 'response');
  const body = await json(response);
  upload.destroy();
  assert.equal(body.error.code, 'image_too_large');
});

test('a chunked upload over 15 MB gets 413', async t => {
  const server = await startStubbedServer(t, database.url);
  const upload = await startUpload(server);
  upload.write(createPaddedJpeg(MAX_IMAGE_BYTES + 1));
  upload.end('\r\n--boundary--\r\n');
  const [response] = await once(upload, 'response');
  assert.equal((await json(response)).error.code, 'image_too_large');
});

test('the pixel limit is exactly 50 megapixels', async t => {
  const server = await startStubbedServer(t, database.url);
  const largestImage = await createBlankImage({ format: 'png', width: 10_000, height: 5000 });
  const oversizedImage = await createBlankImage({ format: 'png', width: 10_000, height: 5001 });
  await server.scanImage(largestImage).expect(200);
  assertError(await server.scanImage(oversizedImage), 413, 'image_too_large');
});

const BODIES_WITHOUT_IMAGE = {
  'no body': request => request,
  'a JSON body': request => request.send({ image: 'abc' }),
  'a raw image body': request => request.type('image/jpeg').send(BLANK_JPEG),
  'a text field named image': request => request.field('image', 'abc'),
  'a file part with another name': request => request.attach('photo', BLANK_JPEG, 'payslip.jpg'),
};

for (const [description, addBody] of Object.entries(BODIES_WITHOUT_IMAGE)) {
  test(`a request with ${description} gets 400`, async t => {
    const server = await startStubbedServer(t, database.url);
    assertError(await addBody(server.http.post('/ocr/payslip')), 400, 'missing_image');
  });
}

test('a second image part gets 400', async t => {
  const server = await startStubbedServer(t, database.url);
  const response = await server.scanImage(BLANK_JPEG).attach('image', BLANK_JPEG, 'second.jpg');
  assertError(response, 400, 'invalid_request');
});

test('a multipart body without its closing boundary gets 400', async t => {
  const server = await startStubbedServer(t, database.url);
  const response = await server.http.post('/ocr/payslip').type(MULTIPART_TYPE).send(PART_HEADER);
  assertError(response, 400, 'invalid_request');
});

for (const [recognizerCode, expectedStatus, expectedCode, expectedRetryAfter] of [
  ['queue_full', 503, 'ocr_busy', '5'],
  ['undecodable_image', 415, 'unsupported_image'],
  ['timeout', 503, 'ocr_unavailable'],
  ['worker_crashed', 503, 'ocr_unavailable'],
]) {
  test(`the recognizer error ${recognizerCode} becomes ${expectedCode}`, async t => {
    const server = await startStubbedServer(t, database.url);
    t.mock.method(server.recognizer, 'recognize', async () => {
      throw Object.assign(new Error('Recognition failed'), { code: recognizerCode });
    });
    const response = await server.scanImage(BLANK_JPEG);
    assertError(response, expectedStatus, expectedCode);
    assert.equal(response.headers['retry-after'], expectedRetryAfter);
  });
}

test('an upload beyond the concurrency limit gets 503 until another one ends', async t => {
  const config = { ...HIGH_LIMITS, maxConcurrentUploads: 1 };
  const server = await startStubbedServer(t, database.url, { config });
  const uploads = [await startUpload(server)];
  const firstResponse = once(uploads[0], 'response');
  uploads.push(await startUpload(server));

  const [refusal] = await Promise.race([firstResponse, once(uploads[1], 'response')]);
  const body = await json(refusal);
  uploads.forEach(upload => upload.destroy());

  assert.equal(body.error.code, 'ocr_busy');
  await waitUntil(async () => (await server.scanImage(BLANK_JPEG)).ok);
});

test('an upload aborted during the quota check does not stay counted as active', async t => {
  const proxy = await startDatabaseProxy(database.url, 'hung');
  t.after(proxy.close);
  const config = { maxConcurrentUploads: 1, scanCounterTimeoutMs: 200 };
  const server = await startStubbedServer(t, proxy.url, { config });
  (await startUpload(server)).destroy();
  await server.scanImage(BLANK_JPEG).expect(200);
});
