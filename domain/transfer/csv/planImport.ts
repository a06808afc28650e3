import { indexByDay } from '@/domain/days';
import type { Diary, RecordName } from '@/domain/diary';
import { createEmptyDiary, mapRecordNames, RECORD_TYPES } from '@/domain/recordTypes';
import type { Timestamp } from '@/domain/timestamps';
import {
  countChanges,
  type ChangeCounts,
  type DiscardedNote,
  type MergePlan,
} from '@/domain/transfer/merge/planMerge';

import type { GetResolution, ImportComparison, Resolution } from './comparison';
import { combineNotes, planCheckins, planDayRecords } from './planDays';
import { planEntries } from './planEntries';

// Step 5 of an import: the comparison with the diary becomes one change.

type ImportChange = Record<'before' | 'after', Diary>;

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
  const { file, differingDayKeys } = comparison;
  const getResolution: GetResolution = (dayKey) =>
    differingDayKeys.has(dayKey) ? resolution : 'addNew';

  const entries = planEntries(comparison, getResolution);
  const checkins = planCheckins(comparison, getResolution, now);
  const dayRecords = planDayRecords(comparison, getResolution, now);
  const collectSide = (side: 'before' | 'after'): Diary => ({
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
  const discardedNotes = listDiscardedNotes(comparison, change);
  return { change, summary: { ...counts, discardedNotes, stoppedTrialCount: 0 } };
}
