import { MS_PER_SECOND, parseUtc, SECONDS_PER_DAY } from '@/domain/timestamps';

export interface ClockTime {
  /** `HH:mm:ss` */
  time: string;
  /** `±HH:mm`, `Z`, or null if the text has no UTC offset. */
  offset: string | null;
}

const HOURS_PER_PERIOD = 12;

const CLOCK_PATTERN = /(\d\d?)(?:[:.h]?([0-5]\d)(?:[:.]([0-5]\d)(?:[.,]\d+)?)?)?/;
const PERIOD_PATTERN = /(?:([ap])\.?(?: ?m\.?)?)?/;
const OFFSET_PATTERN = /(z|utc|gmt)?(?:([+-])([01]?\d):?([0-5]\d)?)?/;
const TIME_PATTERN = new RegExp(
  `^${CLOCK_PATTERN.source} ?${PERIOD_PATTERN.source} ?${OFFSET_PATTERN.source}$`,
);
/** A name such as "CST" fits several zones, so the time counts as one without an offset. */
const ZONE_NAME_PATTERN = / \(?(?:[A-Z]{1,2}[SD]T|[CEW]ET|[A-Z][a-z]+(?: \w+){0,3} Time)\)?$/;
/** A spreadsheet can save a time cell with the date of its day 0. */
const EPOCH_DATE_PATTERN = /^(?:1899-12-3[01]|\d\d?[./]\d\d?[./](?:1899|1900)) /;

/** A spreadsheet saves a time cell that lost its format as a fraction of a day. */
const DAY_FRACTION_PATTERN = /^0[.,]\d+$/;
/** Also fits hours and minutes: "0.25" as 00:25, and "0.5" as 00:50 without its trailing zero. */
const AMBIGUOUS_FRACTION_PATTERN = /^0[.,](0[1-9]|[1-5]\d?)$/;

function convertTo24Hour(hour: number, period: string | undefined): number | null {
  if (period === undefined) {
    return hour < 2 * HOURS_PER_PERIOD ? hour : null;
  }
  const periodStart = period === 'p' ? HOURS_PER_PERIOD : 0;
  // "19:30 PM" is redundant, and "19:30 AM" contradictory.
  return hour < periodStart + HOURS_PER_PERIOD || hour === HOURS_PER_PERIOD
    ? periodStart + (hour % HOURS_PER_PERIOD)
    : null;
}

function normalizeTimeText(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(EPOCH_DATE_PATTERN, '')
    .replace(ZONE_NAME_PATTERN, '')
    .toLowerCase()
    .replace(/\(((?:gmt|utc)[\d:+-]{0,6})\)$/, '$1')
    .replace(/^noon$/, '12:00');
}

/**
 * Parses "19:42", "19.42", "1942", "7:42 PM", "7pm" or "19:42:05.120+01:00", or returns null.
 * Nearly every row has a distinct time, so this avoids dayjs, which is slow without a JIT.
 */
export function parseTimeText(text: string): ClockTime | null {
  const [, hourText, minute, second, period, utcName, offsetSign, offsetHour, offsetMinute] =
    TIME_PATTERN.exec(normalizeTimeText(text)) ?? [];
  const hour = convertTo24Hour(Number(hourText), period);
  if (hour === null || (minute === undefined && period === undefined)) {
    return null;
  }

  const time = `${String(hour).padStart(2, '0')}:${minute ?? '00'}:${second ?? '00'}`;
  if (offsetHour === undefined) {
    return { time, offset: utcName === undefined ? null : 'Z' };
  }
  // "07:30-07:45" is a time range, and "07:30 -0500" a time with an offset.
  const isRange =
    second === undefined && utcName === undefined && offsetSign === '-' && !/ -\d{4}$/.test(text);
  const offset = `${offsetSign}${offsetHour.padStart(2, '0')}:${offsetMinute ?? '00'}`;
  return isRange ? null : { time, offset };
}

/** Returns true for no text too, since many programs append midnight to a date without a time. */
export function isEmptyOrMidnight(text: string | undefined): boolean {
  return text === undefined || parseTimeText(text)?.time === '00:00:00';
}

/** Converts "0.3125" to "07:30:00". Returns `text` unchanged if it is not a fraction of a day. */
export function convertDayFraction(text: string): string {
  if (!DAY_FRACTION_PATTERN.test(text)) {
    return text;
  }
  const secondCount = Math.round(Number(text.replace(',', '.')) * SECONDS_PER_DAY);
  return parseUtc(Math.min(secondCount, SECONDS_PER_DAY - 1) * MS_PER_SECOND).format('HH:mm:ss');
}

/** Returns both readings of an ambiguous `text` as `HH:mm`, or null if it is not ambiguous. */
export function listAmbiguousTimes(text: string): string[] | null {
  const minute = AMBIGUOUS_FRACTION_PATTERN.exec(text)?.[1];
  return minute === undefined
    ? null
    : [`00:${minute.padEnd(2, '0')}`, convertDayFraction(text).slice(0, 'HH:mm'.length)];
}
