import { sql, type SQL } from 'drizzle-orm';

import type { DatabaseConnection, SqliteOrm } from '../services/databaseDriver';
import { createEmitter, type Unsubscribe } from '../services/subscription';

/** Accepted by queries, so that they run both inside and outside a transaction. */
export type DatabaseReader = Pick<SqliteOrm, 'select' | 'selectDistinct'>;

export type Transaction = DatabaseReader & Pick<SqliteOrm, 'insert' | 'update' | 'delete'>;

export interface AppDatabase extends DatabaseReader {
  /**
   * The only way to change rows: runs the synchronous `change` in a transaction, then notifies
   * the subscribers of every window. A nested call joins the outer transaction.
   */
  write<Result>(change: (transaction: Transaction) => Result): Result;
  /** For a `statement` that changes only a TEMP table, so no subscriber is notified. */
  writeTemporary(statement: SQL): void;
  /** Increases with each committed write. */
  getRevision(): number;
  subscribe: (listener: () => void) => Unsubscribe;
  /** Empties every table in one transaction. */
  deleteAllRows(): void;
  /** Rewrites the file and empties the write-ahead log, so that no deleted text remains. */
  purgeDeletedContent(): void;
}

export function createAppDatabase(connection: DatabaseConnection): AppDatabase {
  const { orm } = connection;
  const changes = createEmitter();
  let revision = 0;
  let isInTransaction = false;

  function runTransaction<Result>(change: (transaction: Transaction) => Result): Result {
    connection.execute('BEGIN IMMEDIATE');
    isInTransaction = true;
    try {
      const result = change(orm);
      connection.execute('COMMIT');
      return result;
    } catch (error) {
      rollBack(connection);
      throw error;
    } finally {
      isInTransaction = false;
    }
  }

  function write<Result>(change: (transaction: Transaction) => Result): Result {
    if (isInTransaction) return change(orm);
    const result = runTransaction(change);
    revision += 1;
    changes.emit();
    return result;
  }

  return {
    select: orm.select.bind(orm),
    selectDistinct: orm.selectDistinct.bind(orm),
    write,
    writeTemporary: (statement) => void orm.run(statement),
    getRevision: () => revision,
    subscribe: changes.subscribe,
    deleteAllRows: () =>
      write(() => {
        connection.execute('PRAGMA defer_foreign_keys=ON');
        for (const name of listTableNames(orm)) orm.run(sql`DELETE FROM ${sql.identifier(name)}`);
      }),
    purgeDeletedContent() {
      connection.execute('VACUUM');
      connection.execute('PRAGMA wal_checkpoint(TRUNCATE)');
    },
  };
}

/** The app's tables, without those of SQLite and the migrator. */
export function listTableNames(database: DatabaseReader): string[] {
  return database
    .select({ name: sql<string>`name` })
    .from(sql`sqlite_master`)
    .where(sql`type = 'table' AND name NOT GLOB 'sqlite_*' AND name NOT GLOB '__drizzle*'`)
    .all()
    .map(({ name }) => name);
}

function rollBack(connection: DatabaseConnection): void {
  try {
    connection.execute('ROLLBACK');
  } catch {
    // On a full disk SQLite has already rolled back. The caller needs that error, not this one.
  }
}
