import * as v from 'valibot';

import { MAX_STORED_DAY_NOTE_LENGTH } from '@/domain/dayRecord';
import { isValidDayKey } from '@/domain/days';
import { SEVERITIES } from '@/domain/entry';
import { memoizeFunction } from '@/domain/memoize';
import { exceedsCharacterCount, formatCount } from '@/domain/text';
import { createTimestamp, getDayKey, getEpochMs, type TimeZone } from '@/domain/timestamps';

export const MAX_DATE_LENGTH = 100;
export const TIMESTAMP_PATTERN =
  /^\d{4}-\d\d-\d\dT(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d(?:Z|[+-][01]\d:[0-5]\d)$/;
const DAY_MESSAGE = 'It must be a real date, such as 2026-03-25.';
const TIMESTAMP_MESSAGE = 'It must be a real date and time, such as 2026-03-25T07:42:00+01:00.';

export type DateSchemas = ReturnType<typeof createDateSchemas>;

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
    dayKeySchema: v.pipe(
      v.string(DAY_MESSAGE),
      v.maxLength(MAX_DATE_LENGTH, DAY_MESSAGE),
      v.check(isDayKey, DAY_MESSAGE),
    ),
    timestampSchema: v.pipe(
      v.string(TIMESTAMP_MESSAGE),
      v.maxLength(MAX_DATE_LENGTH, TIMESTAMP_MESSAGE),
      v.transform(normalizeTimestamp),
      v.check(isTimestamp, TIMESTAMP_MESSAGE),
    ),
  };
}

export const ID_PATTERN = /^\w[\w-]{0,99}$/;
const ID_MESSAGE = 'It must be up to 100 letters, digits and hyphens.';
const SURROGATE_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

/** iOS's SQLite binding truncates text at NUL, and a lone surrogate has no UTF-8 encoding. */
export function sanitizeText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(SURROGATE_PATTERN, (match) => (match.length === 1 ? '\ufffd' : match));
}

export const idSchema = v.pipe(v.string(ID_MESSAGE), v.regex(ID_PATTERN, ID_MESSAGE));
export const severitySchema = v.picklist(SEVERITIES, 'It must be 0, 1, 2 or 3.');
export const booleanSchema = v.boolean('It must be true or false.');

/** The first check refuses huge text before anything copies it. A character is at most 2 code units. */
export const textSchema = v.pipe(
  v.string('It must be text.'),
  v.maxLength(2 * MAX_STORED_DAY_NOTE_LENGTH, 'It is far longer than Fennel can store.'),
  v.transform(sanitizeText),
);

export function createLimitedTextSchema(maxLength: number) {
  return v.pipe(
    textSchema,
    v.check(
      (text) => !exceedsCharacterCount(text, maxLength),
      `The limit is ${formatCount(maxLength, 'character')}.`,
    ),
  );
}
