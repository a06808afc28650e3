import { appendDot } from '@/domain/pattern';

test.each([
  ['row', [0], 2, [0, 1, 2]],
  ['column', [7], 1, [7, 4, 1]],
  ['diagonal', [2], 6, [2, 4, 6]],
])('crossing the middle of a %s includes it', (_line, pattern, dotIndex, expected) => {
  expect(appendDot(pattern, dotIndex)).toEqual(expected);
});

test.each([
  [[0], 5],
  [[2], 4],
  [[1], 3],
])('a line from %j to %i crosses no dot', (pattern, dotIndex) => {
  expect(appendDot(pattern, dotIndex)).toHaveLength(2);
});

test('a used middle dot is not repeated', () => {
  expect(appendDot([1, 0], 2)).toEqual([1, 0, 2]);
});

test('a used dot is ignored', () => {
  expect(appendDot([0, 1], 0)).toEqual([0, 1]);
});
