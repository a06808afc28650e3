import type { Repos } from '@/database/types';
import type { DayKey } from '@/domain/days';
import { compareTimestamps, type Timestamp } from '@/domain/timestamps';
import { BACKUP_PROMPT_DAY_COUNT, isBackupPromptDue } from '@/domain/transfer/backup/backupPrompt';

import { api, defineDiaryQuery } from '../api';

function readRecentDayKeys({ entryRepo }: Repos): Promise<DayKey[]> {
  return entryRepo.listDayKeys({ beforeDayKey: null, limit: BACKUP_PROMPT_DAY_COUNT });
}

export const { useGetRecentDayKeysQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getRecentDayKeys: build.query<DayKey[], void>(defineDiaryQuery(readRecentDayKeys)),
  }),
});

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
