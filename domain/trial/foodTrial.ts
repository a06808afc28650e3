import type { DayKey } from '@/domain/days';
import type { FoodTagId } from '@/domain/diet';
import type { Timestamp } from '@/domain/timestamps';

export const TRIAL_ROUND_COUNT = 7;
export const BLOCK_DAY_COUNTS = [3, 2] as const;
export const MAX_PORTION_LENGTH = 60;

export type BlockDayCount = (typeof BLOCK_DAY_COUNTS)[number];

/** A food test. Each round has one block of days with the food and one without. */
export interface FoodTrial {
  id: string;
  tagId: FoodTagId;
  /** The user's usual portion, or empty text. */
  portion: string;
  startDayKey: DayKey;
  blockDayCount: BlockDayCount;
  /** For each round, whether its first block is the one with the food. */
  startsWithFood: boolean[];
  /** The day on which the trial was stopped early, or null. */
  stoppedOn: DayKey | null;
  updatedAt: Timestamp;
}
