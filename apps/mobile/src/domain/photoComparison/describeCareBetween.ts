import type { DatabaseReader } from '../../database/appDatabase';
import { getCareSummary } from '../careSessions/getCareSummary';
import { shiftLocalDate } from '../dates/localDate';
import { formatCount } from '../text/formatCount';

/** Covers the days from `olderDate` up to `newerDate`, whose care can come after the photo. */
export function describeCareBetween(
  database: DatabaseReader,
  olderDate: string,
  newerDate: string,
): string {
  if (newerDate <= olderDate) return 'Both were taken on the same day';

  const summary = getCareSummary(database, olderDate, shiftLocalDate(newerDate, -1));
  const days = formatCount(summary.dayCount, 'day');
  if (summary.completedDayCount > 0) return `Full care on ${summary.completedDayCount} of ${days}`;
  if (summary.brushedDayCount > 0) return `Brushed on ${summary.brushedDayCount} of ${days}`;
  return 'No brushing was logged';
}
