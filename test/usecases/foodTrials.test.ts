import { readEndedTrials, readTrialOverview, startTrial } from '@/usecases/foodTrials';

import { createDiaryDatabase } from '../support/diaryDatabase';
import { buildFoodTrial } from '../support/factories';
import { buildTrialDiary } from '../support/trialFactory';

const TRIAL = buildFoodTrial('2027-01-01');

test.each([
  ['2027-02-12', 1],
  ['2027-02-13', 2],
])(
  'with a result due on 2027-02-13, a start on %s leaves %i trials',
  async (dayKey, expectedCount) => {
    const database = await createDiaryDatabase({ foodTrials: [TRIAL] });

    await database.runTransaction((repos) => startTrial(repos, buildFoodTrial(dayKey)));

    expect(await database.runQuery(({ foodTrials }) => foodTrials.listAll())).toHaveLength(
      expectedCount,
    );
  },
);

test('the result reads the day after the last block', async () => {
  const trial = { ...TRIAL, startsWithFood: Array(7).fill(false) };
  const diary = buildTrialDiary(trial, ({ dayIndex }) => (dayIndex === 42 ? [7, 6] : [4]));
  const database = await createDiaryDatabase({ ...diary, foodTrials: [trial] });

  const { result } = await database.runQuery((repos) =>
    readTrialOverview(repos, { id: trial.id, todayKey: '2027-02-13' }),
  );

  expect(result.rounds[6].withFood).toBe(1);
});

test.each([
  ['includes a trial whose last day it overlaps', '2027-02-11', '2027-03-01', 1],
  ['omits a trial that ended before it', '2027-02-12', '2027-03-01', 0],
  ['omits a trial that has no result yet', '2027-01-01', '2027-02-12', 0],
])('a range %s', async (_name, firstDayKey, todayKey, expectedCount) => {
  const database = await createDiaryDatabase({ foodTrials: [TRIAL] });

  const trials = await database.runQuery((repos) =>
    readEndedTrials(repos, { firstDayKey, lastDayKey: todayKey }, todayKey),
  );

  expect(trials).toHaveLength(expectedCount);
});
