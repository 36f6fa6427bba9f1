import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { readRecords, type LostReference } from './backupRepository';
import { BACKUP_TABLES, type RecordsByTable } from './backupTables';
import { mapBatches, type BackupContext, type BackupTask } from './backupTask';
import { getRecordKey, type BackupRecord, type BackupTable } from './defineBackupTable';

export interface RecordPlan {
  newRecords: RecordsByTable;
  /** From rows on this device to new records: a restored spot gets its photos back. */
  lostReferences: LostReference[];
}

/** Whether each key is on this device already or is added by the restore. */
type KeyOrigins = Map<unknown, 'device' | 'backup'>;

export async function planRecords(
  { database }: BackupContext,
  candidates: RecordsByTable,
  task: BackupTask,
): Promise<RecordPlan> {
  const plan: RecordPlan = { newRecords: new Map(), lostReferences: [] };
  const originsByTable = new Map<SQLiteTable, KeyOrigins>();

  for (const table of BACKUP_TABLES) {
    const origins: KeyOrigins = new Map();
    originsByTable.set(table.table, origins);
    const localRecords = await readRecords(database, table, table.keyColumns, task);
    await mapBatches(localRecords, task, (row) => origins.set(getRecordKey(table, row), 'device'));

    const newRecords: BackupRecord[] = [];
    await mapBatches(candidates.get(table) ?? [], task, (record) => {
      const key = getRecordKey(table, record);
      if (origins.has(key)) {
        plan.lostReferences.push(...findLostReferences(table, record, originsByTable));
        return;
      }
      const newRecord = resolveReferences(table, record, originsByTable);
      if (!newRecord) return;
      origins.set(key, 'backup');
      newRecords.push(newRecord);
    });
    plan.newRecords.set(table, newRecords);
  }
  return plan;
}

function findLostReferences(
  table: BackupTable,
  record: BackupRecord,
  originsByTable: Map<SQLiteTable, KeyOrigins>,
): LostReference[] {
  return table.references
    .filter(
      ({ fieldName, parentTable }) =>
        originsByTable.get(parentTable)?.get(record[fieldName]) === 'backup',
    )
    .map(({ fieldName }) => ({ table, record, fieldName }));
}

/** Treats an absent parent as a deleted one: it clears an optional reference, or drops the record. */
function resolveReferences(
  { references }: BackupTable,
  record: BackupRecord,
  originsByTable: Map<SQLiteTable, KeyOrigins>,
): BackupRecord | null {
  let resolvedRecord = record;
  for (const { fieldName, isRequired, parentTable } of references) {
    if (originsByTable.get(parentTable)?.has(record[fieldName])) continue;
    if (isRequired) return null;
    resolvedRecord = { ...resolvedRecord, [fieldName]: null };
  }
  return resolvedRecord;
}
