import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { timestampColumns } from '../columns';
import { readings } from './photoReadings';

export const visitQuestions = sqliteTable(
  'visit_questions',
  {
    id: text('id').primaryKey(),
    text: text('text').notNull(),
    /** The dentist's answer; empty when there is none. */
    answer: text('answer').notNull(),
    sourceReadingId: text('source_reading_id').references(() => readings.id, {
      onDelete: 'set null',
    }),
    asked: integer('asked', { mode: 'boolean' }).notNull(),
    order: integer('sort_order').notNull(),
    ...timestampColumns,
  },
  (table) => [
    index('visit_questions_order').on(table.asked, table.order, table.createdAt),
    index('visit_questions_recency').on(table.asked, table.updatedAt),
    index('visit_questions_reading').on(table.sourceReadingId),
  ],
);

/** Has at most one row. */
export const visitPlans = sqliteTable('visit_plans', {
  id: text('id').primaryKey(),
  nextVisitDate: text('next_visit_date'),
  ...timestampColumns,
});
