import type { Repos } from '@/database/types';
import type { Timestamp } from '@/domain/timestamps';
import { createBackupFile } from '@/domain/transfer/backup/backupFormat';
import { createCsvFile } from '@/domain/transfer/csv/createCsvFile';
import { planMerge, type MergeSummary } from '@/domain/transfer/merge/planMerge';
import type { ImportedDiary, TextFile } from '@/domain/transfer/types';

import { applyChange, readDiary } from './diaryRecords';

export async function exportCsv(repos: Repos, now: Timestamp): Promise<TextFile> {
  return createCsvFile(await readDiary(repos), now);
}

export async function exportBackup(repos: Repos, now: Timestamp): Promise<TextFile> {
  return createBackupFile(await readDiary(repos), await repos.settingsRepo.readSettings(), now);
}

export async function previewImport(
  repos: Repos,
  file: ImportedDiary,
  now: Timestamp,
): Promise<MergeSummary> {
  return planMerge(await readDiary(repos), file, now).summary;
}

/**
 * Must run inside `runTransaction`. It plans again, because the diary can change after the preview.
 * `onProgress` receives the written fraction, from 0 to 1.
 */
export async function applyImport(
  repos: Repos,
  file: ImportedDiary,
  now: Timestamp,
  onProgress: (fraction: number) => void,
): Promise<MergeSummary> {
  const { change, preferences, summary } = planMerge(await readDiary(repos), file, now);
  await applyChange(repos, change, onProgress);
  if (preferences) {
    await repos.settingsRepo.updateSettings(preferences);
  }
  return summary;
}
