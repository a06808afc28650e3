import type { DayConflict } from '@/domain/entry';

export const SAVE_ERROR_MESSAGE = 'Could not save, try again';

/** Each message follows the name of the day, such as "Today". */
export const DAY_CONFLICT_MESSAGES: Record<DayConflict['reason'], string> = {
  duplicateNoPoop: 'is already marked as a no-poop day',
  noPoopOnMovementDay: 'already has a movement, so it can’t be a no-poop day',
  movementOnNoPoopDay: 'is marked as a no-poop day',
};
