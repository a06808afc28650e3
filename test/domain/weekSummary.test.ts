import { groupByDay } from '@/domain/diaryDay';
import { formatWeekSummary } from '@/domain/weekSummary';

import { buildCheckin, buildMovement, buildNoPoopEntry } from '../support/factories';

test('a check-in alone is not an entry', () => {
  expect(formatWeekSummary(groupByDay({ checkins: [buildCheckin('2027-01-09')] }))).toBe(
    'No entries in the last 7 days',
  );
});

test('omits a zero no-poop count', () => {
  expect(formatWeekSummary(groupByDay({ entries: [buildMovement('2027-01-09')] }))).toBe(
    '1 movement, 0 abnormal in the last 7 days',
  );
});

test('counts no-poop days separately from abnormal movements', () => {
  const entries = [
    buildMovement('2027-01-09', { bristol: 1 }),
    buildNoPoopEntry('2027-01-08'),
    buildNoPoopEntry('2027-01-07'),
  ];

  expect(formatWeekSummary(groupByDay({ entries }))).toBe(
    '1 movement, 1 abnormal, 2 no-poop days in the last 7 days',
  );
});

test('adds the abnormal days when they are fewer than the abnormal movements', () => {
  const entries = ['2027-01-09', '2027-01-09', '2027-01-08'].map((dayKey) =>
    buildMovement(dayKey, { bristol: 7 }),
  );

  expect(formatWeekSummary(groupByDay({ entries }))).toBe(
    '3 movements, 3 abnormal on 2 days in the last 7 days',
  );
});
