import { getDayIndexAt, spreadPositions } from '@/components/insights/trends/chartGeometry';

test.each([
  [-5, 0],
  [19, 1],
  [20, 2],
  [400, 29],
])('x = %i is on day %i of 30 days in 300 points', (x, expectedIndex) => {
  expect(getDayIndexAt({ width: 300, dayCount: 30 }, x)).toBe(expectedIndex);
});

test('an axis that is not laid out yet has no day at any x', () => {
  expect(getDayIndexAt({ width: 0, dayCount: 30 }, 90)).toBeNull();
});

test.each([
  ['distant positions stay', [30, 120], [30, 120]],
  ['equal positions move apart', [0, 0, 0], [10, 30, 50]],
  ['positions at the end move back', [194, 196, 198], [150, 170, 190]],
])('%s', (_description, positions, expectedPositions) => {
  expect(spreadPositions(positions, 20, 200)).toEqual(expectedPositions);
});
