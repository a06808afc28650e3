import { isAbnormalDay } from './abnormality';
import type { DayRecord } from './dayRecord';
import type { DayKey } from './days';
import type { Diary } from './diary';
import type { DietCheckin } from './diet';
import { isMovement, sortEntries, type Entry, type MovementEntry } from './entry';
import { formatCount } from './text';

export interface DiaryDay {
  dayKey: DayKey;
  /** Newest first. */
  entries: Entry[];
  checkin: DietCheckin | null;
  dayRecord: DayRecord | null;
}

export function createEmptyDay(dayKey: DayKey): DiaryDay {
  return { dayKey, entries: [], checkin: null, dayRecord: null };
}

/** Returns the days that have an entry, a check-in or a day record, newest first. */
export function groupByDay({
  entries = [],
  checkins = [],
  dayRecords = [],
}: Partial<Diary>): DiaryDay[] {
  const daysByKey = new Map<DayKey, DiaryDay>();

  function getOrCreateDay(dayKey: DayKey): DiaryDay {
    const day = daysByKey.get(dayKey) ?? createEmptyDay(dayKey);
    daysByKey.set(dayKey, day);
    return day;
  }

  for (const entry of entries) {
    getOrCreateDay(entry.dayKey).entries.push(entry);
  }
  for (const checkin of checkins) {
    getOrCreateDay(checkin.dayKey).checkin = checkin;
  }
  for (const dayRecord of dayRecords) {
    getOrCreateDay(dayRecord.dayKey).dayRecord = dayRecord;
  }

  const days = [...daysByKey.values()];
  for (const day of days) {
    day.entries = sortEntries(day.entries).reverse();
  }
  return days.sort((left, right) => (left.dayKey < right.dayKey ? 1 : -1));
}

/** Returns the day of `days` with `dayKey`, or an empty day if there is none. */
export function getDay(days: readonly DiaryDay[], dayKey: DayKey): DiaryDay {
  return days.find((day) => day.dayKey === dayKey) ?? createEmptyDay(dayKey);
}

export function isLoggedDay(day: { entries: readonly unknown[] }): boolean {
  return day.entries.length > 0;
}

export function listMovements(days: readonly DiaryDay[]): MovementEntry[] {
  return days.flatMap((day) => day.entries.filter(isMovement));
}

export function countMovements(day: { entries: readonly Pick<Entry, 'kind'>[] }): number {
  return day.entries.filter(isMovement).length;
}

/** Returns a label such as "2 movements · Abnormal day". */
export function formatDaySummary(day: DiaryDay): string {
  if (!isLoggedDay(day)) {
    return 'Not logged';
  }
  const movementCount = countMovements(day);
  const countLabel = movementCount > 0 ? formatCount(movementCount, 'movement') : 'No movement';
  return isAbnormalDay(day.entries) ? `${countLabel} · Abnormal day` : countLabel;
}
