// A pool worker that does what each task names.

import { setTimeout as sleep } from 'node:timers/promises';
import os from 'node:os';
import { serveTasks } from '../../src/ocr/pool/serveTasks.js';
import { RecognizerError } from '../../src/ocr/RecognizerError.js';

const TASKS = {
  describe: () => ({
    pid: process.pid,
    priority: os.getPriority(),
    environment: { ...process.env },
  }),
  sleep: () => sleep(200, 'finished'),
  crash: () => process.kill(process.pid, 'SIGKILL'),
  hang: () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0),
  reject: () => Promise.reject(new RecognizerError('undecodable_image', 'Not an image')),
  throw: () => Promise.reject(new TypeError('Cannot parse 412,300')),
};

await serveTasks(() => {
  if (process.env.FAIL_STARTUP) process.exit(1);
  return taskName => TASKS[taskName]();
});
