import { decrementDuration, formatDuration, incrementDuration } from '@/domain/duration';

test.each([
  [45, '45 s'],
  [360, '6 min'],
  [272, '4 min 32 s'],
])('formats %i seconds as %s', (durationSec, expected) => {
  expect(formatDuration(durationSec)).toBe(expected);
});

test.each([
  [null, 60],
  [272, 300],
  [300, 360],
])('increments %s to %s', (durationSec, expected) => {
  expect(incrementDuration(durationSec)).toBe(expected);
});

test.each([
  [272, 240],
  [240, 180],
  [60, null],
])('decrements %s to %s', (durationSec, expected) => {
  expect(decrementDuration(durationSec)).toBe(expected);
});
