import { listCalendarDayKeys } from '@/domain/days';
import { groupByDay } from '@/domain/diaryDay';
import {
  findCurrentTrial,
  getPlannedRange,
  getTrialStatus,
  isFoodDay,
} from '@/domain/trial/foodTrial';
import { createTrial, createTrialDraft, findStartDayError } from '@/domain/trial/trialDraft';
import { formatProgress, formatTrialRange, formatTrialTitle } from '@/domain/trial/trialLabels';
import { computeTrialOverview } from '@/domain/trial/trialOverview';

import { buildDayRecord, buildFoodTrial, buildMovement } from '../../support/factories';
import { buildTrialDiary } from '../../support/trialFactory';

const TRIAL = buildFoodTrial('2026-12-30');
const formatDay = (dayKey: string) => dayKey;

test.each([
  ['2026-12-29', 'scheduled'],
  ['2026-12-30', 'running'],
  ['2027-02-09', 'running'],
  ['2027-02-10', 'waiting'],
  ['2027-02-11', 'finished'],
])('on %s, a 6-week trial from 2026-12-30 is %s', (todayKey, expected) => {
  expect(getTrialStatus(TRIAL, todayKey)).toBe(expected);
});

test('each round has one block with the food and one without, in its stored order', () => {
  const trial = { ...TRIAL, blockDayCount: 2 };

  const plan = listCalendarDayKeys(getPlannedRange(trial)).map((dayKey) =>
    Number(isFoodDay(trial, dayKey)),
  );

  expect(plan.join('')).toBe('1100001100111100001100111100');
});

test.each([
  ['2026-12-27', 'Starts on 2026-12-30'],
  ['2026-12-29', 'Starts tomorrow'],
  ['2027-01-02', 'Day 4 of 42 · No dairy today'],
  ['2027-01-09', 'Day 11 of 42 · Have dairy today'],
  ['2027-02-10', 'One more day to log'],
])('on %s the progress reads "%s"', (todayKey, expected) => {
  expect(formatProgress(computeTrialOverview(TRIAL, [], todayKey), formatDay)).toBe(expected);
});

test.each([
  [null, '2026-12-30 to 2027-02-09'],
  ['2027-01-05', '2026-12-30 to 2027-01-05'],
  ['2026-12-30', '2026-12-30'],
  ['2026-12-20', 'Planned for 2026-12-30'],
])('with stoppedOn %s the range reads "%s"', (stoppedOn, expected) => {
  expect(formatTrialRange({ ...TRIAL, stoppedOn }, formatDay)).toBe(expected);
});

test('the title names the food as a noun', () => {
  expect(formatTrialTitle('fried')).toBe('Fried food test');
});

test.each([
  ['2027-02-13', TRIAL],
  ['2027-02-14', null],
])('a result of 2027-02-11 is current for three days (%s)', (todayKey, expected) => {
  expect(findCurrentTrial([TRIAL], todayKey)).toBe(expected);
});

test('a running trial counts the days before today as on plan', () => {
  const days = groupByDay(buildTrialDiary(TRIAL, ({ dayIndex }) => (dayIndex === 2 ? [] : [4])));

  const { adherence } = computeTrialOverview(TRIAL, days, '2027-01-09');

  expect(adherence).toEqual({ dayCount: 10, onPlanDayCount: 9 });
});

test.each([
  ['blood', { entries: [buildMovement('2027-01-05', { blood: true })] }, '2027-01-05'],
  [
    'severe belly pain',
    { dayRecords: [buildDayRecord('2027-01-06', { bellyPain: 3 })] },
    '2027-01-06',
  ],
  ['loose stool', { entries: [buildMovement('2027-01-05', { bristol: 7 })] }, null],
])('%s during a running trial gives its warning day', (_name, diary, expected) => {
  expect(computeTrialOverview(TRIAL, groupByDay(diary), '2027-01-09').warningDayKey).toBe(expected);
});

test.each(['alcohol', 'pizza'])('the draft does not preselect %s', (requestedTagId) => {
  expect(createTrialDraft(requestedTagId).tagId).toBeNull();
});

test.each([
  ['2027-01-08', 'That day has passed. Choose today or a later one.'],
  ['2027-01-09', null],
  ['2028-01-09', null],
  ['2028-01-10', 'Choose a day within the next year.'],
])('on 2027-01-09, the start day %s has the error %s', (startDayKey, expected) => {
  expect(findStartDayError({ ...createTrialDraft(), startDayKey }, '2027-01-09')).toBe(expected);
});

test('the parity of each random byte orders one round', () => {
  const randomBytes = Uint8Array.of(1, 0, 255, 254, 7, 8, 129);

  const trial = createTrial(createTrialDraft('dairy'), {
    id: 'a',
    now: TRIAL.updatedAt,
    randomBytes,
  });

  expect(trial.startsWithFood).toEqual([true, false, true, false, true, false, true]);
});
