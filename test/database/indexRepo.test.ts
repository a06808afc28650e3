import { parseSearchTerms } from '@/domain/history/search';
import { writeRecords } from '@/usecases/diaryRecords';

import { DATABASE_FACTORIES } from '../support/diaryDatabase';
import {
  buildCheckin,
  buildDayRecord,
  buildMedicine,
  buildMovement,
  buildNoPoopEntry,
} from '../support/factories';

describe.each(DATABASE_FACTORIES)('%s', (_name, createDatabase) => {
  let database;

  beforeEach(async () => {
    database = createDatabase();
    await database.openDatabase();
  });

  const records = {
    entries: [
      buildMovement('2027-01-04', {
        id: 'bloody',
        blood: true,
        notes: 'Cramps, after 100% dinner',
      }),
      buildMovement('2027-01-03', { id: 'normal' }),
      buildNoPoopEntry('2027-01-02', { id: 'noPoop' }),
    ],
    checkins: [buildCheckin('2027-01-04', ['dairy']), buildCheckin('2027-01-03', ['dairy'])],
    dayRecords: [
      buildDayRecord('2027-01-01', {
        bloating: 2,
        factors: ['bleeding'],
        medicineIds: ['medicine-Macrogol'],
        note: 'Train ride',
      }),
    ],
    medicines: [buildMedicine('Macrogol')],
  };

  beforeEach(() => database.runTransaction((repos) => writeRecords(repos, { saved: records })));

  function searchRecords(input, filters = {}, page = { limit: 10, offset: 0 }) {
    const criteria = {
      terms: parseSearchTerms(input),
      isAbnormalOnly: false,
      isBloodOnly: false,
      ...filters,
    };
    return database.runQuery(({ indexRepo }) => indexRepo.searchRecords(criteria, page));
  }

  test('counts each day with an entry, a check-in or a day record once', async () => {
    expect(await database.runQuery(({ indexRepo }) => indexRepo.countDiaryDays())).toBe(4);
  });

  test.each([
    ['din cramp', {}, ['bloody']],
    ['cramps lunch', {}, []],
    ["'; DROP TABLE entries; --", {}, []],
    ['blood', {}, ['bloody']],
    ['dairy', {}, ['2027-01-04', '2027-01-03']],
    ['train bloating', {}, ['2027-01-01']],
    ['macrogol', {}, ['2027-01-01']],
    ['', { isAbnormalOnly: true }, ['bloody', 'noPoop']],
    ['', { isBloodOnly: true }, ['bloody', '2027-01-01']],
    ['dairy', { isAbnormalOnly: true }, ['2027-01-04']],
  ])('a search for %j with filters %j finds %j', async (input, filters, expectedKeys) => {
    const { matches } = await searchRecords(input, filters);

    expect(matches.map(({ key }) => key)).toEqual(expectedKeys);
  });

  test('a page of a search has the total count', async () => {
    expect(await searchRecords('dairy', {}, { limit: 1, offset: 1 })).toEqual({
      matches: [{ recordName: 'checkins', key: '2027-01-03' }],
      totalCount: 2,
    });
  });
});
