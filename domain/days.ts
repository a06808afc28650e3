/** A calendar day as `YYYY-MM-DD`. Text order equals chronological order. */
export type DayKey = string;

/** Both bounds are inclusive. */
export interface DayRange {
  firstDayKey: DayKey;
  lastDayKey: DayKey;
}

export const DAY_KEY_FORMAT = 'YYYY-MM-DD';
export const DAYS_PER_WEEK = 7;
export const MS_PER_DAY = 86_400_000;

/** Excludes the years below 100, which dayjs reads as 19xx. */
const DAY_KEY_PATTERN = /^(?!00)\d{4}-\d\d-\d\d$/;

export function isValidDayKey(text: string): boolean {
  // `Date.parse` rolls 31 February over into March, which the round trip reveals.
  return (
    DAY_KEY_PATTERN.test(text) && !Number.isNaN(getEpochDay(text)) && shiftDayKey(text, 0) === text
  );
}

/** Of several records on one day, the last one is indexed. */
export function indexByDay<Item extends { dayKey: DayKey }>(
  records: readonly Item[],
): Map<DayKey, Item> {
  return new Map(records.map((record) => [record.dayKey, record]));
}

export function shiftDayKey(dayKey: DayKey, dayCount: number): DayKey {
  const date = new Date((getEpochDay(dayKey) + dayCount) * MS_PER_DAY);
  return date.toISOString().slice(0, DAY_KEY_FORMAT.length);
}

/**
 * Returns the number of days from 1970-01-01 to `dayKey`. `Date.parse` reads a date without a time
 * as UTC, so the result is an integer in every zone.
 */
export function getEpochDay(dayKey: DayKey): number {
  return Date.parse(dayKey) / MS_PER_DAY;
}

/** Returns the signed number of calendar days from `startDayKey` to `endDayKey`. */
export function countDaysBetween(startDayKey: DayKey, endDayKey: DayKey): number {
  return getEpochDay(endDayKey) - getEpochDay(startDayKey);
}

/** Returns the range of `dayCount` calendar days that ends on `lastDayKey`. */
export function createTrailingRange(lastDayKey: DayKey, dayCount: number): DayRange {
  return { firstDayKey: shiftDayKey(lastDayKey, 1 - dayCount), lastDayKey };
}

export function countRangeDays({ firstDayKey, lastDayKey }: DayRange): number {
  return countDaysBetween(firstDayKey, lastDayKey) + 1;
}

export function isInRange(dayKey: DayKey, { firstDayKey, lastDayKey }: DayRange): boolean {
  return dayKey >= firstDayKey && dayKey <= lastDayKey;
}

/** Returns every day of the range in ascending order. */
export function listCalendarDayKeys(range: DayRange): DayKey[] {
  return Array.from({ length: countRangeDays(range) }, (_, index) =>
    shiftDayKey(range.firstDayKey, index),
  );
}

export function createDayRange(dayKey: DayKey): DayRange {
  return { firstDayKey: dayKey, lastDayKey: dayKey };
}
