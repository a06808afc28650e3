import { computeZScore } from '@/domain/insights/mantelHaenszel';

function buildStratum([dayCount, taggedCount, abnormalCount, taggedAbnormalCount]) {
  return { dayCount, taggedCount, abnormalCount, taggedAbnormalCount };
}

const PENICILLIN_STRATA = [
  [11, 6, 0, 0],
  [12, 6, 3, 3],
  [12, 6, 8, 6],
  [12, 6, 11, 5],
  [7, 2, 7, 2],
].map(buildStratum);

test('matches the published statistic of Agresti’s penicillin table', () => {
  expect(computeZScore(PENICILLIN_STRATA) ** 2).toBeCloseTo(3.9286, 4);
});

test('ignores a stratum of one day', () => {
  const strata = [...PENICILLIN_STRATA, buildStratum([1, 1, 1, 1])];

  expect(computeZScore(strata) ** 2).toBeCloseTo(3.9286, 4);
});

test('is negative when tagged days are abnormal less often', () => {
  expect(computeZScore([buildStratum([10, 5, 5, 0])])).toBeCloseTo(-3.6);
});

test('is null when the variance is 0', () => {
  expect(computeZScore([buildStratum([10, 5, 10, 5])])).toBeNull();
});
