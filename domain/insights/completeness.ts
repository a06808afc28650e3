import type { DayKey } from '../days';
import { isLoggedDay, type DiaryDay } from '../diaryDay';
import { formatCount } from '../text';

export const NUDGE_DAY_COUNT = 30;

const NUDGE_MIN_LOGGED_DAY_COUNT = 5;
const NUDGE_THRESHOLD_RATIO = 0.7;

export interface Completeness {
  loggedDayCount: number;
  /** The number of logged days that have a check-in. */
  checkinDayCount: number;
}

export interface Nudge extends Completeness {
  /** The newest logged day without a check-in. */
  dayKey: DayKey;
}

export function computeCompleteness(days: readonly DiaryDay[]): Completeness {
  const loggedDays = days.filter(isLoggedDay);
  return {
    loggedDayCount: loggedDays.length,
    checkinDayCount: loggedDays.filter((day) => day.checkin !== null).length,
  };
}

export function formatCompleteness({ checkinDayCount, loggedDayCount }: Completeness): string {
  return `Diet logged on ${checkinDayCount} of ${formatCount(loggedDayCount, 'day')}`;
}

/**
 * Returns null if no nudge is due. `loggedDayKeys` are the logged days among the last
 * `NUDGE_DAY_COUNT` calendar days, newest first.
 */
export function findNudge(
  loggedDayKeys: readonly DayKey[],
  checkinDayKeys: readonly DayKey[],
): Nudge | null {
  const missingDayKeys = loggedDayKeys.filter((dayKey) => !checkinDayKeys.includes(dayKey));
  const [dayKey] = missingDayKeys;
  const loggedDayCount = loggedDayKeys.length;
  const checkinDayCount = loggedDayCount - missingDayKeys.length;
  const isDue =
    loggedDayCount >= NUDGE_MIN_LOGGED_DAY_COUNT &&
    checkinDayCount / loggedDayCount < NUDGE_THRESHOLD_RATIO;
  return isDue && dayKey !== undefined ? { dayKey, loggedDayCount, checkinDayCount } : null;
}
