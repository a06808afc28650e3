import { createDurationInput, formatDuration, parseDuration } from '@/domain/duration';

test.each([
  [45, '45 s'],
  [360, '6 min'],
  [272, '4 min 32 s'],
])('formats %i seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  ['4', '32', 272],
  ['12', '', 720],
  ['', '45', 45],
  [' 5 ', '0', 300],
  ['180', '59', 10_859],
  ['١٢', '۳', 723],
  ['', '', null],
  ['0', '0', null],
])('parses minutes "%s" and seconds "%s" as %s', (minutes, seconds, expected) => {
  expect(parseDuration({ minutes, seconds })).toBe(expected);
});

test.each([
  ['181', ''],
  ['', '60'],
  ['-1', ''],
  ['1.5', ''],
  ['1e2', ''],
  ['five', ''],
])('rejects minutes "%s" and seconds "%s"', (minutes, seconds) => {
  expect(parseDuration({ minutes, seconds })).toBe('invalid');
});

test('splits a duration into minutes and seconds', () => {
  expect(createDurationInput(272)).toEqual({ minutes: '4', seconds: '32' });
});
