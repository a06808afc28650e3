import type { DayKeyQuery, Repos } from '@/database/types';
import { shiftDayKey, type DayKey, type DayRange } from '@/domain/days';
import type { Diary } from '@/domain/diary';
import { createEmptyDay, groupByDay, type DiaryDay } from '@/domain/diaryDay';
import type { MovementEntry } from '@/domain/entry';
import { getYearRange, summarizeCalendarDays, type CalendarDays } from '@/domain/history/calendar';
import { findPreviousMovement } from '@/domain/history/previousMovement';
import type { SearchCriteria } from '@/domain/history/search';
import type { SymptomDay } from '@/domain/insights/symptomPoints';
import { getDayKey, type Timestamp } from '@/domain/timestamps';

import { readRecords } from './diaryRecords';

/** UTC offsets span 26 hours, so the day keys of one instant differ by at most this many days. */
export const MAX_DAY_KEY_SKEW = 2;
const MATCHES_PER_PAGE = 40;

export interface DayPage {
  days: DiaryDay[];
  /** The `beforeDayKey` of the next page, or null on the last page. */
  nextCursor: DayKey | null;
}

/** Returns the days of `range` that have an entry, a check-in or a day record, newest first. */
export async function readDays(repos: Repos, range: DayRange): Promise<DiaryDay[]> {
  const [entries, checkins, dayRecords] = await Promise.all([
    repos.entries.listInRange(range),
    repos.checkins.listInRange(range),
    repos.dayRecords.listInRange(range),
  ]);
  return groupByDay({ entries, checkins, dayRecords });
}

/** Returns the keys of the days that `readDays` returns, newest first. */
async function readDayKeys(repos: Repos, query: DayKeyQuery): Promise<DayKey[]> {
  const dayKeyLists = await Promise.all(
    [repos.entries, repos.checkins, repos.dayRecords].map((repo) => repo.listDayKeys(query)),
  );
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

/** Like `readDays`, in no order and with far fewer rows, which matters for a whole year. */
export async function readSymptomDays(repos: Repos, range: DayRange): Promise<SymptomDay[]> {
  const [symptomGroups, checkins, dayRecords] = await Promise.all([
    repos.entries.listSymptomGroups(range),
    repos.checkins.listInRange(range),
    repos.dayRecords.listInRange(range),
  ]);
  const daysByKey = new Map<DayKey, SymptomDay>(
    groupByDay({ checkins, dayRecords }).map((day) => [day.dayKey, day]),
  );
  for (const { symptoms, dayKeys } of symptomGroups) {
    for (const dayKey of dayKeys) {
      const day: SymptomDay = daysByKey.get(dayKey) ?? createEmptyDay(dayKey);
      day.entries.push(symptoms);
      daysByKey.set(dayKey, day);
    }
  }
  return [...daysByKey.values()];
}

async function readCalendarDays(repos: Repos, range: DayRange): Promise<CalendarDays> {
  return summarizeCalendarDays(await readSymptomDays(repos, range));
}

export interface CalendarMonth {
  month: DayRange;
  days: CalendarDays;
  /** The newest logged day of the whole diary, which can be later than today. */
  newestDayKey: DayKey | null;
}

export async function readCalendarMonth(repos: Repos, month: DayRange): Promise<CalendarMonth> {
  const [days, [newestDayKey = null]] = await Promise.all([
    readCalendarDays(repos, month),
    repos.entries.listDayKeys({ beforeDayKey: null, limit: 1 }),
  ]);
  return { month, days, newestDayKey };
}

export interface CalendarYear {
  year: number;
  days: CalendarDays;
}

export async function readCalendarYear(repos: Repos, year: number): Promise<CalendarYear> {
  return { year, days: await readCalendarDays(repos, getYearRange(year)) };
}

/** Returns the latest movement that occurred at or before `timestamp`, in any UTC offset. */
export async function readPreviousMovement(
  { entries }: Repos,
  timestamp: Timestamp,
): Promise<MovementEntry | null> {
  const dayKey = getDayKey(timestamp);
  // A movement of this day is earlier than `timestamp` whatever its offset.
  const earlierDayKey = await entries.findLastMovementDayKey(
    shiftDayKey(dayKey, -MAX_DAY_KEY_SKEW),
  );
  const range = {
    firstDayKey: shiftDayKey(earlierDayKey ?? dayKey, -MAX_DAY_KEY_SKEW),
    lastDayKey: shiftDayKey(dayKey, MAX_DAY_KEY_SKEW),
  };
  return findPreviousMovement(await entries.listInRange(range), timestamp);
}

export async function isDiaryEmpty(repos: Repos): Promise<boolean> {
  const dayKeys = await readDayKeys(repos, { beforeDayKey: null, limit: 1 });
  return dayKeys.length === 0;
}

export interface SearchPage {
  records: Diary;
  totalCount: number;
  /** The `offset` of the next page, or null on the last page. */
  nextOffset: number | null;
}

export async function readSearchPage(
  repos: Repos,
  criteria: SearchCriteria,
  offset: number,
): Promise<SearchPage> {
  const { matches, totalCount } = await repos.indexRepo.searchRecords(criteria, {
    limit: MATCHES_PER_PAGE,
    offset,
  });
  const records = await readRecords(repos, (name) =>
    matches.filter((match) => match.recordName === name).map((match) => match.key),
  );
  const nextOffset = offset + MATCHES_PER_PAGE;
  return { records, totalCount, nextOffset: nextOffset < totalCount ? nextOffset : null };
}
