import { readDayPage } from '@/usecases/dayReads';

import { createFakeDatabase } from '../fakes/database';
import { buildCheckin, buildMovement } from '../support/factories';

function readPage(beforeDayKey: string | null) {
  const database = createFakeDatabase();
  database.tables.entries = ['2027-01-09', '2027-01-09', '2026-03-01'].map((dayKey) =>
    buildMovement(dayKey),
  );
  database.tables.checkins = [buildCheckin('2027-01-09'), buildCheckin('2027-01-02')];
  return database.runQuery((repos) => readDayPage(repos, { beforeDayKey, limit: 2 }));
}

test('a page counts days with entries and days with only a check-in', async () => {
  expect(await readPage(null)).toMatchObject({
    days: [{ dayKey: '2027-01-09' }, { dayKey: '2027-01-02' }],
    nextCursor: '2027-01-02',
  });
});

test('the last page has no cursor', async () => {
  expect(await readPage('2027-01-02')).toMatchObject({
    days: [{ dayKey: '2026-03-01' }],
    nextCursor: null,
  });
});
