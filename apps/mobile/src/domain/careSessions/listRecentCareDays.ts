import type { DatabaseReader } from '../../database/appDatabase';
import type { CareSession } from '../../database/schema/careSessions';
import { listLocalDates, shiftLocalDate } from '../dates/localDate';
import { RECENT_DAY_COUNT } from './careRules';
import { listCareSessionsBetween } from './careSessionRepository';

export interface CareDay {
  localDate: string;
  status: CareSession['status'] | 'empty';
  /** Newest first. */
  sessions: CareSession[];
}

export function getFirstRecentDate(currentDate: string): string {
  return shiftLocalDate(currentDate, 1 - RECENT_DAY_COUNT);
}

/** The 14 days that end on `currentDate`, oldest first, including days without a session. */
export function listRecentCareDays(database: DatabaseReader, currentDate: string): CareDay[] {
  const startDate = getFirstRecentDate(currentDate);
  const recentSessions = listCareSessionsBetween(database, startDate, currentDate);
  return listLocalDates(startDate, currentDate).map((localDate) => {
    const sessions = recentSessions.filter((session) => session.localDate === localDate);
    return { localDate, sessions, status: getDayStatus(sessions) };
  });
}

function getDayStatus(sessions: CareSession[]): CareDay['status'] {
  if (sessions.some((session) => session.status === 'completed')) return 'completed';
  return sessions.length > 0 ? 'partial' : 'empty';
}
