import { throwIfAborted } from './abortError';

/** Half a frame at 60 Hz. */
const TIME_SLICE_MS = 8;

/** Awaited between steps of a long computation. Rejects with `AbortError` once aborted. */
export type YieldPoint = () => Promise<void>;

/** The yield point returns control to the event loop each time that a time slice is used up. */
export function createYieldPoint(signal: AbortSignal): YieldPoint {
  let sliceStartTime = performance.now();
  return async () => {
    if (performance.now() - sliceStartTime >= TIME_SLICE_MS) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartTime = performance.now();
    }
    throwIfAborted(signal);
  };
}
