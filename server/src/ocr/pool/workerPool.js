import { fork } from 'node:child_process';
import os from 'node:os';
import { RecognizerError } from '../RecognizerError.js';

const STARTUP_TIMEOUT_MS = 120_000;
const FAILED_STARTUP_RETRY_MS = 1000;

/**
 * A fixed number of child processes, each running one task at a time, behind a bounded queue.
 * A worker that exits, or that spends `timeoutMs` on one task, is replaced. Workers receive only
 * `environment`, so the server's secrets stay out of the processes that decode uploads.
 */
export function createWorkerPool({
  workerUrl,
  environment,
  workerCount,
  maxQueueLength,
  timeoutMs,
  logger,
}) {
  const workers = new Set();
  const queue = new Set();
  let startup = null;
  let isClosed = false;

  function spawnWorker() {
    if (isClosed) return;
    const child = fork(workerUrl, { env: environment, execArgv: [], serialization: 'advanced' });
    const worker = { child, isReady: false, task: null, watchdog: null };
    workers.add(worker);
    armWatchdog(worker, STARTUP_TIMEOUT_MS);
    child.on('message', message => handleMessage(worker, message));
    worker.exited = new Promise(resolve => {
      child.once('exit', (exitCode, signal) => resolve({ exitCode, signal }));
      child.on('error', error => resolve({ errorCode: error.code }));
    }).then(reason => replaceWorker(worker, reason));
    if (child.pid !== undefined) lowerPriority(child.pid);
  }

  // Set before the child starts its threads: on Linux they inherit the priority at creation.
  function lowerPriority(pid) {
    try {
      os.setPriority(pid, Math.max(os.getPriority(), os.constants.priority.PRIORITY_BELOW_NORMAL));
    } catch (error) {
      logger.warn('OCR worker keeps the default priority', { pid, errorCode: error.code });
    }
  }

  function armWatchdog(worker, delayMs) {
    worker.watchdog = setTimeout(() => {
      logger.warn('OCR worker is unresponsive', { pid: worker.child.pid, delayMs });
      worker.isReady = false;
      worker.child.kill('SIGKILL');
    }, delayMs);
  }

  function handleMessage(worker, { type, result, error }) {
    if (worker.child.killed) return;
    clearTimeout(worker.watchdog);
    if (type === 'ready') {
      worker.isReady = true;
      logger.info('OCR worker is ready', { pid: worker.child.pid });
      startup.resolve();
    } else if (type === 'result') {
      worker.task.resolve(result);
    } else {
      worker.task.reject(new RecognizerError(error.code, error.message));
    }
    worker.task = null;
    dispatchTasks();
  }

  function replaceWorker(worker, reason) {
    clearTimeout(worker.watchdog);
    worker.child.kill('SIGKILL');
    workers.delete(worker);
    const error = new RecognizerError('worker_crashed', `Worker exited: ${JSON.stringify(reason)}`);
    worker.task?.reject(error);
    if (workers.size === 0) startup.reject(error);
    if (isClosed) return;

    logger.error('OCR worker exited', { pid: worker.child.pid, ...reason });
    const hasStarted = worker.isReady || worker.task !== null;
    if (hasStarted) spawnWorker();
    else setTimeout(spawnWorker, FAILED_STARTUP_RETRY_MS).unref();
  }

  function findIdleWorker() {
    return [...workers].find(worker => worker.isReady && worker.task === null);
  }

  function dispatchTasks() {
    for (const task of queue) {
      const worker = findIdleWorker();
      if (!worker) return;
      queue.delete(task);
      worker.task = task;
      armWatchdog(worker, timeoutMs);
      worker.child.send({ input: task.input });
    }
  }

  /** Resolves when the first worker is ready, and rejects if every worker fails to start. */
  function start() {
    if (!startup) {
      startup = createDeferred();
      for (let index = 0; index < workerCount; index += 1) spawnWorker();
    }
    return startup.promise;
  }

  function isReady() {
    return !isClosed && [...workers].some(worker => worker.isReady);
  }

  async function run(input) {
    if (isClosed) throw createClosedError();
    if (queue.size >= maxQueueLength && !findIdleWorker()) {
      throw new RecognizerError('queue_full', `Queue is at maxQueueLength (${maxQueueLength})`);
    }
    const task = { input, ...createDeferred() };
    const timer = setTimeout(() => {
      queue.delete(task);
      task.reject(new RecognizerError('timeout', `Task exceeded timeoutMs (${timeoutMs})`));
    }, timeoutMs);
    queue.add(task);
    dispatchTasks();
    try {
      return await task.promise;
    } finally {
      clearTimeout(timer);
    }
  }

  /** Rejects every unfinished task, and resolves when all workers have exited. */
  async function close() {
    isClosed = true;
    queue.forEach(task => task.reject(createClosedError()));
    queue.clear();
    workers.forEach(worker => worker.child.kill('SIGKILL'));
    await Promise.all([...workers].map(worker => worker.exited));
  }

  return { start, isReady, run, close };
}

function createClosedError() {
  return new RecognizerError('worker_crashed', 'The worker pool is closed');
}

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise((resolve, reject) => Object.assign(deferred, { resolve, reject }));
  return deferred;
}
