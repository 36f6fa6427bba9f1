import { integer } from 'drizzle-orm/sqlite-core';

/** The columns that every editable record has. */
export const timestampColumns = {
  createdAt: integer('created_at', { mode: 'timestamp_ms' }).notNull(),
  updatedAt: integer('updated_at', { mode: 'timestamp_ms' }).notNull(),
};

/** Always later than `previous`, even within one millisecond or after the clock is set back. */
export function getNextUpdatedAt(previous: Date, currentTime: Date): Date {
  return new Date(Math.max(previous.getTime() + 1, currentTime.getTime()));
}
