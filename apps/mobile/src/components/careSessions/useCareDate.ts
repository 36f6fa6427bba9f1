import { useClockValue } from '../../appWindow/useClockValue';
import { useSetting } from '../../appWindow/useSetting';
import { getCareDate } from '../../domain/careSessions/getCareDate';

/** The current care day, which ends at the hour set by "My day ends at". */
export function useCareDate(): string {
  const dayStartHour = useSetting('dayStartHour');
  return useClockValue((time) => getCareDate(time, dayStartHour));
}
