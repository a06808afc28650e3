import { isAbnormalDay } from '../abnormality';
import { getEpochDay } from '../days';
import { isLoggedDay, type DiaryDay } from '../diaryDay';
import type { DietCheckin } from '../diet';
import type { Entry } from '../entry';

export const FOOD_LAGS = ['sameDay', 'nextDay'] as const;

/** The delay from a check-in to the day whose entries are its outcome. */
export type FoodLag = (typeof FOOD_LAGS)[number];

export const LAG_DAY_COUNTS: Record<FoodLag, number> = { sameDay: 0, nextDay: 1 };

/** A check-in paired with the entries of its outcome day. */
export interface Observation {
  checkin: DietCheckin;
  entries: readonly Entry[];
  isAbnormal: boolean;
}

/** Returns one observation for each check-in whose outcome day is in `days` and is logged. */
export function listObservations(days: readonly DiaryDay[], lag: FoodLag): Observation[] {
  const entriesByEpochDay = new Map(
    days.filter(isLoggedDay).map((day) => [getEpochDay(day.dayKey), day.entries]),
  );
  return days.flatMap(({ dayKey, checkin }) => {
    const entries = entriesByEpochDay.get(getEpochDay(dayKey) + LAG_DAY_COUNTS[lag]);
    return checkin && entries ? [{ checkin, entries, isAbnormal: isAbnormalDay(entries) }] : [];
  });
}
