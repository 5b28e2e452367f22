import assert from 'node:assert/strict';
import { test } from 'node:test';

import pg from 'pg';

import { HOUR_SECONDS } from '../src/services/rateLimits.js';
import { assertError, assertRateLimited } from './support/apiClient.js';
import { createTestDatabase } from './support/database.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { BLANK_JPEG } from './support/images.js';
import { setUpFileDatabase, startStubbedServer } from './support/stubbedServer.js';
import { waitUntil } from './support/waitUntil.js';

const SERVER_CONNECTIONS_SQL = `
  FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'urigeiko'`;

const database = await setUpFileDatabase();

function terminateServerConnections() {
  return database.query(`SELECT pg_terminate_backend(pid, 10000) ${SERVER_CONNECTIONS_SQL}`);
}

/** Starts a server whose database is unreachable and has never been migrated. */
async function startWithDatabaseDown(t, options) {
  const emptyDatabase = await createTestDatabase();
  const proxy = await startDatabaseProxy(emptyDatabase.url, 'down');
  t.after(proxy.close);
  const server = await startStubbedServer(t, proxy.url, options);
  t.after(emptyDatabase.drop);
  return { emptyDatabase, proxy, server };
}

test('the server starts, is healthy and scans with the database down', async t => {
  const { server } = await startWithDatabaseDown(t);
  await server.getHealth().expect(200);
  await server.scanImage(BLANK_JPEG).expect(200);
});

test('with the database down a code request gets 503 and sends nothing', async t => {
  const { server } = await startWithDatabaseDown(t);
  assertError(await server.requestCode(), 503, 'database_unavailable');
  assert.deepEqual(server.smsSender.sentMessages, []);
});

test('the first request after the database returns migrates it and succeeds', async t => {
  const { proxy, server } = await startWithDatabaseDown(t);
  await server.requestCode().expect(503);
  proxy.setMode('up');
  await server.verifyCode(await server.receiveCode()).expect(200);
});

test('an idle server migrates the database after it returns', async t => {
  const options = { config: { cleanupIntervalMs: 50 } };
  const { emptyDatabase, proxy, server } = await startWithDatabaseDown(t, options);
  await server.requestCode().expect(503);
  proxy.setMode('up');
  await waitUntil(() => server.logLines.some(line => line.includes('schema is up to date')));
  assert.deepEqual(await emptyDatabase.query('SELECT * FROM accounts'), []);
});

test('an outage and the recovery are each logged once', async t => {
  const { proxy, server } = await startWithDatabaseDown(t);
  await server.requestCode();
  await server.scanImage(BLANK_JPEG);
  proxy.setMode('up');
  await server.verifyPhone();
  assert.deepEqual(server.logLines.join().match(/Database is [\w ]+/g), [
    'Database is unavailable',
    'Database is available again',
  ]);
});

test('the scan count continues in memory when the database drops', async t => {
  const proxy = await startDatabaseProxy(database.url);
  t.after(proxy.close);
  const server = await startStubbedServer(t, proxy.url, {
    environment: { OCR_SCANS_PER_HOUR: '2' },
  });
  await server.scanImage(BLANK_JPEG).expect(200);
  proxy.setMode('down');
  await server.scanImage(BLANK_JPEG).expect(200);
  assertRateLimited(await server.scanImage(BLANK_JPEG), HOUR_SECONDS);
});

test('a deletion gets 503 during an outage and succeeds afterwards', async t => {
  const proxy = await startDatabaseProxy(database.url);
  t.after(proxy.close);
  const server = await startStubbedServer(t, proxy.url);
  const { token } = await server.verifyPhone();
  proxy.setMode('down');
  assertError(await server.deleteAccount(token), 503, 'database_unavailable');
  proxy.setMode('up');
  await server.deleteAccount(token).expect(204);
  assert.deepEqual(await database.query('SELECT * FROM accounts'), []);
});

test('the server keeps working after its idle connections are terminated', async t => {
  const server = await startStubbedServer(t, database.url);
  const code = await server.receiveCode();
  assert.notEqual((await terminateServerConnections()).length, 0);
  await server.verifyCode(code).expect(200);
});

test('a connection terminated mid-transaction gives 503 and leaves the code unused', async t => {
  const server = await startStubbedServer(t, database.url);
  const code = await server.receiveCode();
  const lockHolder = new pg.Client(database.url);
  await lockHolder.connect();
  await lockHolder.query('BEGIN; LOCK TABLE accounts');

  const [response] = await Promise.all([
    server.verifyCode(code),
    waitUntil(async () => {
      const sql = `SELECT pid ${SERVER_CONNECTIONS_SQL} AND wait_event_type = 'Lock'`;
      return (await database.query(sql)).length > 0;
    }).then(terminateServerConnections),
  ]);
  await lockHolder.end();

  assertError(response, 503, 'database_unavailable');
  await server.verifyCode(code).expect(200);
});

test('scans and refusals do not wait for a hung database to time out', async t => {
  const proxy = await startDatabaseProxy(database.url);
  t.after(proxy.close);
  const server = await startStubbedServer(t, proxy.url, {
    environment: { OCR_SCANS_PER_HOUR: '2' },
    config: { databaseTimeoutMs: 60_000, scanCounterTimeoutMs: 50 },
  });
  await server.receiveCode();
  proxy.setMode('hung');

  await server.getHealth().expect(200);
  await server.scanImage(BLANK_JPEG).expect(200);
  await server.scanImage(Buffer.from('text')).expect(415);
  await server.scanImage(BLANK_JPEG).expect(429);
  await server.requestCode('123').expect(400);
  await server.deleteAccount('forged').expect(401);
  assert.doesNotMatch(server.logLines.join(), /Database is unavailable/);
});

test('verification gets 503 from a hung database and works when it responds again', async t => {
  const proxy = await startDatabaseProxy(database.url);
  t.after(proxy.close);
  const code = await (await startStubbedServer(t, database.url)).receiveCode();
  const server = await startStubbedServer(t, proxy.url, { config: { databaseTimeoutMs: 500 } });
  await server.scanImage(BLANK_JPEG);

  proxy.setMode('hung');
  assertError(await server.verifyCode(code), 503, 'database_unavailable');
  proxy.setMode('up');
  await waitUntil(async () => (await server.verifyCode(code)).ok);
});
