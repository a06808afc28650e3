import { DATABASE_FACTORIES } from '../support/diaryDatabase';
import { buildMovement } from '../support/factories';

describe.each(DATABASE_FACTORIES)('%s', (_name, createDatabase) => {
  let database;

  beforeEach(async () => {
    database = createDatabase();
    await database.openDatabase();
  });

  const writeEntries = (...entries) =>
    database.runTransaction((repos) => repos.entries.saveAll(entries));
  const listEntries = () => database.runQuery((repos) => repos.entries.listAll());

  function runFailingTransaction() {
    return database.runTransaction(async (repos) => {
      await repos.entries.saveAll([buildMovement('2027-01-08')]);
      throw new Error('task failed');
    });
  }

  test('rolls back a transaction whose task rejects', async () => {
    await expect(runFailingTransaction()).rejects.toThrow('task failed');

    expect(await listEntries()).toEqual([]);
  });

  test('commits a transaction that overlaps a failing one', async () => {
    const entry = buildMovement('2027-01-09');

    await Promise.allSettled([runFailingTransaction(), writeEntries(entry)]);

    expect(await listEntries()).toEqual([entry]);
  });

  test('is empty after a reset', async () => {
    await writeEntries(buildMovement('2027-01-09'));

    await database.resetDatabase();

    expect(await listEntries()).toEqual([]);
  });
});
