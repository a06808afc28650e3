import type { Repos } from '@/database/types';
import { sortMarkers } from '@/domain/changeMarker';
import { createTrailingRange, shiftDayKey } from '@/domain/days';
import { listDailyCounts, listStrips } from '@/domain/insights/dailySeries';
import { isComparable } from '@/domain/insights/frequency';
import { summarizeLoggedDays } from '@/domain/insights/rates';
import { countStoolGroups, countStoolTypes } from '@/domain/insights/stoolTypes';
import { computeMeanPoints } from '@/domain/insights/symptomPoints';
import { summarizeSymptoms } from '@/domain/symptoms';

import { readMarkerComparison } from './markerReads';
import { readLongestGap, readPeriod, type PeriodRequest } from './periodReads';

export type Trends = Awaited<ReturnType<typeof readTrends>>;

/** Returns the figures of the `dayCount` days before the range, or null if they are too sparse. */
async function readPreviousFigures(repos: Repos, { todayKey, dayCount }: PeriodRequest) {
  const range = createTrailingRange(shiftDayKey(todayKey, -dayCount), dayCount);
  const { days, frequency } = await readPeriod(repos, range, todayKey);
  return frequency && isComparable(frequency)
    ? { frequency, loggedDays: summarizeLoggedDays(days), meanPoints: computeMeanPoints(days) }
    : null;
}

export async function readTrends(repos: Repos, request: PeriodRequest) {
  const { todayKey, dayCount } = request;
  const range = createTrailingRange(todayKey, dayCount);
  const [period, markers, medicines] = await Promise.all([
    readPeriod(repos, range, todayKey),
    repos.changeMarkers.listAll().then(sortMarkers),
    repos.medicines.listAll(),
  ]);
  const { days, frequency } = period;
  const [latestMarker] = markers;
  const [longestGap, previous, latestComparison] = await Promise.all([
    readLongestGap(repos, period),
    frequency && isComparable(frequency) ? readPreviousFigures(repos, request) : null,
    latestMarker ? readMarkerComparison(repos, latestMarker, markers, todayKey) : null,
  ]);
  return {
    frequency,
    loggedDays: summarizeLoggedDays(days),
    meanPoints: computeMeanPoints(days),
    previous,
    longestGap,
    dailyCounts: listDailyCounts(days, range),
    strips: listStrips(days, range, medicines),
    stoolTypeCounts: countStoolTypes(days),
    stoolGroups: countStoolGroups(days),
    symptoms: summarizeSymptoms(days).filter((symptom) => symptom.dayKeys.length > 0),
    markers,
    latestComparison,
  };
}
