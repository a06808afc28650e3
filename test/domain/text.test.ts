import { collapseWhitespace, countCharacters, formatCount } from '@/domain/text';

test.each([
  [0, '0 days'],
  [1, '1 day'],
  [1200, '1,200 days'],
])('formats a count of %i as "%s"', (count, expected) => {
  expect(formatCount(count, 'day')).toBe(expected);
});

test('a surrogate pair is one character', () => {
  expect(countCharacters('a🥝')).toBe(2);
});

test('a pasted line break becomes a space', () => {
  expect(collapseWhitespace('Cut out\n dairy ')).toBe('Cut out dairy');
});
