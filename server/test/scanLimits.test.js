import assert from 'node:assert/strict';
import { test } from 'node:test';

import { HOUR_SECONDS } from '../src/services/rateLimits.js';
import { assertRateLimited, countOutcomes, sendConcurrently } from './support/apiClient.js';
import { BLANK_JPEG } from './support/images.js';
import { setUpFileDatabase, startStubbedServer } from './support/stubbedServer.js';

const database = await setUpFileDatabase();

/** Returns whether scans with the two X-Forwarded-For values count against one address. */
async function isCounterShared(t, trustProxy, firstHeader, secondHeader) {
  const environment = { OCR_SCANS_PER_HOUR: '1', TRUST_PROXY: trustProxy };
  const server = await startStubbedServer(t, database.url, { environment });
  await server.scanImage(BLANK_JPEG).set('X-Forwarded-For', firstHeader).expect(200);
  const response = await server.scanImage(BLANK_JPEG).set('X-Forwarded-For', secondHeader);
  return response.status === 429;
}

test('an address has 60 scans an hour by default', async t => {
  const server = await startStubbedServer(t, database.url);
  const responses = await sendConcurrently(60, () => server.scanImage(BLANK_JPEG));
  assert.deepEqual(countOutcomes(responses), { ok: 60 });
  assertRateLimited(await server.scanImage(BLANK_JPEG), HOUR_SECONDS);
});

test('two servers share one count', async t => {
  const options = { environment: { OCR_SCANS_PER_HOUR: '4' } };
  const servers = [
    await startStubbedServer(t, database.url, options),
    await startStubbedServer(t, database.url, options),
  ];
  const responses = await sendConcurrently(8, index => servers[index % 2].scanImage(BLANK_JPEG));
  assert.deepEqual(countOutcomes(responses), { ok: 4, rate_limited: 4 });
});

test('a server that refused a scan accepts one when the shared window has ended', async t => {
  const options = { environment: { OCR_SCANS_PER_HOUR: '1' } };
  const firstServer = await startStubbedServer(t, database.url, options);
  const secondServer = await startStubbedServer(t, database.url, options);
  await firstServer.scanImage(BLANK_JPEG).expect(200);
  assertRateLimited(await secondServer.scanImage(BLANK_JPEG), HOUR_SECONDS);
  await database.advanceTime(HOUR_SECONDS);
  await secondServer.scanImage(BLANK_JPEG).expect(200);
});

test('forwarded addresses are ignored without TRUST_PROXY', async t => {
  assert.equal(await isCounterShared(t, undefined, '203.0.113.1', '203.0.113.2'), true);
});

test('forwarded addresses are ignored from a proxy outside the trusted subnets', async t => {
  assert.equal(await isCounterShared(t, '192.0.2.0/24', '203.0.113.1', '203.0.113.2'), true);
});

for (const trustProxy of ['1', 'true', '127.0.0.0/8, ::1']) {
  test(`forwarded addresses are counted separately with TRUST_PROXY=${trustProxy}`, async t => {
    assert.equal(await isCounterShared(t, trustProxy, '203.0.113.1', '203.0.113.2'), false);
  });

  test(`an address prepended by the client is ignored with TRUST_PROXY=${trustProxy}`, async t => {
    const headers = ['198.51.100.1, 203.0.113.1', '198.51.100.2, 203.0.113.1'];
    assert.equal(await isCounterShared(t, trustProxy, ...headers), true);
  });
}

test('IPv6 addresses in one /64 share a counter', async t => {
  assert.equal(await isCounterShared(t, '1', '2001:db8:0:1::1', '2001:0DB8:0:1:a:b:c:d'), true);
});

test('IPv6 addresses in different /64 prefixes are counted separately', async t => {
  assert.equal(await isCounterShared(t, '1', '2001:db8:0:1::1', '2001:db8:0:2::1'), false);
});

test('an IPv4-mapped address shares the counter of its IPv4 address', async t => {
  assert.equal(await isCounterShared(t, '1', '::ffff:203.0.113.1', '203.0.113.1'), true);
});

test('different IPv4-mapped addresses are counted separately', async t => {
  assert.equal(await isCounterShared(t, '1', '::ffff:203.0.113.1', '::ffff:203.0.113.2'), false);
});

test("forwarded values that are not addresses count against the proxy's address", async t => {
  assert.equal(await isCounterShared(t, '1', 'first', 'second'), true);
});
