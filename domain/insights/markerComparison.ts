import type { ChangeMarker } from '@/domain/changeMarker';
import {
  countDaysBetween,
  countRangeDays,
  isInRange,
  shiftDayKey,
  type DayKey,
  type DayRange,
} from '@/domain/days';
import { summarizeSymptoms } from '@/domain/symptoms';
import { formatCount } from '@/domain/text';

import { isRecordedDay, listDailyCounts, type DailyCount } from './dailySeries';
import { getRateUnit, type Frequency, type Period, type RateUnit } from './frequency';
import { summarizeLoggedDays, type DayGroup } from './rates';
import { countStoolGroups, type StoolGroupCounts } from './stoolTypes';
import { computeMeanPoints } from './symptomPoints';

const MAX_SIDE_DAY_COUNT = 28;
export const MIN_SIDE_LOGGED_DAY_COUNT = 7;

export const COMPARISON_CAVEAT =
  'Other things may have changed too, and bad spells often pass by themselves.';

export const SIDE_NAMES = ['before', 'after'] as const;

export type SideName = (typeof SIDE_NAMES)[number];

export const SIDE_LABELS: Record<SideName, string> = { before: 'Before', after: 'Since' };

export interface SymptomShare {
  id: string;
  label: string;
  dayCount: number;
  /** The days that could have recorded the symptom. */
  baseDayCount: number;
}

/** The figures of the days on one side of a marker. */
export interface ComparisonSide {
  /** Ends no later than today, unless the marker itself is later. */
  range: DayRange;
  /** Whether a neighbouring marker leaves fewer than `MIN_SIDE_LOGGED_DAY_COUNT` calendar days. */
  isTooShort: boolean;
  /** The logged days that the side still needs. */
  missingDayCount: number;
  frequency: Frequency | null;
  loggedDays: DayGroup;
  stoolGroups: StoolGroupCounts;
  meanPoints: number | null;
  /** One share for each of `SYMPTOMS`, in its order. */
  symptoms: SymptomShare[];
  dailyCounts: DailyCount[];
}

export interface MarkerComparison extends Record<SideName, ComparisonSide> {
  marker: ChangeMarker;
}

/**
 * Returns up to `MAX_SIDE_DAY_COUNT` days on each side of `dayKey`, which itself is in `after`.
 * A side stops at the nearest of `markers` that is on another day.
 */
export function getSideRanges(
  dayKey: DayKey,
  markers: readonly ChangeMarker[],
): Record<SideName, DayRange> {
  const offsets = markers.map((marker) => countDaysBetween(dayKey, marker.dayKey));
  const startOffset = Math.max(-MAX_SIDE_DAY_COUNT, ...offsets.filter((offset) => offset < 0));
  const endOffset = Math.min(MAX_SIDE_DAY_COUNT, ...offsets.filter((offset) => offset > 0));
  return {
    before: { firstDayKey: shiftDayKey(dayKey, startOffset), lastDayKey: shiftDayKey(dayKey, -1) },
    after: { firstDayKey: dayKey, lastDayKey: shiftDayKey(dayKey, endOffset - 1) },
  };
}

/** `period` is that of `fullRange`, which can extend past `todayKey`. */
export function summarizeSide(
  period: Period,
  fullRange: DayRange,
  todayKey: DayKey,
): ComparisonSide {
  const range = isInRange(todayKey, fullRange) ? { ...fullRange, lastDayKey: todayKey } : fullRange;
  const days = period.days.filter((day) => day.dayKey <= todayKey);
  const loggedDays = summarizeLoggedDays(days);
  const recordedDayCount = days.filter(isRecordedDay).length;
  return {
    range,
    isTooShort: countRangeDays(fullRange) < MIN_SIDE_LOGGED_DAY_COUNT,
    missingDayCount: Math.max(0, MIN_SIDE_LOGGED_DAY_COUNT - loggedDays.dayCount),
    frequency: period.frequency,
    loggedDays,
    stoolGroups: countStoolGroups(days),
    meanPoints: computeMeanPoints(days),
    symptoms: summarizeSymptoms(days).map(({ id, label, scope, dayKeys }) => ({
      id,
      label,
      dayCount: dayKeys.length,
      baseDayCount: scope === 'day' ? recordedDayCount : loggedDays.dayCount,
    })),
    dailyCounts: listDailyCounts(days, range),
  };
}

export function hasEnoughDays({ before, after }: MarkerComparison): boolean {
  return before.missingDayCount === 0 && after.missingDayCount === 0;
}

/** Returns one unit for both rates: `day` if either side has that unit. */
export function getSharedRateUnit({ before, after }: MarkerComparison): RateUnit {
  const isDaily = [before, after].some(
    ({ frequency }) => frequency && getRateUnit(frequency) === 'day',
  );
  return isDaily ? 'day' : 'week';
}

/** Returns a phrase such as "Needs 5 more logged days since the change". */
export function formatMissingDays({ before, after }: MarkerComparison): string {
  const clauses = [
    before.missingDayCount > 0 &&
      `${formatCount(before.missingDayCount, 'more logged day')} before the change`,
    after.missingDayCount > 0 &&
      `${formatCount(after.missingDayCount, 'more logged day')} since the change`,
  ];
  return `Needs ${clauses.filter(Boolean).join(' and ')}`;
}

/** Returns both shares of each symptom that occurred on either side. */
export function listSymptomPairs({
  before,
  after,
}: MarkerComparison): Record<SideName, SymptomShare>[] {
  return before.symptoms.flatMap((beforeShare, index) => {
    const afterShare = after.symptoms[index];
    return afterShare && beforeShare.dayCount + afterShare.dayCount > 0
      ? [{ before: beforeShare, after: afterShare }]
      : [];
  });
}
