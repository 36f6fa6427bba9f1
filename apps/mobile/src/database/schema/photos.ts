import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { timestampColumns } from '../columns';

export const PHOTO_VIEWS = ['front', 'upper', 'lower', 'left', 'right', 'other'] as const;

export const photoEntries = sqliteTable(
  'photo_entries',
  {
    id: text('id').primaryKey(),
    takenAt: integer('taken_at', { mode: 'timestamp_ms' }).notNull(),
    localDate: text('local_date').notNull(),
    photoView: text('photo_view', { enum: PHOTO_VIEWS }).notNull(),
    /** Relative to the documents directory. */
    localUri: text('local_uri').notNull(),
    width: integer('width').notNull(),
    height: integer('height').notNull(),
    note: text('note').notNull(),
    ...timestampColumns,
  },
  (table) => [
    index('photo_entries_order').on(table.takenAt, table.createdAt, table.id),
    index('photo_entries_view').on(table.photoView, table.takenAt, table.createdAt, table.id),
    index('photo_entries_date').on(table.localDate),
  ],
);
