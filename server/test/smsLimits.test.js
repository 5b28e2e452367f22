import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY_SECONDS, HOUR_SECONDS, MINUTE_SECONDS } from '../src/services/rateLimits.js';
import {
  OTHER_PHONE,
  assertError,
  assertRateLimited,
  countOutcomes,
  createPhone,
  createWrongCode,
  sendConcurrently,
} from './support/apiClient.js';
import { setUpFileDatabase, startStubbedServer } from './support/stubbedServer.js';

const database = await setUpFileDatabase();

async function requestCodeWithFailingGateway(t, server) {
  const sendMessage = t.mock.method(server.smsSender, 'sendMessage', async () => {
    throw new Error('Gateway is down');
  });
  assertError(await server.requestCode(), 503, 'sms_unavailable');
  sendMessage.mock.restore();
}

async function receiveFiveCodes(server) {
  for (let count = 0; count < 5; count += 1) {
    await database.advanceTime(MINUTE_SECONDS);
    await server.receiveCode();
  }
}

test('a number gets one message a minute, however it is typed', async t => {
  const server = await startStubbedServer(t, database.url);
  await server.requestCode('090-1234-5678').expect(200);
  assertRateLimited(await server.requestCode('+81 90 1234 5678'), MINUTE_SECONDS);
  assert.equal(server.smsSender.sentMessages.length, 1);
});

test('a request succeeds once Retry-After has passed', async t => {
  const server = await startStubbedServer(t, database.url);
  await server.receiveCode();
  const refusal = await server.requestCode().expect(429);
  await database.advanceTime(Number(refusal.headers['retry-after']));
  await server.requestCode().expect(200);
});

test('concurrent requests for one number on two servers send one message', async t => {
  const servers = [
    await startStubbedServer(t, database.url),
    await startStubbedServer(t, database.url),
  ];
  const responses = await sendConcurrently(8, index => servers[index % 2].requestCode());
  assert.deepEqual(countOutcomes(responses), { ok: 1, rate_limited: 7 });
});

test('a number gets five messages a day', async t => {
  const server = await startStubbedServer(t, database.url);
  await receiveFiveCodes(server);
  await database.advanceTime(HOUR_SECONDS);
  assertRateLimited(await server.requestCode(), DAY_SECONDS);
  await database.advanceTime(DAY_SECONDS);
  await server.requestCode().expect(200);
});

test('Retry-After is the longest wait of the exceeded limits', async t => {
  const server = await startStubbedServer(t, database.url);
  await receiveFiveCodes(server);
  assertRateLimited(await server.requestCode(), DAY_SECONDS);
});

test('an address requests twenty messages an hour', async t => {
  const server = await startStubbedServer(t, database.url, { environment: { TRUST_PROXY: '1' } });
  const responses = await sendConcurrently(22, index => server.requestCode(createPhone(index)));
  assert.deepEqual(countOutcomes(responses), { ok: 20, rate_limited: 2 });
  assertRateLimited(await server.requestCode(), HOUR_SECONDS);
  await server.requestCode().set('X-Forwarded-For', '203.0.113.1').expect(200);
});

test('SMS_DAILY_CAP limits messages across all numbers and addresses', async t => {
  const environment = { SMS_DAILY_CAP: '3', TRUST_PROXY: '1' };
  const server = await startStubbedServer(t, database.url, { environment });
  const responses = await sendConcurrently(5, index =>
    server.requestCode(createPhone(index)).set('X-Forwarded-For', `203.0.113.${index}`),
  );
  assert.deepEqual(countOutcomes(responses), { ok: 3, rate_limited: 2 });
  assertRateLimited(await server.requestCode(), DAY_SECONDS);
});

test('a refused request changes no counter and no code', async t => {
  const server = await startStubbedServer(t, database.url);
  await server.receiveCode();
  const rowsBefore = await database.dumpRows();
  await server.requestCode().expect(429);
  assert.deepEqual(await database.dumpRows(), rowsBefore);
});

test('a failed send refunds every counter', async t => {
  const server = await startStubbedServer(t, database.url);
  await server.receiveCode(OTHER_PHONE);
  const rowsBefore = await database.dumpRows();
  await requestCodeWithFailingGateway(t, server);
  assert.deepEqual(await database.dumpRows(), rowsBefore);
});

test('a number can be verified right after six failed sends', async t => {
  const server = await startStubbedServer(t, database.url);
  for (let count = 0; count < 6; count += 1) {
    await requestCodeWithFailingGateway(t, server);
  }
  await server.verifyCode(await server.receiveCode()).expect(200);
});

test('a failed resend leaves the previous code valid', async t => {
  const server = await startStubbedServer(t, database.url);
  const code = await server.receiveCode();
  await database.advanceTime(MINUTE_SECONDS);
  await requestCodeWithFailingGateway(t, server);
  await server.verifyCode(code).expect(200);
});

test('a failed resend grants no new attempts', async t => {
  const server = await startStubbedServer(t, database.url);
  const code = await server.receiveCode();
  await sendConcurrently(5, () => server.verifyCode(createWrongCode(code)));
  await database.advanceTime(MINUTE_SECONDS);
  await requestCodeWithFailingGateway(t, server);
  assertError(await server.verifyCode(code), 400, 'code_expired');
});
