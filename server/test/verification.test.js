import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  OTHER_PHONE,
  PHONE,
  assertError,
  countOutcomes,
  createPhone,
  createWrongCode,
  sendConcurrently,
} from './support/apiClient.js';
import { BLANK_JPEG } from './support/images.js';
import { setUpFileDatabase, startStubbedServer } from './support/stubbedServer.js';
import { HIGH_LIMITS } from './support/testConfig.js';

const database = await setUpFileDatabase();

function startUnlimitedServer(t, options) {
  return startStubbedServer(t, database.url, { config: HIGH_LIMITS, ...options });
}

test('a request sends one message to the E.164 number and does not return the code', async t => {
  const server = await startUnlimitedServer(t);
  const response = await server.requestCode().expect(200);
  assert.deepEqual(response.body, { expiresInSeconds: 300, resendAfterSeconds: 60 });
  assert.deepEqual(
    server.smsSender.sentMessages.map(message => message.to),
    ['+819012345678'],
  );
});

test('codes are six random digits', async t => {
  const server = await startUnlimitedServer(t);
  await sendConcurrently(30, index => server.requestCode(createPhone(index)));
  const codes = server.smsSender.sentMessages.map(message => message.text.match(/\d{2,}/g).join());
  codes.forEach(code => assert.match(code, /^\d{6}$/));
  assert.ok(new Set(codes).size >= 28);
});

test('the right code returns a uid and a token', async t => {
  const server = await startUnlimitedServer(t);
  const session = await server.verifyPhone();
  assert.deepEqual(Object.keys(session), ['uid', 'token']);
  assert.match(session.uid, /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f-]{21}$/);
});

test('every way of typing one number gives one uid', async t => {
  const server = await startUnlimitedServer(t);
  const { uid } = await server.verifyPhone('090-1234-5678');
  for (const phone of [
    '+81 90 1234 5678',
    '０９０－１２３４－５６７８',
    '０９０ー１２３４ー５６７８',
    '＋８１\u3000９０\u3000１２３４\u3000５６７８',
    ' 09012345678\n',
    '(090) 1234.5678',
    '+81 (0)90-1234-5678',
    '\u202a+81 90\u20111234\u20115678\u202c',
  ]) {
    assert.equal((await server.verifyPhone(phone)).uid, uid, phone);
  }
});

test('different numbers have different uids', async t => {
  const server = await startUnlimitedServer(t);
  assert.notEqual((await server.verifyPhone()).uid, (await server.verifyPhone(OTHER_PHONE)).uid);
});

test('a code is accepted with full-width digits, spaces and a hyphen', async t => {
  const server = await startUnlimitedServer(t);
  const code = (await server.receiveCode()).replace(/\d/g, digit => '０１２３４５６７８９'[digit]);
  await server.verifyCode(` ${code.slice(0, 3)}-${code.slice(3)} `).expect(200);
});

test('a wrong code has its own error code', async t => {
  const server = await startUnlimitedServer(t);
  const code = await server.receiveCode();
  assertError(await server.verifyCode(createWrongCode(code)), 400, 'wrong_code');
});

test('a code does not verify another number', async t => {
  const server = await startUnlimitedServer(t);
  const code = await server.receiveCode();
  assertError(await server.verifyCode(code, OTHER_PHONE), 400, 'code_expired');
});

test('a code is valid after four and a half minutes', async t => {
  const server = await startUnlimitedServer(t);
  const code = await server.receiveCode();
  await database.advanceTime(270);
  await server.verifyCode(code).expect(200);
});

test('a code expires after five minutes', async t => {
  const server = await startUnlimitedServer(t);
  const code = await server.receiveCode();
  await database.advanceTime(300);
  assertError(await server.verifyCode(code), 400, 'code_expired');
});

test('the right code is accepted on the fifth attempt', async t => {
  const server = await startUnlimitedServer(t);
  const code = await server.receiveCode();
  await sendConcurrently(4, () => server.verifyCode(createWrongCode(code)));
  await server.verifyCode(code).expect(200);
});

test('the right code is refused on the sixth attempt', async t => {
  const server = await startUnlimitedServer(t);
  const code = await server.receiveCode();
  await sendConcurrently(5, () => server.verifyCode(createWrongCode(code)));
  assertError(await server.verifyCode(code), 400, 'code_expired');
});

test('two servers compare only five of many concurrent attempts', async t => {
  const servers = [await startUnlimitedServer(t), await startUnlimitedServer(t)];
  const wrongCode = createWrongCode(await servers[0].receiveCode());
  const responses = await sendConcurrently(16, index => servers[index % 2].verifyCode(wrongCode));
  assert.deepEqual(countOutcomes(responses), { wrong_code: 5, code_expired: 11 });
});

test('a code sent concurrently to two servers is accepted once', async t => {
  const servers = [await startUnlimitedServer(t), await startUnlimitedServer(t)];
  const code = await servers[0].receiveCode();
  const responses = await sendConcurrently(6, index => servers[index % 2].verifyCode(code));
  assert.deepEqual(countOutcomes(responses), { ok: 1, code_expired: 5 });
});

test('a new code replaces the previous one', async t => {
  const server = await startUnlimitedServer(t);
  const previousCode = await server.receiveCode();
  await server.receiveCode();
  assertError(await server.verifyCode(previousCode), 400, 'wrong_code');
});

test('a new code has five new attempts', async t => {
  const server = await startUnlimitedServer(t);
  const wrongCode = createWrongCode(await server.receiveCode());
  await sendConcurrently(5, () => server.verifyCode(wrongCode));
  await server.verifyCode(await server.receiveCode()).expect(200);
});

test('a malformed code is refused without using an attempt', async t => {
  const server = await startUnlimitedServer(t);
  const code = await server.receiveCode();
  for (const malformedCode of ['', '12345', '1234567', 'abcdef', "' OR 1=1 --"]) {
    assertError(await server.verifyCode(malformedCode), 400, 'malformed_code');
  }
  await server.verifyCode(code).expect(200);
});

for (const [description, phone] of [
  ['an empty string', ''],
  ['a number that is too short', '090-1234'],
  ['a landline', '03-1234-5678'],
  ['a premium-rate number', '0990-123-456'],
  ['a number with an extension', `${PHONE} ext. 9`],
  ['a number followed by SQL', `${PHONE}'; DROP TABLE accounts; --`],
]) {
  test(`${description} is an invalid phone`, async t => {
    const server = await startUnlimitedServer(t);
    assertError(await server.requestCode(phone), 400, 'invalid_phone');
  });
}

test('a number outside Japan is refused by default', async t => {
  const server = await startUnlimitedServer(t);
  assertError(await server.requestCode('+1 201 555 0123'), 400, 'unsupported_country');
  assert.deepEqual(server.smsSender.sentMessages, []);
});

test('SMS_COUNTRIES allows each country and reads national numbers as the first', async t => {
  const server = await startUnlimitedServer(t, { environment: { SMS_COUNTRIES: 'us, jp' } });
  await server.requestCode('(201) 555-0123');
  await server.requestCode('+81 90 1234 5678');
  assert.deepEqual(
    server.smsSender.sentMessages.map(message => message.to),
    ['+12015550123', '+819012345678'],
  );
});

const JAPANESE_TEXT = /^(?=.{1,70}$)売り稽古の認証コード: \d{6}\n/s;
const ENGLISH_TEXT = /^(?=[ -~]{1,160}$)Your Urigeiko verification code is \d{6}\./;

for (const [acceptLanguage, expectedText] of [
  ['ja', JAPANESE_TEXT],
  ['en;q=0.5, ja-JP', JAPANESE_TEXT],
  ['*', JAPANESE_TEXT],
  ['en-US,en;q=0.9,ja;q=0.8', ENGLISH_TEXT],
  ['fr', ENGLISH_TEXT],
]) {
  test(`Accept-Language "${acceptLanguage}" selects a one-segment message`, async t => {
    const server = await startUnlimitedServer(t);
    await server.requestCode().set('Accept-Language', acceptLanguage);
    assert.match(server.smsSender.sentMessages[0].text, expectedText);
  });
}

test('without an SMS gateway a request gets 503 and scanning works', async t => {
  const server = await startUnlimitedServer(t, { smsSender: null });
  assertError(await server.requestCode(), 503, 'sms_unavailable');
  await server.scanImage(BLANK_JPEG).expect(200);
});
