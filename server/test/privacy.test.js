import assert from 'node:assert/strict';
import { test } from 'node:test';

import pg from 'pg';

import { DAY_SECONDS } from '../src/services/rateLimits.js';
import { OTHER_PHONE, PHONE, assertError } from './support/apiClient.js';
import { BLANK_JPEG } from './support/images.js';
import { STUB_PAYSLIP, setUpFileDatabase, startStubbedServer } from './support/stubbedServer.js';
import { waitUntil } from './support/waitUntil.js';

const CLIENT_ADDRESS = '203.0.113.77';
const IMAGE_MARKER = 'confidential-image-bytes';
const PRIVATE_VALUES = [PHONE, '9012345678', CLIENT_ADDRESS, IMAGE_MARKER, STUB_PAYSLIP.takeHome];

const database = await setUpFileDatabase();

function assertNoPrivateValue(lines, ...extraValues) {
  assert.notEqual(lines.length, 0);
  // A UUID or a millisecond timestamp can contain any six digits by chance.
  const text = lines.join('\n').replace(/[0-9a-f-]{36}|\b1\d{12}\b/g, '');
  for (const value of [...PRIVATE_VALUES, ...extraValues]) {
    assert.ok(!text.includes(value), `Found ${value} in:\n${text}`);
  }
}

async function sendPrivateValues(t) {
  const server = await startStubbedServer(t, database.url, { environment: { TRUST_PROXY: '1' } });
  const image = Buffer.concat([BLANK_JPEG, Buffer.from(IMAGE_MARKER)]);
  await server.scanImage(image).set('X-Forwarded-For', CLIENT_ADDRESS).expect(200);
  const { token } = await server.verifyPhone();
  await database.advanceTime(60);
  await server.requestCode().set('X-Forwarded-For', CLIENT_ADDRESS).expect(200);
  return { server, token, codes: server.smsSender.sentMessages.map(message => message.code) };
}

test('the database holds no phone number, code, token, address, image or figure', async t => {
  const { token, codes } = await sendPrivateValues(t);
  assertNoPrivateValue(await database.dumpRows(), token, ...codes);
});

test('no SQL statement or parameter holds a private value', async t => {
  const query = t.mock.method(pg.Client.prototype, 'query');
  const { server, token, codes } = await sendPrivateValues(t);
  await server.deleteAccount(token).expect(204);
  const statements = query.mock.calls.map(call => JSON.stringify(call.arguments));
  assert.match(statements.join(), /INSERT INTO \W*accounts/);
  assertNoPrivateValue(statements, token, ...codes);
});

test('the log of successful requests holds no private value', async t => {
  const { server, token, codes } = await sendPrivateValues(t);
  await server.deleteAccount(token).expect(204);
  assertNoPrivateValue(server.logLines, token, ...codes);
});

test('refused requests are neither logged nor echoed with their content', async t => {
  const server = await startStubbedServer(t, database.url);
  const responses = await Promise.all([
    server.http.get(`/${PHONE}?phone=${PHONE}`).set('X-Request-Id', PHONE).set('User-Agent', PHONE),
    server.http.post('/auth/sms/request').type('json').send(`{"phone": x${PHONE}}`),
    server.http.post('/auth/sms/verify').send({ [PHONE]: PHONE, phone: [PHONE] }),
    server.http.post('/ocr/payslip').attach(PHONE, BLANK_JPEG, `${PHONE}.jpg`),
    server.deleteAccount(PHONE),
  ]);
  assertNoPrivateValue([...server.logLines, ...responses.map(response => response.text)]);
});

test('an SMS sender error that quotes the message is logged without it', async t => {
  const server = await startStubbedServer(t, database.url);
  t.mock.method(server.smsSender, 'sendMessage', async ({ to, text }) => {
    throw new Error(`Cannot send "${text}" to ${to}`);
  });
  await server.requestCode().expect(503);
  assert.match(server.logLines.join(), /SMS delivery failed/);
  assertNoPrivateValue(server.logLines, '認証コード');
});

test('an unexpected error is logged with its call sites and without its message', async t => {
  const server = await startStubbedServer(t, database.url);
  t.mock.method(server.recognizer, 'recognize', async () => {
    throw new TypeError(`Cannot parse the amount\n    at ${STUB_PAYSLIP.takeHome}`);
  });
  const response = await server.scanImage(BLANK_JPEG);
  assertError(response, 500, 'internal_error');
  assert.match(server.logLines.join(), /"errorName":"TypeError".*privacy\.test\.js/);
  assertNoPrivateValue([...server.logLines, response.text]);
});

test('the stored phone hash depends on APP_SECRET', async t => {
  for (const appSecret of ['a'.repeat(32), 'b'.repeat(32)]) {
    const environment = { APP_SECRET: appSecret };
    await (await startStubbedServer(t, database.url, { environment })).verifyPhone();
  }
  assert.equal((await database.query('SELECT DISTINCT phone_hash FROM accounts')).length, 2);
});

test('the cleanup deletes expired codes and counters and keeps the other rows', async t => {
  const server = await startStubbedServer(t, database.url, { config: { cleanupIntervalMs: 50 } });
  await server.scanImage(BLANK_JPEG);
  await server.verifyPhone(OTHER_PHONE);
  await server.receiveCode();

  await database.advanceTime(DAY_SECONDS / 2);
  await waitUntil(async () => (await database.dumpRows()).length === 4);

  const [accountRow, ...counterRows] = await database.dumpRows();
  assert.match(accountRow, /^accounts /);
  counterRows.forEach(row => assert.match(row, /sms-(number|total)-day/));
});
