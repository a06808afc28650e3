import type { SymptomDay } from '@/domain/insights/symptomPoints';
import { parseUtc } from '@/domain/timestamps';

import { getDayDegree, type DayDegree } from '../dayDegree';
import {
  DAY_KEY_FORMAT,
  DAYS_PER_WEEK,
  listCalendarDayKeys,
  shiftDayKey,
  type DayKey,
  type DayRange,
} from '../days';
import { countMovements } from '../diaryDay';
import { formatCount } from '../text';

export interface CalendarDay {
  degree: DayDegree;
  movementCount: number;
}

/** Holds only the days that have a stored record. */
export type CalendarDays = Record<DayKey, CalendarDay>;

const MONTHS_PER_YEAR = 12;
const UNLOGGED_DAY: CalendarDay = { degree: 'unlogged', movementCount: 0 };

export function getYear(dayKey: DayKey): number {
  return Number(dayKey.slice(0, 4));
}

export function getDayOfMonth(dayKey: DayKey): number {
  return Number(dayKey.slice(-2));
}

export function getMonthRange(dayKey: DayKey): DayRange {
  const date = parseUtc(dayKey);
  return {
    firstDayKey: date.startOf('month').format(DAY_KEY_FORMAT),
    lastDayKey: date.endOf('month').format(DAY_KEY_FORMAT),
  };
}

export function shiftMonth({ firstDayKey }: DayRange, monthCount: number): DayRange {
  return getMonthRange(parseUtc(firstDayKey).add(monthCount, 'month').format(DAY_KEY_FORMAT));
}

export function getYearRange(year: number): DayRange {
  return { firstDayKey: `${year}-01-01`, lastDayKey: `${year}-12-31` };
}

export function listMonths(year: number): DayRange[] {
  const january = getMonthRange(getYearRange(year).firstDayKey);
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => shiftMonth(january, index));
}

/** Returns the seven days of the week that contains `dayKey`. `firstWeekdayIndex` 0 is Sunday. */
export function listWeekDayKeys(dayKey: DayKey, firstWeekdayIndex: number): DayKey[] {
  const columnIndex = (parseUtc(dayKey).day() - firstWeekdayIndex + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const firstDayKey = shiftDayKey(dayKey, -columnIndex);
  return listCalendarDayKeys({
    firstDayKey,
    lastDayKey: shiftDayKey(firstDayKey, DAYS_PER_WEEK - 1),
  });
}

export function summarizeCalendarDays(days: readonly SymptomDay[]): CalendarDays {
  return Object.fromEntries(
    days.map((day) => [
      day.dayKey,
      { degree: getDayDegree(day), movementCount: countMovements(day) },
    ]),
  );
}

/** Returns null for a day after `todayKey`, unless it holds data from a time zone further east. */
export function getCalendarDay(
  days: CalendarDays,
  dayKey: DayKey,
  todayKey: DayKey,
): CalendarDay | null {
  return days[dayKey] ?? (dayKey > todayKey ? null : UNLOGGED_DAY);
}

/** Returns what the year's chart shows, for screen readers. */
export function formatYearSummary(year: number, days: CalendarDays): string {
  const degrees = Object.values(days).map((day) => day.degree);
  const countDays = (...included: DayDegree[]) =>
    degrees.filter((degree) => included.includes(degree)).length;
  const loggedDayCount = degrees.length - countDays('unlogged');
  if (loggedDayCount === 0) {
    return `Nothing logged in ${year}.`;
  }
  const parts = [
    { dayCount: countDays('normal'), label: 'normal' },
    {
      dayCount: countDays('abnormalLow', 'abnormalMedium', 'abnormalHigh'),
      label: 'with an abnormal movement',
    },
    { dayCount: countDays('noPoop'), label: 'with no poop' },
  ]
    .filter(({ dayCount }) => dayCount > 0)
    .map(({ dayCount, label }) => `${dayCount} ${label}`);
  return `${formatCount(loggedDayCount, 'day')} logged in ${year}: ${parts.join(', ')}.`;
}
