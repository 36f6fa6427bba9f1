import type { Clock } from '../../services/clock';

const GRACE_PERIOD_MS = 120_000;
/** A task that is older than this is waiting on a dialog or on long work, not opening a picker. */
const SYSTEM_SCREEN_TIMEOUT_MS = 3000;

/**
 * On Android a picker or share sheet that the app itself opens also sends it to the background.
 * That starts a grace period, in which the app does not lock.
 */
export interface GracePeriod {
  /** Runs a task that may open a system screen. */
  runTask<Result>(task: () => Result): Promise<Awaited<Result>>;
  isOpeningSystemScreen(): boolean;
  start(): void;
  /** Ends the grace period, if there is one, and returns whether it had expired. */
  stop(): boolean;
}

export function createGracePeriod(clock: Clock): GracePeriod {
  const runningTasks = new Set<{ startMs: number }>();
  let startTime: { wallClockMs: number; monotonicMs: number } | null = null;

  return {
    async runTask<Result>(task: () => Result): Promise<Awaited<Result>> {
      const runningTask = { startMs: clock.getMonotonicMs() };
      runningTasks.add(runningTask);
      try {
        return await task();
      } finally {
        runningTasks.delete(runningTask);
      }
    },
    isOpeningSystemScreen: () =>
      [...runningTasks].some(
        ({ startMs }) => clock.getMonotonicMs() - startMs <= SYSTEM_SCREEN_TIMEOUT_MS,
      ),
    start() {
      startTime ??= {
        wallClockMs: clock.getCurrentTime().getTime(),
        monotonicMs: clock.getMonotonicMs(),
      };
    },
    stop() {
      if (!startTime) return false;
      // The monotonic clock can stop while the device sleeps, and the wall clock can be set back.
      const elapsedMs = Math.max(
        Math.abs(clock.getCurrentTime().getTime() - startTime.wallClockMs),
        clock.getMonotonicMs() - startTime.monotonicMs,
      );
      startTime = null;
      return elapsedMs > GRACE_PERIOD_MS;
    },
  };
}
