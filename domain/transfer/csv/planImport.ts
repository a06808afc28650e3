import { MAX_STORED_DAY_NOTE_LENGTH, type DayRecord } from '@/domain/dayRecord';
import type { DayKey } from '@/domain/days';
import type { Diary, DiaryChange, RecordName } from '@/domain/diary';
import { normalizeTags, type DietCheckin } from '@/domain/diet';
import { isMovement, isNoPoopEntry, type Entry } from '@/domain/entry';
import { createEmptyDiary, mapRecordNames, RECORD_TYPES } from '@/domain/recordTypes';
import type { Timestamp } from '@/domain/timestamps';
import {
  countChanges,
  type ChangeCounts,
  type DiscardedNote,
  type MergePlan,
} from '@/domain/transfer/merge/planMerge';
import { hasEqualFields } from '@/domain/transfer/recordVersions';

import { indexByDay, type ImportComparison } from './comparison';

// Step 5 of an import: the comparison with the diary becomes one change.

/** What the user chose for the days on which the file and the diary differ. */
export type Resolution = 'useFile' | 'addNew' | 'skip';

type ImportChange = Record<keyof DiaryChange, Diary>;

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
