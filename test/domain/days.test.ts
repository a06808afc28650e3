import * as fc from 'fast-check';

import {
  countDaysBetween,
  createTrailingRange,
  isValidDayKey,
  listCalendarDayKeys,
  shiftDayKey,
} from '@/domain/days';

const dayKeyArbitrary = fc
  .date({ min: new Date('1990-01-01'), max: new Date('2090-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString().slice(0, 10));

test('a range includes a leap day', () => {
  expect(listCalendarDayKeys(createTrailingRange('2028-03-01', 3))).toEqual([
    '2028-02-28',
    '2028-02-29',
    '2028-03-01',
  ]);
});

test('countDaysBetween is the inverse of shiftDayKey', () => {
  const property = fc.property(
    dayKeyArbitrary,
    fc.integer({ min: -4000, max: 4000 }),
    (dayKey, dayCount) => {
      expect(countDaysBetween(dayKey, shiftDayKey(dayKey, dayCount))).toBe(dayCount);
    },
  );

  fc.assert(property, { seed: 1 });
});

test('a trailing range has dayCount distinct days', () => {
  const property = fc.property(
    dayKeyArbitrary,
    fc.integer({ min: 1, max: 400 }),
    (dayKey, dayCount) => {
      expect(new Set(listCalendarDayKeys(createTrailingRange(dayKey, dayCount))).size).toBe(
        dayCount,
      );
    },
  );

  fc.assert(property, { seed: 2 });
});

test.each([
  ['2024-02-29', true],
  ['2026-02-29', false],
  ['0026-03-25', false],
  ['2026-02-31', false],
  ['2027-1-9', false],
  ['today', false],
  ['', false],
])('isValidDayKey(%j) is %s', (text, expected) => {
  expect(isValidDayKey(text)).toBe(expected);
});
