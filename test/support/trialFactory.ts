import { listCalendarDayKeys, shiftDayKey } from '@/domain/days';
import { getPlannedRange, isFoodDay, type FoodTrial } from '@/domain/trial/foodTrial';

import { buildCheckin, buildMovement } from './factories';

interface TrialDay {
  dayIndex: number;
  hasFood: boolean;
  hadFoodYesterday: boolean;
}

/**
 * Returns the rows of a trial that is ticked as planned, and of the day after it. `getTypes` returns
 * the stool types of a day; an empty list leaves the day unlogged.
 */
export function buildTrialDiary(trial: FoodTrial, getTypes: (day: TrialDay) => number[]) {
  const dayKeys = listCalendarDayKeys(getPlannedRange(trial));
  const plan = dayKeys.map((dayKey) => isFoodDay(trial, dayKey));
  return {
    entries: [...dayKeys, shiftDayKey(dayKeys.at(-1), 1)].flatMap((dayKey, dayIndex) =>
      getTypes({
        dayIndex,
        hasFood: plan[dayIndex] ?? false,
        hadFoodYesterday: plan[dayIndex - 1] ?? false,
      }).map((bristol) => buildMovement(dayKey, { bristol })),
    ),
    checkins: dayKeys.map((dayKey, index) =>
      buildCheckin(dayKey, plan[index] ? [trial.tagId] : []),
    ),
  };
}
