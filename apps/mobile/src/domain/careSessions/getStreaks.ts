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

  const currentDayCount = calculateStreak(completedDates, currentDate);

  let bestDayCount = currentDayCount;
  let index = 0;
  // Each iteration counts one streak from its last day, until too few dates remain to beat the best.
  while (descendingDates.length - index > bestDayCount) {
    const lastDate = descendingDates[index];
    if (lastDate === undefined) break;
    const dayCount = calculateStreak(completedDates, lastDate);
    bestDayCount = Math.max(bestDayCount, dayCount);
    index += dayCount;
  }

  return { currentDayCount, bestDayCount };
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
