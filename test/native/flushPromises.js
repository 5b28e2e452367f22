/** Resolves after all pending promise callbacks have run. Requires real timers. */
export function flushPromises() {
  return new Promise(resolve => setTimeout(resolve, 0));
}
