import * as v from 'valibot';

import { ACCENT_NAMES, THEME_MODES, TIMER_THRESHOLDS_MIN } from '@/domain/settings';

export const BACKUP_FORMAT = 'fennel-backup';
export const BACKUP_VERSION = 1;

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
  }),
  'Fennel has no such setting.',
);

export type Preferences = v.InferOutput<typeof preferencesSchema>;
