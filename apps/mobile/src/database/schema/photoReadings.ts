import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { timestampColumns } from '../columns';
import { photoEntries } from './photos';

export const PHOTO_SUBJECTS = ['mouth', 'notMouth', 'unclear'] as const;
export type PhotoSubject = (typeof PHOTO_SUBJECTS)[number];

export const VISION_LABELS = [
  'gumErythema',
  'gumSwelling',
  'gumRecession',
  'toothDeposit',
  'toothStain',
  'toothDarkSpot',
  'toothFracture',
  'softTissueUlcer',
  'softTissuePatch',
  'softTissueLump',
  'orthodonticAppliance',
  'restoration',
] as const;
export type VisionLabel = (typeof VISION_LABELS)[number];

export const readings = sqliteTable(
  'readings',
  {
    id: text('id').primaryKey(),
    photoId: text('photo_id')
      .notNull()
      .references(() => photoEntries.id, { onDelete: 'cascade' }),
    status: text('status', { enum: ['running', 'done', 'failed'] }).notNull(),
    failureReason: text('failure_reason', {
      enum: ['processKilled', 'background', 'refused', 'unreadablePhoto', 'modelError'],
    }),
    /** Null until the vision model has answered. */
    photoSubject: text('photo_subject', { enum: PHOTO_SUBJECTS }),
    visionLabels: text('vision_labels', { mode: 'json' })
      .$type<VisionLabel[]>()
      .notNull()
      .default([]),
    description: text('description').notNull().default(''),
    conditionName: text('condition_name'),
    conditionCode: text('condition_code'),
    careTask: text('care_task'),
    questions: text('questions', { mode: 'json' }).$type<string[]>().notNull().default([]),
    /** Null when there were no labels to describe. */
    textEngine: text('text_engine', { enum: ['system', 'downloaded'] }),
    visionModelId: text('vision_model_id'),
    /** Null for the system model, which reports no version. */
    textModelId: text('text_model_id'),
    ...timestampColumns,
  },
  (table) => [
    index('readings_photo').on(table.photoId, table.createdAt),
    index('readings_status').on(table.status),
  ],
);

export type Reading = typeof readings.$inferSelect;
