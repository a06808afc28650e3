import type { DayKeyQuery, Repos } from '@/database/types';
import type { DayKey, DayRange } from '@/domain/days';
import { groupByDay, type DiaryDay } from '@/domain/diaryDay';

export interface DayPage {
  days: DiaryDay[];
  /** The `beforeDayKey` of the next page, or null on the last page. */
  nextCursor: DayKey | null;
}

/** Returns the days of `range` that have an entry or a check-in, newest first. */
export async function readDays(
  { entryRepo, checkinRepo }: Repos,
  range: DayRange,
): Promise<DiaryDay[]> {
  const [entries, checkins] = await Promise.all([
    entryRepo.listInRange(range),
    checkinRepo.listInRange(range),
  ]);
  return groupByDay(entries, checkins);
}

/** Returns the keys of the days that have an entry or a check-in, newest first. */
export async function readDayKeys(
  { entryRepo, checkinRepo }: Repos,
  query: DayKeyQuery,
): Promise<DayKey[]> {
  const dayKeyLists = await Promise.all([
    entryRepo.listDayKeys(query),
    checkinRepo.listDayKeys(query),
  ]);
  return [...new Set(dayKeyLists.flat())].sort().reverse().slice(0, query.limit);
}

export async function readDayPage(repos: Repos, query: DayKeyQuery): Promise<DayPage> {
  const dayKeys = await readDayKeys(repos, query);
  const lastDayKey = dayKeys.at(0);
  const firstDayKey = dayKeys.at(-1);
  if (firstDayKey === undefined || lastDayKey === undefined) {
    return { days: [], nextCursor: null };
  }
  return {
    days: await readDays(repos, { firstDayKey, lastDayKey }),
    nextCursor: dayKeys.length === query.limit ? firstDayKey : null,
  };
}

export async function isDiaryEmpty(repos: Repos): Promise<boolean> {
  const dayKeys = await readDayKeys(repos, { beforeDayKey: null, limit: 1 });
  return dayKeys.length === 0;
}
