import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { timestampColumns } from '../columns';
import { lesions } from './lesions';

export const PHOTO_VIEWS = ['front', 'upper', 'lower', 'left', 'right', 'other'] as const;

/** A draft has the same columns as a saved photo, so that saving it only moves a row. */
const photoColumns = {
  id: text('id').primaryKey(),
  takenAt: integer('taken_at', { mode: 'timestamp_ms' }).notNull(),
  localDate: text('local_date').notNull(),
  photoView: text('photo_view', { enum: PHOTO_VIEWS }).notNull(),
  /** A lesion's photos pair only with each other. Deleting it leaves them in the journal. */
  lesionId: text('lesion_id').references(() => lesions.id, { onDelete: 'set null' }),
  /** Relative to the documents directory, as is `thumbnailUri`. */
  localUri: text('local_uri').notNull(),
  thumbnailUri: text('thumbnail_uri').notNull(),
  width: integer('width').notNull(),
  height: integer('height').notNull(),
  note: text('note').notNull(),
  ...timestampColumns,
};

export const photoEntries = sqliteTable('photo_entries', photoColumns, (table) => [
  index('photo_entries_order').on(table.lesionId, table.takenAt, table.createdAt, table.id),
  index('photo_entries_view').on(
    table.photoView,
    table.lesionId,
    table.takenAt,
    table.createdAt,
    table.id,
  ),
  index('photo_entries_date').on(table.localDate),
]);

export const photoDrafts = sqliteTable('photo_drafts', {
  ...photoColumns,
  windowId: text('window_id').notNull(),
  source: text('source', { enum: ['camera', 'library'] }).notNull(),
  /** Why `takenAt` is only a proposal. Null once the date is known. */
  dateIssue: text('date_issue', { enum: ['missing', 'invalid', 'future'] }),
  /** Fractions of the image. Applied on save, so that it can be changed until then. */
  crop: text('crop', { mode: 'json' }).$type<Record<'left' | 'top' | 'right' | 'bottom', number>>(),
});

/** Files that no row refers to: not yet committed, or replaced and not yet deleted. */
export const pendingFiles = sqliteTable('pending_files', {
  path: text('path').primaryKey(),
});
