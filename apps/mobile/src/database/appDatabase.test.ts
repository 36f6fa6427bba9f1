import { createFakeContext } from '../../dev/fakes/createFakeContext';
import { seedPhoto } from '../../dev/scenarios/seedPhotos';
import { getNextUpdatedAt } from './columns';
import { photoEntries } from './schema/photos';

async function createSeededContext() {
  const context = await createFakeContext();
  seedPhoto(context, { note: 'before' });
  const listener = jest.fn();
  context.database.subscribe(listener);
  return { ...context, listener };
}

const setNote = (transaction, note) => transaction.update(photoEntries).set({ note }).run();
const getNote = (database) => database.select().from(photoEntries).get().note;

function writeAndThrow(database) {
  expect(() =>
    database.write((transaction) => {
      setNote(transaction, 'after');
      throw new Error('Injected fault');
    }),
  ).toThrow('Injected fault');
}

test('nested writes notify subscribers once', async () => {
  const { database, listener } = await createSeededContext();

  database.write(() => database.write((transaction) => setNote(transaction, 'after')));

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a write that throws is rolled back', async () => {
  const { database } = await createSeededContext();

  writeAndThrow(database);

  expect(getNote(database)).toBe('before');
});

test('a write that throws notifies no subscriber', async () => {
  const { database, listener } = await createSeededContext();

  writeAndThrow(database);

  expect(listener).not.toHaveBeenCalled();
});

test('the original error is thrown when SQLite has already rolled back', async () => {
  const { database, databaseDriver } = await createSeededContext();
  databaseDriver.onStatement = (sql) => {
    if (sql === 'COMMIT') throw new Error('database or disk is full');
    if (sql === 'ROLLBACK') throw new Error('no transaction is active');
  };

  expect(() => database.write((transaction) => setNote(transaction, 'after'))).toThrow('is full');
});

test('updatedAt increases after the clock is set back', () => {
  expect(getNextUpdatedAt(new Date(5000), new Date(1000))).toEqual(new Date(5001));
});
