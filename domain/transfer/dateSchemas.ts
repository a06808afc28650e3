import * as v from 'valibot';

import { isValidDayKey } from '@/domain/days';
import { memoizeFunction } from '@/domain/memoize';
import { createTimestamp, getDayKey, getEpochMs, type TimeZone } from '@/domain/timestamps';

export const TIMESTAMP_PATTERN =
  /^\d{4}-\d\d-\d\dT(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:Z|[+-][01]\d:[0-5]\d)$/;
const DAY_MESSAGE = 'It must be a real date, such as 2026-03-25.';
const TIMESTAMP_MESSAGE = 'It must be a real date and time, such as 2026-03-25T07:42:00+01:00.';

/** The schemas cache each distinct day, so they are created once per file. */
export function createDateSchemas(timeZone: TimeZone) {
  const isDayKey = memoizeFunction(isValidDayKey);

  function isTimestamp(text: string): boolean {
    return TIMESTAMP_PATTERN.test(text) && isDayKey(getDayKey(text));
  }

  /** Drops fractional seconds. `Z` says nothing of the local time, so it becomes `timeZone`. */
  function normalizeTimestamp(text: string): string {
    const wholeSecondText = text.replace(/\.\d+(?=[Z+-])/, '');
    return text.endsWith('Z') && isTimestamp(wholeSecondText)
      ? createTimestamp(getEpochMs(wholeSecondText), timeZone)
      : wholeSecondText;
  }

  return {
    dayKeySchema: v.pipe(v.string(DAY_MESSAGE), v.check(isDayKey, DAY_MESSAGE)),
    timestampSchema: v.pipe(
      v.string(TIMESTAMP_MESSAGE),
      v.transform(normalizeTimestamp),
      v.check(isTimestamp, TIMESTAMP_MESSAGE),
    ),
  };
}
