import { millisecondsInDay } from 'date-fns/constants';
import { count, gt } from 'drizzle-orm';
import * as z from 'zod/mini';

import type { DatabaseReader } from '../../database/appDatabase';
import { photoEntries } from '../../database/schema/photos';

const MIN_UNSAVED_PHOTO_COUNT = 10;
const MIN_REMINDER_INTERVAL_MS = 30 * millisecondsInDay;

/** Both times are in milliseconds since the epoch. */
export const backupHistorySchema = z.object({
  /** When the last confirmed backup was created. */
  savedAtMs: z.nullable(z.number()),
  reminderDismissedAtMs: z.nullable(z.number()),
});

export type BackupHistory = z.infer<typeof backupHistorySchema>;

export function countPhotosAddedSince(database: DatabaseReader, timeMs: number | null): number {
  const condition = timeMs === null ? undefined : gt(photoEntries.createdAt, new Date(timeMs));
  return database.select({ count: count() }).from(photoEntries).where(condition).get()?.count ?? 0;
}

/** Due once enough photos are in no backup, but not within 30 days of a backup or a dismissal. */
export function isBackupReminderDue(
  { savedAtMs, reminderDismissedAtMs }: BackupHistory,
  unsavedPhotoCount: number,
  currentTime: Date,
): boolean {
  const intervalStartMs = Math.max(savedAtMs ?? 0, reminderDismissedAtMs ?? 0);
  return (
    unsavedPhotoCount >= MIN_UNSAVED_PHOTO_COUNT &&
    currentTime.getTime() - intervalStartMs >= MIN_REMINDER_INTERVAL_MS
  );
}
