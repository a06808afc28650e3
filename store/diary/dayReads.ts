import type { DayKeyQuery, EntryFilter, Repos } from '@/database/types';
import { shiftDayKey, type DayKey, type DayRange } from '@/domain/days';
import { groupByDay, type DiaryDay } from '@/domain/diaryDay';
import type { Entry, MovementEntry } from '@/domain/entry';
import { findPreviousMovement } from '@/domain/history/previousMovement';
import { getDayKey, type Timestamp } from '@/domain/timestamps';

/** UTC offsets span 26 hours, so the day keys of one instant differ by at most this many days. */
const MAX_DAY_KEY_SKEW = 2;
const PREVIOUS_MOVEMENT_PAGE_SIZE = 4;

export interface DayPage {
  days: DiaryDay[];
  /** The `beforeDayKey` of the next page, or null on the last page. */
  nextCursor: DayKey | null;
}

interface EntryPage extends Pick<DayPage, 'nextCursor'> {
  /** In unspecified order. */
  entries: Entry[];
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

/** `dayKeys` is the result of a query with `limit`, newest first. `range` is null if it is empty. */
function getPageBounds(dayKeys: readonly DayKey[], limit: number) {
  const lastDayKey = dayKeys.at(0);
  const firstDayKey = dayKeys.at(-1);
  if (firstDayKey === undefined || lastDayKey === undefined) {
    return { range: null, nextCursor: null };
  }
  return {
    range: { firstDayKey, lastDayKey },
    nextCursor: dayKeys.length === limit ? firstDayKey : null,
  };
}

export async function readDayPage(repos: Repos, query: DayKeyQuery): Promise<DayPage> {
  const { range, nextCursor } = getPageBounds(await readDayKeys(repos, query), query.limit);
  return { days: range ? await readDays(repos, range) : [], nextCursor };
}

/** Like `readDayPage`, without the cost of reading check-ins, grouping and sorting. */
export async function readEntryPage(
  { entryRepo }: Repos,
  query: DayKeyQuery,
  filter?: EntryFilter,
): Promise<EntryPage> {
  const { range, nextCursor } = getPageBounds(await entryRepo.listDayKeys(query), query.limit);
  return { entries: range ? await entryRepo.listInRange(range, filter) : [], nextCursor };
}

/** Returns the latest movement that occurred at or before `timestamp`, in any UTC offset. */
export async function readPreviousMovement(
  repos: Repos,
  timestamp: Timestamp,
): Promise<MovementEntry | null> {
  let movement: MovementEntry | null = null;
  let cursor: DayKey | null = shiftDayKey(getDayKey(timestamp), MAX_DAY_KEY_SKEW + 1);
  while (cursor !== null) {
    const { entries, nextCursor } = await readEntryPage(repos, {
      beforeDayKey: cursor,
      limit: PREVIOUS_MOVEMENT_PAGE_SIZE,
    });
    movement = findPreviousMovement(movement ? [movement, ...entries] : entries, timestamp);
    cursor = nextCursor;
    if (movement && cursor !== null && cursor <= shiftDayKey(movement.dayKey, -MAX_DAY_KEY_SKEW)) {
      break;
    }
  }
  return movement;
}

export async function isDiaryEmpty(repos: Repos): Promise<boolean> {
  const dayKeys = await readDayKeys(repos, { beforeDayKey: null, limit: 1 });
  return dayKeys.length === 0;
}
