import { and, eq, gt, inArray, isNull, notInArray, or, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { DatabaseReader, Transaction } from '../../database/appDatabase';
import { pendingFiles, photoEntries } from '../../database/schema/photos';
import { BACKUP_TABLES } from './backupTables';
import { BATCH_SIZE, type BackupTask } from './backupTask';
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
