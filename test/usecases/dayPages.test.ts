import { readDayPage, readSearchPage } from '@/usecases/dayReads';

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

test('the pages of a search hold each match once', async () => {
  const database = createFakeDatabase();
  database.tables.entries = Array.from({ length: 41 }, () => buildMovement('2027-01-09'));
  const criteria = { terms: ['SMOOTH'], isAbnormalOnly: false, isBloodOnly: false };

  const pages = await Promise.all(
    [0, 40].map((offset) => database.runQuery((repos) => readSearchPage(repos, criteria, offset))),
  );

  expect(pages.map((page) => [page.records.entries.length, page.nextOffset])).toEqual([
    [40, 40],
    [1, null],
  ]);
});
