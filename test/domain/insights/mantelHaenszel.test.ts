import { computeZScore } from '@/domain/insights/mantelHaenszel';

function listScores(oneCount: number, zeroCount: number) {
  return [...Array(oneCount).fill(1), ...Array(zeroCount).fill(0)];
}

/** Each row is the cured and dead counts of the tagged group, then those of the other group. */
const PENICILLIN_STRATA = [
  [0, 6, 0, 5],
  [3, 3, 0, 6],
  [6, 0, 2, 4],
  [5, 1, 6, 0],
  [2, 0, 5, 0],
].map(([taggedCured, taggedDead, untaggedCured, untaggedDead]) => ({
  taggedScores: listScores(taggedCured, taggedDead),
  untaggedScores: listScores(untaggedCured, untaggedDead),
}));

test('matches the published statistic of Agresti’s penicillin table', () => {
  expect(computeZScore(PENICILLIN_STRATA) ** 2).toBeCloseTo(5.6571, 4);
});

test('ignores a stratum of one day', () => {
  const strata = [...PENICILLIN_STRATA, { taggedScores: [9], untaggedScores: [] }];

  expect(computeZScore(strata) ** 2).toBeCloseTo(5.6571, 4);
});

test('is negative when tagged days score lower', () => {
  expect(computeZScore([{ taggedScores: [0, 1], untaggedScores: [2, 3] }])).toBeCloseTo(-1.5492, 4);
});

test('is null when all scores are equal', () => {
  expect(computeZScore([{ taggedScores: [0.1, 0.1], untaggedScores: [0.1] }])).toBeNull();
});
