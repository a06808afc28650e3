import { getDayStatus, isAbnormalMovement, type DayStatus } from './abnormality';
import type { DiaryDay } from './diaryDay';
import { isMovement } from './entry';
import { formatCount } from './text';

function countDaysWithStatus(days: readonly DiaryDay[], status: DayStatus): number {
  return days.filter((day) => getDayStatus(day.entries) === status).length;
}

function formatAbnormalCount(movementCount: number, dayCount: number): string {
  return dayCount < movementCount
    ? `${movementCount} abnormal on ${formatCount(dayCount, 'day')}`
    : `${movementCount} abnormal`;
}

/** Returns the summary line of Home. `days` are the diary days of the last 7 calendar days. */
export function formatWeekSummary(days: readonly DiaryDay[]): string {
  const entries = days.flatMap((day) => day.entries);
  if (entries.length === 0) {
    return 'No entries in the last 7 days';
  }

  const movements = entries.filter(isMovement);
  const abnormalCount = movements.filter(isAbnormalMovement).length;
  const noPoopDayCount = countDaysWithStatus(days, 'noPoop');
  const counts = [
    formatCount(movements.length, 'movement'),
    formatAbnormalCount(abnormalCount, countDaysWithStatus(days, 'abnormal')),
  ];
  if (noPoopDayCount > 0) {
    counts.push(formatCount(noPoopDayCount, 'no-poop day'));
  }
  return `${counts.join(', ')} in the last 7 days`;
}
