import { parseUtc } from '@/domain/dayjs';
import { DAY_KEY_FORMAT, type DayKey } from '@/domain/days';
import { SECONDS_PER_DAY } from '@/domain/timestamps';
import { TIMESTAMP_PATTERN } from '@/domain/transfer/fieldSchemas';

import type { DateOrder } from '../types';

/** The day that a text denotes in each order, or null if it is no date in that order. */
type DateCandidates = Record<DateOrder, DayKey | null>;
export type ParseDate = (text: string) => DateCandidates;

interface DateTimeText {
  dateText: string;
  timeText: string | undefined;
}

/** A spreadsheet saves a date cell that lost its format as the number of days since this epoch. */
const SERIAL_DATE_EPOCH = parseUtc('1899-12-30');
const SERIAL_DATE_PATTERN = /^[45]\d{4}([.,]\d+)?$/;

const YEAR_FIRST_FORMATS = ['YYYY M D', 'YYYYMMDD', 'YYYY MMM D'];
const NAMED_MONTH_FORMATS = ['D MMM YYYY', 'MMM D YYYY', 'D MMM YY', 'MMM D YY'];
const DAY_FIRST_FORMATS = ['D M YYYY', 'D M YY'];
const MONTH_FIRST_FORMATS = ['M D YYYY', 'M D YY'];

const IGNORED_WORD_PATTERN = /^((mon|tue|wed|thu|fri|sat|sun)[a-z]*|st|nd|rd|th|of)$/;
const TRAILING_TIME_PATTERN =
  /^(.*?\d)(?:T|,?\s+(?:at\s+)?)(\d\d?(?:[:.h]\d\d(?!\d)|\s*[ap]\.?m\b).*)$/i;

/** Returns whether `text` has the format of a `Timestamp`, and so needs no conversion. */
export function isExportedTimestamp(text: string): boolean {
  return TIMESTAMP_PATTERN.test(text) && !text.endsWith('Z');
}

function splitSerialDate(dayCount: number): DateTimeText {
  const dateTime = SERIAL_DATE_EPOCH.add(Math.round(dayCount * SECONDS_PER_DAY), 'second');
  return {
    dateText: dateTime.format(DAY_KEY_FORMAT),
    timeText: Number.isInteger(dayCount) ? undefined : dateTime.format('HH:mm:ss'),
  };
}

export function splitDateTime(text: string): DateTimeText {
  if (SERIAL_DATE_PATTERN.test(text)) {
    return splitSerialDate(Number(text.replace(',', '.')));
  }
  // ISO 8601's "T07:30-05:00" has an offset. With seconds, it no longer resembles a time range.
  const match = TRAILING_TIME_PATTERN.exec(text.replace(/T\d\d:\d\d(?=-)/i, '$&:00'));
  return { dateText: match?.[1] ?? text, timeText: match?.[2] };
}

/** Converts "Monday, 05th JANUARY 2026" to "5 Jan 2026", and "2026/01/05" to "2026 1 5". */
function normalizeDateText(text: string): string {
  const tokens = text.toLowerCase().match(/\d+|[a-z]+/g) ?? [];
  return tokens
    .filter((token) => !IGNORED_WORD_PATTERN.test(token))
    .join(' ')
    .replace(/[a-z]+/, (month) => month.charAt(0).toUpperCase() + month.slice(1, 3))
    .replace(/\b0(?=\d )/g, '')
    .replace(/^(\d{4} \w+ )0/, '$1');
}

function parseWithFormats(text: string, formats: string[]): DayKey | null {
  // Given a list of formats, dayjs parses in the local zone, so it gets one at a time.
  for (const format of formats) {
    const date = parseUtc(text, format, true);
    if (date.isValid()) {
      return date.format(DAY_KEY_FORMAT);
    }
  }
  return null;
}

export function parseDateText(text: string): DateCandidates {
  const normalizedText = normalizeDateText(text);
  if (/^\d{4}|[a-z]/.test(normalizedText)) {
    const dayKey = parseWithFormats(normalizedText, [
      ...YEAR_FIRST_FORMATS,
      ...NAMED_MONTH_FORMATS,
    ]);
    return { dayFirst: dayKey, monthFirst: dayKey };
  }
  return {
    dayFirst: parseWithFormats(normalizedText, DAY_FIRST_FORMATS),
    monthFirst: parseWithFormats(normalizedText, MONTH_FIRST_FORMATS),
  };
}
