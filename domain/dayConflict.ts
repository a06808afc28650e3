import { isMovement, isNoPoopEntry, type Entry, type NoPoopEntry } from './entry';

export type DayConflict =
  | { reason: 'duplicateMark' }
  | { reason: 'markOnMovementDay' }
  | { reason: 'movementOnMarkedDay'; mark: NoPoopEntry };

/** A day holds either movements or one no-poop mark. Returns how `entry` would violate that. */
export function findDayConflict(entry: Entry, dayEntries: readonly Entry[]): DayConflict | null {
  const otherEntries = dayEntries.filter(({ id }) => id !== entry.id);
  const mark = otherEntries.find(isNoPoopEntry);
  if (isMovement(entry)) {
    return mark ? { reason: 'movementOnMarkedDay', mark } : null;
  }
  if (mark) {
    return { reason: 'duplicateMark' };
  }
  return otherEntries.length > 0 ? { reason: 'markOnMovementDay' } : null;
}
