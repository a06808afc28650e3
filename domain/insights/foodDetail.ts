import type { FoodTagId } from '@/domain/diet';

import { compareFood, type FoodComparison, type FoodMeans } from './foodComparison';
import type { Observation } from './observations';
import { computeMean } from './rates';

export const ABNORMAL_CATEGORIES = [
  'hardOrNoneDayCount',
  'looseDayCount',
  'otherSymptomDayCount',
] as const;

export type AbnormalCategory = (typeof ABNORMAL_CATEGORIES)[number];

/** Day counts. A day with hard and loose stool is in both; `otherSymptomDayCount` days have neither. */
type AbnormalBreakdown = Record<AbnormalCategory, number>;

export interface FoodDetail extends FoodComparison {
  meanPoints: FoodMeans;
  meanAbnormalMovementCount: FoodMeans;
  /** Of the abnormal outcome days of the check-ins that include the tag. */
  breakdown: AbnormalBreakdown;
}

export function computeFoodDetail(
  observations: readonly Observation[],
  tagId: FoodTagId,
): FoodDetail {
  const withTag = observations.filter(({ checkin }) => checkin.tags.includes(tagId));
  const withoutTag = observations.filter(({ checkin }) => !checkin.tags.includes(tagId));
  const abnormalOutcomes = withTag.filter((outcome) => outcome.isAbnormal);

  function computeMeans(field: 'points' | 'abnormalMovementCount'): FoodMeans {
    return {
      withFood: computeMean(withTag.map((outcome) => outcome[field])),
      withoutFood: computeMean(withoutTag.map((outcome) => outcome[field])),
    };
  }

  return {
    ...compareFood(observations, tagId),
    meanPoints: computeMeans('points'),
    meanAbnormalMovementCount: computeMeans('abnormalMovementCount'),
    breakdown: {
      hardOrNoneDayCount: abnormalOutcomes.filter((outcome) => outcome.isHardOrNone).length,
      looseDayCount: abnormalOutcomes.filter((outcome) => outcome.isLoose).length,
      otherSymptomDayCount: abnormalOutcomes.filter(
        (outcome) => !outcome.isHardOrNone && !outcome.isLoose,
      ).length,
    },
  };
}
