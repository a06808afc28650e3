import type { Repos } from '@/database/types';
import type { Entry } from '@/domain/entry';
import { compareTimestamps, type Timestamp } from '@/domain/timestamps';
import { countBackfilledDays, isBackupPromptDue } from '@/domain/transfer/backup/backupPrompt';

import { readRecentDayKeys } from './backupStatus';

/**
 * Advances `lastBackupAt` to the `createdAt` of a backup, at most to `now`. Must run before the
 * merge: a diary whose own days are due for a backup keeps its prompt.
 */
export async function recordRestoredBackup(
  repos: Repos,
  createdAt: Timestamp,
  now: Timestamp,
): Promise<void> {
  const settings = await repos.settingsRepo.readSettings();
  const lastBackupAt = compareTimestamps(createdAt, now) < 0 ? createdAt : now;
  const isNewest =
    settings.lastBackupAt === null || compareTimestamps(lastBackupAt, settings.lastBackupAt) > 0;
  if (isNewest && !isBackupPromptDue(await readRecentDayKeys(repos), settings)) {
    await repos.settingsRepo.updateSettings({ lastBackupAt });
  }
}

export async function recordBackfilledDays(
  { settingsRepo }: Repos,
  storedEntries: readonly Entry[],
  addedEntries: readonly Entry[],
): Promise<void> {
  const settings = await settingsRepo.readSettings();
  const dayCount = countBackfilledDays(storedEntries, addedEntries, settings);
  if (dayCount > 0) {
    await settingsRepo.updateSettings({
      backfilledDayCount: settings.backfilledDayCount + dayCount,
    });
  }
}
