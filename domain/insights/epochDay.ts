import type { DayKey } from '../days';
import { MS_PER_DAY } from '../timestamps';

/**
 * Returns the number of days from 1970-01-01 to `dayKey`, for loops that are too long for dayjs.
 * `Date.parse` reads a date without a time as UTC, so the result is an integer in every zone.
 */
export function getEpochDay(dayKey: DayKey): number {
  return Date.parse(dayKey) / MS_PER_DAY;
}
