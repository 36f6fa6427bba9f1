import { sql } from 'drizzle-orm';

import { createFakeDatabaseDriver } from '../../dev/fakes/createFakeDatabaseDriver';
import { openDatabase } from './openDatabase';

const CREATE_TABLES = [
  'CREATE TABLE parents (id TEXT PRIMARY KEY)',
  'CREATE TABLE children (parent_id TEXT REFERENCES parents(id) ON DELETE CASCADE)',
  "INSERT INTO parents VALUES ('a')",
  "INSERT INTO children VALUES ('a')",
];
const REBUILD_PARENTS = [
  'CREATE TABLE new_parents (id TEXT PRIMARY KEY, note TEXT)',
  'INSERT INTO new_parents (id) SELECT id FROM parents',
  'DROP TABLE parents',
  'ALTER TABLE new_parents RENAME TO parents',
];

function createMigrations(...statementLists) {
  return {
    journal: {
      entries: statementLists.map((_, idx) => ({ idx, when: idx + 1, tag: '', breakpoints: true })),
    },
    migrations: Object.fromEntries(
      statementLists.map((statements, index) => [
        `m000${index}`,
        statements.join('--> statement-breakpoint'),
      ]),
    ),
  };
}

async function createDriverAtVersion1() {
  const driver = await createFakeDatabaseDriver();
  await openDatabase(driver, createMigrations(CREATE_TABLES));
  return driver;
}

const listChildren = (driver) => driver.open().orm.values(sql`SELECT * FROM children`);

test('a migration that rebuilds a parent table keeps the child rows', async () => {
  const driver = await createDriverAtVersion1();

  await openDatabase(driver, createMigrations(CREATE_TABLES, REBUILD_PARENTS));

  expect(listChildren(driver)).toEqual([['a']]);
});

test('foreign keys are enforced after opening', async () => {
  const driver = await createDriverAtVersion1();

  driver.open().execute('DELETE FROM parents');

  expect(listChildren(driver)).toEqual([]);
});

test('a failed migration leaves the stored rows unchanged', async () => {
  const driver = await createDriverAtVersion1();
  const migrations = createMigrations(CREATE_TABLES, ['DELETE FROM children', 'NOT SQL']);

  await expect(openDatabase(driver, migrations)).rejects.toThrow();

  expect(listChildren(driver)).toEqual([['a']]);
});

test('a migration that orphans a child row is reported', async () => {
  const driver = await createDriverAtVersion1();
  const migrations = createMigrations(CREATE_TABLES, ['DELETE FROM parents']);

  await expect(openDatabase(driver, migrations)).rejects.toThrow('violationCount=1');
});

test('a database from a newer release is refused', async () => {
  const driver = await createDriverAtVersion1();

  await expect(openDatabase(driver, createMigrations())).rejects.toThrow('storedVersion=1');
});
