import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { timestampColumns } from '../columns';

export const LESION_KINDS = ['sore', 'patch', 'lump', 'other'] as const;

/** Left and right are the user's own. */
export const LESION_LOCATIONS = [
  'upperLip',
  'lowerLip',
  'leftCheek',
  'rightCheek',
  'upperLeftGum',
  'upperRightGum',
  'lowerLeftGum',
  'lowerRightGum',
  'upperLeftTeeth',
  'upperRightTeeth',
  'lowerLeftTeeth',
  'lowerRightTeeth',
  'tongueTop',
  'tongueLeft',
  'tongueRight',
  'floorOfMouth',
  'palate',
  'throat',
  'other',
] as const;

/** What a check-in can report. */
export const LESION_CHANGES = [
  'same',
  'better',
  'bigger',
  'redder',
  'morePainful',
  'bleeding',
] as const;

/** The reasons to stop watching. `examined` means that a dentist has seen it. */
export const LESION_OUTCOMES = ['healed', 'examined'] as const;

/** A lesion is active while both `healedDate` and `examinedDate` are null. */
export const lesions = sqliteTable(
  'lesions',
  {
    id: text('id').primaryKey(),
    kind: text('kind', { enum: LESION_KINDS }).notNull(),
    location: text('location', { enum: LESION_LOCATIONS }).notNull(),
    firstNoticedDate: text('first_noticed_date').notNull(),
    note: text('note').notNull(),
    healedDate: text('healed_date'),
    examinedDate: text('examined_date'),
    isReminderOn: integer('is_reminder_on', { mode: 'boolean' }).notNull(),
    ...timestampColumns,
  },
  (table) => [
    index('lesions_date').on(table.firstNoticedDate),
    index('lesions_status').on(table.healedDate, table.examinedDate, table.firstNoticedDate),
  ],
);

/** Check-ins, and each closing and reopening, so that a recurrence stays in the history. */
export const lesionEvents = sqliteTable(
  'lesion_events',
  {
    id: text('id').primaryKey(),
    lesionId: text('lesion_id')
      .notNull()
      .references(() => lesions.id, { onDelete: 'cascade' }),
    type: text('type', { enum: [...LESION_CHANGES, ...LESION_OUTCOMES, 'reopened'] }).notNull(),
    localDate: text('local_date').notNull(),
    note: text('note').notNull(),
    ...timestampColumns,
  },
  (table) => [
    index('lesion_events_lesion').on(table.lesionId, table.localDate, table.createdAt),
    index('lesion_events_date').on(table.localDate),
  ],
);
