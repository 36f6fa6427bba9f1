import { useCurrentTime } from '../../appWindow/useCurrentTime';
import { useSetting } from '../../appWindow/useSetting';
import { getLocalDate } from '../../domain/careSessions/getLocalDate';

/** The current care day, which ends at the hour set by "My day ends at". */
export function useCareDate(): string {
  return getLocalDate(useCurrentTime(), useSetting('dayStartHour'));
}
