import { index, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { timestampColumns } from '../columns';

export const askItems = sqliteTable(
  'ask_items',
  {
    id: text('id').primaryKey(),
    question: text('question').notNull(),
    /** Only the sentences that passed the sentence check. */
    answer: text('answer').notNull(),
    status: text('status', { enum: ['streaming', 'done', 'stopped', 'failed'] }).notNull(),
    failureReason: text('failure_reason', { enum: ['refused', 'modelError'] }),
    /** The packs whose passages were in the prompt, best match first. */
    packIds: text('pack_ids', { mode: 'json' }).$type<string[]>().notNull(),
    ...timestampColumns,
  },
  (table) => [
    index('ask_items_order').on(table.createdAt),
    index('ask_items_status').on(table.status),
  ],
);

export type AskItem = typeof askItems.$inferSelect;
