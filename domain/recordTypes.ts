import type { DayKey } from './days';
import type { Diary, DiaryRecords, RecordName } from './diary';
import type { Timestamp } from './timestamps';
import { createEntryValidator } from './transfer/entrySchema';
import type { DateSchemas } from './transfer/fieldSchemas';
import { remapMedicineIds, mergeEntries } from './transfer/merge/mergeRecords';
import {
  createChangeMarkerSchema,
  createCheckinSchema,
  createDayRecordSchema,
  createFoodTrialSchema,
  createMedicineSchema,
  defineValidator,
} from './transfer/recordSchemas';
import { ENTRY_CONTENT_FIELDS } from './transfer/recordVersions';
import type { Imported, ImportedDiary, RecordValidator } from './transfer/types';
import { stopConcurrentTrials } from './trial/concurrentTrials';

/** What backup, merge, summary and Undo need to know about one type of record. */
export interface RecordType<Item> {
  /** The heading of the type in a restore summary. */
  label: string;
  /** The singular and plural noun of a count in a restore summary. */
  countNouns: [string, string];
  /** Names one record in an error message, as in "Entry 3". */
  itemLabel: string;
  getKey: (record: Item) => string;
  /** Two records are equal if these fields are. */
  contentFields: readonly (keyof Item)[];
  /** Returns the validator of one file's records. What it accepts, the database accepts. */
  createValidator: (dateSchemas: DateSchemas) => RecordValidator<Item>;
  /** Returns the user's text, so that a merge can report what it would discard. */
  getNote?: (record: Item) => { dayKey: DayKey; notes: string };
  /** Adapts a file to the stored diary before the merge. */
  reconcileFile?: (file: ImportedDiary, stored: Diary, now: Timestamp) => ImportedDiary;
  /** Replaces the default merge, in which the newest version of each key wins. */
  mergeRecords?: (stored: readonly Item[], file: readonly Imported<Item>[]) => Map<string, Item>;
}

export const RECORD_TYPES: { [Name in RecordName]: RecordType<DiaryRecords[Name]> } = {
  entries: {
    label: 'Entries',
    countNouns: ['entry', 'entries'],
    itemLabel: 'Entry',
    getKey: (entry) => entry.id,
    contentFields: ENTRY_CONTENT_FIELDS,
    createValidator: createEntryValidator,
    getNote: ({ dayKey, notes }) => ({ dayKey, notes }),
    mergeRecords: mergeEntries,
  },
  checkins: {
    label: 'Foods',
    countNouns: ['day', 'days'],
    itemLabel: 'Check-in',
    getKey: (checkin) => checkin.dayKey,
    contentFields: ['tags'],
    createValidator: defineValidator(createCheckinSchema),
  },
  dayRecords: {
    label: 'Day symptoms and notes',
    countNouns: ['day', 'days'],
    itemLabel: 'Day record',
    getKey: (record) => record.dayKey,
    contentFields: ['bellyPain', 'bloating', 'factors', 'medicineIds', 'note'],
    createValidator: defineValidator(createDayRecordSchema),
    getNote: ({ dayKey, note }) => ({ dayKey, notes: note }),
  },
  medicines: {
    label: 'Medicines and supplements',
    countNouns: ['name', 'names'],
    itemLabel: 'Medicine',
    getKey: (medicine) => medicine.id,
    contentFields: ['name', 'archived'],
    createValidator: defineValidator(createMedicineSchema),
    reconcileFile: remapMedicineIds,
  },
  changeMarkers: {
    label: 'Marked changes',
    countNouns: ['change', 'changes'],
    itemLabel: 'Marked change',
    getKey: (marker) => marker.id,
    contentFields: ['dayKey', 'label'],
    createValidator: defineValidator(createChangeMarkerSchema),
  },
  foodTrials: {
    label: 'Food tests',
    countNouns: ['test', 'tests'],
    itemLabel: 'Food test',
    getKey: (trial) => trial.id,
    contentFields: [
      'tagId',
      'portion',
      'startDayKey',
      'blockDayCount',
      'startsWithFood',
      'stoppedOn',
    ],
    createValidator: defineValidator(createFoodTrialSchema),
    reconcileFile: stopConcurrentTrials,
  },
};

export const RECORD_NAMES = Object.keys(RECORD_TYPES) as RecordName[];

/**
 * Returns an object that has the result of `computeValue` under each record name. TypeScript cannot
 * check a generic result against a mapped type, so the caller states `Result`.
 */
export function mapRecordNames<Result extends Record<RecordName, unknown>>(
  computeValue: <Name extends RecordName>(name: Name) => unknown,
): Result {
  return Object.fromEntries(RECORD_NAMES.map((name) => [name, computeValue(name)])) as Result;
}

export function createEmptyDiary(): Diary {
  return mapRecordNames<Diary>(() => []);
}

export function hasRecords(diary: Diary): boolean {
  return RECORD_NAMES.some((name) => diary[name].length > 0);
}
