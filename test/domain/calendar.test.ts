import { isValidDayKey } from '@/domain/days';
import { groupByDay } from '@/domain/diaryDay';
import {
  createMonthGrid,
  getCalendarStatus,
  getMonthRange,
  shiftMonth,
} from '@/domain/history/calendar';

import { buildMovement } from '../support/factories';

test('February of a leap year ends on the 29th', () => {
  expect(getMonthRange('2028-02-10')).toEqual({
    firstDayKey: '2028-02-01',
    lastDayKey: '2028-02-29',
  });
});

test.each([
  ['Sunday', 0, [null, null, null, null, null, '2027-01-01', '2027-01-02']],
  ['Monday', 1, [null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']],
  ['Saturday', 6, [null, null, null, null, null, null, '2027-01-01']],
])('pads the first row of a week that starts on %s', (_weekday, firstWeekdayIndex, expectedRow) => {
  const [firstRow] = createMonthGrid(getMonthRange('2027-01-09'), firstWeekdayIndex);

  expect(firstRow).toEqual(expectedRow);
});

test('pads the last row to seven cells', () => {
  const rows = createMonthGrid(getMonthRange('2027-01-09'), 0);

  expect(rows.at(-1)).toEqual(['2027-01-31', null, null, null, null, null, null]);
});

test('a month of exactly four weeks has four rows', () => {
  expect(createMonthGrid(getMonthRange('2027-02-01'), 1)).toHaveLength(4);
});

test('a month shift is clamped to the length of the target month', () => {
  expect(shiftMonth('2026-03-31', -1, '2027-01-09')).toBe('2026-02-28');
});

test('a month shift is clamped to maxDayKey', () => {
  expect(shiftMonth('2026-12-25', 1, '2027-01-09')).toBe('2027-01-09');
});

test.each([
  ['2027-01-09', 'unlogged'],
  ['2027-01-10', 'normal'],
  ['2027-01-11', null],
])('with one entry dated tomorrow, the status of %s is %s', (dayKey, expectedStatus) => {
  const days = groupByDay({ entries: [buildMovement('2027-01-10')] });

  expect(getCalendarStatus(days, dayKey, '2027-01-09')).toBe(expectedStatus);
});

test.each(['2026-02-31', '2027-1-9', 'today', ''])('rejects the day key "%s"', (text) => {
  expect(isValidDayKey(text)).toBe(false);
});
