import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { timestampColumns } from '../columns';

export const careSessions = sqliteTable(
  'care_sessions',
  {
    id: text('id').primaryKey(),
    startedAt: integer('started_at', { mode: 'timestamp_ms' }).notNull(),
    /** Fixed when the session starts, so that travel never moves it to another day. */
    localDate: text('local_date').notNull(),
    durationSec: integer('duration_sec').notNull(),
    brushed: integer('brushed', { mode: 'boolean' }).notNull(),
    interdental: integer('interdental', { mode: 'boolean' }).notNull(),
    /** Null when the rinse was not included. */
    rinsed: integer('rinsed', { mode: 'boolean' }),
    status: text('status', { enum: ['completed', 'partial'] }).notNull(),
    isManual: integer('is_manual', { mode: 'boolean' }).notNull(),
    isHealthWritePending: integer('is_health_write_pending', { mode: 'boolean' }).notNull(),
    healthWritten: integer('health_written', { mode: 'boolean' }).notNull(),
    ...timestampColumns,
  },
  (table) => [
    index('care_sessions_date').on(table.localDate, table.startedAt),
    // Covers the streak query, which then never reads the table.
    index('care_sessions_status_date').on(table.status, table.localDate),
    index('care_sessions_health_write_pending').on(table.isHealthWritePending),
  ],
);

export type CareSession = typeof careSessions.$inferSelect;
