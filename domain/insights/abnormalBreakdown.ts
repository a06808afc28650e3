import { isHardType, isLooseType } from '../abnormality';
import type { FoodTagId } from '../diet';
import { isMovement } from '../entry';
import type { Observation } from './observations';

export const ABNORMAL_CATEGORIES = [
  'hardOrNoneDayCount',
  'looseDayCount',
  'otherSymptomDayCount',
] as const;

export type AbnormalCategory = (typeof ABNORMAL_CATEGORIES)[number];

/** Day counts. A day with hard and loose stool is in both; `otherSymptomDayCount` days have neither. */
export type AbnormalBreakdown = Record<AbnormalCategory, number>;

/** Categorizes the abnormal outcome days of the check-ins that include `tagId`. */
export function computeAbnormalBreakdown(
  observations: readonly Observation[],
  tagId: FoodTagId,
): AbnormalBreakdown {
  const outcomes = observations
    .filter(({ checkin, isAbnormal }) => isAbnormal && checkin.tags.includes(tagId))
    .map(({ entries }) => ({
      isHardOrNone: entries.some((entry) => !isMovement(entry) || isHardType(entry.bristol)),
      isLoose: entries.some((entry) => isMovement(entry) && isLooseType(entry.bristol)),
    }));
  return {
    hardOrNoneDayCount: outcomes.filter((outcome) => outcome.isHardOrNone).length,
    looseDayCount: outcomes.filter((outcome) => outcome.isLoose).length,
    otherSymptomDayCount: outcomes.filter((outcome) => !outcome.isHardOrNone && !outcome.isLoose)
      .length,
  };
}
