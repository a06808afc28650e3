import { computePercent, sumValues } from './rates';
import { isHardType, isLooseType } from '../abnormality';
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
