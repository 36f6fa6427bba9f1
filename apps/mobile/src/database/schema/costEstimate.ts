import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { timestampColumns } from '../columns';

export const costItems = sqliteTable('cost_items', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  costMinor: integer('cost_minor').notNull(),
  /** ISO 4217 code. */
  currency: text('currency').notNull(),
  coveragePct: integer('coverage_pct').notNull(),
  isIncluded: integer('is_included', { mode: 'boolean' }).notNull(),
  ...timestampColumns,
});

/** Has at most one row: the list's currency and the optional insurance limits. */
export const costPlans = sqliteTable('cost_plans', {
  id: text('id').primaryKey(),
  currency: text('currency').notNull(),
  deductibleLeftMinor: integer('deductible_left_minor'),
  benefitLeftMinor: integer('benefit_left_minor'),
  ...timestampColumns,
});
