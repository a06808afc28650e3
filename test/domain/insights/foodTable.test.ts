import { groupByDay } from '@/domain/diaryDay';
import { computeFoodDetail } from '@/domain/insights/foodDetail';
import { buildFoodTable } from '@/domain/insights/foodTable';
import { listObservations } from '@/domain/insights/observations';

import { buildDiaryDays, repeatDays } from '../../support/diaryFactory';
import { buildCheckin, buildMovement } from '../../support/factories';

function getFriedRow(days, lag = 'sameDay') {
  return buildFoodTable(listObservations(days, lag)).find((row) => row.tagId === 'fried');
}

function getFriedDetail(days) {
  return computeFoodDetail(listObservations(days, 'sameDay'), 'fried');
}

test('counts only the days that have an entry and a check-in', () => {
  const days = buildDiaryDays([
    { tags: ['fried'] },
    { types: [7] },
    { tags: ['fried'], types: [4] },
    { tags: [], types: ['noPoop'] },
  ]);

  expect(getFriedRow(days)).toMatchObject({
    withTag: { dayCount: 1, abnormalCount: 0 },
    withoutTag: { dayCount: 1, abnormalCount: 1 },
  });
});

test('subtracts the rounded rates', () => {
  const days = buildDiaryDays([
    ...[7, 7, 4].map((bristol) => ({ tags: ['fried'], types: [bristol] })),
    ...[7, 4, 4].map((bristol) => ({ tags: [], types: [bristol] })),
  ]);

  expect(getFriedRow(days).difference).toBe(34);
});

test.each([
  [2, 3, null],
  [3, 2, null],
  [3, 3, 0],
])('%i days with and %i without have the difference %s', (withCount, withoutCount, expected) => {
  const days = buildDiaryDays([
    ...repeatDays(withCount, { tags: ['fried'], types: [4] }),
    ...repeatDays(withoutCount, { tags: [], types: [4] }),
  ]);

  expect(getFriedRow(days).difference).toBe(expected);
});

test('sorts by difference, then by tag order, with null differences last', () => {
  const days = buildDiaryDays(
    repeatDays(3, { tags: ['dairy', 'sugary'], types: [7] }, { tags: ['fried'], types: [4] }),
  );

  expect(buildFoodTable(listObservations(days, 'sameDay')).slice(0, 4)).toMatchObject([
    { tagId: 'dairy', difference: 100 },
    { tagId: 'sugary', difference: 100 },
    { tagId: 'fried', difference: -100 },
    { tagId: 'spicy', difference: null },
  ]);
});

test('the next-day table includes a check-in on an unlogged day', () => {
  const days = buildDiaryDays([{ tags: ['fried'] }, { types: [7] }]);

  expect(getFriedRow(days, 'nextDay').withTag).toEqual({ dayCount: 1, abnormalCount: 1 });
});

test('the next-day table does not pair across an unlogged day', () => {
  const days = buildDiaryDays([{ tags: ['fried'], types: [4] }, {}, { types: [7] }]);

  expect(getFriedRow(days, 'nextDay').withTag.dayCount).toBe(0);
});

test.each([
  [['noPoop'], { hardOrNoneDayCount: 1, looseDayCount: 0, otherSymptomDayCount: 0 }],
  [[2], { hardOrNoneDayCount: 1, looseDayCount: 0, otherSymptomDayCount: 0 }],
  [[6, 7], { hardOrNoneDayCount: 0, looseDayCount: 1, otherSymptomDayCount: 0 }],
  [[1, 7], { hardOrNoneDayCount: 1, looseDayCount: 1, otherSymptomDayCount: 0 }],
  [[4], { hardOrNoneDayCount: 0, looseDayCount: 0, otherSymptomDayCount: 0 }],
])('a day with types %j has the breakdown %j', (types, expected) => {
  expect(getFriedDetail(buildDiaryDays([{ tags: ['fried'], types }])).breakdown).toEqual(expected);
});

test('a normal type with blood counts as other symptoms', () => {
  const days = groupByDay({
    entries: [buildMovement('2027-01-09', { blood: true })],
    checkins: [buildCheckin('2027-01-09', ['fried'])],
  });

  expect(getFriedDetail(days).breakdown).toEqual({
    hardOrNoneDayCount: 0,
    looseDayCount: 0,
    otherSymptomDayCount: 1,
  });
});

test('a food’s detail has the mean points and abnormal movements a day of each side', () => {
  const days = buildDiaryDays([
    { tags: ['fried'], types: [7, 7, 6] },
    { tags: ['fried'], types: [4] },
    { tags: [], types: ['noPoop'] },
  ]);

  expect(getFriedDetail(days)).toMatchObject({
    meanPoints: { withFood: 2.5, withoutFood: 2 },
    meanAbnormalMovementCount: { withFood: 1.5, withoutFood: 0 },
  });
});
