import { groupByDay } from '@/domain/diaryDay';
import { formatRoundSummary } from '@/domain/trial/trialLabels';
import { computeSignFlipPValue, computeTrialResult } from '@/domain/trial/trialResult';

import { buildFoodTrial } from '../../support/factories';
import { buildTrialDiary } from '../../support/trialFactory';

const TRIAL = buildFoodTrial('2027-01-01');
const getSameDayTypes = ({ hasFood }) => (hasFood ? [7, 7] : [6]);

function computeResult(getTypes, trial = TRIAL) {
  return computeTrialResult(trial, groupByDay(buildTrialDiary(trial, getTypes)));
}

test('863 of the 32,768 sign patterns reach the sum of Darwin’s maize differences', () => {
  const differences = [49, -67, 8, 16, 6, 23, 28, 41, 14, 29, 56, 24, 75, 60, -48];

  expect(computeSignFlipPValue([differences])).toBe(863 / 32_768);
});

test('a sign pattern counts if either list reaches the larger observed sum', () => {
  const differenceLists = [
    [1, 1],
    [1, -1],
  ];

  expect(computeSignFlipPValue(differenceLists)).toBe(0.5);
});

test.each([3, 2])('a same-day effect in blocks of %i days is "worse"', (blockDayCount) => {
  expect(computeResult(getSameDayTypes, { ...TRIAL, blockDayCount })).toMatchObject({
    verdict: 'worse',
    pValue: 1 / 128,
    lag: 'sameDay',
    meanPoints: { withFood: 4, withoutFood: 1 },
  });
});

test('a next-day effect shows the next-day figures', () => {
  expect(computeResult(({ hadFoodYesterday }) => (hadFoodYesterday ? [7] : [4]))).toMatchObject({
    verdict: 'worse',
    lag: 'nextDay',
    meanPoints: { withFood: 2, withoutFood: 0 },
  });
});

test('the day after the last block is an outcome day', () => {
  const trial = { ...TRIAL, startsWithFood: Array(7).fill(false) };

  const { rounds } = computeResult(({ dayIndex }) => (dayIndex === 42 ? [7, 6] : [4]), trial);

  expect(rounds[6]).toEqual({ withFood: 1, withoutFood: 0 });
});

test('better days with the food are no clear difference', () => {
  expect(computeResult(({ hasFood }) => (hasFood ? [4] : [7])).verdict).toBe('noClearDifference');
});

test.each([
  [29, 'tooFewDays'],
  [30, 'noClearDifference'],
])('%i equal days of 42 give the verdict %s', (loggedDayCount, expected) => {
  const { verdict } = computeResult(({ dayIndex }) => (dayIndex < loggedDayCount ? [4] : []));

  expect(verdict).toBe(expected);
});

test('days count as planned even if no food was ticked', () => {
  const { entries } = buildTrialDiary(TRIAL, getSameDayTypes);

  expect(computeTrialResult(TRIAL, groupByDay({ entries }))).toMatchObject({
    verdict: 'worse',
    adherence: { dayCount: 42, onPlanDayCount: 0 },
  });
});

test('a check-in against the plan is not on plan', () => {
  const diary = buildTrialDiary(TRIAL, getSameDayTypes);
  const checkins = diary.checkins.map((checkin) => ({ ...checkin, tags: ['dairy'] }));

  const { adherence } = computeTrialResult(TRIAL, groupByDay({ ...diary, checkins }));

  expect(adherence.onPlanDayCount).toBe(21);
});

describe('with nothing logged in the last three rounds', () => {
  const result = computeResult((day) => (day.dayIndex < 24 ? getSameDayTypes(day) : []));

  test('those rounds add no difference', () => {
    expect(result).toMatchObject({ verdict: 'tooFewDays', pValue: 1 / 16 });
  });

  test('the summary counts the other four', () => {
    expect(formatRoundSummary(result.rounds)).toBe('Worse in 4 of 4 rounds');
  });
});

test('a trial with nothing logged has too few days and no means', () => {
  expect(computeTrialResult(TRIAL, [])).toMatchObject({
    verdict: 'tooFewDays',
    pValue: 1,
    meanPoints: { withFood: null, withoutFood: null },
  });
});

test.each([
  ['2026-12-30', 0],
  ['2027-01-06', 0],
  ['2027-01-07', 1],
  ['2027-02-11', 6],
  ['2028-01-01', 7],
])('a trial stopped on %s has %i rounds and no verdict', (stoppedOn, expectedCount) => {
  const result = computeResult(getSameDayTypes, { ...TRIAL, stoppedOn });

  expect(result).toMatchObject({ verdict: 'stopped', pValue: null });
  expect(result.rounds).toHaveLength(expectedCount);
});
