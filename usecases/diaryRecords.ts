import { getRecordRepo, type Repos } from '@/database/types';
import { createDayRange } from '@/domain/days';
import type { Diary, DiaryChange, RecordName } from '@/domain/diary';
import { groupByDay } from '@/domain/diaryDay';
import { findDayConflict, type Entry } from '@/domain/entry';
import { sumValues } from '@/domain/insights/rates';
import { RECORD_NAMES, RECORD_TYPES } from '@/domain/recordTypes';
import { hasEqualFields } from '@/domain/transfer/recordVersions';

const RECORDS_PER_PROGRESS_STEP = 2000;

export interface DiaryWrite {
  saved?: Partial<Diary>;
  deleted?: Partial<Diary>;
}

async function readEachType(readList: (name: RecordName) => Promise<unknown[]>): Promise<Diary> {
  const lists = await Promise.all(RECORD_NAMES.map(async (name) => [name, await readList(name)]));
  return Object.fromEntries(lists) as Diary;
}

export function readDiary(repos: Repos): Promise<Diary> {
  return readEachType((name) => getRecordRepo(repos, name).listAll());
}

export function readRecords(repos: Repos, getKeys: (name: RecordName) => string[]): Promise<Diary> {
  return readEachType(async (name) => {
    const keys = getKeys(name);
    return keys.length === 0 ? [] : getRecordRepo(repos, name).listByKeys(keys);
  });
}

function listKeys<Name extends RecordName>(name: Name, ...diaries: Partial<Diary>[]): string[] {
  return diaries.flatMap((diary) => (diary[name] ?? []).map(RECORD_TYPES[name].getKey));
}

/** `onProgress` receives the written fraction, from 0 to 1. */
export async function applyChange(
  repos: Repos,
  { before, after }: DiaryChange,
  onProgress?: (fraction: number) => void,
): Promise<void> {
  const totalCount = sumValues(RECORD_NAMES.map((name) => after[name]?.length ?? 0));
  let savedCount = 0;

  for (const name of RECORD_NAMES) {
    const repo = getRecordRepo(repos, name);
    const records = after[name] ?? [];
    // SQLite checks unique indexes row by row, so two no-poop entries cannot swap days in place.
    if (before[name]?.length) {
      await repo.deleteByKeys(listKeys(name, before));
    }
    for (let offset = 0; offset < records.length; offset += RECORDS_PER_PROGRESS_STEP) {
      onProgress?.((savedCount + offset) / totalCount);
      await repo.saveAll(records.slice(offset, offset + RECORDS_PER_PROGRESS_STEP));
    }
    savedCount += records.length;
  }
  onProgress?.(1);
}

/** Saves and deletes records of any type, and returns the change that `revertChange` takes. */
export async function writeRecords(
  repos: Repos,
  { saved = {}, deleted = {} }: DiaryWrite,
): Promise<DiaryChange> {
  const change = {
    before: await readRecords(repos, (name) => listKeys(name, saved, deleted)),
    after: saved,
  };
  await applyChange(repos, change);
  return change;
}

function hasSameRecords<Name extends RecordName>(
  name: Name,
  left: Partial<Diary>,
  right: Partial<Diary>,
): boolean {
  const { getKey, contentFields } = RECORD_TYPES[name];
  const rightByKey = new Map((right[name] ?? []).map((record) => [getKey(record), record]));
  const leftRecords = left[name] ?? [];
  return (
    leftRecords.length === rightByKey.size &&
    leftRecords.every((record) => {
      const otherRecord = rightByKey.get(getKey(record));
      return otherRecord !== undefined && hasEqualFields(record, otherRecord, contentFields);
    })
  );
}

/** Returns whether an entry that the revert restores would conflict with one that it keeps. */
async function hasDayConflict(repos: Repos, { before, after }: DiaryChange): Promise<boolean> {
  const removedIds = new Set(listKeys('entries', after));
  // A day holds entries of one kind, so it needs no read if the revert removes one of that kind.
  const getDayAndKind = ({ dayKey, kind }: Entry) => `${dayKey} ${kind}`;
  const removedDayKinds = new Set(after.entries?.map(getDayAndKind));
  const entriesToCheck = before.entries?.filter(
    (entry) => !removedDayKinds.has(getDayAndKind(entry)),
  );
  for (const { dayKey, entries } of groupByDay({ entries: entriesToCheck })) {
    const dayEntries = await repos.entries.listInRange(createDayRange(dayKey));
    const keptEntries = dayEntries.filter(({ id }) => !removedIds.has(id));
    if (entries.some((entry) => findDayConflict(entry, keptEntries))) {
      return true;
    }
  }
  return false;
}

/** Writes nothing and returns `outdated` if the revert would overwrite or contradict a later write. */
export async function revertChange(
  repos: Repos,
  change: DiaryChange,
): Promise<'reverted' | 'outdated'> {
  const { before, after, clearedTimerSession } = change;
  const stored = await readRecords(repos, (name) => listKeys(name, before, after));
  const isCurrent = RECORD_NAMES.every((name) => hasSameRecords(name, stored, after));
  if (!isCurrent || (await hasDayConflict(repos, change))) {
    return 'outdated';
  }
  await applyChange(repos, { before: after, after: before });
  if (clearedTimerSession && !(await repos.settingsRepo.readTimerSession())) {
    await repos.settingsRepo.saveTimerSession(clearedTimerSession);
  }
  return 'reverted';
}
