import type { SyncKey, SyncValues } from '@dental-photo-journal/sync-protocol';
import { and, eq, inArray, lt, sql } from 'drizzle-orm';
import type { NodePgDatabase } from 'drizzle-orm/node-postgres';
import { accounts, devices } from './schema';

const MAX_IDLE_DAYS = 365;

type StoredValues = { [Key in SyncKey]: SyncValues[Key] | null };

/**
 * Every change is one SQL statement, so it is atomic without a transaction. A result of `false` or
 * `null` means that no device has `tokenHash`.
 */
export interface AccountRepository {
  registerDevice(tokenHash: string): Promise<void>;
  linkDevice(tokenHash: string, accountId: string): Promise<boolean>;
  unlinkDevice(tokenHash: string): Promise<boolean>;
  getValues(tokenHash: string): Promise<StoredValues | null>;
  setValue(tokenHash: string, key: SyncKey, value: StoredValues[SyncKey]): Promise<boolean>;
  deleteAccount(tokenHash: string): Promise<boolean>;
  /** Returns the number of deleted accounts. */
  deleteIdleAccounts(): Promise<number>;
  checkConnection(): Promise<void>;
}

export function createAccountRepository(database: NodePgDatabase): AccountRepository {
  const isAccountOfDevice = inArray(
    accounts.id,
    database
      .select({ accountId: devices.accountId })
      .from(devices)
      .where(eq(devices.tokenHash, sql.placeholder('tokenHash'))),
  );

  const selectValues = database
    .select({
      prefs: accounts.prefs,
      continue: accounts.continue,
      isActiveToday: sql<boolean>`${accounts.lastActiveOn} >= current_date`,
    })
    .from(accounts)
    .where(isAccountOfDevice)
    .prepare('select_values');

  const recordActivity = database
    .update(accounts)
    .set({ lastActiveOn: sql`current_date` })
    .where(and(isAccountOfDevice, lt(accounts.lastActiveOn, sql`current_date`)))
    .prepare('record_activity');

  return {
    async registerDevice(tokenHash) {
      await database.execute(sql`
        with new_device as (
          insert into devices (token_hash, account_id) values (${tokenHash}, ${tokenHash})
          on conflict do nothing
          returning account_id
        )
        insert into accounts (id) select account_id from new_device`);
    },

    async linkDevice(tokenHash, accountId) {
      const { rowCount } = await database.execute(sql`
        with linked_device as (
          update devices set account_id = ${accountId} where token_hash = ${tokenHash}
          returning account_id
        ), anonymous_account as (
          delete from accounts where id = ${tokenHash}
        )
        insert into accounts (id) select account_id from linked_device
        on conflict (id) do update set last_active_on = current_date`);
      return rowCount === 1;
    },

    async unlinkDevice(tokenHash) {
      const { rowCount } = await database.execute(sql`
        with anonymous_account as (
          delete from accounts where id = ${tokenHash}
        )
        delete from devices where token_hash = ${tokenHash}`);
      return rowCount === 1;
    },

    async getValues(tokenHash) {
      const [account] = await selectValues.execute({ tokenHash });
      if (!account) return null;
      if (!account.isActiveToday) await recordActivity.execute({ tokenHash });
      return account;
    },

    async setValue(tokenHash, key, value) {
      const { rowCount } = await database
        .update(accounts)
        .set({ [key]: value, lastActiveOn: sql`current_date` })
        .where(isAccountOfDevice)
        .execute({ tokenHash });
      return rowCount === 1;
    },

    async deleteAccount(tokenHash) {
      const { rowCount } = await database
        .delete(accounts)
        .where(isAccountOfDevice)
        .execute({ tokenHash });
      return rowCount === 1;
    },

    async deleteIdleAccounts() {
      const { rowCount } = await database
        .delete(accounts)
        .where(lt(accounts.lastActiveOn, sql`current_date - ${MAX_IDLE_DAYS}::integer`));
      return rowCount ?? 0;
    },

    async checkConnection() {
      await database.execute(sql`select 1`);
    },
  };
}
