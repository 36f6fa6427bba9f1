import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

export type SqliteOrm = BaseSQLiteDatabase<'sync', unknown>;

export interface DatabaseConnection {
  orm: SqliteOrm;
  /** Runs SQL without leaving a statement open, which pragmas and VACUUM require. */
  execute(sql: string): void;
  close(): void;
}

export interface DatabaseDriver {
  open(): DatabaseConnection;
  /** Deletes the database file and its journal files. No connection may be open. */
  deleteFiles(): void;
}
