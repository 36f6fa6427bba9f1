import { desc, eq, sql } from 'drizzle-orm';

import type { DatabaseReader } from '../../database/appDatabase';
import { careSessions } from '../../database/schema/careSessions';
import { calculateStreak } from './calculateStreak';

export interface Streaks {
  currentDayCount: number;
  bestDayCount: number;
}

export function getStreaks(database: DatabaseReader, currentDate: string): Streaks {
  const descendingDates = listCompletedDates(database);
  const completedDates = new Set(descendingDates);

  let bestDayCount = 0;
  let index = 0;
  // Each iteration starts on the last day of a streak and skips to the last day of the one before.
  for (let date = descendingDates[0]; date !== undefined; date = descendingDates[index]) {
    const dayCount = calculateStreak(completedDates, date);
    bestDayCount = Math.max(bestDayCount, dayCount);
    index += dayCount;
  }

  return { currentDayCount: calculateStreak(completedDates, currentDate), bestDayCount };
}

/** Newest first. The dates cross the native boundary as one string, not as a row per day. */
function listCompletedDates(database: DatabaseReader): string[] {
  const dates = database
    .selectDistinct({ localDate: careSessions.localDate })
    .from(careSessions)
    .where(eq(careSessions.status, 'completed'))
    .orderBy(desc(careSessions.localDate))
    .as('dates');
  const row = database
    .select({ joinedDates: sql<string | null>`group_concat(${dates.localDate})` })
    .from(dates)
    .get();
  return row?.joinedDates?.split(',') ?? [];
}
