import { sql } from 'drizzle-orm';
import { openDatabaseSync } from 'expo-sqlite';

import { createDatabaseDriverAdapter } from './createDatabaseDriverAdapter';

jest.mock('expo-sqlite', () => ({ openDatabaseSync: jest.fn() }));

test('a repeated query reuses its prepared statement', () => {
  const prepareSync = jest.fn(() => ({ executeSync: () => ({}) }));
  openDatabaseSync.mockReturnValue({ prepareSync });
  const { orm } = createDatabaseDriverAdapter({}).open();

  orm.run(sql`SELECT ${1}`);
  orm.run(sql`SELECT ${2}`);

  expect(prepareSync).toHaveBeenCalledTimes(1);
});
