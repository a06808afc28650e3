import type { Repos } from '@/database/types';
import { isNoPoopEntry } from '@/domain/entry';
import { planMerge } from '@/domain/transfer/merge/planMerge';
import { summarizePlan, type MergeSummary } from '@/domain/transfer/merge/summarizePlan';
import type { ImportedDiary } from '@/domain/transfer/types';

import { recordBackfilledDays } from './backupStatusWrites';
import { readDiary } from './diaryExport';

const ENTRIES_PER_PROGRESS_STEP = 2000;

export async function previewImport(repos: Repos, file: ImportedDiary): Promise<MergeSummary> {
  return summarizePlan(planMerge(await readDiary(repos), file));
}

/**
 * Must run inside `runTransaction`. It plans again, because the diary can change after the preview.
 * `onProgress` receives the written fraction, from 0 to 1.
 */
export async function applyImport(
  repos: Repos,
  file: ImportedDiary,
  onProgress: (fraction: number) => void,
): Promise<MergeSummary> {
  const storedDiary = await readDiary(repos);
  const plan = planMerge(storedDiary, file);
  const { added, updated, removed } = plan.entries;

  // SQLite checks one-mark-per-day row by row, so marks that swap days cannot be updated in place.
  const deletedEntries = [...removed, ...updated.filter(isNoPoopEntry)];
  await repos.entryRepo.deleteByIds(deletedEntries.map((entry) => entry.id));

  const savedEntries = [...updated, ...added];
  for (let offset = 0; offset < savedEntries.length; offset += ENTRIES_PER_PROGRESS_STEP) {
    onProgress(offset / savedEntries.length);
    await repos.entryRepo.saveAll(savedEntries.slice(offset, offset + ENTRIES_PER_PROGRESS_STEP));
  }
  await repos.checkinRepo.saveAll([...plan.checkins.updated, ...plan.checkins.added]);
  if (plan.preferences) {
    await repos.settingsRepo.updateSettings(plan.preferences);
  }
  if (file.backupCreatedAt === null) {
    await recordBackfilledDays(repos, storedDiary.entries, added);
  }
  onProgress(1);
  return summarizePlan(plan);
}
