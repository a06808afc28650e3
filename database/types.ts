import type { DayKey, DayRange } from '@/domain/days';
import type { DietCheckin } from '@/domain/diet';
import type { Entry } from '@/domain/entry';
import type { PatternDigest } from '@/domain/lock';
import type { Settings } from '@/domain/settings';
import type { TimerSession } from '@/domain/timer';

export interface DayKeyQuery {
  /** Exclusive upper bound. Null starts at the newest day, which can be later than today. */
  beforeDayKey: DayKey | null;
  limit: number;
}

export interface EntryFilter {
  requiresNotes: boolean;
}

export interface EntryRepo {
  findById: (id: string) => Promise<Entry | null>;
  /** Returns the entries in unspecified order. */
  listInRange: (range: DayRange, filter?: EntryFilter) => Promise<Entry[]>;
  /** Returns the days that have an entry, newest first. */
  listDayKeys: (query: DayKeyQuery) => Promise<DayKey[]>;
  /** Inserts or updates by `id`. Rejects a second no-poop entry on one day. */
  saveAll: (entries: readonly Entry[]) => Promise<void>;
  deleteByIds: (ids: readonly string[]) => Promise<void>;
}

export interface CheckinRepo {
  /** Returns the check-ins in unspecified order. */
  listInRange: (range: DayRange) => Promise<DietCheckin[]>;
  /** Returns the days that have a check-in, newest first. */
  listDayKeys: (query: DayKeyQuery) => Promise<DayKey[]>;
  /** Inserts or updates by `dayKey`. */
  saveAll: (checkins: readonly DietCheckin[]) => Promise<void>;
}

export interface SettingsRepo {
  readSettings: () => Promise<Settings>;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  /** Returns the fallback copy of the digest that the secure store holds. */
  readPatternDigest: () => Promise<PatternDigest | null>;
  savePatternDigest: (digest: PatternDigest | null) => Promise<void>;
  readTimerSession: () => Promise<TimerSession | null>;
  saveTimerSession: (session: TimerSession | null) => Promise<void>;
}

export interface Repos {
  entryRepo: EntryRepo;
  checkinRepo: CheckinRepo;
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
