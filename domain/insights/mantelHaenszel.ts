import { sumValues } from './rates';

/** The scores of one stratum's days. */
export interface Stratum {
  taggedScores: number[];
  untaggedScores: number[];
}

/** Equal scores can leave a variance this small through rounding. */
const MIN_VARIANCE = 1e-9;

/**
 * Returns the Cochran–Mantel–Haenszel mean-score statistic without continuity correction, or null if
 * its variance is 0. It is large when tagged days score higher than the other days of their stratum.
 */
export function computeZScore(strata: readonly Stratum[]): number | null {
  let observedMinusExpected = 0;
  let variance = 0;
  for (const { taggedScores, untaggedScores } of strata) {
    const scores = taggedScores.concat(untaggedScores);
    const dayCount = scores.length;
    if (dayCount < 2) {
      continue;
    }
    const meanScore = sumValues(scores) / dayCount;
    const squareSum = sumValues(scores.map((score) => (score - meanScore) ** 2));
    observedMinusExpected += sumValues(taggedScores) - taggedScores.length * meanScore;
    variance +=
      (taggedScores.length * untaggedScores.length * squareSum) / (dayCount * (dayCount - 1));
  }
  return variance < MIN_VARIANCE ? null : observedMinusExpected / Math.sqrt(variance);
}
