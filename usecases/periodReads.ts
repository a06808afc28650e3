import type { Repos } from '@/database/types';
import { shiftDayKey, type DayKey, type DayRange } from '@/domain/days';
import { getDay, groupByDay } from '@/domain/diaryDay';
import { isMovement } from '@/domain/entry';
import {
  computeFrequency,
  findLongestGap,
  getCountedRange,
  type MovementGap,
  type Period,
} from '@/domain/insights/frequency';

import { readDays } from './dayReads';

/** The `dayCount` calendar days that end on `todayKey`. */
export interface PeriodRequest {
  todayKey: DayKey;
  dayCount: number;
}

export async function readPeriod(repos: Repos, range: DayRange, todayKey: DayKey): Promise<Period> {
  const [days, firstLoggedDayKey] = await Promise.all([
    readDays(repos, range),
    repos.entries.findFirstDayKey(),
  ]);
  const countedRange =
    firstLoggedDayKey === null
      ? null
      : getCountedRange(days, range, { firstLoggedDayKey, todayKey });
  return { days, countedRange, frequency: countedRange && computeFrequency(days, countedRange) };
}

/**
 * Returns null if the period has no counted day. A gap that is open on the first counted day is
 * followed back to where it began.
 */
export async function readLongestGap(
  { entries }: Repos,
  { days, countedRange }: Period,
): Promise<MovementGap | null> {
  if (countedRange === null) {
    return null;
  }
  const { firstDayKey, lastDayKey } = countedRange;
  if (getDay(days, firstDayKey).entries.some(isMovement)) {
    return findLongestGap(days, countedRange);
  }
  const gapStartDayKey =
    (await entries.findLastMovementDayKey(firstDayKey)) ??
    (await entries.findFirstDayKey()) ??
    firstDayKey;
  const earlierEntries = await entries.listInRange({
    firstDayKey: gapStartDayKey,
    lastDayKey: shiftDayKey(firstDayKey, -1),
  });
  return findLongestGap([...days, ...groupByDay({ entries: earlierEntries })], {
    firstDayKey: gapStartDayKey,
    lastDayKey,
  });
}
