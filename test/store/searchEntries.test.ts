import { createTrailingRange, listCalendarDayKeys } from '@/domain/days';
import { searchEntries } from '@/store/history/searchEntries';

import { createFakeDatabase } from '../fakes/database';
import { buildMovement } from '../support/factories';

/** Returns a database with one movement on each day of 2026. */
function createDatabase(bloodDayKeys: string[] = []) {
  const database = createFakeDatabase();
  database.tables.entries = listCalendarDayKeys(createTrailingRange('2026-12-31', 365)).map(
    (dayKey) => buildMovement(dayKey, { blood: bloodDayKeys.includes(dayKey) }),
  );
  return database;
}

function searchForBlood(
  database,
  { beforeDayKey = null, signal = new AbortController().signal } = {},
) {
  const criteria = { terms: [], isAbnormalOnly: false, isBloodOnly: true };
  return searchEntries(database, { criteria, beforeDayKey, signal });
}

test('returns a recent match after one read', async () => {
  const database = createDatabase(['2026-12-30', '2026-01-01']);

  const page = await searchForBlood(database);

  expect(page.days).toMatchObject([{ dayKey: '2026-12-30' }]);
  expect(database.runQuery).toHaveBeenCalledTimes(1);
});

test('the next page scans on to the oldest match', async () => {
  const database = createDatabase(['2026-12-30', '2026-01-01']);
  const { nextCursor } = await searchForBlood(database);

  const page = await searchForBlood(database, { beforeDayKey: nextCursor });

  expect(page).toMatchObject({ days: [{ dayKey: '2026-01-01' }], nextCursor: null });
});

test('a write waits for one batch of a scan without matches', async () => {
  const database = createDatabase();
  const search = searchForBlood(database);

  const readCountAtWrite = await database.runTransaction(
    async () => database.runQuery.mock.calls.length,
  );
  await search;

  expect(readCountAtWrite).toBeLessThanOrEqual(2);
  expect(database.runQuery).toHaveBeenCalledTimes(10);
});

test('an abort stops the scan after the current batch', async () => {
  const database = createDatabase();
  const controller = new AbortController();
  const search = searchForBlood(database, { signal: controller.signal });

  controller.abort();
  await search;

  expect(database.runQuery).toHaveBeenCalledTimes(1);
});
