import { getDayStatus, type DayStatus } from '../abnormality';
import { parseUtc } from '../dayjs';
import {
  DAY_KEY_FORMAT,
  DAYS_PER_WEEK,
  listCalendarDayKeys,
  shiftDayKey,
  type DayKey,
  type DayRange,
} from '../days';
import type { DiaryDay } from '../diaryDay';

export function getDayOfMonth(dayKey: DayKey): number {
  return parseUtc(dayKey).date();
}

export function getMonthRange(dayKey: DayKey): DayRange {
  const date = parseUtc(dayKey);
  return {
    firstDayKey: date.startOf('month').format(DAY_KEY_FORMAT),
    lastDayKey: date.endOf('month').format(DAY_KEY_FORMAT),
  };
}

/** Keeps the day of the month, clamped to the target month's length and to `maxDayKey`. */
export function shiftMonth(dayKey: DayKey, monthCount: number, maxDayKey: DayKey): DayKey {
  const shiftedDayKey = parseUtc(dayKey).add(monthCount, 'month').format(DAY_KEY_FORMAT);
  return shiftedDayKey < maxDayKey ? shiftedDayKey : maxDayKey;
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

/** Returns one row of seven cells per week. A cell outside `month` is null. */
export function createMonthGrid(month: DayRange, firstWeekdayIndex: number): (DayKey | null)[][] {
  const dayKeys = listCalendarDayKeys(month);
  const offset = listWeekDayKeys(month.firstDayKey, firstWeekdayIndex).indexOf(month.firstDayKey);
  const rowCount = Math.ceil((offset + dayKeys.length) / DAYS_PER_WEEK);
  return Array.from({ length: rowCount }, (_row, rowIndex) =>
    Array.from(
      { length: DAYS_PER_WEEK },
      (_cell, columnIndex) => dayKeys[rowIndex * DAYS_PER_WEEK + columnIndex - offset] ?? null,
    ),
  );
}

/** Returns null for a day after `todayKey`, unless it holds data from a time zone further east. */
export function getCalendarStatus(
  days: readonly DiaryDay[],
  dayKey: DayKey,
  todayKey: DayKey,
): DayStatus | null {
  const storedDay = days.find((day) => day.dayKey === dayKey);
  if (storedDay) {
    return getDayStatus(storedDay.entries);
  }
  return dayKey > todayKey ? null : 'unlogged';
}
