import type { DayKey } from './days';
import type { DietCheckin } from './diet';
import type { Entry } from './entry';
import { sortEntries } from './sortEntries';

export interface DiaryDay {
  dayKey: DayKey;
  /** Newest first. */
  entries: Entry[];
  checkin: DietCheckin | null;
}

function createEmptyDay(dayKey: DayKey): DiaryDay {
  return { dayKey, entries: [], checkin: null };
}

/** Returns the days that have an entry or a check-in, newest first. */
export function groupByDay(
  entries: readonly Entry[],
  checkins: readonly DietCheckin[],
): DiaryDay[] {
  const daysByKey = new Map<DayKey, DiaryDay>();
  for (const checkin of checkins) {
    daysByKey.set(checkin.dayKey, { ...createEmptyDay(checkin.dayKey), checkin });
  }
  for (const entry of entries) {
    const day = daysByKey.get(entry.dayKey) ?? createEmptyDay(entry.dayKey);
    day.entries.push(entry);
    daysByKey.set(entry.dayKey, day);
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
