import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { timestampColumns } from '../columns';
import { photoEntries } from './photos';

export const readings = sqliteTable(
  'readings',
  {
    id: text('id').primaryKey(),
    photoId: text('photo_id')
      .notNull()
      .references(() => photoEntries.id, { onDelete: 'cascade' }),
    status: text('status', { enum: ['running', 'done', 'failed'] }).notNull(),
    ...timestampColumns,
  },
  (table) => [index('readings_photo').on(table.photoId, table.createdAt)],
);
