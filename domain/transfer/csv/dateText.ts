import { isValidDayKey, MS_PER_DAY, shiftDayKey, type DayKey, type DayRange } from '@/domain/days';
import { getDayKey, MS_PER_SECOND, SECONDS_PER_DAY, type Timestamp } from '@/domain/timestamps';
import { MAX_DATE_LENGTH } from '@/domain/transfer/fieldSchemas';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export const FIRST_IMPORTED_YEAR = 1990;

export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a text denotes in each order, or null if it is no date in that order. */
export type DateReadings = Record<DateOrder, DayKey | null>;

interface DateTimeText {
  dateText: string;
  timeText: string | undefined;
}

/** A spreadsheet saves a date cell that lost its format as the number of days since this epoch. */
const SERIAL_EPOCH_MS = Date.UTC(1899, 11, 30);
const SERIAL_DATE_PATTERN = /^[345]\d{4}([.,]\d+)?$/;
/** Seconds or milliseconds since 1970. */
const UNIX_TIME_PATTERN = /^(1\d{9})(\d{3})?$/;

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const IGNORED_WORD_PATTERN = /^((mon|tue|wed|thu|fri|sat|sun)[a-z]*|st|nd|rd|th|of)$/;
const TRAILING_TIME_PATTERN =
  /^(.*?\d)(?:T|,?\s+(?:(?:at|-)\s+)?)(\d\d?(?:[:.h]\d\d(?!\d)|\s*[ap]\.?m\b).*)$/i;

function splitEpochMs(epochMs: number): { dateText: string; timeText: string } {
  const [dateText = '', timeText = ''] = new Date(epochMs).toISOString().split(/[T.]/);
  return { dateText, timeText };
}

export function splitDateTime(text: string): DateTimeText {
  if (text.length > MAX_DATE_LENGTH) {
    return { dateText: '', timeText: undefined };
  }
  if (SERIAL_DATE_PATTERN.test(text)) {
    const dayCount = Number(text.replace(',', '.'));
    const elapsedMs = Math.round(dayCount * SECONDS_PER_DAY) * MS_PER_SECOND;
    const { dateText, timeText } = splitEpochMs(SERIAL_EPOCH_MS + elapsedMs);
    return { dateText, timeText: elapsedMs % MS_PER_DAY === 0 ? undefined : timeText };
  }
  const unixSeconds = UNIX_TIME_PATTERN.exec(text)?.[1];
  if (unixSeconds !== undefined) {
    const { dateText, timeText } = splitEpochMs(Number(unixSeconds) * MS_PER_SECOND);
    return { dateText, timeText: `${timeText}Z` };
  }
  // ISO 8601's "T07:30-05:00" has an offset. With seconds, it no longer resembles a time range.
  const match = TRAILING_TIME_PATTERN.exec(text.replace(/T\d\d:\d\d(?=-)/i, '$&:00'));
  return { dateText: match?.[1] ?? text, timeText: match?.[2] };
}

function expandYear(yearText: string): string {
  if (yearText.length !== 2) {
    return yearText;
  }
  return Number(`19${yearText}`) >= FIRST_IMPORTED_YEAR ? `19${yearText}` : `20${yearText}`;
}

function createDayKey(yearText: string, monthText: string, dayText: string): DayKey | null {
  const month = String(MONTH_NAMES.indexOf(monthText.slice(0, 3)) + 1 || monthText);
  const dayKey = `${expandYear(yearText)}-${month.padStart(2, '0')}-${dayText.padStart(2, '0')}`;
  return isValidDayKey(dayKey) ? dayKey : null;
}

function createFixedReadings(dayKey: DayKey | null): DateReadings {
  return { dayFirst: dayKey, monthFirst: dayKey, yearFirst: dayKey };
}

/** Reads "2026/3/5", "20260305", "05.03.26" or "Thursday, March 5th, 2026". */
export function parseDateText(text: string): DateReadings {
  const tokens = text
    .toLowerCase()
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3')
    .match(/\d+|[a-z]+/g)
    ?.filter((token) => !IGNORED_WORD_PATTERN.test(token));
  const [first, second, third, fourth] = tokens ?? [];
  const isTime = /^\d\d?:/.test(text);
  if (!first || !second || !third || fourth || isTime) {
    return createFixedReadings(null);
  }
  if (/^\d{4}$/.test(first)) {
    return createFixedReadings(createDayKey(first, second, third));
  }
  if (/^[a-z]/.test(first)) {
    return createFixedReadings(createDayKey(third, first, second));
  }
  if (/^[a-z]/.test(second) && /^\d{4}$/.test(third)) {
    return createFixedReadings(createDayKey(third, second, first));
  }
  return {
    dayFirst: createDayKey(third, second, first),
    monthFirst: createDayKey(third, first, second),
    yearFirst: createDayKey(first, second, third),
  };
}

/** Returns every day that a cell can denote. */
export function listPossibleDays(cell: string): DayKey[] {
  const readings = parseDateText(splitDateTime(cell.trim()).dateText);
  return Object.values(readings).filter((dayKey) => dayKey !== null);
}

export function isDateText(cell: string): boolean {
  return listPossibleDays(cell).length > 0;
}

/** The range ends tomorrow, because the file's time zone can be ahead of this phone's. */
export function createImportedRange(now: Timestamp): DayRange {
  return {
    firstDayKey: `${FIRST_IMPORTED_YEAR}-01-01`,
    lastDayKey: shiftDayKey(getDayKey(now), 1),
  };
}
