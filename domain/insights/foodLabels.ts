import { FOOD_TAG_LABELS, type FoodTagId } from '../diet';
import { formatCount } from '../text';
import { MIN_DAYS_PER_GROUP, type FoodComparison } from './foodComparison';
import type { FoodLag } from './observations';
import { formatAbnormalRate, formatAbnormalShare, type DayGroup } from './rates';

export const DISCLAIMER = 'Trends only. Not causation, not medical advice.';

export const FOOD_LAG_LABELS: Record<FoodLag, string> = {
  sameDay: 'Same day',
  nextDay: 'Next day',
};

export const POINTS_CAPTIONS: Record<FoodLag, string> = {
  sameDay: 'Symptom points on the same day',
  nextDay: 'Symptom points on the next day',
};

export const MIN_DAYS_MESSAGE = `A comparison needs ${MIN_DAYS_PER_GROUP} days with a food and ${MIN_DAYS_PER_GROUP} without.`;

const LAG_PREPOSITIONS: Record<FoodLag, string> = { sameDay: 'with', nextDay: 'after' };

/** The form of each tag inside a sentence. */
export const FOOD_NOUNS: Record<FoodTagId, string> = {
  spicy: 'spicy food',
  fried: 'fried food',
  takeout: 'takeout',
  dairy: 'dairy',
  alcohol: 'alcohol',
  caffeine: 'caffeine',
  sugary: 'sugary food',
  'red-meat': 'red meat',
  'high-fibre': 'high-fibre food',
  'gluten-wheat': 'gluten or wheat',
  'raw-vegetables': 'raw vegetables',
  'artificial-sweetener': 'artificial sweetener',
};

/** Returns a phrase such as "with fried food" or "after dairy". */
export function formatExposure(tagId: FoodTagId, lag: FoodLag): string {
  return `${LAG_PREPOSITIONS[lag]} ${FOOD_NOUNS[tagId]}`;
}

export function formatDifference(difference: number | null): string {
  if (difference === null) {
    return 'not enough data';
  }
  if (difference === 0) {
    return '0';
  }
  return difference > 0 ? `+${difference}` : `−${-difference}`;
}

/** Returns a phrase such as "4 days, 75% abnormal". */
export function formatDayGroup(group: DayGroup): string {
  const dayCount = formatCount(group.dayCount, 'day');
  return group.dayCount === 0 ? dayCount : `${dayCount}, ${formatAbnormalRate(group)} abnormal`;
}

/** Returns the cells of a table row as one text, for screen readers. */
export function formatFoodRow({ tagId, withTag, withoutTag, difference }: FoodComparison): string {
  return [
    FOOD_TAG_LABELS[tagId],
    `With: ${formatDayGroup(withTag)}`,
    `Without: ${formatDayGroup(withoutTag)}`,
    `Difference: ${formatDifference(difference)}`,
  ].join('. ');
}

export function formatComparisonSentence(
  { tagId, withTag, withoutTag }: FoodComparison,
  lag: FoodLag,
): string {
  const exposure = formatExposure(tagId, lag);
  if (withTag.dayCount === 0) {
    return `No logged days ${exposure}.`;
  }
  const verb = withTag.abnormalCount === 1 ? 'was' : 'were';
  const clause = `${formatAbnormalShare(withTag)} ${exposure} ${verb} abnormal (${formatAbnormalRate(withTag)})`;
  if (withoutTag.dayCount === 0) {
    return `${clause}.`;
  }
  return `${clause}, against ${formatAbnormalShare(withoutTag, 'other day')} (${formatAbnormalRate(withoutTag)}).`;
}

/** Returns a mean with one decimal, or a dash if there is none. */
export function formatMean(mean: number | null): string {
  return mean === null ? '–' : mean.toFixed(1);
}
