import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { getTableColumns, getTableName } from 'drizzle-orm';
import fc from 'fast-check';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { launchWithoutScreens } from '../../../dev/launchWithoutScreens';
import {
  createDevice,
  readJournal,
  restoreBackup,
  saveBackup,
} from '../../../test/backup/backupTestUtilities';
import { listTableNames } from '../../database/appDatabase';
import { VISION_LABELS } from '../../database/schema/photoReadings';
import { BACKUP_TABLES } from './backupTables';

/** With the reason why each is not user data. */
const EXCLUDED_TABLES = {
  photo_drafts: 'The user has not saved them, and they belong to one window',
  pending_files: "Bookkeeping for this device's files",
};

test('every table is either in the backup or explicitly excluded', async () => {
  const { database } = await createDevice();

  const includedNames = BACKUP_TABLES.map(({ table }) => getTableName(table));

  expect([...includedNames, ...Object.keys(EXCLUDED_TABLES)].sort()).toEqual(
    listTableNames(database).sort(),
  );
});

test.each(BACKUP_TABLES)('$name comes after the tables that it refers to', (backupTable) => {
  const earlierTables = BACKUP_TABLES.slice(0, BACKUP_TABLES.indexOf(backupTable));

  expect(earlierTables.map(({ table }) => getTableName(table))).toEqual(
    expect.arrayContaining(
      backupTable.references.map(({ parentTable }) => getTableName(parentTable)),
    ),
  );
});

// Fields take their names from the schema, so renaming one there would change the format.
test.each(BACKUP_TABLES)('$name has the documented fields', ({ name, columns }) => {
  const document = readFileSync(join(__dirname, '../../../../../docs/backup-format.md'), 'utf8');
  const row = document.split('\n').find((line) => line.startsWith(`| \`${name}\``));

  const documentedFields = [...row.split('|')[2].matchAll(/`(\w+)`/g)].map(([, field]) => field);

  expect([...documentedFields, 'createdAt', 'updatedAt'].sort()).toEqual(
    Object.keys(columns).sort(),
  );
});

describe('backup, Delete All and restore', () => {
  const text = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom("'); --", 'null', '007', '{"a":1}', '\\u0041', ' a\r\nb '),
  );
  const time = fc.date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true });
  const uuid = fc.noBias(fc.uuid({ version: 4 }));
  const fraction = fc.double({ min: 0.001, max: 2, noNaN: true });
  const arbitrariesByFieldName = {
    id: uuid,
    currency: fc.constantFrom('USD', 'JPY'),
    coveragePct: fc.nat(100),
    visionLabels: fc.subarray([...VISION_LABELS]),
    manualTransform: fc.record(
      { x: fraction, y: fraction, rotation: fraction, scale: fraction },
      { noNullPrototype: true },
    ),
  };
  const arbitrariesByDataType = {
    string: text,
    number: fc.integer({ min: 1, max: 1e12 }),
    boolean: fc.boolean(),
    date: time,
    json: fc.array(text, { maxLength: 2 }),
  };

  function createFieldArbitrary(fieldName, { dataType, enumValues }) {
    if (fieldName in arbitrariesByFieldName) return arbitrariesByFieldName[fieldName];
    if (fieldName.endsWith('Uri')) return uuid.map((name) => `photos/${name}.jpg`);
    if (fieldName.endsWith('Date')) return time.map((date) => date.toISOString().slice(0, 10));
    if (!enumValues) return arbitrariesByDataType[dataType];
    return fc.constantFrom(
      ...enumValues.filter((value) => !['running', 'streaming'].includes(value)),
    );
  }

  /** Generated from the schema, so that a new table or column is covered. */
  function createRowArbitrary({ table, deviceValues, references }, rowsByTable) {
    const fields = Object.entries(getTableColumns(table)).map(([fieldName, column]) => {
      if (fieldName in deviceValues) return [fieldName, fc.constant(deviceValues[fieldName])];
      const parentTable = references.find((key) => key.fieldName === fieldName)?.parentTable;
      const arbitrary = parentTable
        ? fc.constantFrom(...rowsByTable.get(parentTable).map(({ id }) => id))
        : createFieldArbitrary(fieldName, column);
      const isNullable = !column.notNull && fieldName !== 'manualTransform';
      return [fieldName, isNullable ? fc.option(arbitrary) : arbitrary];
    });
    return fc.record(Object.fromEntries(fields), { noNullPrototype: true });
  }

  function seedJournal({ database, disk }, generate) {
    const rowsByTable = new Map();
    for (const backupTable of BACKUP_TABLES) {
      const rowArbitrary = createRowArbitrary(backupTable, rowsByTable);
      const rows = generate(() => fc.array(rowArbitrary, { minLength: 1, maxLength: 4 }));
      rowsByTable.set(backupTable.table, rows);
      database.write((transaction) => transaction.insert(backupTable.table).values(rows).run());
    }
    for (const { localUri, thumbnailUri } of readJournal({ database, disk }).photos) {
      for (const path of [localUri, thumbnailUri]) {
        disk.writeFile(`documents/${path}`, generate(fc.uint8Array, { minLength: 1 }));
      }
    }
  }

  beforeEach(() => jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] }));
  afterEach(jest.clearAllTimers);

  test('return every record and photo byte', async () => {
    await fc.assert(
      fc.asyncProperty(fc.noShrink(fc.gen()), async (generate) => {
        const app = await launchWithoutScreens(await createFakeServices());
        seedJournal(app, generate);
        const journal = readJournal(app);

        const archive = await saveBackup(app);
        await app.dataDeletion.startDeletion({ shouldRemoveModels: true });
        expect(readJournal(app).photos).toEqual([]);
        await restoreBackup(app, archive);

        expect(readJournal(app)).toEqual(journal);
      }),
      { numRuns: 30 },
    );
  }, 60_000);
});
