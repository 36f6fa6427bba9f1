import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** Where expo-sqlite keeps its files, relative to the documents directory. */
export const DATABASE_DIRECTORY = 'SQLite';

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
