import { eq, getTableName } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { DatabaseReader, Transaction } from '../../database/appDatabase';
import { getNextUpdatedAt } from '../../database/columns';

type EditableTable = SQLiteTable & {
  id: SQLiteColumn;
  $inferSelect: { id: string; updatedAt: Date };
};
type Row<Table extends EditableTable> = Table['$inferSelect'];

/** A record's `updatedAt` in milliseconds, or null while the record does not exist. */
export type RecordVersion = number | null;

/** One write to one record, with what is needed to revert it. */
export interface RecordChange {
  recordKey: string;
  previousVersion: RecordVersion;
  version: RecordVersion;
  readCurrentVersion(database: DatabaseReader): RecordVersion;
  revert(transaction: Transaction, currentTime: Date): void;
}

export function findRecord<Table extends EditableTable>(
  database: DatabaseReader,
  table: Table,
  id: string,
): Row<Table> | undefined {
  // drizzle cannot infer the row type of a generic table.
  return database
    .select()
    .from(table as EditableTable)
    .where(eq(table.id, id))
    .get() as Row<Table> | undefined;
}

export function insertRecord<Table extends EditableTable>(
  transaction: Transaction,
  table: Table,
  row: Row<Table>,
): RecordChange {
  transaction.insert<EditableTable>(table).values(row).run();
  return {
    ...identifyRecord(table, row.id),
    previousVersion: null,
    version: row.updatedAt.getTime(),
    revert: (undoTransaction) => undoTransaction.delete(table).where(eq(table.id, row.id)).run(),
  };
}

/** Writes only the `fields` that differ from `row`. Returns no change when none does. */
export function updateRecord<Table extends EditableTable>(
  transaction: Transaction,
  table: Table,
  row: Row<Table>,
  fields: Partial<Row<Table>>,
  currentTime: Date,
): RecordChange[] {
  const changedFields = pickChangedFields(row, fields);
  if (Object.keys(changedFields).length === 0) return [];
  const previousFields = pickChangedFields({ ...row, ...changedFields }, row);

  function writeFields(target: Transaction, values: Partial<Row<Table>>, time: Date): Date {
    const updatedAt = getNextUpdatedAt((findRecord(target, table, row.id) ?? row).updatedAt, time);
    target
      .update<EditableTable>(table)
      .set({ ...values, updatedAt })
      .where(eq(table.id, row.id))
      .run();
    return updatedAt;
  }

  return [
    {
      ...identifyRecord(table, row.id),
      previousVersion: row.updatedAt.getTime(),
      version: writeFields(transaction, changedFields, currentTime).getTime(),
      revert: (undoTransaction, undoTime) => writeFields(undoTransaction, previousFields, undoTime),
    },
  ];
}

/** `getRestoredRow` can drop references to records that were deleted before the undo. */
export function deleteRecord<Table extends EditableTable>(
  transaction: Transaction,
  table: Table,
  row: Row<Table>,
  getRestoredRow: (database: DatabaseReader) => Row<Table> = () => row,
): RecordChange {
  transaction.delete(table).where(eq(table.id, row.id)).run();
  return {
    ...identifyRecord(table, row.id),
    previousVersion: row.updatedAt.getTime(),
    version: null,
    revert(undoTransaction, undoTime) {
      const updatedAt = getNextUpdatedAt(row.updatedAt, undoTime);
      insertRecord(undoTransaction, table, { ...getRestoredRow(undoTransaction), updatedAt });
    },
  };
}

/** Returns the entries of `fields` whose value is not the one in `original`. */
export function pickChangedFields<Fields extends object>(
  original: Fields,
  fields: Partial<Fields>,
): Partial<Fields> {
  const changedEntries = Object.entries(fields).filter(
    ([name, value]) => value !== original[name as keyof Fields],
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}

function identifyRecord(
  table: EditableTable,
  id: string,
): Pick<RecordChange, 'recordKey' | 'readCurrentVersion'> {
  return {
    recordKey: `${getTableName(table)}/${id}`,
    readCurrentVersion: (database) => findRecord(database, table, id)?.updatedAt.getTime() ?? null,
  };
}
