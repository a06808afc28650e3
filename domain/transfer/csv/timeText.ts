export interface ClockTime {
  /** `HH:mm:ss` */
  time: string;
  /** `±HH:mm`, `Z`, or null if the text has no UTC offset. */
  offset: string | null;
}

const HOURS_PER_PERIOD = 12;

const CLOCK_PATTERN = /(\d\d?)(?:[:.h]?([0-5]\d)(?:[:.]([0-5]\d)(?:[.,]\d+)?)?)?/;
const PERIOD_PATTERN = /(?:([ap])\.?m?\.?)?/;
const OFFSET_PATTERN = /(z|utc|gmt)?(?:([+-][01]\d):?([0-5]\d)?)?/;
const TIME_PATTERN = new RegExp(
  `^${CLOCK_PATTERN.source}\\s*${PERIOD_PATTERN.source}\\s*${OFFSET_PATTERN.source}$`,
);

function convertTo24Hour(hour: number, period: string | undefined): number | null {
  if (period === undefined) {
    return hour < 2 * HOURS_PER_PERIOD ? hour : null;
  }
  const periodStart = period === 'p' ? HOURS_PER_PERIOD : 0;
  return hour <= HOURS_PER_PERIOD ? periodStart + (hour % HOURS_PER_PERIOD) : null;
}

/**
 * Parses "19:42", "19.42", "1942", "7:42 PM", "7pm" or "19:42:05.120+01:00", or returns null.
 * Nearly every row has a distinct time, so this avoids dayjs, which is slow without a JIT.
 */
export function parseTimeText(text: string): ClockTime | null {
  const [, hourText, minute, second, period, utcName, offsetHour, offsetMinute] =
    TIME_PATTERN.exec(text.toLowerCase().replace(/^noon$/, '12:00')) ?? [];
  const hour = convertTo24Hour(Number(hourText), period);
  if (hour === null || (minute === undefined && period === undefined)) {
    return null;
  }

  const time = `${String(hour).padStart(2, '0')}:${minute ?? '00'}:${second ?? '00'}`;
  if (offsetHour === undefined) {
    return { time, offset: utcName === undefined ? null : 'Z' };
  }
  // "07:30-07:45" is a time range, not a time with an offset.
  const isRange = second === undefined && utcName === undefined && offsetHour.startsWith('-');
  return isRange ? null : { time, offset: `${offsetHour}:${offsetMinute ?? '00'}` };
}
