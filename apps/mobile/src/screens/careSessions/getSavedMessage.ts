import type { CareSession } from '../../database/schema/careSessions';
import { TARGET_DURATION_SEC } from '../../domain/careSessions/careRules';
import type { Streaks } from '../../domain/careSessions/getStreaks';

/** Says what the session means for the streak, without blaming the user for a partial one. */
export function getSavedMessage(
  session: CareSession,
  { currentDayCount, bestDayCount }: Streaks,
  isDayCompleted: boolean,
): string {
  if (session.status === 'completed') {
    if (currentDayCount === 0) return 'Saved to your record.';
    if (currentDayCount === 1) return 'That’s day one. See you tomorrow.';
    const streakText = `That’s ${currentDayCount} days in a row`;
    return currentDayCount === bestDayCount ? `${streakText}, your best yet.` : `${streakText}.`;
  }
  if (isDayCompleted) return 'Saved. This day already counts toward your streak.';
  return session.durationSec < TARGET_DURATION_SEC
    ? 'Saved. Two minutes with Brush and Between teeth adds the day to your streak.'
    : 'Saved. A session with both Brush and Between teeth adds the day to your streak.';
}
