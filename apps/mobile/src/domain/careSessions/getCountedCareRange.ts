import { min } from 'drizzle-orm';

import type { DatabaseReader } from '../../database/appDatabase';
import { careSessions } from '../../database/schema/careSessions';
import { shiftLocalDate } from '../dates/localDate';
import { listCareSessionsBetween } from './careSessionRepository';

/** Both dates are included. */
export interface CareRange {
  startDate: string;
  endDate: string;
}

/**
 * The days on which care can have been missed: from the first session ever, and `careDate` (the
 * current care day) only once it has a session. Null when there is no such day.
 */
export function getCountedCareRange(database: DatabaseReader, careDate: string): CareRange | null {
  const startDate = database
    .select({ localDate: min(careSessions.localDate) })
    .from(careSessions)
    .get()?.localDate;
  if (!startDate || startDate > careDate) return null;
  const hasSessionToday = listCareSessionsBetween(database, careDate, careDate).length > 0;
  return { startDate, endDate: hasSessionToday ? careDate : shiftLocalDate(careDate, -1) };
}
