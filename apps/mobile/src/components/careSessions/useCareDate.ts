import { useClockValue } from '../../appWindow/useClockValue';
import { useSetting } from '../../appWindow/useSetting';
import { getLocalDate } from '../../domain/careSessions/getLocalDate';

/** The current care day, which ends at the hour set by "My day ends at". */
export function useCareDate(): string {
  const dayStartHour = useSetting('dayStartHour');
  return useClockValue((time) => getLocalDate(time, dayStartHour));
}
