import type { DiaryRecords, RecordName } from '@/domain/diary';
import type { Timestamp, TimeZone } from '@/domain/timestamps';

import type { Preferences } from './backup/backupFormat';

export interface TextFile {
  name: string;
  content: string;
}

export interface Imported<Item> {
  record: Item;
  /** False if the file has no `updatedAt` for the record, whose own value is then an estimate. */
  canOverwrite: boolean;
}

export type ImportedRecords = { [Name in RecordName]: Imported<DiaryRecords[Name]>[] };

/** The validated content of a backup. */
export interface ImportedDiary extends ImportedRecords {
  preferences: Preferences | null;
}

/** `location` names the record in an error message, as "Row 3". */
export type RecordValidator<Item> = (input: unknown, location: string) => Imported<Item>;

export type FileKind = 'backup' | 'csv';

export interface ReadContext {
  now: Timestamp;
  /** The zone of times that have no offset or end in `Z`. */
  timeZone: TimeZone;
}
