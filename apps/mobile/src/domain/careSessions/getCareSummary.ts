import { between, count, countDistinct, sql, type SQL } from 'drizzle-orm';

import type { DatabaseReader } from '../../database/appDatabase';
import { careSessions } from '../../database/schema/careSessions';
import { countDaysBetween } from '../dates/localDate';

export interface CareSummary {
  /** The length of the range. */
  dayCount: number;
  sessionCount: number;
  completedDayCount: number;
  brushedDayCount: number;
  interdentalDayCount: number;
}

function countDaysWhere(condition: SQL): SQL<number> {
  return countDistinct(sql`case when ${condition} then ${careSessions.localDate} end`);
}

/** Both local dates are included, and `startDate` must not be after `endDate`. */
export function getCareSummary(
  database: DatabaseReader,
  startDate: string,
  endDate: string,
): CareSummary {
  const [counts] = database
    .select({
      sessionCount: count(),
      completedDayCount: countDaysWhere(sql`${careSessions.status} = 'completed'`),
      brushedDayCount: countDaysWhere(sql`${careSessions.brushed}`),
      interdentalDayCount: countDaysWhere(sql`${careSessions.interdental}`),
    })
    .from(careSessions)
    .where(between(careSessions.localDate, startDate, endDate))
    .all();
  if (counts === undefined) throw new Error('Aggregate query on care_sessions returned no row');
  return { dayCount: countDaysBetween(startDate, endDate) + 1, ...counts };
}
