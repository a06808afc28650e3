import type { DayKey } from './days';
import type { Timestamp } from './timestamps';

export const TIMER_THRESHOLDS_MIN = [5, 10, 15, 20] as const;
export const FOOD_PROMPT_MODES = ['everyLog', 'daily'] as const;
export const THEME_MODES = ['light', 'dark', 'system'] as const;
export const ACCENT_NAMES = ['green', 'blue', 'orange', 'purple', 'red', 'teal'] as const;

export type FoodPromptMode = (typeof FOOD_PROMPT_MODES)[number];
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
  /** Whether the diet sheet opens after each new entry, or only after the first of its day. */
  foodPromptMode: FoodPromptMode;
  nudgeDismissedOn: DayKey | null;

  lastBackupAt: Timestamp | null;
  /** The number of diary days at the last confirmed backup or dismissal of the backup prompt. */
  backupDayCount: number;
}

export const DEFAULT_SETTINGS: Settings = {
  timerThresholdMin: 10,
  remindersOn: true,
  dailyReminderOn: false,
  dailyReminderTime: '20:00',
  themeMode: 'system',
  accentName: 'green',
  highContrastOn: false,
  foodPromptMode: 'everyLog',
  nudgeDismissedOn: null,

  lastBackupAt: null,
  backupDayCount: 0,
};

const BACKUP_PROMPT_DAY_COUNT = 30;

export function isBackupPromptDue(diaryDayCount: number, { backupDayCount }: Settings): boolean {
  return diaryDayCount >= backupDayCount + BACKUP_PROMPT_DAY_COUNT;
}
