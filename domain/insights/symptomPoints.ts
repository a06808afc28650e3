import { hasAbnormalColor } from '@/domain/abnormality';
import { isLoggedDay, type DiaryDay } from '@/domain/diaryDay';
import { isMovement, type BristolType, type Entry } from '@/domain/entry';

import { computeMean, sumValues } from './rates';

const TYPE_POINTS: Record<BristolType, number> = { 1: 2, 2: 1, 3: 0, 4: 0, 5: 0, 6: 1, 7: 2 };
const BLOOD_OR_COLOR_POINTS = 2;
const MUCUS_POINTS = 1;
const ACCIDENT_POINTS = 2;
const NO_POOP_POINTS = 2;

function computeEntryPoints(entry: Entry): number {
  if (!isMovement(entry)) {
    return NO_POOP_POINTS;
  }
  return (
    TYPE_POINTS[entry.bristol] +
    entry.pain +
    entry.strain +
    entry.urgency +
    (entry.blood || hasAbnormalColor(entry) ? BLOOD_OR_COLOR_POINTS : 0) +
    (entry.mucus ? MUCUS_POINTS : 0) +
    (entry.accident ? ACCIDENT_POINTS : 0)
  );
}

/** Returns the symptom points of a logged day. They measure degree and are no clinical score. */
export function computeDayPoints({ entries, dayRecord }: DiaryDay): number {
  return (
    sumValues(entries.map(computeEntryPoints)) +
    (dayRecord?.bellyPain ?? 0) +
    (dayRecord?.bloating ?? 0)
  );
}

/** Returns the value that the tests use. The square root keeps one extreme day from deciding. */
export function convertToScore(points: number): number {
  return Math.sqrt(points);
}

/** Returns the mean points of the logged days of `days`, or null if none is logged. */
export function computeMeanPoints(days: readonly DiaryDay[]): number | null {
  return computeMean(days.filter(isLoggedDay).map(computeDayPoints));
}
