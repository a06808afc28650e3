import { countDaysBetween, type DayKey } from './days';
import { getYear } from './history/calendar';
import { memoizeFunction } from './memoize';
import { convertToUtcDate, getLocalDateTime } from './timestamps';

export interface DeviceLocale {
  /** Its default calendar is the Gregorian one. */
  languageTag: string;
  uses24HourClock: boolean;
  /** 0 is Sunday and 6 is Saturday. */
  firstWeekdayIndex: number;
}

const DATE_STYLES = {
  full: { weekday: 'long', month: 'long', day: 'numeric' },
  fullWithYear: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  short: { month: 'short', day: 'numeric' },
  shortWithYear: { month: 'short', day: 'numeric', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  monthName: { month: 'long' },
  monthInitial: { month: 'narrow' },
  weekday: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export interface DateFormatter {
  /** Formats the wall-clock time of a `Timestamp` or a `LocalDateTime`. */
  formatTime: (dateTime: string) => string;
  formatDate: (dayKey: DayKey, style: keyof typeof DATE_STYLES) => string;
  /** Returns the date, with the year if it is not the current one. */
  formatAbsoluteDate: (dayKey: DayKey, style: 'full' | 'short') => string;
  /** Returns "Today", "Yesterday" or the date, with the year if it is not the current one. */
  formatRelativeDate: (dayKey: DayKey, style: 'full' | 'short') => string;
  /** Returns `message`, followed by the date unless `dayKey` is today. */
  formatDayMessage: (message: string, dayKey: DayKey) => string;
}

export function createDateFormatter(locale: DeviceLocale, todayKey: DayKey): DateFormatter {
  const timeOptions: Intl.DateTimeFormatOptions = locale.uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };

  // Constructing an Intl.DateTimeFormat is far slower than calling one, so instances are cached.
  const getFormat = memoizeFunction(
    (options: Intl.DateTimeFormatOptions) =>
      new Intl.DateTimeFormat(locale.languageTag, { ...options, timeZone: 'UTC' }),
  );

  function formatTime(dateTime: string): string {
    return getFormat(timeOptions).format(convertToUtcDate(getLocalDateTime(dateTime)));
  }

  function formatDate(dayKey: DayKey, style: keyof typeof DATE_STYLES): string {
    return getFormat(DATE_STYLES[style]).format(new Date(dayKey));
  }

  function formatAbsoluteDate(dayKey: DayKey, style: 'full' | 'short'): string {
    const isCurrentYear = getYear(dayKey) === getYear(todayKey);
    return formatDate(dayKey, isCurrentYear ? style : `${style}WithYear`);
  }

  function formatRelativeDate(dayKey: DayKey, style: 'full' | 'short'): string {
    const ageInDays = countDaysBetween(dayKey, todayKey);
    if (ageInDays === 0) {
      return 'Today';
    }
    if (ageInDays === 1) {
      return 'Yesterday';
    }
    return formatAbsoluteDate(dayKey, style);
  }

  function formatDayMessage(message: string, dayKey: DayKey): string {
    return dayKey === todayKey ? message : `${message} · ${formatRelativeDate(dayKey, 'short')}`;
  }

  return { formatTime, formatDate, formatAbsoluteDate, formatRelativeDate, formatDayMessage };
}
