import type { DayKey } from './days';
import type { Timestamp } from './timestamps';

export const TIMER_THRESHOLDS_MIN = [5, 10, 15, 20] as const;
export const THEME_MODES = ['light', 'dark', 'system'] as const;
export const ACCENT_NAMES = ['green', 'blue', 'orange', 'purple', 'red', 'teal'] as const;

export type TimerThresholdMin = (typeof TIMER_THRESHOLDS_MIN)[number];
export type ThemeMode = (typeof THEME_MODES)[number];
export type AccentName = (typeof ACCENT_NAMES)[number];

export interface Settings {
  timerThresholdMin: TimerThresholdMin;
  /** Enables the timer reminder. */
  remindersOn: boolean;
  dailyReminderOn: boolean;
  /** Wall-clock time as `HH:mm`. */
  dailyReminderTime: string;
  themeMode: ThemeMode;
  accentName: AccentName;
  highContrastOn: boolean;
  nudgeDismissedOn: DayKey | null;
  backupPromptDismissedOn: DayKey | null;
  lastBackupAt: Timestamp | null;
  /** Days that CSV imports added since the last backup or dismissal, dated on or before it. */
  backfilledDayCount: number;
}

export const DEFAULT_SETTINGS: Settings = {
  timerThresholdMin: 10,
  remindersOn: true,
  dailyReminderOn: false,
  dailyReminderTime: '20:00',
  themeMode: 'system',
  accentName: 'green',
  highContrastOn: false,
  nudgeDismissedOn: null,
  backupPromptDismissedOn: null,
  lastBackupAt: null,
  backfilledDayCount: 0,
};
