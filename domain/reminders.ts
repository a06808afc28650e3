import { MS_PER_DAY, shiftDayKey, type DayKey } from './days';
import type { Settings, TimerThresholdMin } from './settings';
import { getElapsedSec, type TimerSession } from './timer';
import {
  convertToUtcDate,
  getDayKey,
  getLocalDateTime,
  SECONDS_PER_MINUTE,
  type Timestamp,
} from './timestamps';

export interface Reminder {
  id: string;
  message: string;
  trigger: { type: 'delay'; delaySec: number } | { type: 'daily'; hour: number; minute: number };
}

const MAX_DELIVERY_DELAY_MS = MS_PER_DAY / 2;

export const DAILY_REMINDER_ID = 'daily-reminder';

/** Visible on the phone's lock screen, so it does not reveal what the app records. */
export const DAILY_REMINDER_MESSAGE = 'Time for your daily check-in';

export function formatTimerReminder(thresholdMin: TimerThresholdMin): string {
  return `You've been sitting for ${thresholdMin} minutes`;
}

/** Returns the reminder that should be pending for `session`, or null if there is none. */
export function planTimerReminder(
  session: TimerSession,
  settings: Settings,
  nowMs: number,
): Reminder | null {
  const delaySec = settings.timerThresholdMin * SECONDS_PER_MINUTE - getElapsedSec(session, nowMs);
  if (!settings.remindersOn || session.notificationId === null || delaySec <= 0) {
    return null;
  }
  return {
    id: session.notificationId,
    message: formatTimerReminder(settings.timerThresholdMin),
    trigger: { type: 'delay', delaySec },
  };
}

export function planDailyReminder({
  dailyReminderOn,
  dailyReminderTime,
}: Settings): Reminder | null {
  if (!dailyReminderOn) {
    return null;
  }
  const [hour, minute] = dailyReminderTime.split(':');
  return {
    id: DAILY_REMINDER_ID,
    message: DAILY_REMINDER_MESSAGE,
    trigger: { type: 'daily', hour: Number(hour), minute: Number(minute) },
  };
}

/** Returns the day that a daily reminder was sent for. Android can deliver it after midnight. */
export function getReminderDayKey(deliveredAt: Timestamp, { dailyReminderTime }: Settings): DayKey {
  const dayKey = getDayKey(deliveredAt);
  const previousDayKey = shiftDayKey(dayKey, -1);
  const delayMs =
    convertToUtcDate(getLocalDateTime(deliveredAt)).getTime() -
    convertToUtcDate(`${previousDayKey}T${dailyReminderTime}:00`).getTime();
  return delayMs < MAX_DELIVERY_DELAY_MS ? previousDayKey : dayKey;
}
