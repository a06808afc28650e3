import { computePercent, sumValues } from './rates';
import { isHardType, isLooseType } from '../abnormality';
import { countDaysBetween, type DayKey } from '../days';
import { listMovements, type DiaryDay } from '../diaryDay';
import { BRISTOL_TYPES, type BristolType } from '../entry';

export const STOOL_GROUPS = ['hard', 'normal', 'loose'] as const;

export type StoolGroup = (typeof STOOL_GROUPS)[number];
export type StoolGroupCounts = Record<StoolGroup, number>;

export const STOOL_GROUP_LABELS: Record<StoolGroup, string> = {
  hard: 'Hard',
  normal: 'Types 3–5',
  loose: 'Loose',
};

export interface StoolTypeCount {
  bristol: BristolType;
  movementCount: number;
}

export interface StoolTypePoint extends StoolTypeCount {
  /** The number of calendar days after the first day of the range. */
  dayIndex: number;
}

export function isNormalType(bristol: BristolType): boolean {
  return !isHardType(bristol) && !isLooseType(bristol);
}

export function getStoolGroup(bristol: BristolType): StoolGroup {
  if (isHardType(bristol)) {
    return 'hard';
  }
  return isLooseType(bristol) ? 'loose' : 'normal';
}

export function countStoolGroups(days: readonly DiaryDay[]): StoolGroupCounts {
  const counts = { hard: 0, normal: 0, loose: 0 };
  for (const { bristol } of listMovements(days)) {
    counts[getStoolGroup(bristol)] += 1;
  }
  return counts;
}

/** Returns the percentage of movements in `group`, or null if there is no movement. */
export function computeGroupPercent(counts: StoolGroupCounts, group: StoolGroup): number | null {
  return computePercent(counts[group], sumValues(Object.values(counts)));
}

/** Returns a count for each of the 7 types, in ascending type order. */
export function countStoolTypes(days: readonly DiaryDay[]): StoolTypeCount[] {
  const movements = listMovements(days);
  return BRISTOL_TYPES.map((bristol) => ({
    bristol,
    movementCount: movements.filter((movement) => movement.bristol === bristol).length,
  }));
}

/** Returns one point for each type that occurs on a day, so a day has at most 7 points. */
export function listStoolTypePoints(
  days: readonly DiaryDay[],
  firstDayKey: DayKey,
): StoolTypePoint[] {
  return days.flatMap((day) => {
    const dayIndex = countDaysBetween(firstDayKey, day.dayKey);
    return countStoolTypes([day])
      .filter((count) => count.movementCount > 0)
      .map((count) => ({ ...count, dayIndex }));
  });
}

/** Returns a function from `movementCount` to dot radius. The largest count gets `maxRadius`. */
export function createDotRadiusScale(
  points: readonly StoolTypePoint[],
  maxRadius: number,
): (movementCount: number) => number {
  const maxMovementCount = Math.max(...points.map((point) => point.movementCount));
  return (movementCount) => maxRadius * Math.cbrt(movementCount / maxMovementCount);
}
