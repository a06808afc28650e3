import { countDaysBetween, type DayKey } from '@/domain/days';
import type { FoodTagId } from '@/domain/diet';
import type { FoodMeans } from '@/domain/insights/foodComparison';
import { FOOD_NOUNS } from '@/domain/insights/foodLabels';
import { formatCount } from '@/domain/text';

import { countTrialDays, getTrialRange, isFoodDay, type FoodTrial } from './foodTrial';
import { getDayNumber, type OpenTrialOverview } from './trialOverview';
import type { Adherence, TrialVerdict } from './trialResult';

/** Accompanies every result. */
export const TRIAL_CAUTION =
  'You knew the plan, and knowing it can color how a day feels. Talk to a doctor or dietitian before you cut a food out.';

/** Returns a title such as "Dairy test" or "Fried food test". */
export function formatTrialTitle(tagId: FoodTagId): string {
  const noun = FOOD_NOUNS[tagId];
  return `${noun.charAt(0).toUpperCase()}${noun.slice(1)} test`;
}

/** Returns a phrase such as "Dec 30 to Feb 9". A stopped trial ends on the day it was stopped. */
export function formatTrialRange(trial: FoodTrial, formatDay: (dayKey: DayKey) => string): string {
  const range = getTrialRange(trial);
  if (range === null) {
    return `Planned for ${formatDay(trial.startDayKey)}`;
  }
  return range.firstDayKey === range.lastDayKey
    ? formatDay(range.firstDayKey)
    : `${formatDay(range.firstDayKey)} to ${formatDay(range.lastDayKey)}`;
}

export function formatVerdict(verdict: TrialVerdict, tagId: FoodTagId): string {
  switch (verdict) {
    case 'worse':
      return `Your days were worse with ${FOOD_NOUNS[tagId]}`;
    case 'tooFewDays':
      return 'Too few days to tell';
    case 'noClearDifference':
      return 'No clear difference. That doesn’t rule it out.';
    case 'stopped':
      return 'Stopped early';
  }
}

export function formatAdherence({ onPlanDayCount, dayCount }: Adherence): string {
  return `On plan for ${onPlanDayCount} of ${formatCount(dayCount, 'day')}`;
}

/** Returns "Worse in 6 of 7 rounds", over the rounds that have a logged day on both sides. */
export function formatRoundSummary(rounds: readonly FoodMeans[]): string {
  const differences = rounds.flatMap(({ withFood, withoutFood }) =>
    withFood === null || withoutFood === null ? [] : [withFood - withoutFood],
  );
  const worseCount = differences.filter((difference) => difference > 0).length;
  return differences.length === 0
    ? 'No round to compare'
    : `Worse in ${worseCount} of ${formatCount(differences.length, 'round')}`;
}

/** Returns "Have dairy" or "No dairy". */
export function formatInstruction(trial: FoodTrial, dayKey: DayKey): string {
  return `${isFoodDay(trial, dayKey) ? 'Have' : 'No'} ${FOOD_NOUNS[trial.tagId]}`;
}

/** Returns one line such as "Day 11 of 42 · Have dairy today". */
export function formatProgress(
  overview: OpenTrialOverview,
  formatDay: (dayKey: DayKey) => string,
): string {
  const { status, trial, todayKey } = overview;
  switch (status) {
    case 'scheduled':
      return countDaysBetween(todayKey, trial.startDayKey) === 1
        ? 'Starts tomorrow'
        : `Starts on ${formatDay(trial.startDayKey)}`;
    case 'running':
      return `Day ${getDayNumber(overview)} of ${countTrialDays(trial)} · ${formatInstruction(trial, todayKey)} today`;
    case 'waiting':
      return 'One more day to log';
  }
}
