import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import { PHONE, assertError, createApiClient } from './support/apiClient.js';
import { createTestDatabase } from './support/database.js';
import { startDatabaseProxy } from './support/databaseProxy.js';
import { startFakeSmsGateway } from './support/fakeSmsGateway.js';
import { DEV_ENTRY_URL, RELEASE_ENTRY_URL, spawnServer } from './support/serverProcess.js';
import { startTestServer } from './support/startTestServer.js';
import { setUpFileDatabase } from './support/stubbedServer.js';
import { waitUntil } from './support/waitUntil.js';

const database = await setUpFileDatabase();

function readFixture(fileName) {
  return readFile(new URL(`payslips/fixtures/${fileName}`, import.meta.url));
}

async function assertFixtureIsRead(client, fileName) {
  const fixtures = JSON.parse(await readFixture('truth.json'));
  const response = await client.scanImage(await readFixture(fileName));
  assert.deepEqual(response.body, fixtures.find(fixture => fixture.file === fileName).expected);
}

async function startEntry(t, entryUrl, environment) {
  const serverProcess = spawnServer(entryUrl, { DATABASE_URL: database.url, ...environment });
  t.after(serverProcess.terminate);
  return { serverProcess, client: createApiClient(await serverProcess.waitForUrl()) };
}

test('the release entry does not start without APP_SECRET', async () => {
  const serverProcess = spawnServer(RELEASE_ENTRY_URL, {
    DATABASE_URL: database.url,
    APP_SECRET: '',
  });
  assert.equal(await serverProcess.exitCode, 1);
  assert.equal(serverProcess.getOutput(), 'Invalid environment: APP_SECRET is required\n');
});

test('the release entry delivers codes through the configured gateway', async t => {
  const gateway = await startFakeSmsGateway();
  t.after(gateway.close);
  const { client } = await startEntry(t, RELEASE_ENTRY_URL, {
    SMS_GATEWAY_URL: gateway.url,
    SMS_GATEWAY_AUTHORIZATION: 'Bearer gateway-key',
  });
  await client.requestCode().expect(200);
  const [{ headers, body }] = gateway.requests;
  assert.equal(headers.authorization, 'Bearer gateway-key');
  await client.verifyCode(body.text.match(/\d{6}/)[0]).expect(200);
});

test('on SIGTERM the release entry refuses connections, finishes requests and exits', async t => {
  const pendingResponses = [];
  const gateway = await startFakeSmsGateway(response => pendingResponses.push(response));
  t.after(gateway.close);
  const { client, serverProcess } = await startEntry(t, RELEASE_ENTRY_URL, {
    SMS_GATEWAY_URL: gateway.url,
    SMS_GATEWAY_TIMEOUT_MS: '60000',
  });
  const codeRequest = fetch(`${client.url}/auth/sms/request`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ phone: PHONE }),
  });
  const gatewayResponse = await waitUntil(() => pendingResponses[0]);

  const exitCode = serverProcess.terminate();
  await serverProcess.waitForOutput(/shutting down/);
  await assert.rejects(client.getHealth(), /ECONNREFUSED|ECONNRESET/);
  gatewayResponse.end();

  assert.equal((await codeRequest).status, 200);
  assert.equal(await exitCode, 0);
});

test('the dev entry creates a missing database and prints codes', async t => {
  const missingDatabase = await createTestDatabase();
  await missingDatabase.drop();
  const { client, serverProcess } = await startEntry(t, DEV_ENTRY_URL, {
    DATABASE_URL: missingDatabase.url,
  });
  t.after(missingDatabase.drop);
  await client.requestCode().expect(200);
  const [, code] = await serverProcess.waitForOutput(/SMS to \+819012345678: \D+(\d{6})/);
  await client.verifyCode(code).expect(200);
});

test('without a database the dev entry names the setting once and still scans', async t => {
  const proxy = await startDatabaseProxy(database.url, 'down');
  t.after(proxy.close);
  const { client, serverProcess } = await startEntry(t, DEV_ENTRY_URL, { DATABASE_URL: proxy.url });
  await assertFixtureIsRead(client, 'en-scan.png');
  assert.equal(serverProcess.getOutput().match(/set DATABASE_URL/g).length, 1);
});

test('with the real recognizer', async t => {
  const server = await startTestServer();
  t.after(server.close);
  const client = createApiClient(server.url);

  await t.test('a photographed payslip gives its seven fields', () =>
    assertFixtureIsRead(client, 'ja-photo.jpg'),
  );

  await t.test('an image that is not a payslip gives seven nulls', () =>
    assertFixtureIsRead(client, 'not-a-payslip.jpg'),
  );

  await t.test('a PNG with a valid header and corrupt pixel data gets 415', async () => {
    const image = await readFixture('en-scan.png');
    const corruptImage = image.fill(0xff, image.indexOf('IDAT') + 4);
    assertError(await client.scanImage(corruptImage), 415, 'unsupported_image');
  });
});
