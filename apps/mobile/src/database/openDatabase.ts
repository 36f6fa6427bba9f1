import { sql } from 'drizzle-orm';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite/driver';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { DatabaseConnection, DatabaseDriver } from '../services/databaseDriver';
import { createAppDatabase, type AppDatabase } from './appDatabase';
import bundledMigrations from './migrations.json';

export type Migrations = Parameters<typeof migrate>[1];

export interface OpenDatabase {
  database: AppDatabase;
  close: () => void;
}

/** Opens and migrates the database. On failure the connection is closed and no file is removed. */
export async function openDatabase(
  driver: DatabaseDriver,
  migrations: Migrations = bundledMigrations,
): Promise<OpenDatabase> {
  const connection = driver.open();
  try {
    connection.execute(
      'PRAGMA journal_mode=WAL; PRAGMA secure_delete=ON; PRAGMA temp_store=MEMORY',
    );
    await applyPendingMigrations(connection, migrations);
    connection.execute('PRAGMA foreign_keys=ON');
  } catch (error) {
    connection.close();
    throw error;
  }
  return { database: createAppDatabase(connection), close: () => connection.close() };
}

async function applyPendingMigrations(
  connection: DatabaseConnection,
  migrations: Migrations,
): Promise<void> {
  const supportedVersion = migrations.journal.entries.length;
  const storedVersion = connection.orm.values<[number]>(sql`PRAGMA user_version`)[0]?.[0] ?? 0;
  // The foreign key check reads every row, so a launch with nothing to migrate skips it.
  if (storedVersion === supportedVersion) return;
  if (storedVersion > supportedVersion) {
    throw new Error(
      `Database is from a newer release: storedVersion=${storedVersion}, supportedVersion=${supportedVersion}`,
    );
  }

  // With foreign keys on, a migration that rebuilds a table would cascade to its child rows.
  connection.execute('PRAGMA foreign_keys=OFF');
  await migrate(connection.orm as ExpoSQLiteDatabase, migrations);
  const violationCount = connection.orm.values(sql`PRAGMA foreign_key_check`).length;
  if (violationCount > 0) {
    throw new Error(`Foreign key check failed after migration: violationCount=${violationCount}`);
  }
  connection.execute(`PRAGMA user_version=${supportedVersion}`);
}
