import type { Repos } from '@/database/types';
import { shiftDayKey, type DayKey, type DayRange } from '@/domain/days';
import { getDay, groupByDay, type DiaryDay } from '@/domain/diaryDay';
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

/** A gap that is open on the first counted day is followed back to where it began. */
async function readLongestGap(
  repos: Repos,
  days: readonly DiaryDay[],
  countedRange: DayRange,
  firstLoggedDayKey: DayKey,
): Promise<MovementGap> {
  const { firstDayKey, lastDayKey } = countedRange;
  if (getDay(days, firstDayKey).entries.some(isMovement)) {
    return findLongestGap(days, countedRange);
  }
  const gapStartDayKey =
    (await repos.entries.findLastMovementDayKey(firstDayKey)) ?? firstLoggedDayKey;
  const earlierEntries = await repos.entries.listInRange({
    firstDayKey: gapStartDayKey,
    lastDayKey: shiftDayKey(firstDayKey, -1),
  });
  return findLongestGap([...days, ...groupByDay({ entries: earlierEntries })], {
    firstDayKey: gapStartDayKey,
    lastDayKey,
  });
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
  if (firstLoggedDayKey === null || countedRange === null) {
    return { days, countedRange: null, frequency: null, longestGap: null };
  }
  return {
    days,
    countedRange,
    frequency: computeFrequency(days, countedRange),
    longestGap: await readLongestGap(repos, days, countedRange, firstLoggedDayKey),
  };
}
