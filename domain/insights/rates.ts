import { isAbnormalDay } from '../abnormality';
import { isLoggedDay, type DiaryDay } from '../diaryDay';
import { formatCount } from '../text';

export interface DayGroup {
  dayCount: number;
  abnormalCount: number;
}

export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns null if `values` is empty. */
export function computeMean(values: readonly number[]): number | null {
  return values.length === 0 ? null : sumValues(values) / values.length;
}

/** Returns a whole percentage, or null if `totalCount` is 0. */
export function computePercent(count: number, totalCount: number): number | null {
  return totalCount === 0 ? null : Math.round((100 * count) / totalCount);
}

export function computeAbnormalRate({ abnormalCount, dayCount }: DayGroup): number | null {
  return computePercent(abnormalCount, dayCount);
}

export function formatPercent(percent: number | null): string {
  return percent === null ? '–' : `${percent}%`;
}

export function formatAbnormalRate(group: DayGroup): string {
  return formatPercent(computeAbnormalRate(group));
}

/** Returns a phrase such as "3 of 4 days". */
export function formatAbnormalShare({ abnormalCount, dayCount }: DayGroup, noun = 'day'): string {
  return `${abnormalCount} of ${formatCount(dayCount, noun)}`;
}

export function summarizeLoggedDays(days: readonly DiaryDay[]): DayGroup {
  return {
    dayCount: days.filter(isLoggedDay).length,
    abnormalCount: days.filter((day) => isAbnormalDay(day.entries)).length,
  };
}
