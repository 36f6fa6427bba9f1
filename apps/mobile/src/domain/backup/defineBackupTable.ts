import { getTableColumns, type Column, type SQL } from 'drizzle-orm';
import { getTableConfig, type SQLiteColumn, type SQLiteTable } from 'drizzle-orm/sqlite-core';
import * as z from 'zod/mini';

import { timestampSchema } from './backupFormat';

/** A row, keyed by field name. */
export type BackupRecord = Record<string, unknown>;

export interface BackupTable {
  /** Names the table's file in the archive. */
  name: string;
  table: SQLiteTable;
  /** The columns that are written to the archive, by field name. */
  columns: Record<string, SQLiteColumn>;
  keyColumns: Record<string, SQLiteColumn>;
  references: { fieldName: string; isRequired: boolean; parentTable: SQLiteTable }[];
  recordSchema: z.ZodMiniType<BackupRecord>;
  deviceValues: BackupRecord;
  rowFilter: SQL | undefined;
}

interface BackupTableOptions<Row> {
  /** Required for JSON columns. For others, they replace the schema derived from the column. */
  fieldSchemas?: { [Field in keyof Row]?: z.ZodMiniType<Row[Field]> };
  /** Fields that are left out of the archive, with the values that a restored row gets. */
  deviceValues?: Partial<Row>;
  /** Selects the rows that are user data. Defaults to all. */
  rowFilter?: SQL;
}

/** Derives a table's fields, validation, key and references from its database schema. */
export function defineBackupTable<Table extends SQLiteTable>(
  name: string,
  table: Table,
  options: BackupTableOptions<Table['$inferSelect']> = {},
): BackupTable {
  const { deviceValues = {}, rowFilter } = options;
  const fieldSchemas: Record<string, z.ZodMiniType | undefined> = options.fieldSchemas ?? {};
  const { foreignKeys, primaryKeys } = getTableConfig(table);
  const fields = Object.entries<SQLiteColumn>(getTableColumns(table)).filter(
    ([fieldName]) => !(fieldName in deviceValues),
  );

  const keyNames = primaryKeys.flatMap((key) => key.columns.map((column) => column.name));
  const keyFields = fields.filter(([, column]) => column.primary || keyNames.includes(column.name));

  const references = foreignKeys.flatMap((foreignKey) => {
    const { columns, foreignTable } = foreignKey.reference();
    return fields
      .filter(([, column]) => column.name === columns[0]?.name)
      .map(([fieldName, column]) => ({
        fieldName,
        isRequired: column.notNull,
        parentTable: foreignTable,
      }));
  });

  const shape = fields.map(([fieldName, column]) => {
    const schema = fieldSchemas[fieldName] ?? createColumnSchema(column);
    return [fieldName, column.notNull ? schema : z.nullish(schema)] as const;
  });

  return {
    name,
    table,
    columns: Object.fromEntries(fields),
    keyColumns: Object.fromEntries(keyFields),
    references,
    recordSchema: z.object(Object.fromEntries(shape)),
    deviceValues,
    rowFilter,
  };
}

function createColumnSchema({ name, columnType, enumValues, primary }: Column): z.ZodMiniType {
  switch (columnType) {
    case 'SQLiteText':
      if (enumValues) return z.enum(enumValues);
      return primary ? z.string().check(z.minLength(1)) : z.string();
    case 'SQLiteInteger':
      return z.int();
    case 'SQLiteReal':
      return z.number();
    case 'SQLiteBoolean':
      return z.boolean();
    case 'SQLiteTimestamp':
      return timestampSchema;
    default:
      throw new Error(`Column needs an entry in fieldSchemas: name=${name}, type=${columnType}`);
  }
}

/** A record's primary key as one string. For a single text column, it is that column's value. */
export function getRecordKey({ keyColumns }: BackupTable, record: BackupRecord): string {
  return Object.keys(keyColumns)
    .map((fieldName) => String(record[fieldName]))
    .join('\n');
}
