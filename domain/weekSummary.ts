import { getDayStatus, isAbnormalDay, isAbnormalMovement } from './abnormality';
import { isLoggedDay, listMovements, type DiaryDay } from './diaryDay';
import { formatCount } from './text';

function countNoPoopDays(days: readonly DiaryDay[]): number {
  return days.filter((day) => getDayStatus(day.entries) === 'noPoop').length;
}

/** Returns the summary line of Home. `days` are the diary days of the last 7 calendar days. */
export function formatWeekSummary(days: readonly DiaryDay[]): string {
  if (!days.some(isLoggedDay)) {
    return 'No entries in the last 7 days';
  }

  const movements = listMovements(days);
  const noPoopDayCount = countNoPoopDays(days);
  const counts = [
    formatCount(movements.length, 'movement'),
    formatCount(movements.filter(isAbnormalMovement).length, 'abnormal', 'abnormal'),
  ];
  if (noPoopDayCount > 0) {
    counts.push(formatCount(noPoopDayCount, 'no-poop day'));
  }
  return `${counts.join(', ')} in the last 7 days`;
}

/** Returns the count of abnormal days, or null if the summary line already has the same number. */
export function formatAbnormalDays(days: readonly DiaryDay[]): string | null {
  const loggedDays = days.filter(isLoggedDay);
  const abnormalDayCount = loggedDays.filter((day) => isAbnormalDay(day.entries)).length;
  if (abnormalDayCount === listMovements(days).filter(isAbnormalMovement).length) {
    return null;
  }
  const label = `${formatCount(abnormalDayCount, 'abnormal day')} out of ${loggedDays.length} logged`;
  return countNoPoopDays(days) > 0 ? `${label}, counting no poop` : label;
}
