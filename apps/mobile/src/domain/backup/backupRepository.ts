import {
  and,
  eq,
  getTableColumns,
  gt,
  inArray,
  isNull,
  not,
  notInArray,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { DatabaseReader, Transaction } from '../../database/appDatabase';
import { pendingFiles, photoEntries } from '../../database/schema/photos';
import { BACKUP_TABLES } from './backupTables';
import { BATCH_SIZE, mapBatches, type BackupTask } from './backupTask';
import type { BackupRecord, BackupTable } from './defineBackupTable';

/** An optional reference that was cleared when its parent was deleted. */
export interface LostReference {
  table: BackupTable;
  /** The backup's version of the row. */
  record: BackupRecord;
  fieldName: string;
}

const PHOTO_PATH_COLUMNS = [photoEntries.localUri, photoEntries.thumbnailUri];
const rowId = sql<number>`rowid`;

export function hasBackupContent(database: DatabaseReader): boolean {
  return BACKUP_TABLES.some(
    ({ table, rowFilter }) =>
      database.select({ rowId }).from(table).where(rowFilter).limit(1).all().length > 0,
  );
}

/** Reads `columns` of every row that is user data, one batch at a time. */
export async function readRecords(
  database: DatabaseReader,
  { table, rowFilter }: BackupTable,
  columns: Record<string, SQLiteColumn>,
  { yieldToEventLoop }: BackupTask,
): Promise<BackupRecord[]> {
  const records: BackupRecord[] = [];
  let lastRowId: number | undefined = 0;
  while (lastRowId !== undefined) {
    const rows: { rowId: number; record: BackupRecord }[] = database
      .select({ rowId, record: columns })
      .from(table)
      .where(and(gt(rowId, lastRowId), rowFilter))
      .orderBy(rowId)
      .limit(BATCH_SIZE)
      .all();
    for (const { record } of rows) records.push(record);
    lastRowId = rows.at(-1)?.rowId;
    await yieldToEventLoop();
  }
  return records;
}

/**
 * Returns the function that inserts `records`. A transaction cannot yield, so the rows are encoded
 * beforehand as one JSON parameter, which SQLite unpacks in a single statement.
 */
export async function prepareInsertion(
  { table, keyColumns, deviceValues, rowFilter }: BackupTable,
  records: BackupRecord[],
  task: BackupTask,
): Promise<(transaction: Transaction) => void> {
  const fields = Object.entries<SQLiteColumn>(getTableColumns(table));
  const encodedRows = await mapBatches(records, task, (record) =>
    JSON.stringify(
      fields.map(([fieldName, column]) => {
        const value = record[fieldName] ?? deviceValues[fieldName] ?? null;
        return value === null ? null : column.mapToDriverValue(value);
      }),
    ),
  );
  const values = sql.raw(fields.map((_, index) => `value ->> ${index}`).join(', '));
  // Without a WHERE clause, SQLite parses the ON CONFLICT that follows as a join constraint.
  const selection = sql`SELECT ${values} FROM json_each(${`[${encodedRows.join()}]`}) WHERE true`;

  return (transaction) => {
    const insertion = transaction.insert(table).select(selection);
    if (!rowFilter) {
      insertion.onConflictDoNothing().run();
      return;
    }
    // A row outside `rowFilter`, such as a cached automatic alignment, gives way to user data.
    const set: Record<string, SQL> = Object.fromEntries(
      fields.map(([fieldName, { name }]) => [fieldName, sql`excluded.${sql.identifier(name)}`]),
    );
    insertion
      .onConflictDoUpdate({ target: Object.values(keyColumns), set, setWhere: not(rowFilter) })
      .run();
  };
}

/** Sets the reference only if the row has not been given another since. */
export function restoreReference(
  transaction: Transaction,
  { table: { table, columns, keyColumns }, record, fieldName }: LostReference,
): void {
  const column = columns[fieldName];
  if (!column) throw new Error(`Unknown reference: fieldName=${fieldName}`);
  const keyConditions = Object.entries(keyColumns).map(([name, key]) => eq(key, record[name]));
  transaction
    .update(table)
    .set({ [fieldName]: record[fieldName] })
    .where(and(...keyConditions, isNull(column)))
    .run();
}

/** The paths that a photo refers to and that are not pending. */
export function listCommittedFiles(database: DatabaseReader): string[] {
  return PHOTO_PATH_COLUMNS.flatMap((column) =>
    database
      .select({ path: column })
      .from(photoEntries)
      .where(notInArray(column, database.select().from(pendingFiles)))
      .all()
      .map(({ path }) => path),
  );
}

/**
 * Also covers a file that an earlier deletion left pending and that a restored row now uses, which
 * the next launch would otherwise delete.
 */
export function unmarkReferencedFiles(transaction: Transaction): void {
  const conditions = PHOTO_PATH_COLUMNS.map((path) =>
    inArray(pendingFiles.path, transaction.select({ path }).from(photoEntries)),
  );
  transaction
    .delete(pendingFiles)
    .where(or(...conditions))
    .run();
}
