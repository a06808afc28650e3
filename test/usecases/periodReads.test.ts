import { createTrailingRange } from '@/domain/days';
import { formatRate, formatRateBase, isComparable } from '@/domain/insights/frequency';
import { readLongestGap, readPeriod } from '@/usecases/periodReads';

import { createFakeDatabase } from '../fakes/database';
import { buildDiary, LAST_DAY_KEY, repeatDays } from '../support/diaryFactory';

const MOVEMENT = { types: [4] };
const NO_POOP = { types: ['noPoop'] };
const UNLOGGED = {};

function readLastDays(dayCount: number, daySpecs) {
  const database = createFakeDatabase();
  Object.assign(database.tables, buildDiary(daySpecs));
  return database.runQuery(async (repos) => {
    const period = await readPeriod(
      repos,
      createTrailingRange(LAST_DAY_KEY, dayCount),
      LAST_DAY_KEY,
    );
    return { ...period, longestGap: await readLongestGap(repos, period) };
  });
}

test.each([
  [
    'unlogged days make the rate a minimum',
    [MOVEMENT, ...repeatDays(5, UNLOGGED), MOVEMENT],
    'At least 2.0 a week',
    '2 in 7 days, 5 days not logged',
  ],
  [
    '80% logged days give the rate per logged day',
    [MOVEMENT, UNLOGGED, ...repeatDays(3, MOVEMENT)],
    '7.0 a week',
    '4 on 4 logged days',
  ],
  [
    'today does not count until it is logged',
    [MOVEMENT, NO_POOP, UNLOGGED],
    '3.5 a week',
    '1 on 2 logged days',
  ],
  [
    'a rate from 2 a day is given per day',
    [{ types: [6, 6, 6] }, MOVEMENT],
    '2.0 a day',
    '4 on 2 logged days',
  ],
  [
    'a minimum is rounded down',
    [MOVEMENT, ...repeatDays(7, UNLOGGED), NO_POOP],
    'At least 0.7 a week',
    '1 in 9 days, 7 days not logged',
  ],
])('%s', async (_name, daySpecs, expectedRate, expectedBase) => {
  const { frequency } = await readLastDays(30, daySpecs);

  expect([formatRate(frequency), formatRateBase(frequency)]).toEqual([expectedRate, expectedBase]);
});

test.each([
  [6, false],
  [7, true],
])('%i fully logged days are comparable: %s', async (dayCount, expected) => {
  const { frequency } = await readLastDays(30, repeatDays(dayCount, MOVEMENT));

  expect(isComparable(frequency)).toBe(expected);
});

test('an empty diary has no frequency', async () => {
  expect((await readLastDays(30, [])).frequency).toBeNull();
});

test.each([
  ['spans unlogged and no-poop days', [MOVEMENT, UNLOGGED, NO_POOP, UNLOGGED, MOVEMENT], 3, 1],
  ['can begin before the range', [MOVEMENT, ...repeatDays(10, NO_POOP), MOVEMENT], 10, 10],
  [
    'ignores one that ends before the range',
    [MOVEMENT, ...repeatDays(10, NO_POOP), ...repeatDays(7, MOVEMENT)],
    0,
    0,
  ],
  ['can begin on the first logged day', [NO_POOP, ...repeatDays(8, UNLOGGED), NO_POOP], 10, 2],
  ['excludes an unlogged today', [MOVEMENT, ...repeatDays(3, UNLOGGED)], 2, 0],
])('the longest gap %s', async (_name, daySpecs, dayCount, noPoopDayCount) => {
  expect((await readLastDays(7, daySpecs)).longestGap).toEqual({ dayCount, noPoopDayCount });
});
