import { isMovement } from '@/domain/entry';

import { computeDayPoints } from './symptomPoints';
import { isAbnormalDay, isAbnormalMovement, isHardType, isLooseType } from '../abnormality';
import { getEpochDay } from '../days';
import { isLoggedDay, type DiaryDay } from '../diaryDay';
import type { DietCheckin } from '../diet';

export const FOOD_LAGS = ['sameDay', 'nextDay'] as const;

/** The delay from a check-in to the day whose entries are its outcome. */
export type FoodLag = (typeof FOOD_LAGS)[number];

export const LAG_DAY_COUNTS: Record<FoodLag, number> = { sameDay: 0, nextDay: 1 };

/** What the comparisons read from a logged day. */
interface Outcome {
  isAbnormal: boolean;
  isHardOrNone: boolean;
  isLoose: boolean;
  abnormalMovementCount: number;
  points: number;
}

/** A check-in paired with its outcome day. */
export interface Observation extends Outcome {
  checkin: DietCheckin;
}

function summarizeOutcome(day: DiaryDay): Outcome {
  const movements = day.entries.filter(isMovement);
  return {
    isAbnormal: isAbnormalDay(day.entries),
    isHardOrNone: movements.length === 0 || movements.some(({ bristol }) => isHardType(bristol)),
    isLoose: movements.some(({ bristol }) => isLooseType(bristol)),
    abnormalMovementCount: movements.filter(isAbnormalMovement).length,
    points: computeDayPoints(day),
  };
}

/** Returns one observation for each check-in whose outcome day is in `days` and is logged. */
export function listObservations(days: readonly DiaryDay[], lag: FoodLag): Observation[] {
  const loggedDays = new Map(days.filter(isLoggedDay).map((day) => [getEpochDay(day.dayKey), day]));
  return days.flatMap(({ dayKey, checkin }) => {
    const outcomeDay = loggedDays.get(getEpochDay(dayKey) + LAG_DAY_COUNTS[lag]);
    return checkin && outcomeDay ? [{ checkin, ...summarizeOutcome(outcomeDay) }] : [];
  });
}
