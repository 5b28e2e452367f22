export class TimeoutError extends Error {
  name = 'TimeoutError';
}

/** Settles as `promise` does, or rejects after `timeoutMs`. The operation is not cancelled. */
export async function applyTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(
      () => reject(new TimeoutError(`Timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
