import { readHomeOverview } from '@/usecases/homeReads';

import { createFakeDatabase } from '../fakes/database';
import { buildDiary, LAST_DAY_KEY, repeatDays } from '../support/diaryFactory';

const WITHOUT_CHECKIN = { types: [4] };

function readOverview(daySpecs, todayKey = LAST_DAY_KEY) {
  const database = createFakeDatabase();
  Object.assign(database.tables, buildDiary(daySpecs));
  return database.runQuery((repos) => readHomeOverview(repos, todayKey));
}

test('the nudge excludes days before the last 30', async () => {
  const { nudge } = await readOverview([...repeatDays(6, WITHOUT_CHECKIN), ...repeatDays(25, {})]);

  expect(nudge).toMatchObject({ loggedDayCount: 5 });
});

test('the nudge excludes days after today', async () => {
  const { nudge } = await readOverview(repeatDays(6, WITHOUT_CHECKIN), '2027-01-08');

  expect(nudge).toEqual({ dayKey: '2027-01-08', loggedDayCount: 5, checkinDayCount: 0 });
});

test('the day count includes days before the last week', async () => {
  const { diaryDayCount } = await readOverview([WITHOUT_CHECKIN, ...repeatDays(10, {})]);

  expect(diaryDayCount).toBe(1);
});
