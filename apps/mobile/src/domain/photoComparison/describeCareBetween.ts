import { and, countDistinct, eq, gte, lt, type SQL } from 'drizzle-orm';

import type { DatabaseReader } from '../../database/appDatabase';
import { careSessions } from '../../database/schema/careSessions';
import { countDaysBetween } from '../dates/localDate';
import { formatCount } from '../text/formatCount';

/** Covers the days from `olderDate` up to `newerDate`, whose care can come after the photo. */
export function describeCareBetween(
  database: DatabaseReader,
  olderDate: string,
  newerDate: string,
): string {
  const dayCount = countDaysBetween(olderDate, newerDate);
  if (dayCount <= 0) return 'Both were taken on the same day';

  const isInRange = and(
    gte(careSessions.localDate, olderDate),
    lt(careSessions.localDate, newerDate),
  );
  function countDays(condition?: SQL): number {
    const row = database
      .select({ dayCount: countDistinct(careSessions.localDate) })
      .from(careSessions)
      .where(and(isInRange, condition))
      .get();
    return row?.dayCount ?? 0;
  }

  const days = formatCount(dayCount, 'day');
  const completedDayCount = countDays(eq(careSessions.status, 'completed'));
  if (completedDayCount > 0) return `Full care on ${completedDayCount} of ${days}`;
  const loggedDayCount = countDays();
  return loggedDayCount > 0 ? `Some care on ${loggedDayCount} of ${days}` : 'No care was logged';
}
