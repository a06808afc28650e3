import * as v from 'valibot';

import type { Diary } from '@/domain/diary';
import { sortEntries } from '@/domain/entry';
import {
  ACCENT_NAMES,
  FOOD_PROMPT_MODES,
  THEME_MODES,
  TIMER_THRESHOLDS_MIN,
  type Settings,
} from '@/domain/settings';
import { getDayKey, type Timestamp } from '@/domain/timestamps';
import { InvalidFileError } from '@/domain/transfer/invalidFile';
import type { TextFile } from '@/domain/transfer/types';

export const BACKUP_FORMAT = 'fennel-backup';
export const BACKUP_VERSION = 2;

/** The settings that a backup holds. Parsing drops every other key, on writing and on reading. */
export const preferencesSchema = v.message(
  v.object({
    timerThresholdMin: v.exactOptional(v.picklist(TIMER_THRESHOLDS_MIN)),
    remindersOn: v.exactOptional(v.boolean()),
    dailyReminderOn: v.exactOptional(v.boolean()),
    dailyReminderTime: v.exactOptional(v.pipe(v.string(), v.isoTime())),
    themeMode: v.exactOptional(v.picklist(THEME_MODES)),
    accentName: v.exactOptional(v.picklist(ACCENT_NAMES)),
    highContrastOn: v.exactOptional(v.boolean()),
    foodPromptMode: v.exactOptional(v.picklist(FOOD_PROMPT_MODES)),
  }),
  'Fennel has no such setting.',
);

export type Preferences = v.InferOutput<typeof preferencesSchema>;

/** Throws an `InvalidFileError` if `json.version` exceeds `supportedVersion`. */
export function checkFormatVersion(json: unknown, supportedVersion: number): void {
  if (v.is(v.object({ version: v.pipe(v.number(), v.gtValue(supportedVersion)) }), json)) {
    throw new InvalidFileError(
      'This backup was made by a newer Fennel. Update the app to restore it.',
    );
  }
}

export function pickPreferences(settings: Settings): Preferences {
  return v.parse(preferencesSchema, settings);
}

export function createBackupFile(diary: Diary, settings: Settings, now: Timestamp): TextFile {
  const backup = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt: now,
    ...diary,
    entries: sortEntries(diary.entries),
    settings: pickPreferences(settings),
  };
  return { name: `fennel-backup-${getDayKey(now)}.json`, content: JSON.stringify(backup) };
}
