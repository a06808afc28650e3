import type { DayKey } from './days';
import type { Timestamp } from './timestamps';

/** In display order. */
export const FOOD_TAG_IDS = [
  'spicy',
  'fried',
  'takeout',
  'dairy',
  'alcohol',
  'caffeine',
  'sugary',
  'red-meat',
  'high-fibre',
  'gluten-wheat',
  'raw-vegetables',
  'artificial-sweetener',
] as const;

export type FoodTagId = (typeof FOOD_TAG_IDS)[number];

export const FOOD_TAG_LABELS: Record<FoodTagId, string> = {
  spicy: 'Spicy',
  fried: 'Fried',
  takeout: 'Takeout',
  dairy: 'Dairy',
  alcohol: 'Alcohol',
  caffeine: 'Caffeine',
  sugary: 'Sugary',
  'red-meat': 'Red meat',
  'high-fibre': 'High-fibre',
  'gluten-wheat': 'Gluten/wheat',
  'raw-vegetables': 'Raw vegetables',
  'artificial-sweetener': 'Artificial sweetener',
};

/** Empty `tags` records "None of these"; a skipped day has no check-in. */
export interface DietCheckin {
  dayKey: DayKey;
  tags: FoodTagId[];
  updatedAt: Timestamp;
}

/** Returns `tags` in display order, without duplicates. */
export function normalizeTags(tags: readonly FoodTagId[]): FoodTagId[] {
  return FOOD_TAG_IDS.filter((tagId) => tags.includes(tagId));
}

export function toggleTag(tags: readonly FoodTagId[], tagId: FoodTagId): FoodTagId[] {
  return tags.includes(tagId) ? tags.filter((id) => id !== tagId) : normalizeTags([...tags, tagId]);
}

/** Returns the members of `tags` that `otherTags` lacks. */
export function subtractTags(
  tags: readonly FoodTagId[],
  otherTags: readonly FoodTagId[],
): FoodTagId[] {
  return tags.filter((tagId) => !otherTags.includes(tagId));
}

export function formatTagList(tags: readonly FoodTagId[]): string {
  return tags.map((tagId) => FOOD_TAG_LABELS[tagId]).join(', ');
}
