export interface Stratum {
  dayCount: number;
  taggedCount: number;
  abnormalCount: number;
  taggedAbnormalCount: number;
}

const MIN_STRATUM_DAY_COUNT = 2;
const CONTINUITY_CORRECTION = 0.5;

/**
 * Returns the one-sided Cochran–Mantel–Haenszel statistic, or null if its variance is 0. It is large
 * when tagged days are abnormal more often than the other days of their own stratum.
 */
export function computeZScore(strata: readonly Stratum[]): number | null {
  let excess = 0;
  let variance = 0;
  for (const { dayCount, taggedCount, abnormalCount, taggedAbnormalCount } of strata) {
    if (dayCount < MIN_STRATUM_DAY_COUNT) {
      continue;
    }
    const untaggedCount = dayCount - taggedCount;
    const normalCount = dayCount - abnormalCount;
    excess += taggedAbnormalCount - (taggedCount * abnormalCount) / dayCount;
    variance +=
      (taggedCount * untaggedCount * abnormalCount * normalCount) /
      (dayCount ** 2 * (dayCount - 1));
  }
  return variance === 0 ? null : (excess - CONTINUITY_CORRECTION) / Math.sqrt(variance);
}
