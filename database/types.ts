import type { DayRecord } from '@/domain/dayRecord';
import type { DayKey, DayRange } from '@/domain/days';
import type { DiaryRecords, RecordName } from '@/domain/diary';
import type { DietCheckin } from '@/domain/diet';
import type { Entry } from '@/domain/entry';
import type { SearchCriteria } from '@/domain/history/search';
import type { EntrySymptoms } from '@/domain/insights/symptomPoints';
import type { PatternDigest } from '@/domain/lock';
import type { Settings } from '@/domain/settings';
import type { TimerSession } from '@/domain/timer';

export interface DayKeyQuery {
  /** Exclusive upper bound. Null starts at the newest day, which can be later than today. */
  beforeDayKey: DayKey | null;
  limit: number;
}

/** Lists are in unspecified order, unless a method states one. */
export interface RecordRepo<Item> {
  listAll: () => Promise<Item[]>;
  listByKeys: (keys: readonly string[]) => Promise<Item[]>;
  /** Inserts or updates by key. */
  saveAll: (records: readonly Item[]) => Promise<void>;
  deleteByKeys: (keys: readonly string[]) => Promise<void>;
}

export interface DayRepo<Item> extends RecordRepo<Item> {
  listInRange: (range: DayRange) => Promise<Item[]>;
  /** Returns the days that have a record, newest first. */
  listDayKeys: (query: DayKeyQuery) => Promise<DayKey[]>;
}

export interface SymptomGroup {
  symptoms: EntrySymptoms;
  /** One item for each entry that has `symptoms`, so a day can repeat. */
  dayKeys: DayKey[];
}

/** `saveAll` rejects a second no-poop entry on one day. */
export interface EntryRepo extends DayRepo<Entry> {
  /** Groups entries by equal symptoms, so that a year is a few rows instead of thousands. */
  listSymptomGroups: (range: DayRange) => Promise<SymptomGroup[]>;
  findFirstDayKey: () => Promise<DayKey | null>;
  findLastMovementDayKey: (beforeDayKey: DayKey) => Promise<DayKey | null>;
}

export type CheckinRepo = DayRepo<DietCheckin>;

type BasicRepos = { [Name in RecordName]: RecordRepo<DiaryRecords[Name]> };

export interface RecordRepos extends BasicRepos {
  entries: EntryRepo;
  checkins: CheckinRepo;
  dayRecords: DayRepo<DayRecord>;
}

/** Returns the repo of `name` with a type that generic code can use. */
export function getRecordRepo<Name extends RecordName>(
  repos: BasicRepos,
  name: Name,
): RecordRepo<DiaryRecords[Name]> {
  return repos[name];
}

export interface SearchMatch {
  recordName: RecordName;
  key: string;
}

/** Queries across entries, check-ins and day records. */
export interface IndexRepo {
  countDiaryDays: () => Promise<number>;
  /**
   * Returns the records that contain every term, newest day first. A check-in or a day record
   * passes the filters if an entry of its day does. Bleeding also passes the blood filter.
   */
  searchRecords: (
    criteria: SearchCriteria,
    page: { limit: number; offset: number },
  ) => Promise<{ matches: SearchMatch[]; totalCount: number }>;
}

export interface SettingsRepo {
  readSettings: () => Promise<Settings>;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  /** Returns the fallback copy of the digest that the secure store holds. */
  readPatternDigest: () => Promise<PatternDigest | null>;
  savePatternDigest: (digest: PatternDigest | null) => Promise<void>;
  readTimerSession: () => Promise<TimerSession | null>;
  saveTimerSession: (session: TimerSession | null) => Promise<void>;
  /** Returns the JSON text of the forms and sheets that were open in the background. */
  readDrafts: () => Promise<string | null>;
  saveDrafts: (json: string | null) => Promise<void>;
}

export interface Repos extends RecordRepos {
  indexRepo: IndexRepo;
  settingsRepo: SettingsRepo;
}

export type RepoTask<Result> = (repos: Repos) => Promise<Result>;

/** `newerVersion` means that a later app version wrote the file, which is left unmodified. */
export type OpenResult = 'created' | 'opened' | 'newerVersion';

/** All calls share one queue, so a task that awaits another call on this interface deadlocks. */
export interface DiaryDatabase {
  /** Opens and migrates the file. On failure it rejects and leaves the file as it was. */
  openDatabase: () => Promise<OpenResult>;
  runQuery: <Result>(task: RepoTask<Result>) => Promise<Result>;
  /** Commits if `task` resolves and rolls back if it rejects. */
  runTransaction: <Result>(task: RepoTask<Result>) => Promise<Result>;
  /** Closes and deletes the file, then creates an empty database. */
  resetDatabase: () => Promise<void>;
}
