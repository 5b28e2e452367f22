import assert from 'node:assert/strict';
import os from 'node:os';
import { describe, test } from 'node:test';
import { createWorkerPool } from './workerPool.js';

const TIMEOUT_MS = 60_000;

function createPool(context, options) {
  const pool = createWorkerPool({
    workerUrl: new URL('../../../test/payslips/scriptedWorker.js', import.meta.url),
    environment: {},
    workerCount: 1,
    maxQueueLength: 1,
    timeoutMs: TIMEOUT_MS,
    logger: { info() {}, warn() {}, error() {} },
    ...options,
  });
  context.after(pool.close);
  return pool;
}

async function startPool(context, options) {
  const pool = createPool(context, options);
  await pool.start();
  return pool;
}

describe('createWorkerPool', () => {
  test('is ready only between start and close', async context => {
    const pool = createPool(context);
    assert.equal(pool.isReady(), false);
    await pool.start();
    assert.equal(pool.isReady(), true);
    await pool.close();
    assert.equal(pool.isReady(), false);
  });

  test('fails to start when no worker can', async context => {
    const pool = createPool(context, { workerCount: 2, environment: { FAIL_STARTUP: '1' } });
    await assert.rejects(pool.start(), { code: 'worker_crashed' });
  });

  test('runs workers below normal priority', async context => {
    const pool = await startPool(context);
    const { priority } = await pool.run('describe');
    assert.ok(priority >= os.constants.priority.PRIORITY_BELOW_NORMAL);
  });

  test("gives workers their own environment instead of the server's", async context => {
    const pool = await startPool(context, { environment: { SETTING: 'on' } });
    const { environment } = await pool.run('describe');
    assert.deepEqual([environment.SETTING, environment.PATH], ['on', undefined]);
  });

  test('rejects a task beyond the queue before any other finishes', async context => {
    const pool = await startPool(context);
    const accepted = [pool.run('sleep'), pool.run('sleep')];
    await assert.rejects(Promise.race([pool.run('sleep'), ...accepted]), { code: 'queue_full' });
    assert.deepEqual(await Promise.all(accepted), ['finished', 'finished']);
  });

  test('runs a task on an idle worker when maxQueueLength is 0', async context => {
    const pool = await startPool(context, { maxQueueLength: 0 });
    assert.equal(await pool.run('sleep'), 'finished');
  });

  test("passes on a task's error code", async context => {
    const pool = await startPool(context);
    await assert.rejects(pool.run('reject'), {
      name: 'RecognizerError',
      code: 'undecodable_image',
    });
  });

  test("omits an unexpected error's message, which could quote a figure", async context => {
    const pool = await startPool(context);
    await assert.rejects(
      pool.run('throw'),
      ({ message }) => /TypeError/.test(message) && !/412,300/.test(message),
    );
  });

  test('replaces a worker that dies during a task, and keeps the queue', async context => {
    const pool = await startPool(context);
    const [crashed, queued] = [pool.run('crash'), pool.run('sleep')];
    await assert.rejects(crashed, { code: 'worker_crashed' });
    assert.equal(await queued, 'finished');
  });

  test('replaces a worker that dies while idle', async context => {
    const logger = { info() {}, warn() {} };
    const exitLogged = new Promise(resolve => Object.assign(logger, { error: resolve }));
    const pool = await startPool(context, { logger });
    const { pid } = await pool.run('describe');
    process.kill(pid, 'SIGKILL');
    await exitLogged;
    assert.notEqual((await pool.run('describe')).pid, pid);
  });

  test('times out a hung task and replaces its worker', async context => {
    context.mock.timers.enable({ apis: ['setTimeout'] });
    const pool = await startPool(context);
    const hung = pool.run('hang');
    context.mock.timers.tick(TIMEOUT_MS);
    await assert.rejects(hung, { code: 'timeout' });
    assert.equal(await pool.run('sleep'), 'finished');
  });

  test('finishes a task when its worker receives SIGTERM', async context => {
    const pool = await startPool(context);
    const { pid } = await pool.run('describe');
    const running = pool.run('sleep');
    process.kill(pid, 'SIGTERM');
    assert.equal(await running, 'finished');
  });

  test('rejects running, queued and later tasks once closed', async context => {
    const pool = await startPool(context);
    const unfinished = Promise.allSettled([pool.run('hang'), pool.run('sleep')]);
    await pool.close();
    const results = [...(await unfinished), ...(await Promise.allSettled([pool.run('sleep')]))];
    assert.deepEqual(
      results.map(result => result.reason.code),
      Array(3).fill('worker_crashed'),
    );
  });
});
