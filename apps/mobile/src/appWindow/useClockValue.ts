import { useCallback, useSyncExternalStore } from 'react';

import { toLocalDate } from '../domain/dates/localDate';
import { useSharedState } from './sharedState';

const MINUTE_MS = 60_000;

/**
 * A value derived from the current time, checked at the start of each minute and on returning to
 * the foreground. The component re-renders only when the value changes.
 */
export function useClockValue<Value extends string | number | boolean>(
  deriveValue: (currentTime: Date) => Value,
): Value {
  const { clock, appLifecycle } = useSharedState();
  const subscribe = useCallback(
    (listener: () => void) => {
      let timeout: ReturnType<typeof setTimeout>;
      function scheduleNextMinute(): void {
        timeout = setTimeout(
          () => {
            scheduleNextMinute();
            listener();
          },
          MINUTE_MS - (clock.getCurrentTime().getTime() % MINUTE_MS),
        );
      }
      scheduleNextMinute();
      const unsubscribe = appLifecycle.subscribe(listener);
      return () => {
        clearTimeout(timeout);
        unsubscribe();
      };
    },
    [clock, appLifecycle],
  );
  return useSyncExternalStore(subscribe, () => deriveValue(clock.getCurrentTime()));
}

/** Today's calendar day, regardless of the "My day ends at" setting. */
export function useCurrentDate(): string {
  return useClockValue(toLocalDate);
}
