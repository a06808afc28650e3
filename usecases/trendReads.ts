import type { Repos } from '@/database/types';
import { createTrailingRange, shiftDayKey, type DayKey } from '@/domain/days';
import { listMovements } from '@/domain/diaryDay';
import { summarizeLoggedDays } from '@/domain/insights/rates';
import {
  computeNormalTypePercent,
  countStoolTypes,
  listStoolTypePoints,
} from '@/domain/insights/stoolTypes';
import { summarizeSymptoms } from '@/domain/symptoms';

import { readDays } from './dayReads';
import { readPeriod } from './periodReads';

/** The `dayCount` calendar days that end on `todayKey`. */
export interface TrendsRequest {
  todayKey: DayKey;
  dayCount: number;
}

export type Trends = Awaited<ReturnType<typeof readTrends>>;

export async function readTrends(repos: Repos, { todayKey, dayCount }: TrendsRequest) {
  const range = createTrailingRange(todayKey, dayCount);
  const { days, frequency, longestGap } = await readPeriod(repos, range, todayKey);
  const previousDays = await readDays(
    repos,
    createTrailingRange(shiftDayKey(todayKey, -dayCount), dayCount),
  );
  return {
    dayCount,
    firstDayKey: range.firstDayKey,
    loggedDays: summarizeLoggedDays(days),
    previousLoggedDays: summarizeLoggedDays(previousDays),
    frequency,
    movementCount: listMovements(days).length,
    normalTypePercent: computeNormalTypePercent(days),
    stoolTypePoints: listStoolTypePoints(days, range.firstDayKey),
    stoolTypeCounts: countStoolTypes(days),
    longestGap,
    symptoms: summarizeSymptoms(days),
  };
}
