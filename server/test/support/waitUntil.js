import { setTimeout } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;
const POLL_INTERVAL_MS = 20;

/** Polls `getValue` until it returns a truthy value, and returns that value. */
export async function waitUntil(getValue) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) {
      return value;
    }
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`Condition was still false after ${TIMEOUT_MS} ms: ${getValue}`);
}
