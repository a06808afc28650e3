import { createSqliteDatabase } from '@/database/sqliteDatabase';

import { buildMovement } from '../support/factories';
import { createNodeSqliteDriver } from '../support/nodeSqliteDriver';

const DAY_KEY = '2027-01-09';
const savedEntry = buildMovement(DAY_KEY, { notes: 'Saved earlier' });
const newEntries = Array.from({ length: 100 }, () =>
  buildMovement(DAY_KEY, { notes: 'x'.repeat(500) }),
);

/** Holds `savedEntry` and cannot grow: at max_page_count, SQLite itself reports SQLITE_FULL. */
async function createFullDatabase() {
  const driver = createNodeSqliteDriver();
  const connection = await driver.openConnection();
  const database = createSqliteDatabase({ ...driver, openConnection: async () => connection });
  await database.openDatabase();
  await database.runTransaction(({ entries }) => entries.saveAll([savedEntry]));
  // A limit below the current page count is raised to that count.
  await connection.execAsync('PRAGMA max_page_count = 1');
  return { database, connection };
}

function replaceSavedEntry(database) {
  return database.runTransaction(async ({ entries }) => {
    await entries.deleteByKeys([savedEntry.id]);
    await entries.saveAll(newEntries);
  });
}

function readEntryIds(connection) {
  return connection.getAllAsync('SELECT id FROM entries', []);
}

test('a transaction that fills the disk rejects with the error of SQLite', async () => {
  const { database } = await createFullDatabase();

  await expect(replaceSavedEntry(database)).rejects.toThrow('database or disk is full');
});

test('the earlier statements of that transaction are rolled back', async () => {
  const { database, connection } = await createFullDatabase();

  await Promise.allSettled([replaceSavedEntry(database)]);

  expect(await readEntryIds(connection)).toEqual([{ id: savedEntry.id }]);
});

test('the same transaction succeeds once storage is free', async () => {
  const { database, connection } = await createFullDatabase();
  await Promise.allSettled([replaceSavedEntry(database)]);
  await connection.execAsync('PRAGMA max_page_count = 10000');

  await replaceSavedEntry(database);

  expect(await readEntryIds(connection)).toHaveLength(100);
});
