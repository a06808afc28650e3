import { groupByDay } from '@/domain/diaryDay';
import { formatAbnormalDays, formatWeekSummary } from '@/domain/weekSummary';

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

describe('3 abnormal movements on 2 of 3 logged days', () => {
  const days = groupByDay({
    entries: [
      ...['2027-01-09', '2027-01-09', '2027-01-08'].map((dayKey) =>
        buildMovement(dayKey, { bristol: 7 }),
      ),
      buildMovement('2027-01-07'),
    ],
  });

  test('are counted as movements in the summary line', () => {
    expect(formatWeekSummary(days)).toBe('4 movements, 3 abnormal in the last 7 days');
  });

  test('are counted as days below it', () => {
    expect(formatAbnormalDays(days)).toBe('2 abnormal days out of 3 logged');
  });
});

test('omits the abnormal days when the summary line has the same number', () => {
  const entries = [buildMovement('2027-01-09', { bristol: 7 }), buildMovement('2027-01-08')];

  expect(formatAbnormalDays(groupByDay({ entries }))).toBeNull();
});

test('says that the abnormal days include no-poop days', () => {
  const entries = [buildNoPoopEntry('2027-01-09'), buildMovement('2027-01-08')];

  expect(formatAbnormalDays(groupByDay({ entries }))).toBe(
    '1 abnormal day out of 2 logged, counting no poop',
  );
});
