import { createWorkerPool } from './pool/workerPool.js';

export { RecognizerError } from './RecognizerError.js';

const WORKER_ENVIRONMENT = {
  // ONNX Runtime reads this while it loads, so it cannot be set from inside the worker.
  ORT_DISABLE_TELEMETRY: '1',
  // Without these, glibc fragments its heaps and keeps the memory of the largest scan.
  MALLOC_ARENA_MAX: '2',
  MALLOC_MMAP_THRESHOLD_: String(2 * 1024 * 1024),
  MALLOC_TRIM_THRESHOLD_: String(16 * 1024 * 1024),
};

/**
 * Creates the payslip recognizer: `workerCount` child processes behind a queue of at most
 * `maxQueueLength` waiting scans. `timeoutMs` covers a scan's time in the queue and in a worker.
 */
export function createPayslipRecognizer({ workerCount, maxQueueLength, timeoutMs, logger }) {
  const { start, isReady, run, close } = createWorkerPool({
    workerUrl: new URL('./worker.js', import.meta.url),
    environment: WORKER_ENVIRONMENT,
    workerCount,
    maxQueueLength,
    timeoutMs,
    logger,
  });
  return { start, isReady, recognize: run, close };
}
