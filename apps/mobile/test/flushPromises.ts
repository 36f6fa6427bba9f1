/** Resolves after all pending promise callbacks have run. It needs real timers. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
