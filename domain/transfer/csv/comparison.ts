import type { DayRecord } from '@/domain/dayRecord';
import { indexByDay, type DayKey } from '@/domain/days';
import type { Diary } from '@/domain/diary';
import { createEmptyDay, groupByDay, type DiaryDay } from '@/domain/diaryDay';
import type { DietCheckin } from '@/domain/diet';
import { isNoPoopEntry, sortEntries, type Entry } from '@/domain/entry';
import { DAY_SYMPTOM_IDS } from '@/domain/symptoms';
import { getEpochMs, MS_PER_MINUTE, type Timestamp } from '@/domain/timestamps';
import { hasEqualFields } from '@/domain/transfer/recordVersions';

import type { CsvRecords } from './records';

/** What the user chose for the days on which the file and the diary differ. */
export type Resolution = 'useFile' | 'addNew' | 'skip';

export type GetResolution = (dayKey: DayKey) => Resolution;

export interface DifferingDay {
  diary: DiaryDay;
  file: DiaryDay;
}

export interface ImportComparison {
  stored: Diary;
  file: CsvRecords;
  /** The stored entry that each row equals, and that entry with the row's values. */
  matches: Map<Entry, { storedEntry: Entry; updatedEntry: Entry }>;
  differingDayKeys: Set<DayKey>;
}

const MINUTE_FORMAT = 'YYYY-MM-DDTHH:mm';
/** The id of a row without a time. Version 1 stored such a row at noon, without `timeUnknown`. */
const UNTIMED_ID_PATTERN = /^csv-\d{8}-/;

function isUntimed(entry: Entry): boolean {
  return entry.timeUnknown || isNoPoopEntry(entry) || UNTIMED_ID_PATTERN.test(entry.id);
}

function getWallClockMinute({ occurredAt }: Entry): string {
  return occurredAt.slice(0, MINUTE_FORMAT.length);
}

function getEpochMinute({ occurredAt }: Entry): number {
  return Math.floor(getEpochMs(occurredAt) / MS_PER_MINUTE);
}

type GetMatchKey = (entry: Entry) => string | false;

const getWallClockKey: GetMatchKey = (entry) =>
  !entry.timeUnknown && `${getWallClockMinute(entry)} ${entry.bristol}`;
const getInstantKey: GetMatchKey = (entry) =>
  !entry.timeUnknown && `${getEpochMinute(entry)} ${entry.bristol}`;
const getDayTypeKey: GetMatchKey = (entry) => `${entry.dayKey} ${entry.bristol}`;
const getUntimedKey: GetMatchKey = (entry) => isUntimed(entry) && getDayTypeKey(entry);

/** The keys of a row and of a stored entry that share no id, from the most certain match to the least. */
const MATCH_PASSES = [
  [getWallClockKey, getWallClockKey],
  [getInstantKey, getInstantKey],
  [getDayTypeKey, getUntimedKey],
  [getUntimedKey, getDayTypeKey],
] as const;

/** Pairs each row with at most one stored entry, and each stored entry with at most one row. */
function matchEntries(storedEntries: Entry[], rows: Entry[]): Map<Entry, Entry> {
  const matches = new Map<Entry, Entry>();
  const unmatchedEntries = new Set(storedEntries);
  const entriesById = new Map(storedEntries.map((entry) => [entry.id, entry]));

  function matchRows(findEntry: (row: Entry) => Entry | undefined): void {
    for (const row of rows) {
      const entry = matches.has(row) ? undefined : findEntry(row);
      if (entry) {
        matches.set(row, entry);
        unmatchedEntries.delete(entry);
      }
    }
  }

  matchRows((row) => entriesById.get(row.id));
  for (const [getRowKey, getStoredKey] of MATCH_PASSES) {
    if (unmatchedEntries.size === 0 || matches.size === rows.length) {
      break;
    }
    const candidatesByKey = new Map<string | false, Entry[]>();
    // Reversed, so that `pop` returns the earliest candidate.
    for (const entry of sortEntries([...unmatchedEntries]).reverse()) {
      const key = getStoredKey(entry);
      const candidates = candidatesByKey.get(key) ?? [];
      candidates.push(entry);
      candidatesByKey.set(key, candidates);
    }
    candidatesByKey.delete(false);
    matchRows((row) => candidatesByKey.get(getRowKey(row))?.pop());
  }
  return matches;
}

/** Returns false if the row has no time, or has the entry's minute. */
function changesTime(entry: Entry, row: Entry): boolean {
  if (row.timeUnknown || isNoPoopEntry(row)) {
    return row.dayKey !== entry.dayKey && row.occurredAt !== entry.occurredAt;
  }
  return (
    entry.timeUnknown ||
    (getWallClockMinute(row) !== getWallClockMinute(entry) &&
      getEpochMinute(row) !== getEpochMinute(entry))
  );
}

/** Returns `entry` with the values that `row` states, or `entry` itself if it has them all. */
function applyRow(entry: Entry, row: Entry, statedFields: (keyof Entry)[], now: Timestamp): Entry {
  const { id, createdAt } = entry;
  if (entry.kind !== row.kind) {
    return { ...row, id, createdAt, updatedAt: now };
  }
  const timeFields = changesTime(entry, row)
    ? (['occurredAt', 'dayKey', 'timeUnknown'] as const)
    : [];
  const fields = ['bristol' as const, ...timeFields, ...statedFields];
  if (fields.every((field) => entry[field] === row[field])) {
    return entry;
  }
  const updatedEntry = {
    ...entry,
    ...Object.fromEntries(fields.map((field) => [field, row[field]])),
  };
  return {
    ...updatedEntry,
    bloodAmount: updatedEntry.blood ? updatedEntry.bloodAmount : null,
    updatedAt: now,
  };
}

function hasConflictingSymptoms(left: DayRecord, right: DayRecord): boolean {
  return DAY_SYMPTOM_IDS.some(
    (id) => left[id] !== null && right[id] !== null && left[id] !== right[id],
  );
}

/** Returns the check-ins and day records of `file` that contradict the stored ones of their day. */
function listConflictingRecords(stored: Diary, file: CsvRecords): (DietCheckin | DayRecord)[] {
  const storedCheckins = indexByDay(stored.checkins);
  const storedRecords = indexByDay(stored.dayRecords);
  return [
    ...file.checkins.filter((checkin) => {
      const storedCheckin = storedCheckins.get(checkin.dayKey);
      return storedCheckin && !hasEqualFields(checkin, storedCheckin, ['tags']);
    }),
    ...file.dayRecords.filter((record) => {
      const storedRecord = storedRecords.get(record.dayKey);
      return storedRecord && hasConflictingSymptoms(record, storedRecord);
    }),
  ];
}

export function compareWithDiary(
  stored: Diary,
  file: CsvRecords,
  now: Timestamp,
): ImportComparison {
  const matchedEntries = matchEntries(stored.entries, file.entries);
  const matches: ImportComparison['matches'] = new Map();
  const differingDayKeys = new Set<DayKey>();

  const storedDays = indexByDay(stored.entries);
  for (const row of file.entries) {
    const storedEntry = matchedEntries.get(row);
    if (storedEntry) {
      const updatedEntry = applyRow(storedEntry, row, file.statedFields, now);
      matches.set(row, { storedEntry, updatedEntry });
      if (updatedEntry !== storedEntry) {
        differingDayKeys.add(storedEntry.dayKey).add(updatedEntry.dayKey);
      }
    } else if (storedDays.has(row.dayKey)) {
      differingDayKeys.add(row.dayKey);
    }
  }

  const fileDays = indexByDay(file.entries);
  const matchedStoredEntries = new Set(matchedEntries.values());
  const storedOnlyEntries = stored.entries.filter(
    (entry) => fileDays.has(entry.dayKey) && !matchedStoredEntries.has(entry),
  );
  for (const { dayKey } of [...storedOnlyEntries, ...listConflictingRecords(stored, file)]) {
    differingDayKeys.add(dayKey);
  }

  return { stored, file, matches, differingDayKeys };
}

/** Returns both versions of each differing day, oldest first. */
export function listDifferingDays({
  stored,
  file,
  differingDayKeys,
}: ImportComparison): DifferingDay[] {
  const isDiffering = ({ dayKey }: { dayKey: DayKey }) => differingDayKeys.has(dayKey);
  const indexDays = ({ entries, checkins, dayRecords }: Diary | CsvRecords) =>
    indexByDay(
      groupByDay({
        entries: entries.filter(isDiffering),
        checkins: checkins.filter(isDiffering),
        dayRecords: dayRecords.filter(isDiffering),
      }),
    );
  const storedDays = indexDays(stored);
  const fileDays = indexDays(file);
  return [...differingDayKeys].sort().map((dayKey) => ({
    diary: storedDays.get(dayKey) ?? createEmptyDay(dayKey),
    file: fileDays.get(dayKey) ?? createEmptyDay(dayKey),
  }));
}
