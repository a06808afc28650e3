import { shiftDayKey } from '@/domain/days';
import { groupByDay } from '@/domain/diaryDay';
import type { FoodTagId } from '@/domain/diet';
import type { BristolType } from '@/domain/entry';

import { buildCheckin, buildMovement, buildNoPoopEntry } from './factories';

/** `{}` is an unlogged day without a check-in. */
interface DaySpec {
  types?: (BristolType | 'noPoop')[];
  tags?: FoodTagId[];
}

export const LAST_DAY_KEY = '2027-01-09';

export function repeatDays(repeatCount: number, ...daySpecs: DaySpec[]): DaySpec[] {
  return Array(repeatCount).fill(daySpecs).flat();
}

/** Returns the rows of consecutive days, oldest first, that end on `LAST_DAY_KEY`. */
export function buildDiary(daySpecs: DaySpec[]) {
  const days = daySpecs.map((daySpec, index) => ({
    ...daySpec,
    dayKey: shiftDayKey(LAST_DAY_KEY, index + 1 - daySpecs.length),
  }));
  return {
    entries: days.flatMap(({ dayKey, types = [] }) =>
      types.map((bristol) =>
        bristol === 'noPoop' ? buildNoPoopEntry(dayKey) : buildMovement(dayKey, { bristol }),
      ),
    ),
    checkins: days.flatMap(({ dayKey, tags }) => (tags ? [buildCheckin(dayKey, tags)] : [])),
  };
}

export function buildDiaryDays(daySpecs: DaySpec[]) {
  return groupByDay(buildDiary(daySpecs));
}
