import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { timestampColumns } from '../columns';
import { photoEntries } from './photos';

type StoredTransform = Record<'x' | 'y' | 'rotation' | 'scale', number>;

/**
 * One row per pair of photo files, whose names are in ascending order. Files are immutable, so a
 * rotated or flipped photo matches no row. Both transforms move the first file onto the second.
 */
export const photoAlignments = sqliteTable(
  'photo_alignments',
  {
    firstLocalUri: text('first_local_uri').notNull(),
    secondLocalUri: text('second_local_uri').notNull(),
    isScaleFixed: integer('is_scale_fixed', { mode: 'boolean' }).notNull(),
    firstPhotoId: text('first_photo_id')
      .notNull()
      .references(() => photoEntries.id, { onDelete: 'cascade' }),
    secondPhotoId: text('second_photo_id')
      .notNull()
      .references(() => photoEntries.id, { onDelete: 'cascade' }),
    /** Null until the pair has been analyzed, as are `score` and `isLightingDifferent`. */
    automaticTransform: text('automatic_transform', { mode: 'json' }).$type<StoredTransform>(),
    score: real('score'),
    isLightingDifferent: integer('is_lighting_different', { mode: 'boolean' }),
    /** The user's adjustment, which overrides the analysis. A reset stores the identity. */
    manualTransform: text('manual_transform', { mode: 'json' }).$type<StoredTransform>(),
    ...timestampColumns,
  },
  (table) => [
    primaryKey({ columns: [table.firstLocalUri, table.secondLocalUri, table.isScaleFixed] }),
    index('photo_alignments_first_photo').on(table.firstPhotoId),
    index('photo_alignments_second_photo').on(table.secondPhotoId),
  ],
);
