import type { Repos } from '@/database/types';
import { hasRecords } from '@/domain/recordTypes';
import { getDayKey, type Timestamp } from '@/domain/timestamps';
import {
  createBackupFile,
  pickPreferences,
  type Preferences,
} from '@/domain/transfer/backup/backupFormat';
import { compareWithDiary, type Resolution } from '@/domain/transfer/csv/comparison';
import { createCsvFile } from '@/domain/transfer/csv/createCsvFile';
import { planImport } from '@/domain/transfer/csv/planImport';
import type { CsvRecords } from '@/domain/transfer/csv/records';
import { createDaysFile } from '@/domain/transfer/daysFile';
import { planMerge, type MergePlan, type MergeSummary } from '@/domain/transfer/merge/planMerge';
import type { FileKind, ImportedDiary, TextFile } from '@/domain/transfer/types';

import { isDiaryEmpty } from './dayReads';
import { applyChange, readDiary, revertChange } from './diaryRecords';

export async function exportCsv(repos: Repos, now: Timestamp): Promise<TextFile> {
  return createCsvFile(await readDiary(repos), now);
}

export async function exportDays(repos: Repos, now: Timestamp): Promise<TextFile> {
  return createDaysFile(await readDiary(repos), getDayKey(now));
}

/** Unlike `isDiaryEmpty`, counts every record type. Only a diary without days is read in full. */
export async function hasBackupContent(repos: Repos): Promise<boolean> {
  return !(await isDiaryEmpty(repos)) || hasRecords(await readDiary(repos));
}

export async function exportBackup(repos: Repos, now: Timestamp): Promise<TextFile> {
  return createBackupFile(await readDiary(repos), await repos.settingsRepo.readSettings(), now);
}

interface BackupPreview {
  summary: MergeSummary;
  hasStoredRecords: boolean;
}

export async function previewBackup(
  repos: Repos,
  file: ImportedDiary,
  now: Timestamp,
): Promise<BackupPreview> {
  const stored = await readDiary(repos);
  return { summary: planMerge(stored, file, now).summary, hasStoredRecords: hasRecords(stored) };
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
