import { MAX_STORED_DAY_NOTE_LENGTH, type DayRecord } from '@/domain/dayRecord';
import type { DayKey } from '@/domain/days';
import type { Diary, DiaryChange, RecordName } from '@/domain/diary';
import { getDay, groupByDay, type DiaryDay } from '@/domain/diaryDay';
import { normalizeTags, type DietCheckin } from '@/domain/diet';
import { isMovement, isNoPoopEntry, sortEntries, type Entry } from '@/domain/entry';
import { createEmptyDiary, mapRecordNames, RECORD_TYPES } from '@/domain/recordTypes';
import { DAY_SYMPTOM_IDS } from '@/domain/symptoms';
import { getEpochMs, MS_PER_MINUTE, type Timestamp } from '@/domain/timestamps';
import {
  countChanges,
  type ChangeCounts,
  type DiscardedNote,
  type MergePlan,
} from '@/domain/transfer/merge/planMerge';
import { hasEqualFields } from '@/domain/transfer/recordVersions';

import type { CsvRecords } from './records';

// Step 5 of an import: the records are compared with the diary, day by day.

/** What the user chose for the days on which the file and the diary differ. */
export type Resolution = 'useFile' | 'addNew' | 'skip';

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

type ImportChange = Record<keyof DiaryChange, Diary>;

const MINUTE_FORMAT = 'YYYY-MM-DDTHH:mm';
/** The id of a row without a time. Version 1 stored such a row at noon, without `timeUnknown`. */
const TIMELESS_ID_PATTERN = /^csv-\d{8}-/;

function indexByDay<Item extends { dayKey: DayKey }>(records: readonly Item[]): Map<DayKey, Item> {
  return new Map(records.map((record) => [record.dayKey, record]));
}

function isTimeless(entry: Entry): boolean {
  return entry.timeUnknown || isNoPoopEntry(entry) || TIMELESS_ID_PATTERN.test(entry.id);
}

function getWallClockMinute({ occurredAt }: Entry): string {
  return occurredAt.slice(0, MINUTE_FORMAT.length);
}

function getEpochMinute({ occurredAt }: Entry): number {
  return Math.floor(getEpochMs(occurredAt) / MS_PER_MINUTE);
}

type GetMatchKey = (entry: Entry) => string | false;

const getIdKey: GetMatchKey = (entry) => entry.id;
const getWallClockKey: GetMatchKey = (entry) =>
  !entry.timeUnknown && `${getWallClockMinute(entry)} ${entry.bristol}`;
const getInstantKey: GetMatchKey = (entry) =>
  !entry.timeUnknown && `${getEpochMinute(entry)} ${entry.bristol}`;
const getDayTypeKey: GetMatchKey = (entry) => `${entry.dayKey} ${entry.bristol}`;
const getTimelessKey: GetMatchKey = (entry) => isTimeless(entry) && getDayTypeKey(entry);

/** The keys of a row and of a stored entry, from the most certain match to the least. */
const MATCH_PASSES = [
  [getIdKey, getIdKey],
  [getWallClockKey, getWallClockKey],
  [getInstantKey, getInstantKey],
  [getDayTypeKey, getTimelessKey],
  [getTimelessKey, getDayTypeKey],
] as const;

/** Pairs each row with at most one stored entry, and each stored entry with at most one row. */
function matchEntries(storedEntries: Entry[], rows: Entry[]): Map<Entry, Entry> {
  const matches = new Map<Entry, Entry>();
  const unmatchedEntries = new Set(storedEntries);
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
    for (const row of rows) {
      const entry = matches.has(row) ? undefined : candidatesByKey.get(getRowKey(row))?.pop();
      if (entry) {
        matches.set(row, entry);
        unmatchedEntries.delete(entry);
      }
    }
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
  const matchedSet = new Set(matchedEntries.values());
  const storedCheckins = indexByDay(stored.checkins);
  const storedRecords = indexByDay(stored.dayRecords);
  [
    ...stored.entries.filter((entry) => fileDays.has(entry.dayKey) && !matchedSet.has(entry)),
    ...file.checkins.filter(
      (checkin) =>
        !hasEqualFields(checkin, storedCheckins.get(checkin.dayKey) ?? checkin, ['tags']),
    ),
    ...file.dayRecords.filter((record) =>
      hasConflictingSymptoms(record, storedRecords.get(record.dayKey) ?? record),
    ),
  ].forEach(({ dayKey }) => differingDayKeys.add(dayKey));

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
    diary: storedDays.get(dayKey) ?? getDay([], dayKey),
    file: fileDays.get(dayKey) ?? getDay([], dayKey),
  }));
}

type GetResolution = (dayKey: DayKey) => Resolution;

function planEntries({ stored, file, matches }: ImportComparison, getResolution: GetResolution) {
  const isResolvedBy = (resolution: Resolution) => (entry: Entry) =>
    getResolution(entry.dayKey) === resolution;
  const matchedEntries = new Set([...matches.values()].map(({ storedEntry }) => storedEntry));

  // With `useFile`, a day's entries become its rows.
  const fileDays = indexByDay(file.entries);
  const replacements = [...matches.values()].filter(
    ({ storedEntry, updatedEntry }) =>
      updatedEntry !== storedEntry && isResolvedBy('useFile')(updatedEntry),
  );
  const replacedEntries = [
    ...replacements.map(({ storedEntry }) => storedEntry),
    ...stored.entries
      .filter(isResolvedBy('useFile'))
      .filter((entry) => fileDays.has(entry.dayKey) && !matchedEntries.has(entry)),
  ];
  const replacingEntries = [
    ...replacements.map(({ updatedEntry }) => updatedEntry),
    ...file.entries.filter(isResolvedBy('useFile')).filter((row) => !matches.has(row)),
  ];

  // With `addNew`, every stored movement stays, and a no-poop entry gives way to a new movement.
  const rows = file.entries.filter(isResolvedBy('addNew'));
  const newMovements = rows.filter(
    (row) => isMovement(row) && matches.get(row)?.storedEntry.kind !== 'movement',
  );
  const newMovementDays = indexByDay(newMovements);
  const newMovementIds = new Set(newMovements.map(({ id }) => id));
  const displacedEntries = new Set<Entry>(
    stored.entries
      .filter(isNoPoopEntry)
      .filter(({ id, dayKey }) => newMovementDays.has(dayKey) || newMovementIds.has(id)),
  );
  const keptDays = indexByDay(stored.entries.filter((entry) => !displacedEntries.has(entry)));
  const newNoPoopEntries = rows.filter((row) => {
    const match = matches.get(row);
    return (
      isNoPoopEntry(row) &&
      !keptDays.has(row.dayKey) &&
      (!match || displacedEntries.has(match.storedEntry))
    );
  });

  return {
    before: [...replacedEntries, ...displacedEntries],
    after: [...replacingEntries, ...newMovements, ...newNoPoopEntries],
  };
}

/** Plans a type that has one record a day. `combineRecords` is called where both sides have one. */
function planDayRecords<Item extends { dayKey: DayKey }>(
  storedRecords: Item[],
  fileRecords: Item[],
  getResolution: GetResolution,
  combineRecords: (stored: Item, file: Item, resolution: Resolution) => Item,
) {
  const storedByDay = indexByDay(storedRecords);
  const after = fileRecords.flatMap((record) => {
    const resolution = getResolution(record.dayKey);
    const storedRecord = storedByDay.get(record.dayKey);
    const result = storedRecord ? combineRecords(storedRecord, record, resolution) : record;
    return resolution === 'skip' || result === storedRecord ? [] : [result];
  });
  return { before: after.flatMap(({ dayKey }) => storedByDay.get(dayKey) ?? []), after };
}

/** Appends the lines that `storedNote` lacks, unless the result is too long to store. */
function combineNotes(storedNote: string, fileNote: string): string {
  const storedLines = new Set(storedNote.split('\n'));
  const newText = fileNote
    .split('\n')
    .filter((line) => !storedLines.has(line))
    .join('\n');
  const note = [storedNote, newText].filter(Boolean).join('\n');
  return note.length > MAX_STORED_DAY_NOTE_LENGTH ? storedNote : note;
}

/** Lists the notes of replaced and removed entries, and the file's day notes that do not fit. */
function listDiscardedNotes({ stored, file }: ImportComparison, { before, after }: ImportChange) {
  const notesById = new Map(after.entries.map(({ id, notes }) => [id, notes]));
  const writtenNotes = new Set(after.entries.map(({ dayKey, notes }) => dayKey + notes));
  const storedRecords = indexByDay(stored.dayRecords);
  const entryNotes = before.entries
    .filter(({ id, notes }) => !(notesById.get(id) ?? '').includes(notes.trim()))
    .filter(({ dayKey, notes }) => !writtenNotes.has(dayKey + notes))
    .map(({ dayKey, notes }): DiscardedNote => ({ source: 'diary', dayKey, notes }));
  const dayNotes = file.dayRecords
    .filter(({ dayKey, note }) => {
      const keptLines = new Set(
        combineNotes(storedRecords.get(dayKey)?.note ?? '', note).split('\n'),
      );
      return note.split('\n').some((line) => line !== '' && !keptLines.has(line));
    })
    .map(({ dayKey, note }): DiscardedNote => ({ source: 'file', dayKey, notes: note }));
  return [...entryNotes, ...dayNotes];
}

/** `resolution` applies to the differing days. On the other days, what is new is added. */
export function planImport(
  comparison: ImportComparison,
  resolution: Resolution,
  now: Timestamp,
): MergePlan {
  const { stored, file, differingDayKeys } = comparison;
  const getResolution: GetResolution = (dayKey) =>
    differingDayKeys.has(dayKey) ? resolution : 'addNew';

  function combineCheckins(
    storedCheckin: DietCheckin,
    checkin: DietCheckin,
    dayResolution: Resolution,
  ) {
    const tags = normalizeTags([
      ...checkin.tags,
      ...(dayResolution === 'useFile' ? [] : storedCheckin.tags),
    ]);
    const result = { ...storedCheckin, tags, updatedAt: now };
    return hasEqualFields(result, storedCheckin, ['tags']) ? storedCheckin : result;
  }

  function combineDayRecords(
    storedRecord: DayRecord,
    record: DayRecord,
    dayResolution: Resolution,
  ) {
    const [preferred, fallback] =
      dayResolution === 'useFile' ? [record, storedRecord] : [storedRecord, record];
    const result = {
      ...storedRecord,
      bellyPain: preferred.bellyPain ?? fallback.bellyPain,
      bloating: preferred.bloating ?? fallback.bloating,
      factors: [...new Set([...storedRecord.factors, ...record.factors])],
      note: combineNotes(storedRecord.note, record.note),
      updatedAt: now,
    };
    return hasEqualFields(result, storedRecord, RECORD_TYPES.dayRecords.contentFields)
      ? storedRecord
      : result;
  }

  const entries = planEntries(comparison, getResolution);
  const checkins = planDayRecords(stored.checkins, file.checkins, getResolution, combineCheckins);
  const dayRecords = planDayRecords(
    stored.dayRecords,
    file.dayRecords,
    getResolution,
    combineDayRecords,
  );
  const collectSide = (side: keyof DiaryChange): Diary => ({
    ...createEmptyDiary(),
    entries: entries[side],
    checkins: checkins[side],
    dayRecords: dayRecords[side],
  });
  const change: ImportChange = { before: collectSide('before'), after: collectSide('after') };
  const fileDiary: Diary = { ...createEmptyDiary(), ...file };
  const counts = mapRecordNames<Record<RecordName, ChangeCounts>>((name) =>
    countChanges(
      RECORD_TYPES[name].getKey,
      change.before[name],
      change.after[name],
      fileDiary[name].length,
    ),
  );
  return { change, summary: { ...counts, discardedNotes: listDiscardedNotes(comparison, change) } };
}
