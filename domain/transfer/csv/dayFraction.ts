import { parseUtc } from '@/domain/dayjs';
import { MS_PER_SECOND, SECONDS_PER_DAY } from '@/domain/timestamps';

/** A spreadsheet saves a time cell that lost its format as a fraction of a day. */
const DAY_FRACTION_PATTERN = /^0[.,]\d+$/;
/** Also fits hours and minutes: "0.25" as 00:25, and "0.5" as 00:50 without its trailing zero. */
const AMBIGUOUS_FRACTION_PATTERN = /^0[.,](0[1-9]|[1-5]\d?)$/;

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
