import {
  countRangeDays,
  DAYS_PER_WEEK,
  getEpochDay,
  isInRange,
  shiftDayKey,
  type DayKey,
  type DayRange,
} from '@/domain/days';
import { getDay, isLoggedDay, listMovements, type DiaryDay } from '@/domain/diaryDay';
import { isMovement } from '@/domain/entry';
import { formatCount } from '@/domain/text';

const MIN_LOGGED_PERCENT = 80;
const MIN_COMPARABLE_DAY_COUNT = 7;
const MIN_DAILY_RATE = 2;

export type RateUnit = 'day' | 'week';

export interface Frequency {
  movementCount: number;
  loggedDayCount: number;
  /** The calendar days of the counted range, logged or not. */
  countedDayCount: number;
}

/** Consecutive days without a logged movement. */
export interface MovementGap {
  dayCount: number;
  /** The days of the gap that have a no-poop entry. The others are unlogged. */
  noPoopDayCount: number;
}

/** A range of the diary with its frequency, as Trends and the report show it. */
export interface Period {
  /** The diary days of the range, newest first. */
  days: DiaryDay[];
  /** Null, as is `frequency`, if the range has no counted day. */
  countedRange: DayRange | null;
  frequency: Frequency | null;
}

interface DiaryBounds {
  /** The first logged day of the whole diary. */
  firstLoggedDayKey: DayKey;
  todayKey: DayKey;
}

/**
 * Returns the part of `range` that starts at the diary's first logged day and includes today only
 * once it is logged, or null if no day is left. `days` are the diary days of `range`.
 */
export function getCountedRange(
  days: readonly DiaryDay[],
  range: DayRange,
  { firstLoggedDayKey, todayKey }: DiaryBounds,
): DayRange | null {
  const maxDayKey = isLoggedDay(getDay(days, todayKey)) ? todayKey : shiftDayKey(todayKey, -1);
  const firstDayKey = range.firstDayKey > firstLoggedDayKey ? range.firstDayKey : firstLoggedDayKey;
  const lastDayKey = range.lastDayKey < maxDayKey ? range.lastDayKey : maxDayKey;
  return firstDayKey <= lastDayKey ? { firstDayKey, lastDayKey } : null;
}

/** Days outside `countedRange` are ignored. */
export function computeFrequency(days: readonly DiaryDay[], countedRange: DayRange): Frequency {
  const countedDays = days.filter((day) => isInRange(day.dayKey, countedRange));
  return {
    movementCount: listMovements(countedDays).length,
    loggedDayCount: countedDays.filter(isLoggedDay).length,
    countedDayCount: countRangeDays(countedRange),
  };
}

/** An unlogged day can be one without a movement, so with too many of them the rate is a minimum. */
export function isLowerBound({ loggedDayCount, countedDayCount }: Frequency): boolean {
  return 100 * loggedDayCount < MIN_LOGGED_PERCENT * countedDayCount;
}

/** Returns the movements per `unitDayCount` days. */
export function computeRate(frequency: Frequency, unitDayCount = 1): number {
  const dayCount = isLowerBound(frequency) ? frequency.countedDayCount : frequency.loggedDayCount;
  return (unitDayCount * frequency.movementCount) / dayCount;
}

/** Returns whether `frequency` has enough days to be compared with that of another period. */
export function isComparable(frequency: Frequency): boolean {
  return !isLowerBound(frequency) && frequency.countedDayCount >= MIN_COMPARABLE_DAY_COUNT;
}

export function getRateUnit(frequency: Frequency): RateUnit {
  return computeRate(frequency) >= MIN_DAILY_RATE ? 'day' : 'week';
}

/** Returns the movements per `unit` with one decimal. A minimum is rounded down. */
export function formatRateValue(frequency: Frequency, unit: RateUnit): string {
  const tenths = computeRate(frequency, 10 * (unit === 'day' ? 1 : DAYS_PER_WEEK));
  return ((isLowerBound(frequency) ? Math.floor(tenths) : Math.round(tenths)) / 10).toFixed(1);
}

/** Returns "3.8 a day", "5.0 a week" or "At least 0.9 a week". */
export function formatRate(frequency: Frequency, unit = getRateUnit(frequency)): string {
  const rate = `${formatRateValue(frequency, unit)} a ${unit}`;
  return isLowerBound(frequency) ? `At least ${rate}` : rate;
}

/** Returns "106 on 28 logged days" or "4 in 30 days, 26 days not logged". */
export function formatRateBase(frequency: Frequency): string {
  const { movementCount, loggedDayCount, countedDayCount } = frequency;
  return isLowerBound(frequency)
    ? `${movementCount} in ${formatCount(countedDayCount, 'day')}, ${formatCount(countedDayCount - loggedDayCount, 'day')} not logged`
    : `${movementCount} on ${formatCount(loggedDayCount, 'logged day')}`;
}

/** Returns the longest gap within `range`, the latest one on a tie. `days` are newest first. */
export function findLongestGap(days: readonly DiaryDay[], range: DayRange): MovementGap {
  let longestGap = { dayCount: 0, noPoopDayCount: 0 };
  let nextMovementEpochDay = getEpochDay(range.lastDayKey) + 1;
  let noPoopDayCount = 0;

  function closeGap(movementEpochDay: number) {
    const dayCount = nextMovementEpochDay - movementEpochDay - 1;
    if (dayCount > longestGap.dayCount) {
      longestGap = { dayCount, noPoopDayCount };
    }
    nextMovementEpochDay = movementEpochDay;
    noPoopDayCount = 0;
  }

  for (const day of days.filter((day) => isLoggedDay(day) && isInRange(day.dayKey, range))) {
    if (day.entries.some(isMovement)) {
      closeGap(getEpochDay(day.dayKey));
    } else {
      noPoopDayCount += 1;
    }
  }
  closeGap(getEpochDay(range.firstDayKey) - 1);
  return longestGap;
}

/** Returns "up from 1.4 a day", in the unit of `frequency`. Both must be comparable. */
export function formatRateChange(frequency: Frequency, previousFrequency: Frequency): string {
  const previousRate = formatRate(previousFrequency, getRateUnit(frequency));
  if (previousRate === formatRate(frequency)) {
    return 'the same as before';
  }
  const direction = computeRate(frequency) > computeRate(previousFrequency) ? 'up' : 'down';
  return `${direction} from ${previousRate}`;
}
