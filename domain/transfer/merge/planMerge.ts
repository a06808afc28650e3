import type { DayKey } from '@/domain/days';
import type { Diary, DiaryChange, DiaryRecords, RecordName } from '@/domain/diary';
import { mapRecordNames, RECORD_NAMES, RECORD_TYPES, type RecordType } from '@/domain/recordTypes';
import { getEpochMs, type Timestamp } from '@/domain/timestamps';
import { hasEqualFields } from '@/domain/transfer/recordVersions';
import type { Imported, ImportedDiary, ImportedRecords } from '@/domain/transfer/types';
import type { FoodTrial } from '@/domain/trial/foodTrial';

import { mergeNewestRecords } from './mergeRecords';

export interface ChangeCounts {
  addedCount: number;
  updatedCount: number;
  /** A restore removes only no-poop entries. */
  removedCount: number;
  /** The number of records in the file that are not written. */
  skippedCount: number;
  /** The part of `skippedCount` that differs from the merged diary. The rest is already in it. */
  conflictCount: number;
}

/** A note that the diary or the file holds and the merged diary will not. */
export interface DiscardedNote {
  source: 'diary' | 'file';
  dayKey: DayKey;
  notes: string;
}

export interface MergeSummary extends Record<RecordName, ChangeCounts> {
  discardedNotes: DiscardedNote[];
  /** The trials that are running in the file and are written as stopped. */
  stoppedTrialCount: number;
}

export interface MergePlan {
  change: DiaryChange;
  summary: MergeSummary;
}

interface RecordPlan<Item> {
  before: Item[];
  after: Item[];
  counts: ChangeCounts;
  discardedNotes: DiscardedNote[];
}

type RecordPlans = { [Name in RecordName]: RecordPlan<DiaryRecords[Name]> };

/** A note is kept if the merged record with its key, or else the one that took its day, contains it. */
function listDiscardedNotes<Item>(
  { getKey, getNote }: RecordType<Item>,
  discardedRecords: Record<DiscardedNote['source'], readonly Item[]>,
  mergedByKey: Map<string, Item>,
): DiscardedNote[] {
  if (!getNote || discardedRecords.diary.length + discardedRecords.file.length === 0) {
    return [];
  }
  const notesByDay = new Map(
    [...mergedByKey.values()].map(getNote).map(({ dayKey, notes }) => [dayKey, notes]),
  );

  return (['diary', 'file'] as const).flatMap((source) =>
    discardedRecords[source].flatMap((record) => {
      const note = getNote(record);
      const mergedRecord = mergedByKey.get(getKey(record));
      const mergedNotes = mergedRecord ? getNote(mergedRecord).notes : notesByDay.get(note.dayKey);
      return (mergedNotes ?? '').includes(note.notes.trim()) ? [] : [{ source, ...note }];
    }),
  );
}

export function countChanges<Item>(
  getKey: (record: Item) => string,
  before: readonly Item[],
  after: readonly Item[],
  fileCount: number,
): ChangeCounts {
  const beforeKeys = new Set(before.map(getKey));
  const updatedCount = after.filter((record) => beforeKeys.has(getKey(record))).length;
  return {
    addedCount: after.length - updatedCount,
    updatedCount,
    removedCount: before.length - updatedCount,
    skippedCount: fileCount - after.length,
    conflictCount: 0,
  };
}

function planRecords<Item extends { updatedAt: Timestamp }>(
  recordType: RecordType<Item>,
  storedRecords: readonly Item[],
  importedVersions: readonly Imported<Item>[],
  now: Timestamp,
): RecordPlan<Item> {
  const { getKey, contentFields, mergeRecords } = recordType;
  const storedByKey = new Map(storedRecords.map((record) => [getKey(record), record]));
  const nowMs = getEpochMs(now);

  /** A future `updatedAt` counts as now, but does not make a second restore rewrite the record. */
  function limitUpdatedAt(version: Imported<Item>): Imported<Item> {
    const { record } = version;
    if (getEpochMs(record.updatedAt) <= nowMs) {
      return version;
    }
    const storedRecord = storedByKey.get(getKey(record));
    const isStored = storedRecord && hasEqualFields(record, storedRecord, contentFields);
    return {
      ...version,
      record: { ...record, updatedAt: isStored ? storedRecord.updatedAt : now },
    };
  }

  const fileVersions = importedVersions.map(limitUpdatedAt);
  const mergedByKey =
    mergeRecords?.(storedRecords, fileVersions) ??
    mergeNewestRecords(storedRecords, fileVersions, getKey);
  const fileRecords = fileVersions.map(({ record }) => record);

  const before = storedRecords.filter((record) => record !== mergedByKey.get(getKey(record)));
  const after = [...mergedByKey.values()].filter(
    (record) => record !== storedByKey.get(getKey(record)),
  );
  const conflicts = fileRecords.filter((record) => {
    const mergedRecord = mergedByKey.get(getKey(record));
    return !mergedRecord || !hasEqualFields(record, mergedRecord, contentFields);
  });

  return {
    before,
    after,
    counts: {
      ...countChanges(getKey, before, after, fileRecords.length),
      conflictCount: conflicts.length,
    },
    discardedNotes: listDiscardedNotes(recordType, { diary: before, file: conflicts }, mergedByKey),
  };
}

function countStoppedTrials(file: ImportedDiary, writtenTrials: readonly FoodTrial[]): number {
  const fileTrials = file.foodTrials.map(({ record }) => record);
  const unstoppedIds = new Set(
    fileTrials.filter(({ stoppedOn }) => stoppedOn === null).map(({ id }) => id),
  );
  return writtenTrials.filter(({ id, stoppedOn }) => stoppedOn !== null && unstoppedIds.has(id))
    .length;
}

export function planMerge(stored: Diary, file: ImportedDiary, now: Timestamp): MergePlan {
  const fileRecords: ImportedRecords = RECORD_NAMES.reduce(
    (result, name) => RECORD_TYPES[name].reconcileFile?.(result, stored, now) ?? result,
    file,
  );
  const plans = mapRecordNames<RecordPlans>((name) =>
    planRecords(RECORD_TYPES[name], stored[name], fileRecords[name], now),
  );

  return {
    change: {
      before: mapRecordNames<Diary>((name) => plans[name].before),
      after: mapRecordNames<Diary>((name) => plans[name].after),
    },
    summary: {
      ...mapRecordNames<Record<RecordName, ChangeCounts>>((name) => plans[name].counts),
      discardedNotes: RECORD_NAMES.flatMap((name) => plans[name].discardedNotes),
      stoppedTrialCount: countStoppedTrials(file, plans.foodTrials.after),
    },
  };
}

export function hasChanges(summary: MergeSummary): boolean {
  return RECORD_NAMES.map((name) => summary[name]).some(
    (counts) => counts.addedCount + counts.updatedCount + counts.removedCount > 0,
  );
}
