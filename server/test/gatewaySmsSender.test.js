import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createGatewaySmsSender } from '../src/services/gatewaySmsSender.js';
import { startFakeSmsGateway } from './support/fakeSmsGateway.js';

const MESSAGE = { to: '+819012345678', text: '認証コード: 012345' };

async function setUpSender(t, { sendResponse, authorization, timeoutMs = 20_000 } = {}) {
  const { url, requests, close } = await startFakeSmsGateway(sendResponse);
  t.after(close);
  return { requests, sender: createGatewaySmsSender({ url, authorization, timeoutMs }) };
}

test('posts { to, text } as JSON without Authorization by default', async t => {
  const { requests, sender } = await setUpSender(t);
  await sender.sendMessage(MESSAGE);
  assert.deepEqual(requests[0].body, MESSAGE);
  assert.equal(requests[0].headers['content-type'], 'application/json');
  assert.equal(requests[0].headers.authorization, undefined);
});

test('sends the configured Authorization header', async t => {
  const { requests, sender } = await setUpSender(t, { authorization: 'Bearer gateway-key' });
  await sender.sendMessage(MESSAGE);
  assert.equal(requests[0].headers.authorization, 'Bearer gateway-key');
});

test('rejects with the status of an error response', async t => {
  const { sender } = await setUpSender(t, {
    sendResponse: response => response.writeHead(402).end(),
  });
  await assert.rejects(sender.sendMessage(MESSAGE), { code: 'HTTP_402' });
});

test('rejects a redirect without following it', async t => {
  const { requests, sender } = await setUpSender(t, {
    sendResponse: response => response.writeHead(307, { Location: '/other' }).end(),
  });
  await assert.rejects(sender.sendMessage(MESSAGE), { code: 'HTTP_307' });
  assert.equal(requests.length, 1);
});

test('rejects when the gateway does not respond within timeoutMs', async t => {
  const { sender } = await setUpSender(t, { sendResponse: () => {}, timeoutMs: 50 });
  await assert.rejects(sender.sendMessage(MESSAGE), { name: 'TimeoutError' });
});
