import type { Clock } from '../services/clock';

export function createClockAdapter(): Clock {
  return {
    getCurrentTime: () => new Date(),
    getMonotonicMs: () => performance.now(),
  };
}
