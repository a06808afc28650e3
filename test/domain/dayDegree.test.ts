import { formatDayDegree, getDayDegree } from '@/domain/dayDegree';
import { getDay, groupByDay } from '@/domain/diaryDay';

import { buildDayRecord, buildMovement, buildNoPoopEntry } from '../support/factories';

const DAY_KEY = '2027-01-09';

function computeDegree(records) {
  return getDayDegree(getDay(groupByDay(records), DAY_KEY));
}

test.each([
  [1, 'abnormalLow'],
  [4, 'abnormalLow'],
  [5, 'abnormalMedium'],
  [15, 'abnormalMedium'],
  [16, 'abnormalHigh'],
])('an abnormal day of %i points is %s', (pointCount, expected) => {
  const entries = Array.from({ length: pointCount }, () => buildMovement(DAY_KEY, { bristol: 6 }));

  expect(computeDegree({ entries })).toBe(expected);
});

test('the day record adds to the degree of an abnormal day', () => {
  const entries = [buildMovement(DAY_KEY, { bristol: 7 })];
  const dayRecords = [buildDayRecord(DAY_KEY, { bloating: 3 })];

  expect(computeDegree({ entries, dayRecords })).toBe('abnormalMedium');
});

test.each([
  ['normal', [buildMovement(DAY_KEY, { strain: 3, urgency: 3 })]],
  ['noPoop', [buildNoPoopEntry(DAY_KEY)]],
  ['unlogged', []],
])('a %s day stays so whatever its points', (expected, entries) => {
  const dayRecords = [buildDayRecord(DAY_KEY, { bellyPain: 3, bloating: 3 })];

  expect(computeDegree({ entries, dayRecords })).toBe(expected);
});

test.each([
  [1, 'Normal'],
  [2, 'Normal, 2 movements'],
])('the label of a normal day with movementCount %i is "%s"', (movementCount, expected) => {
  expect(formatDayDegree('normal', movementCount)).toBe(expected);
});
