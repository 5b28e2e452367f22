import assert from 'node:assert/strict';
import { test } from 'node:test';

import jwt from 'jsonwebtoken';

import { DAY_SECONDS, MINUTE_SECONDS } from '../src/services/rateLimits.js';
import { createSessionTokens } from '../src/services/sessionTokens.js';
import { OTHER_PHONE, assertError, countOutcomes, sendConcurrently } from './support/apiClient.js';
import { setUpFileDatabase, startStubbedServer } from './support/stubbedServer.js';

const database = await setUpFileDatabase();

test('deletion leaves only the counters by address and by day', async t => {
  const server = await startStubbedServer(t, database.url);
  const { token } = await server.verifyPhone();
  await database.advanceTime(MINUTE_SECONDS);
  await server.receiveCode();

  await server.deleteAccount(token).expect(204, '');

  const rows = await database.dumpRows();
  assert.equal(rows.length, 2);
  assert.match(rows[0], /^rate_limit_counters \(sms-address-hour:[\w-]+,2,/);
  assert.match(rows[1], /^rate_limit_counters \(sms-total-day,2,/);
});

test("deletion leaves another account and that number's counters", async t => {
  const server = await startStubbedServer(t, database.url);
  const otherSession = await server.verifyPhone(OTHER_PHONE);
  await server.deleteAccount((await server.verifyPhone()).token).expect(204);
  assert.deepEqual(await database.query('SELECT uid FROM accounts'), [{ uid: otherSession.uid }]);
  await server.requestCode(OTHER_PHONE).expect(429);
});

test('a repeated deletion succeeds, as after a lost response', async t => {
  const server = await startStubbedServer(t, database.url);
  const { token } = await server.verifyPhone();
  await server.deleteAccount(token).expect(204);
  await server.deleteAccount(token).expect(204);
});

test('concurrent deletions on two servers all succeed', async t => {
  const servers = [
    await startStubbedServer(t, database.url),
    await startStubbedServer(t, database.url),
  ];
  const { token } = await servers[0].verifyPhone();
  const responses = await sendConcurrently(6, index => servers[index % 2].deleteAccount(token));
  assert.deepEqual(countOutcomes(responses), { ok: 6 });
});

test('a number has a new uid after a deletion', async t => {
  const server = await startStubbedServer(t, database.url);
  const deletedSession = await server.verifyPhone();
  await server.deleteAccount(deletedSession.token);
  assert.notEqual((await server.verifyPhone()).uid, deletedSession.uid);
});

test("a deleted account's token does not delete the number's new account", async t => {
  const server = await startStubbedServer(t, database.url);
  const { token } = await server.verifyPhone();
  await server.deleteAccount(token);
  await server.verifyPhone();
  const rowsBefore = await database.dumpRows();
  await server.deleteAccount(token).expect(204);
  assert.deepEqual(await database.dumpRows(), rowsBefore);
});

test('after a lost token, verifying again gives a token that deletes the account', async t => {
  const server = await startStubbedServer(t, database.url);
  await server.verifyPhone();
  await database.advanceTime(MINUTE_SECONDS);
  await server.deleteAccount((await server.verifyPhone()).token).expect(204);
  assert.deepEqual(await database.query('SELECT uid FROM accounts'), []);
});

test('a token is valid after ten years and a later verification', async t => {
  const server = await startStubbedServer(t, database.url);
  const { token } = await server.verifyPhone();
  const futureTime = Date.now() + 3650 * DAY_SECONDS * 1000;
  t.mock.method(Date, 'now', () => futureTime);
  await server.verifyPhone();
  await server.deleteAccount(token).expect(204);
  assert.deepEqual(await database.query('SELECT uid FROM accounts'), []);
});

const TOKEN_FORGERIES = {
  'an empty token': () => '',
  'the uid': ({ uid }) => uid,
  'an unsigned token': ({ uid }) => jwt.sign({ sub: uid }, null, { algorithm: 'none' }),
  'a token signed with another secret': ({ uid }) => createSessionTokens('other').signToken(uid),
  'a truncated token': ({ token }) => token.slice(0, -1),
  'a token with a changed payload': ({ uid, token }) =>
    token.replace(/\..+\./, `.${Buffer.from(JSON.stringify({ sub: uid })).toString('base64url')}.`),
};

for (const [description, forgeToken] of Object.entries(TOKEN_FORGERIES)) {
  test(`${description} gets 401 and deletes nothing`, async t => {
    const server = await startStubbedServer(t, database.url);
    const session = await server.verifyPhone();
    assertError(await server.deleteAccount(forgeToken(session)), 401, 'invalid_token');
    assert.deepEqual(await database.query('SELECT uid FROM accounts'), [{ uid: session.uid }]);
  });
}

test('a request without Authorization gets 401 with a Bearer challenge', async t => {
  const server = await startStubbedServer(t, database.url);
  const response = await server.http.delete('/account').expect('WWW-Authenticate', 'Bearer');
  assertError(response, 401, 'invalid_token');
});
