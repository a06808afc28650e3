import { countDaysBetween, type DayKey } from '../days';
import type { DiaryDay } from '../diaryDay';
import { FOOD_TAG_IDS } from '../diet';
import { compareFood, type FoodComparison } from './foodComparison';
import { computeZScore, type Stratum } from './mantelHaenszel';
import { FOOD_LAGS, listObservations, type FoodLag, type Observation } from './observations';

export const SIGNAL_DAY_COUNT = 365;

const STRATUM_DAY_COUNT = 15;
/** A one-sided significance level of 0.05, divided among 12 tags at 2 lags. */
const MIN_Z_SCORE = 2.865;
const MIN_DIFFERENCE_POINTS = 25;

export interface FoodSignal extends FoodComparison {
  lag: FoodLag;
  zScore: number;
}

function groupByStratum(observations: readonly Observation[], todayKey: DayKey): Observation[][] {
  const groupsByIndex = new Map<number, Observation[]>();
  for (const observation of observations) {
    const ageInDays = countDaysBetween(observation.checkin.dayKey, todayKey);
    const index = Math.floor(ageInDays / STRATUM_DAY_COUNT);
    groupsByIndex.set(index, [...(groupsByIndex.get(index) ?? []), observation]);
  }
  return [...groupsByIndex.values()];
}

function convertToStratum({ withTag, withoutTag }: FoodComparison): Stratum {
  return {
    dayCount: withTag.dayCount + withoutTag.dayCount,
    taggedCount: withTag.dayCount,
    abnormalCount: withTag.abnormalCount + withoutTag.abnormalCount,
    taggedAbnormalCount: withTag.abnormalCount,
  };
}

function listCandidates(days: readonly DiaryDay[], todayKey: DayKey, lag: FoodLag): FoodSignal[] {
  const observations = listObservations(days, lag);
  const groups = groupByStratum(observations, todayKey);
  return FOOD_TAG_IDS.flatMap((tagId) => {
    const strata = groups.map((group) => convertToStratum(compareFood(group, tagId)));
    const zScore = computeZScore(strata);
    return zScore === null ? [] : [{ ...compareFood(observations, tagId), lag, zScore }];
  });
}

function isSignificant({ zScore, difference }: FoodSignal): boolean {
  return zScore >= MIN_Z_SCORE && difference !== null && difference >= MIN_DIFFERENCE_POINTS;
}

/**
 * Returns each significant tag once, at the lag with its higher `zScore`, highest first. `days` are
 * the diary days of the `SIGNAL_DAY_COUNT` calendar days that end on `todayKey`.
 */
export function findFoodSignals(days: readonly DiaryDay[], todayKey: DayKey): FoodSignal[] {
  const signals = FOOD_LAGS.flatMap((lag) => listCandidates(days, todayKey, lag))
    .filter(isSignificant)
    .sort((left, right) => right.zScore - left.zScore);
  return signals.filter((signal) => signal === signals.find(({ tagId }) => tagId === signal.tagId));
}

/** Returns whether the tag of `row` has a signal at `lag` and `row` points in the same direction. */
export function hasMatchingSignal(
  signals: readonly FoodSignal[],
  row: FoodComparison,
  lag: FoodLag,
): boolean {
  const hasPositiveDifference = row.difference !== null && row.difference > 0;
  return (
    hasPositiveDifference &&
    signals.some((signal) => signal.tagId === row.tagId && signal.lag === lag)
  );
}
