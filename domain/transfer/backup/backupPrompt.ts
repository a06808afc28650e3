import type { DayKey } from '@/domain/days';
import type { Settings } from '@/domain/settings';
import { getDayKey } from '@/domain/timestamps';

export const BACKUP_PROMPT_DAY_COUNT = 30;

/**
 * Returns whether BACKUP_PROMPT_DAY_COUNT logged days are later than both the last backup and the
 * last dismissal. `loggedDayKeys` is sorted newest first.
 */
export function isBackupPromptDue(
  loggedDayKeys: readonly DayKey[],
  { lastBackupAt, backupPromptDismissedOn }: Settings,
): boolean {
  const firstDayKey = loggedDayKeys[BACKUP_PROMPT_DAY_COUNT - 1];
  return (
    firstDayKey !== undefined &&
    (lastBackupAt === null || firstDayKey > getDayKey(lastBackupAt)) &&
    (backupPromptDismissedOn === null || firstDayKey > backupPromptDismissedOn)
  );
}
