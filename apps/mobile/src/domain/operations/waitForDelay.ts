/** Resolves early when `signal` aborts. */
export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const finishWaiting = (): void => {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWaiting);
      resolve();
    };
    const timer = setTimeout(finishWaiting, delayMs);
    signal.addEventListener('abort', finishWaiting);
  });
}
