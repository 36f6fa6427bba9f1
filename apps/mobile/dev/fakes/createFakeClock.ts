import type { Clock } from '../../src/services/clock';

/** Runs at the speed of `Date.now`, so Jest's fake timers drive it. */
export interface FakeClock extends Clock {
  /** Moves the wall clock only, as changing the device's time does. */
  setCurrentTime(time: Date): void;
  /** Moves both clocks without firing any timer, as a suspended process experiences. */
  advanceByMs(durationMs: number): void;
}

export function createFakeClock(): FakeClock {
  let wallClockOffsetMs = 0;
  let monotonicOffsetMs = -Date.now();
  return {
    getCurrentTime: () => new Date(Date.now() + wallClockOffsetMs),
    getMonotonicMs: () => Date.now() + monotonicOffsetMs,
    setCurrentTime(time) {
      wallClockOffsetMs = time.getTime() - Date.now();
    },
    advanceByMs(durationMs) {
      wallClockOffsetMs += durationMs;
      monotonicOffsetMs += durationMs;
    },
  };
}
