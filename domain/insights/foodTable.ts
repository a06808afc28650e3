import { FOOD_TAG_IDS } from '../diet';
import { compareFood, type FoodComparison } from './foodComparison';
import type { Observation } from './observations';

type FoodTableStatus = 'insufficientData' | 'allAbnormal' | 'comparable';

function compareRows(left: FoodComparison, right: FoodComparison): number {
  return (
    Number(left.difference === null) - Number(right.difference === null) ||
    (right.difference ?? 0) - (left.difference ?? 0) ||
    FOOD_TAG_IDS.indexOf(left.tagId) - FOOD_TAG_IDS.indexOf(right.tagId)
  );
}

/** Returns a row for each tag: by descending difference, then tag order, null differences last. */
export function buildFoodTable(observations: readonly Observation[]): FoodComparison[] {
  return FOOD_TAG_IDS.map((tagId) => compareFood(observations, tagId)).sort(compareRows);
}

export function getFoodTableStatus(rows: readonly FoodComparison[]): FoodTableStatus {
  if (rows.every((row) => row.difference === null)) {
    return 'insufficientData';
  }
  const groups = rows.flatMap((row) => [row.withTag, row.withoutTag]);
  const hasNormalDay = groups.some((group) => group.abnormalCount < group.dayCount);
  return hasNormalDay ? 'comparable' : 'allAbnormal';
}
