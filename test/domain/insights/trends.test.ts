import { groupByDay } from '@/domain/diaryDay';
import { computeNormalTypePercent, listStoolTypePoints } from '@/domain/insights/stoolTypes';

import { buildDiaryDays } from '../../support/diaryFactory';
import { buildMovement } from '../../support/factories';

const NO_POOP = { types: ['noPoop'] };

test('the weekly frequency excludes unlogged days', () => {
  expect(computeWeeklyFrequency(buildDiaryDays([{ types: [4] }, {}, { tags: ['fried'] }]))).toBe(7);
});

test('the weekly frequency includes no-poop days', () => {
  expect(computeWeeklyFrequency(buildDiaryDays([{ types: [4] }, NO_POOP]))).toBe(3.5);
});

test('the weekly frequency is null without a logged day', () => {
  expect(computeWeeklyFrequency([])).toBeNull();
});

test.each([
  ['an unlogged day', {}],
  ['a day with only a check-in', { tags: [] }],
  ['a movement', { types: [4] }],
])('%s ends a no-poop run', (_description, daySpec) => {
  const days = buildDiaryDays([NO_POOP, NO_POOP, daySpec, NO_POOP]);

  expect(summarizeNoPoopDays(days)).toEqual({ dayCount: 3, longestRunLength: 2 });
});

test('the normal type share counts movements of types 3 to 5', () => {
  expect(computeNormalTypePercent(buildDiaryDays([{ types: [2, 3, 4, 5, 6] }, NO_POOP]))).toBe(60);
});

test('movements of one type on one day share a point', () => {
  const days = buildDiaryDays([{ types: [4, ...Array(14).fill(7)] }]);

  expect(listStoolTypePoints(days, '2027-01-03')).toEqual([
    { dayIndex: 6, bristol: 4, movementCount: 1 },
    { dayIndex: 6, bristol: 7, movementCount: 14 },
  ]);
});

test('symptoms are counted per movement, at any severity', () => {
  const entries = [{ blood: true, pain: 1 }, { pain: 3, urgency: 1 }, { strain: 3 }].map(
    (symptoms) => buildMovement('2027-01-09', symptoms),
  );

  expect(countSymptoms(groupByDay(entries, []))).toEqual({
    blood: 1,
    mucus: 0,
    pain: 2,
    urgency: 1,
  });
});
