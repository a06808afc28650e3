import type { Repos } from '@/database/types';
import type { DayRange } from '@/domain/days';
import { groupByDay, type DiaryDay } from '@/domain/diaryDay';
import { countStoolTypes, type StoolTypeCount } from '@/domain/insights/stoolTypes';
import { isEmptyDiary } from '@/domain/recordTypes';
import { getDayKey, type Timestamp } from '@/domain/timestamps';
import {
  createBackupFile,
  pickPreferences,
  type Preferences,
} from '@/domain/transfer/backup/backupFormat';
import {
  compareWithDiary,
  listDifferingDays,
  type DifferingDay,
} from '@/domain/transfer/csv/comparison';
import { createCsvFile } from '@/domain/transfer/csv/createCsvFile';
import { planImport, type Resolution } from '@/domain/transfer/csv/planImport';
import type { CsvRecords } from '@/domain/transfer/csv/records';
import { createDaysFile } from '@/domain/transfer/daysFile';
import { planMerge, type MergePlan, type MergeSummary } from '@/domain/transfer/merge/planMerge';
import type { FileKind, ImportedDiary, TextFile } from '@/domain/transfer/types';

import { applyChange, readDiary, revertChange } from './diaryRecords';

const PREVIEW_DAY_COUNT = 3;

export async function exportCsv(repos: Repos, now: Timestamp): Promise<TextFile> {
  return createCsvFile(await readDiary(repos), now);
}

export async function exportDays(repos: Repos, now: Timestamp): Promise<TextFile> {
  return createDaysFile(await readDiary(repos), getDayKey(now));
}

export async function exportBackup(repos: Repos, now: Timestamp): Promise<TextFile> {
  return createBackupFile(await readDiary(repos), await repos.settingsRepo.readSettings(), now);
}

export interface BackupPreview {
  summary: MergeSummary;
  isDiaryEmpty: boolean;
}

export async function previewBackup(
  repos: Repos,
  file: ImportedDiary,
  now: Timestamp,
): Promise<BackupPreview> {
  const stored = await readDiary(repos);
  return { summary: planMerge(stored, file, now).summary, isDiaryEmpty: isEmptyDiary(stored) };
}

export interface CsvPreview {
  /** Null if the file holds no record. */
  range: DayRange | null;
  typeCounts: StoolTypeCount[];
  /** Oldest first, as is `differingDays`. */
  firstDays: DiaryDay[];
  differingDays: DifferingDay[];
  summaries: Record<Resolution, MergeSummary>;
}

export async function previewCsv(
  repos: Repos,
  records: CsvRecords,
  now: Timestamp,
): Promise<CsvPreview> {
  const comparison = compareWithDiary(await readDiary(repos), records, now);
  const differingDays = listDifferingDays(comparison);
  const skip = planImport(comparison, 'skip', now).summary;
  const summarize = (resolution: Resolution) =>
    differingDays.length === 0 ? skip : planImport(comparison, resolution, now).summary;
  const days = groupByDay(records).reverse();
  const [firstDay] = days;
  const lastDay = days.at(-1);

  return {
    range:
      firstDay && lastDay ? { firstDayKey: firstDay.dayKey, lastDayKey: lastDay.dayKey } : null,
    typeCounts: countStoolTypes(days),
    firstDays: days.slice(0, PREVIEW_DAY_COUNT),
    differingDays,
    summaries: { useFile: summarize('useFile'), addNew: summarize('addNew'), skip },
  };
}

export type ImportRequest =
  | { kind: 'backup'; diary: ImportedDiary; includesPreferences: boolean }
  | { kind: 'csv'; records: CsvRecords; resolution: Resolution };

export interface ImportResult extends MergePlan {
  kind: FileKind;
  /** The preferences that a backup replaced, or null. */
  previousPreferences: Preferences | null;
}

/**
 * Must run inside `runTransaction`. It plans again, because the diary can change after the preview.
 * `onProgress` receives the written fraction, from 0 to 1.
 */
export async function applyImport(
  repos: Repos,
  request: ImportRequest,
  now: Timestamp,
  onProgress: (fraction: number) => void,
): Promise<ImportResult> {
  const stored = await readDiary(repos);
  const plan =
    request.kind === 'backup'
      ? planMerge(stored, request.diary, now)
      : planImport(compareWithDiary(stored, request.records, now), request.resolution, now);
  await applyChange(repos, plan.change, onProgress);

  const preferences =
    request.kind === 'backup' && request.includesPreferences && request.diary.preferences;
  if (!preferences) {
    return { ...plan, kind: request.kind, previousPreferences: null };
  }
  const previousPreferences = pickPreferences(await repos.settingsRepo.readSettings());
  await repos.settingsRepo.updateSettings(preferences);
  return { ...plan, kind: request.kind, previousPreferences };
}

/** Must run inside `runTransaction`. */
export async function revertImport(
  repos: Repos,
  { change, previousPreferences }: ImportResult,
): Promise<'reverted' | 'outdated'> {
  const outcome = await revertChange(repos, change);
  if (outcome === 'reverted' && previousPreferences) {
    await repos.settingsRepo.updateSettings(previousPreferences);
  }
  return outcome;
}
