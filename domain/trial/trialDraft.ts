import { countDaysBetween, type DayKey } from '@/domain/days';
import type { FoodTagId } from '@/domain/diet';
import { getDayKey, type Timestamp } from '@/domain/timestamps';

import { TRIAL_TAG_IDS, type BlockDayCount, type FoodTrial } from './foodTrial';

const MAX_START_DELAY_DAY_COUNT = 365;

export interface TrialDraft {
  step: 'setup' | 'safety';
  tagId: FoodTagId | null;
  blockDayCount: BlockDayCount;
  /** Null starts on the day on which the form is submitted, even if midnight passes first. */
  startDayKey: DayKey | null;
  portion: string;
}

/** `requestedTagId` is a route parameter. It is preselected if that food can be tested. */
export function createTrialDraft(requestedTagId?: string): TrialDraft {
  return {
    step: 'setup',
    tagId: TRIAL_TAG_IDS.find((tagId) => tagId === requestedTagId) ?? null,
    blockDayCount: 3,
    startDayKey: null,
    portion: '',
  };
}

/** Returns the message for a start day that is not allowed, or null. */
export function findStartDayError({ startDayKey }: TrialDraft, todayKey: DayKey): string | null {
  const delayDayCount = countDaysBetween(todayKey, startDayKey ?? todayKey);
  if (delayDayCount < 0) {
    return 'That day has passed. Choose today or a later one.';
  }
  return delayDayCount <= MAX_START_DELAY_DAY_COUNT ? null : 'Choose a day within the next year.';
}

interface NewTrialParams {
  id: string;
  now: Timestamp;
  /** `TRIAL_ROUND_COUNT` uniformly random bytes. The parity of each one orders a round. */
  randomBytes: Uint8Array;
}

export function createTrial(
  { tagId, blockDayCount, startDayKey, portion }: TrialDraft & { tagId: FoodTagId },
  { id, now, randomBytes }: NewTrialParams,
): FoodTrial {
  return {
    id,
    tagId,
    portion: portion.trim(),
    startDayKey: startDayKey ?? getDayKey(now),
    blockDayCount,
    startsWithFood: Array.from(randomBytes, (byte) => byte % 2 === 1),
    stoppedOn: null,
    updatedAt: now,
  };
}
