import type { ContinueNote, Preferences } from '@dental-photo-journal/sync-protocol';
import { sql } from 'drizzle-orm';
import { date, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

export const accounts = pgTable(
  'accounts',
  {
    /** The device's token hash while anonymous; HMAC(secret, provider + subject) when signed in. */
    id: text('id').primaryKey(),
    prefs: jsonb('prefs').$type<Preferences>(),
    continue: jsonb('continue_note').$type<ContinueNote>(),
    /** A date without a time: expiry needs no more, and reads then write at most once a day. */
    lastActiveOn: date('last_active_on')
      .notNull()
      .default(sql`current_date`),
  },
  (table) => [index('accounts_last_active_on_index').on(table.lastActiveOn)],
);

export const devices = pgTable(
  'devices',
  {
    tokenHash: text('token_hash').primaryKey(),
    accountId: text('account_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
  },
  (table) => [index('devices_account_id_index').on(table.accountId)],
);
