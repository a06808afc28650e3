import { createDateFormatter } from '@/domain/dateFormatter';

function createFormatter(localeOverrides = {}) {
  const locale = { languageTag: 'en-US', uses24HourClock: false, firstWeekdayIndex: 0 };
  return createDateFormatter({ ...locale, ...localeOverrides }, '2027-01-09');
}

test('shows a time in its own offset', () => {
  expect(createFormatter().formatTime('2027-01-09T19:05:00+13:00')).toMatch(/^7:05\sPM$/);
});

test('follows the 24-hour setting', () => {
  expect(createFormatter({ uses24HourClock: true }).formatTime('2027-01-09T00:05:00+13:00')).toBe(
    '00:05',
  );
});

test('follows the date order of the locale', () => {
  expect(createFormatter({ languageTag: 'en-GB' }).formatDate('2027-01-06', 'short')).toBe('6 Jan');
});

test.each([
  ['2027-01-09', 'Today'],
  ['2027-01-08', 'Yesterday'],
  ['2027-01-06', 'Wednesday, January 6'],
  ['2026-12-31', 'Thursday, December 31, 2026'],
])('names %s as %s', (dayKey, expected) => {
  expect(createFormatter().formatRelativeDate(dayKey, 'full')).toBe(expected);
});
