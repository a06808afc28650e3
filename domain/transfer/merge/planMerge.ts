import type { DayKey } from '@/domain/days';
import type { DietCheckin } from '@/domain/diet';
import { isNoPoopEntry, type Entry } from '@/domain/entry';

import type { Preferences } from '../backup/backupFormat';
import { hasSameContent } from '../recordVersions';
import type { Diary, Imported, ImportedDiary } from '../types';
import { mergeCheckins, mergeEntries } from './mergeRecords';

export interface Changes<Item> {
  added: Item[];
  updated: Item[];
  removed: Item[];
  /** The number of records in the file that are not written. */
  skippedCount: number;
  /** The number of skipped records that differ from what the merged diary holds. */
  conflictCount: number;
}

/** A note that the diary or the file holds and the merged diary will not. */
export interface DiscardedNote {
  source: 'diary' | 'file';
  dayKey: DayKey;
  notes: string;
}

export interface MergePlan {
  entries: Changes<Entry>;
  checkins: Changes<DietCheckin>;
  discardedNotes: DiscardedNote[];
  /** Null unless the file has preferences and the diary is empty. */
  preferences: Preferences | null;
}

interface RecordComparer<Item> {
  getKey: (record: Item) => string;
  isEqual: (left: Item, right: Item) => boolean;
}

const ENTRY_COMPARER: RecordComparer<Entry> = {
  getKey: (entry) => entry.id,
  isEqual: hasSameContent,
};
const CHECKIN_COMPARER: RecordComparer<DietCheckin> = {
  getKey: (checkin) => checkin.dayKey,
  isEqual: (left, right) => left.tags.join() === right.tags.join(),
};

function computeChanges<Item>(
  storedRecords: readonly Item[],
  fileRecords: readonly Imported<Item>[],
  mergedRecords: Map<string, Item>,
  { getKey, isEqual }: RecordComparer<Item>,
): Changes<Item> {
  const storedByKey = new Map(storedRecords.map((record) => [getKey(record), record]));
  const writtenRecords = [...mergedRecords.values()].filter(
    (record) => record !== storedByKey.get(getKey(record)),
  );
  const conflicts = fileRecords.filter(({ record }) => {
    const mergedRecord = mergedRecords.get(getKey(record));
    return mergedRecord === undefined || !isEqual(record, mergedRecord);
  });
  return {
    added: writtenRecords.filter((record) => !storedByKey.has(getKey(record))),
    updated: writtenRecords.filter((record) => storedByKey.has(getKey(record))),
    removed: storedRecords.filter((record) => !mergedRecords.has(getKey(record))),
    skippedCount: fileRecords.length - writtenRecords.length,
    conflictCount: conflicts.length,
  };
}

function listDiscardedNotes(
  source: DiscardedNote['source'],
  entries: readonly Entry[],
  mergedEntries: Map<string, Entry>,
): DiscardedNote[] {
  const marks = [...mergedEntries.values()].filter(isNoPoopEntry);
  const marksByDay = new Map(marks.map((mark) => [mark.dayKey, mark]));
  return entries
    .filter(({ id, dayKey, notes }) => {
      const mergedNotes = (mergedEntries.get(id) ?? marksByDay.get(dayKey))?.notes ?? '';
      return !mergedNotes.includes(notes.trim());
    })
    .map(({ dayKey, notes }) => ({ source, dayKey, notes }));
}

export function planMerge(stored: Diary, file: ImportedDiary): MergePlan {
  const mergedEntries = mergeEntries(stored.entries, file.entries);
  const mergedCheckins = mergeCheckins(stored.checkins, file.checkins);
  const fileEntries = file.entries.map(({ record }) => record);
  const isEmpty = stored.entries.length === 0 && stored.checkins.length === 0;
  return {
    entries: computeChanges(stored.entries, file.entries, mergedEntries, ENTRY_COMPARER),
    checkins: computeChanges(stored.checkins, file.checkins, mergedCheckins, CHECKIN_COMPARER),
    discardedNotes: [
      ...listDiscardedNotes('diary', stored.entries, mergedEntries),
      ...listDiscardedNotes('file', fileEntries, mergedEntries),
    ],
    preferences: isEmpty ? file.preferences : null,
  };
}
