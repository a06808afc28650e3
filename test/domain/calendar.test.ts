import { countRangeDays } from '@/domain/days';
import { groupByDay } from '@/domain/diaryDay';
import {
  formatYearSummary,
  getCalendarDay,
  getMonthRange,
  listMonths,
  listWeekDayKeys,
  shiftMonth,
  summarizeCalendarDays,
} from '@/domain/history/calendar';

import { buildDiaryDays } from '../support/diaryFactory';
import { buildMovement } from '../support/factories';

test('February of a leap year ends on the 29th', () => {
  expect(getMonthRange('2028-02-10')).toEqual({
    firstDayKey: '2028-02-01',
    lastDayKey: '2028-02-29',
  });
});

test.each([
  ['Sunday', 0, '2026-12-27'],
  ['Monday', 1, '2026-12-28'],
  ['Saturday', 6, '2026-12-26'],
])(
  'finds the first day of a week that starts on %s',
  (_weekday, firstWeekdayIndex, expectedDayKey) => {
    expect(listWeekDayKeys('2027-01-01', firstWeekdayIndex)[0]).toBe(expectedDayKey);
  },
);

test.each([
  ['2026-03-31', -1, { firstDayKey: '2026-02-01', lastDayKey: '2026-02-28' }],
  ['2026-12-25', 1, { firstDayKey: '2027-01-01', lastDayKey: '2027-01-31' }],
])('shifts the month of %s by %i', (dayKey, monthCount, expectedMonth) => {
  expect(shiftMonth(getMonthRange(dayKey), monthCount)).toEqual(expectedMonth);
});

test('a year has twelve months, each with its own length', () => {
  const dayCounts = listMonths(2028).map(countRangeDays);

  expect(dayCounts).toEqual([31, 29, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31]);
});

test.each([
  ['2027-01-09', { degree: 'unlogged', movementCount: 0 }],
  ['2027-01-10', { degree: 'normal', movementCount: 1 }],
  ['2027-01-11', null],
])('with one entry dated tomorrow, %s is %j', (dayKey, expectedDay) => {
  const days = summarizeCalendarDays(groupByDay({ entries: [buildMovement('2027-01-10')] }));

  expect(getCalendarDay(days, dayKey, '2027-01-09')).toEqual(expectedDay);
});

test.each([
  [[{ tags: [] }], 'Nothing logged in 2027.'],
  [[{ types: [4] }], '1 day logged in 2027: 1 normal.'],
  [
    [{ types: [4] }, { types: [6] }, { types: [7, 7, 7] }, { types: ['noPoop'] }, { tags: [] }],
    '4 days logged in 2027: 1 normal, 2 with an abnormal movement, 1 with no poop.',
  ],
])('summarizes the year of %j', (daySpecs, expectedSummary) => {
  const days = summarizeCalendarDays(buildDiaryDays(daySpecs));

  expect(formatYearSummary(2027, days)).toBe(expectedSummary);
});
