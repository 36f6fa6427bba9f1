import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { openDatabaseSync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import { DATABASE_DIRECTORY, type DatabaseDriver } from '../services/databaseDriver';
import type { FileStore } from '../services/fileStore';

const DATABASE_NAME = 'journal.db';

export function createDatabaseDriverAdapter(documentFiles: FileStore): DatabaseDriver {
  return {
    open() {
      const sqlite = openDatabaseSync(DATABASE_NAME);
      return {
        orm: drizzle(createCachingClient(sqlite)),
        execute: (sql) => sqlite.execSync(sql),
        // Closing finalizes the cached statements.
        close: () => sqlite.closeSync(),
      };
    },
    // `deleteDatabaseSync` would leave the -wal and -shm files, which hold rows too.
    deleteFiles: () => documentFiles.deletePath(DATABASE_DIRECTORY),
  };
}

/** drizzle calls only `prepareSync` on its client, once per query, and never finalizes. */
function createCachingClient(sqlite: SQLiteDatabase): SQLiteDatabase {
  const statementsBySql = new Map<string, SQLiteStatement>();
  function prepareSync(sql: string): SQLiteStatement {
    const statement = statementsBySql.get(sql) ?? sqlite.prepareSync(sql);
    statementsBySql.set(sql, statement);
    return statement;
  }
  return { prepareSync } as SQLiteDatabase;
}
