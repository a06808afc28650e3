import { isMovement, type BristolType, type Entry, type StoolColor } from './entry';
import type { EntrySymptoms, MovementSymptoms } from './insights/symptomPoints';

export type DayStatus = 'normal' | 'abnormal' | 'noPoop' | 'unlogged';

export const ABNORMAL_COLORS: readonly StoolColor[] = ['black', 'red', 'pale'];
const MODERATE_PAIN = 2;
export const SEVERE_PAIN = 3;

export function isHardType(bristol: BristolType): boolean {
  return bristol <= 2;
}

export function isLooseType(bristol: BristolType): boolean {
  return bristol >= 6;
}

export function hasAbnormalColor({ color }: Pick<Entry, 'color'>): boolean {
  return color !== null && ABNORMAL_COLORS.includes(color);
}

export function isAbnormalMovement(movement: MovementSymptoms): boolean {
  return (
    isHardType(movement.bristol) ||
    isLooseType(movement.bristol) ||
    movement.blood ||
    movement.mucus ||
    movement.pain >= MODERATE_PAIN ||
    hasAbnormalColor(movement)
  );
}

export function getDayStatus(dayEntries: readonly EntrySymptoms[]): DayStatus {
  if (dayEntries.length === 0) {
    return 'unlogged';
  }
  const movements = dayEntries.filter(isMovement);
  if (movements.length === 0) {
    return 'noPoop';
  }
  return movements.some(isAbnormalMovement) ? 'abnormal' : 'normal';
}

/** A day is abnormal if it has an abnormal movement or a no-poop entry. */
export function isAbnormalDay(dayEntries: readonly Entry[]): boolean {
  const status = getDayStatus(dayEntries);
  return status === 'abnormal' || status === 'noPoop';
}

/** Returns whether `entry` records a sign for which the app shows advice on seeking care. */
export function hasWarningSign(entry: Entry): boolean {
  return entry.blood || hasAbnormalColor(entry) || entry.pain === SEVERE_PAIN;
}
