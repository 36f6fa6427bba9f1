// A transaction cannot yield to the event loop. So a restore first loads its rows in batches into
// in-memory TEMP tables, and its one transaction only copies them within SQLite.
import { getTableColumns, getTableName, not, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { AppDatabase, Transaction } from '../../database/appDatabase';
import { BATCH_SIZE, type BackupTask } from './backupTask';
import type { BackupRecord, BackupTable } from './defineBackupTable';

function getStagingTable({ table }: BackupTable): SQL {
  return sql`temp.${sql.identifier(`staged_${getTableName(table)}`)}`;
}

function listFields({ table }: BackupTable): [fieldName: string, column: SQLiteColumn][] {
  return Object.entries<SQLiteColumn>(getTableColumns(table));
}

/** Creates the staging table of `backupTable`, or empties it. */
export function resetStagingTable(database: AppDatabase, backupTable: BackupTable): void {
  const stagingTable = getStagingTable(backupTable);
  const columnNames = listFields(backupTable).map(([, { name }]) => sql.identifier(name));
  database.writeTemporary(sql`CREATE TABLE IF NOT EXISTS ${stagingTable} ${columnNames}`);
  database.writeTemporary(sql`DELETE FROM ${stagingTable}`);
}

/** Replaces the content of the staging table with `records`. */
export async function stageRecords(
  database: AppDatabase,
  backupTable: BackupTable,
  records: BackupRecord[],
  task: BackupTask,
): Promise<void> {
  const fields = listFields(backupTable);
  const encodeRecord = (record: BackupRecord): unknown[] =>
    fields.map(([fieldName, column]) => {
      const value = record[fieldName] ?? backupTable.deviceValues[fieldName] ?? null;
      return value === null ? null : column.mapToDriverValue(value);
    });
  const values = sql.raw(fields.map((_, index) => `value ->> ${index}`).join(', '));

  resetStagingTable(database, backupTable);
  for (let start = 0; start < records.length; start += BATCH_SIZE) {
    await task.yieldToEventLoop();
    // With a batch as one JSON parameter, every batch uses the same prepared statement.
    const json = JSON.stringify(records.slice(start, start + BATCH_SIZE).map(encodeRecord));
    database.writeTemporary(
      sql`INSERT INTO ${getStagingTable(backupTable)} SELECT ${values} FROM json_each(${json})`,
    );
  }
}

export function insertStagedRecords(transaction: Transaction, backupTable: BackupTable): void {
  const { table, keyColumns, rowFilter } = backupTable;
  // Without a WHERE clause, SQLite parses the ON CONFLICT that follows as a join constraint.
  const insertion = transaction
    .insert(table)
    .select(sql`SELECT * FROM ${getStagingTable(backupTable)} WHERE true`);
  if (!rowFilter) {
    insertion.onConflictDoNothing().run();
    return;
  }
  // A row outside `rowFilter`, such as a cached automatic alignment, gives way to user data.
  const set: Record<string, SQL> = Object.fromEntries(
    listFields(backupTable).map(([fieldName, { name }]) => [
      fieldName,
      sql`excluded.${sql.identifier(name)}`,
    ]),
  );
  insertion
    .onConflictDoUpdate({ target: Object.values(keyColumns), set, setWhere: not(rowFilter) })
    .run();
}
