import type { DayKey } from '@/domain/days';
import type { Entry } from '@/domain/entry';
import type { Settings } from '@/domain/settings';
import { getDayKey } from '@/domain/timestamps';

export const BACKUP_PROMPT_DAY_COUNT = 30;

/** The cutoff is the later of the last backup and the last dismissal of the prompt. */
function isAfterCutoff(
  dayKey: DayKey,
  { lastBackupAt, backupPromptDismissedOn }: Settings,
): boolean {
  return (
    (lastBackupAt === null || dayKey > getDayKey(lastBackupAt)) &&
    (backupPromptDismissedOn === null || dayKey > backupPromptDismissedOn)
  );
}

/** Counts the days of `addedEntries` that are new to the diary and not after the cutoff. */
export function countBackfilledDays(
  storedEntries: readonly Entry[],
  addedEntries: readonly Entry[],
  settings: Settings,
): number {
  const newDayKeys = new Set(addedEntries.map((entry) => entry.dayKey));
  storedEntries.forEach((entry) => newDayKeys.delete(entry.dayKey));
  return [...newDayKeys].filter((dayKey) => !isAfterCutoff(dayKey, settings)).length;
}

/** `recentDayKeys` holds the newest logged days, up to `BACKUP_PROMPT_DAY_COUNT`. */
export function isBackupPromptDue(recentDayKeys: readonly DayKey[], settings: Settings): boolean {
  const laterDayCount = recentDayKeys.filter((dayKey) => isAfterCutoff(dayKey, settings)).length;
  return laterDayCount + settings.backfilledDayCount >= BACKUP_PROMPT_DAY_COUNT;
}
