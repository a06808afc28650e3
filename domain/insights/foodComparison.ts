import type { FoodTagId } from '../diet';
import type { Observation } from './observations';
import { computeAbnormalRate, type DayGroup } from './rates';

export const MIN_DAYS_PER_GROUP = 3;

export interface FoodComparison {
  tagId: FoodTagId;
  withTag: DayGroup;
  withoutTag: DayGroup;
  /** In percentage points. Null until both groups reach `MIN_DAYS_PER_GROUP`. */
  difference: number | null;
}

/** The mean of a daily figure on each side. A side without a logged day is null. */
export interface FoodMeans {
  withFood: number | null;
  withoutFood: number | null;
}

function computeComparableRate(group: DayGroup): number | null {
  return group.dayCount < MIN_DAYS_PER_GROUP ? null : computeAbnormalRate(group);
}

export function compareFood(
  observations: readonly Observation[],
  tagId: FoodTagId,
): FoodComparison {
  const withTag = { dayCount: 0, abnormalCount: 0 };
  const withoutTag = { dayCount: 0, abnormalCount: 0 };
  for (const { checkin, isAbnormal } of observations) {
    const group = checkin.tags.includes(tagId) ? withTag : withoutTag;
    group.dayCount += 1;
    group.abnormalCount += Number(isAbnormal);
  }

  // The rates are rounded before the subtraction, so that the displayed numbers add up.
  const rateWith = computeComparableRate(withTag);
  const rateWithout = computeComparableRate(withoutTag);
  const difference = rateWith === null || rateWithout === null ? null : rateWith - rateWithout;
  return { tagId, withTag, withoutTag, difference };
}
