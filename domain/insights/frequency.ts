import { getDayStatus } from '../abnormality';
import { DAYS_PER_WEEK, getEpochDay } from '../days';
import type { DiaryDay } from '../diaryDay';
import { isMovement, type MovementEntry } from '../entry';
import { isLoggedDay } from './rates';

interface NoPoopSummary {
  dayCount: number;
  /** The most consecutive no-poop days. An unlogged day ends a run. */
  longestRunLength: number;
}

export function listMovements(days: readonly DiaryDay[]): MovementEntry[] {
  return days.flatMap((day) => day.entries.filter(isMovement));
}

/** Returns the movements per 7 logged days, or null if no day is logged. */
export function computeWeeklyFrequency(days: readonly DiaryDay[]): number | null {
  const loggedDayCount = days.filter(isLoggedDay).length;
  if (loggedDayCount === 0) {
    return null;
  }
  return (DAYS_PER_WEEK * listMovements(days).length) / loggedDayCount;
}

export function formatWeeklyFrequency(frequency: number | null): string {
  return frequency === null ? '–' : frequency.toFixed(1);
}

export function summarizeNoPoopDays(days: readonly DiaryDay[]): NoPoopSummary {
  const epochDays = days
    .filter((day) => getDayStatus(day.entries) === 'noPoop')
    .map((day) => getEpochDay(day.dayKey))
    .sort((left, right) => left - right);

  let runLength = 0;
  let longestRunLength = 0;
  for (const [index, epochDay] of epochDays.entries()) {
    runLength = epochDays[index - 1] === epochDay - 1 ? runLength + 1 : 1;
    longestRunLength = Math.max(longestRunLength, runLength);
  }
  return { dayCount: epochDays.length, longestRunLength };
}
