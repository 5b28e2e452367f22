import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { STATUS_BY_ERROR_CODE } from '../src/lib/RequestError.js';
import { PHONE, assertError } from './support/apiClient.js';
import { setUpFileDatabase, startStubbedServer } from './support/stubbedServer.js';
import { waitUntil } from './support/waitUntil.js';

const database = await setUpFileDatabase();

function readRepositoryFile(path) {
  return readFile(new URL(`../../${path}`, import.meta.url), 'utf8');
}

test('GET /health responds with 200 when the recognizer is ready', async t => {
  const server = await startStubbedServer(t, database.url);
  await server.getHealth().expect(200, { status: 'ok' });
});

test('GET /health responds with 503 when the recognizer is not ready', async t => {
  const server = await startStubbedServer(t, database.url);
  t.mock.method(server.recognizer, 'isReady', () => false);
  assertError(await server.getHealth(), 503, 'ocr_unavailable');
});

test('responses forbid caching and content sniffing', async t => {
  const server = await startStubbedServer(t, database.url);
  await server
    .getHealth()
    .expect('Cache-Control', 'no-store')
    .expect('X-Content-Type-Options', 'nosniff');
});

test('an unknown route gets a JSON 404', async t => {
  const server = await startStubbedServer(t, database.url);
  assertError(await server.http.get('/account'), 404, 'not_found');
  assertError(await server.http.get('/%E0%A4%A'), 404, 'not_found');
});

test('a request is logged under the id in its error response', async t => {
  const server = await startStubbedServer(t, database.url);
  const { requestId } = (await server.requestCode('123')).body.error;
  const logLine = await waitUntil(() => server.logLines.find(line => line.includes(requestId)));
  const { method, route, status, errorCode } = JSON.parse(logLine);
  assert.deepEqual(
    { method, route, status, errorCode },
    { method: 'POST', route: '/auth/sms/request', status: 400, errorCode: 'invalid_phone' },
  );
});

for (const [description, addBody, expectedMessage] of [
  ['a missing body', request => request, /JSON body is required/],
  ['a form body', request => request.type('form').send({ phone: PHONE }), /JSON body is required/],
  ['malformed JSON', request => request.type('json').send('{"phone":'), /JSON object/],
  ['a missing code', request => request.send({ phone: PHONE }), /code is required/],
  ['a numeric code', request => request.send({ phone: PHONE, code: 1 }), /code must be a string/],
]) {
  test(`${description} gets 400 with the cause`, async t => {
    const server = await startStubbedServer(t, database.url);
    const response = await addBody(server.http.post('/auth/sms/verify'));
    assertError(response, 400, 'invalid_request');
    assert.match(response.body.error.message, expectedMessage);
  });
}

test('an oversized JSON body gets 413', async t => {
  const server = await startStubbedServer(t, database.url);
  assertError(await server.requestCode('0'.repeat(100_000)), 413, 'request_too_large');
});

test("the app's client and docs/server.md list every error code", async () => {
  const clientSource = await readRepositoryFile('src/api/ApiError.js');
  const documentation = await readRepositoryFile('docs/server.md');
  for (const [code, status] of Object.entries(STATUS_BY_ERROR_CODE)) {
    assert.match(clientSource, new RegExp(`'${code}'`));
    assert.match(documentation, new RegExp(`${status} +\\| \`${code}\``));
  }
});
