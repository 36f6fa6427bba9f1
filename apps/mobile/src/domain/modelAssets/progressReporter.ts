import type { Clock } from '../../services/clock';

const REPORT_INTERVAL_MS = 250;

/** The speed of the first seconds is mostly connection setup. */
const MIN_MEASUREMENT_MS = 3000;

export interface DownloadProgress {
  storedBytes: number;
  remainingSeconds: number | null;
}

/** Returns a function to call for each chunk. Chunks arrive hundreds of times a second; reports do not. */
export function createProgressReporter(
  clock: Pick<Clock, 'getMonotonicMs'>,
  { initialBytes, totalBytes }: { initialBytes: number; totalBytes: number },
  onProgress: (progress: DownloadProgress) => void,
): (byteCount: number) => void {
  const startMs = clock.getMonotonicMs();
  let lastReportMs = -Infinity;
  let receivedBytes = 0;

  return (byteCount) => {
    receivedBytes += byteCount;
    const currentMs = clock.getMonotonicMs();
    if (currentMs - lastReportMs < REPORT_INTERVAL_MS) return;
    lastReportMs = currentMs;

    const storedBytes = initialBytes + receivedBytes;
    const elapsedMs = currentMs - startMs;
    const remainingMs = ((totalBytes - storedBytes) * elapsedMs) / receivedBytes;
    onProgress({
      storedBytes,
      remainingSeconds: elapsedMs < MIN_MEASUREMENT_MS ? null : Math.ceil(remainingMs / 1000),
    });
  };
}
