import { readFoodInsights, readFoodSignals } from '@/usecases/insightReads';

import { createFakeDatabase } from '../fakes/database';
import { buildDiary, LAST_DAY_KEY, repeatDays } from '../support/diaryFactory';

const WITH_CHECKIN = { types: [4], tags: [] };
const WITHOUT_CHECKIN = { types: [4] };
const LAST_WEEK = { todayKey: LAST_DAY_KEY, dayCount: 7 };

function runRead(readResult, daySpecs, argument = LAST_DAY_KEY) {
  const database = createFakeDatabase();
  Object.assign(database.tables, buildDiary(daySpecs));
  return database.runQuery((repos) => readResult(repos, argument));
}

test('completeness excludes a check-in on an unlogged day', async () => {
  const insights = await runRead(
    readFoodInsights,
    [WITH_CHECKIN, WITHOUT_CHECKIN, { tags: [] }],
    LAST_WEEK,
  );

  expect(insights.completeness).toEqual({ loggedDayCount: 2, checkinDayCount: 1 });
});

test('a next-day pair has both of its days in the range', async () => {
  const insights = await runRead(readFoodInsights, repeatDays(10, WITH_CHECKIN), LAST_WEEK);

  expect(insights.tables.nextDay[0].withoutTag.dayCount).toBe(6);
});

test.each([
  [365, 1],
  [366, 0],
])('a signal that needs the last %i days is found %i times', async (dayCount, expectedCount) => {
  const signalDays = repeatDays(
    5,
    { types: [7], tags: ['fried'] },
    ...repeatDays(14, WITH_CHECKIN),
  );
  const emptyDays = repeatDays(dayCount - signalDays.length, {});

  const signals = await runRead(readFoodSignals, [...signalDays, ...emptyDays]);

  expect(signals).toHaveLength(expectedCount);
});
