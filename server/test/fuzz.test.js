import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { PHONE, assertError } from './support/apiClient.js';
import { BLANK_JPEG, createBlankImage } from './support/images.js';
import { setUpFileDatabase, startStubbedServer } from './support/stubbedServer.js';
import { HIGH_LIMITS } from './support/testConfig.js';

const database = await setUpFileDatabase();

const bytesArbitrary = fc.uint8Array({ maxLength: 200 }).map(bytes => Buffer.from(bytes));
const fieldArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'0123456789０９+-() ;#,x'), maxLength: 20 }),
);

function checkProperty(arbitrary, assertResult) {
  return fc.assert(fc.asyncProperty(arbitrary, assertResult), { seed: 1, numRuns: 100 });
}

function startUnlimitedServer(t) {
  return startStubbedServer(t, database.url, {
    config: HIGH_LIMITS,
    environment: { TRUST_PROXY: '1' },
  });
}

function assertRefusal(response) {
  assert.ok(response.clientError, `Expected 4xx; got ${response.status} ${response.text}`);
  assertError(response, response.status, response.body.error?.code);
}

function assertSuccessOrRefusal(response) {
  if (!response.ok) {
    assertRefusal(response);
  }
}

/** Generates copies of `original` with one range replaced by arbitrary bytes. */
function createMutationArbitrary(original) {
  return fc
    .tuple(fc.nat(original.length), fc.nat(40), bytesArbitrary)
    .map(([offset, removedCount, inserted]) =>
      Buffer.concat([
        original.subarray(0, offset),
        inserted,
        original.subarray(offset + removedCount),
      ]),
    );
}

for (const path of ['/auth/sms/request', '/auth/sms/verify', '/ocr/payslip']) {
  test(`POST ${path} refuses arbitrary bytes under any Content-Type`, async t => {
    const server = await startUnlimitedServer(t);
    const headersArbitrary = fc.record({
      'Content-Type': fc.constantFrom(
        'application/json',
        'application/json; charset=shift_jis',
        'multipart/form-data',
        'multipart/form-data; boundary=x',
        'multipart/mixed; boundary=x',
        ';;=',
      ),
      'Content-Encoding': fc.constantFrom('identity', 'gzip'),
    });
    await checkProperty(fc.tuple(headersArbitrary, bytesArbitrary), async ([headers, body]) => {
      const request = server.http
        .post(path)
        .set(headers)
        .serialize(bytes => bytes);
      assertRefusal(await request.send(body));
    });
  });
}

test('POST /auth/sms/request sends only to Japanese mobile numbers', async t => {
  const server = await startUnlimitedServer(t);
  const phoneArbitrary = fc.oneof(
    fieldArbitrary,
    fc.stringMatching(/^(0|\+81|\+44)[5-9]0\d{7,9}$/),
  );
  await checkProperty(phoneArbitrary, async phone => {
    assertSuccessOrRefusal(await server.requestCode(phone));
  });
  assert.notEqual(server.smsSender.sentMessages.length, 0);
  server.smsSender.sentMessages.forEach(({ to }) => assert.match(to, /^\+81[6-9]0\d{8}$/));
});

test('POST /auth/sms/request reads a number with any separators and digit widths', async t => {
  const server = await startUnlimitedServer(t);
  const separatorArbitrary = fc.constantFrom('', ' ', '-', '\u3000', '－', 'ー', 'ｰ', '−', '‐');
  const characterArbitraries = [...'09012345678'].flatMap(digit => [
    fc.constantFrom(digit, '０１２３４５６７８９'[digit]),
    separatorArbitrary,
  ]);
  await checkProperty(fc.tuple(...characterArbitraries), async characters => {
    await server.requestCode(characters.join('')).expect(200);
    assert.equal(server.smsSender.sentMessages.at(-1).to, '+819012345678');
  });
});

test('POST /auth/sms/request succeeds with arbitrary language and address headers', async t => {
  const server = await startUnlimitedServer(t);
  const headersArbitrary = fc.record({
    'Accept-Language': fc.string(),
    'X-Forwarded-For': fc.oneof(fc.string(), fc.ipV4Extended(), fc.ipV6()),
  });
  await checkProperty(headersArbitrary, async headers => {
    await server.requestCode().set(headers).expect(200);
  });
});

test('POST /auth/sms/verify refuses arbitrary fields while a code is active', async t => {
  const server = await startUnlimitedServer(t);
  await server.receiveCode();
  const bodyArbitrary = fc.record({
    phone: fc.oneof(fc.constant(PHONE), fieldArbitrary),
    code: fieldArbitrary,
  });
  await checkProperty(bodyArbitrary, async ({ phone, code }) => {
    assertRefusal(await server.verifyCode(code, phone));
  });
});

test('DELETE /account refuses arbitrary and mutated tokens', async t => {
  const server = await startUnlimitedServer(t);
  const { uid, token } = await server.verifyPhone();
  const mutatedTokenArbitrary = fc
    .tuple(fc.nat(token.length - 1), fc.string({ maxLength: 1 }))
    .map(([index, replacement]) => token.slice(0, index) + replacement + token.slice(index + 1))
    .filter(mutatedToken => mutatedToken !== token);
  await checkProperty(fc.oneof(fc.string(), mutatedTokenArbitrary), async forgedToken => {
    assertError(await server.deleteAccount(forgedToken), 401, 'invalid_token');
  });
  assert.deepEqual(await database.query('SELECT uid FROM accounts'), [{ uid }]);
});

test('POST /ocr/payslip has no server error for mutated images', async t => {
  const server = await startUnlimitedServer(t);
  const images = await Promise.all(
    ['jpeg', 'png', 'webp'].map(format => createBlankImage({ format })),
  );
  await checkProperty(fc.oneof(...images.map(createMutationArbitrary)), async image => {
    assertSuccessOrRefusal(await server.scanImage(image));
  });
});

test('POST /ocr/payslip has no server error for mutated multipart bodies', async t => {
  const server = await startUnlimitedServer(t);
  const validBody = Buffer.concat([
    Buffer.from('--x\r\nContent-Disposition: form-data; name="note"\r\n\r\ntext\r\n'),
    Buffer.from('--x\r\nContent-Disposition: form-data; name="image"; filename="a.jpg"\r\n\r\n'),
    BLANK_JPEG,
    Buffer.from('\r\n--x--\r\n'),
  ]);
  await checkProperty(createMutationArbitrary(validBody), async body => {
    const request = server.http.post('/ocr/payslip').type('multipart/form-data; boundary=x');
    assertSuccessOrRefusal(await request.send(body));
  });
});
