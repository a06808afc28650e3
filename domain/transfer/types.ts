import type { DayKey } from '@/domain/days';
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

/** The validated content of a backup or a CSV file. */
export interface ImportedDiary extends ImportedRecords {
  preferences: Preferences | null;
}

/** `location` names the record in an error message, as "Row 3". */
export type RecordValidator<Item> = (input: unknown, location: string) => Imported<Item>;

export type DateOrder = 'dayFirst' | 'monthFirst';

/** A date cell with the day that it denotes in each order. */
export type AmbiguousDate = { text: string } & Record<DateOrder, DayKey>;

export interface ParseOptions {
  now: Timestamp;
  /** The zone of times that have no offset or end in `Z`. */
  timeZone: TimeZone;
  /** The user's answer to a `needsDateOrder` result. */
  dateOrder?: DateOrder;
}

export interface IgnoredContent {
  ignoredColumns: string[];
  ignoredTags: string[];
  /** The number of CSV rows that hold a date and nothing to import. */
  ignoredRowCount: number;
}

export interface ParsedFile extends IgnoredContent {
  status: 'parsed';
  diary: ImportedDiary;
}

export type ParseResult =
  | ParsedFile
  | { status: 'needsDateOrder'; example: AmbiguousDate }
  | { status: 'invalid'; message: string };
