import { countDaysBetween, isInRange, shiftDayKey } from '@/domain/days';
import { isLoggedDay, type DiaryDay } from '@/domain/diaryDay';
import type { FoodMeans } from '@/domain/insights/foodComparison';
import { LAG_DAY_COUNTS, type FoodLag } from '@/domain/insights/observations';
import { computeMean, sumValues } from '@/domain/insights/rates';
import { computeDayPoints, convertToScore } from '@/domain/insights/symptomPoints';

import { isFoodDay, TRIAL_ROUND_COUNT, type FoodTrial } from './foodTrial';

const MAX_P_VALUE = 0.05;
export const MIN_ON_PLAN_PERCENT = 70;
/** Sums that are equal in exact arithmetic can differ by rounding. */
const TOLERANCE = 1e-9;

export type TrialVerdict = 'worse' | 'tooFewDays' | 'noClearDifference' | 'stopped';

export interface Adherence {
  dayCount: number;
  /** The days that are logged and have a check-in that matches the plan. */
  onPlanDayCount: number;
}

export interface TrialResult {
  verdict: TrialVerdict;
  /** Null if the trial was stopped. */
  pValue: number | null;
  /** The lag with the larger sum of differences. `meanPoints` and `rounds` belong to it. */
  lag: FoodLag;
  meanPoints: FoodMeans;
  /** The finished rounds, in order. */
  rounds: FoodMeans[];
  /** Over the days of the finished rounds. */
  adherence: Adherence;
}

/** The symptom points of each logged outcome day of a round. */
interface RoundPoints {
  withFood: number[];
  withoutFood: number[];
}

/**
 * Returns the share of sign patterns whose statistic is at least the observed one. The statistic is
 * the largest sum among `differenceLists`, and each pattern applies to all of the lists together.
 */
export function computeSignFlipPValue(differenceLists: readonly (readonly number[])[]): number {
  const patternCount = 2 ** (differenceLists[0]?.length ?? 0);
  const statistics = Array.from({ length: patternCount }, (_, signBits) => {
    const applySign = (value: number, index: number) => (signBits & (1 << index) ? -value : value);
    return Math.max(...differenceLists.map((differences) => sumValues(differences.map(applySign))));
  });
  const observed = Math.max(...differenceLists.map(sumValues));
  return statistics.filter((statistic) => statistic >= observed - TOLERANCE).length / patternCount;
}

/** Counts over the first `dayCount` days of the plan. */
export function computeAdherence(
  trial: FoodTrial,
  days: readonly DiaryDay[],
  dayCount: number,
): Adherence {
  const range = {
    firstDayKey: trial.startDayKey,
    lastDayKey: shiftDayKey(trial.startDayKey, dayCount - 1),
  };
  const onPlanDays = days.filter(
    (day) =>
      isInRange(day.dayKey, range) &&
      isLoggedDay(day) &&
      day.checkin?.tags.includes(trial.tagId) === isFoodDay(trial, day.dayKey),
  );
  return { dayCount, onPlanDayCount: onPlanDays.length };
}

function countFinishedRounds({ startDayKey, stoppedOn, blockDayCount }: FoodTrial): number {
  if (stoppedOn === null) {
    return TRIAL_ROUND_COUNT;
  }
  const roundCount = Math.floor(countDaysBetween(startDayKey, stoppedOn) / (2 * blockDayCount));
  return Math.min(Math.max(roundCount, 0), TRIAL_ROUND_COUNT);
}

/** Days count as planned, whatever was ticked, because only the plan is random. */
function listRoundPoints(trial: FoodTrial, days: readonly DiaryDay[], lag: FoodLag): RoundPoints[] {
  const rounds = Array.from({ length: countFinishedRounds(trial) }, (): RoundPoints => ({
    withFood: [],
    withoutFood: [],
  }));
  for (const day of days.filter(isLoggedDay)) {
    const plannedDayKey = shiftDayKey(day.dayKey, -LAG_DAY_COUNTS[lag]);
    const dayIndex = countDaysBetween(trial.startDayKey, plannedDayKey);
    const round = rounds[Math.floor(dayIndex / (2 * trial.blockDayCount))];
    round?.[isFoodDay(trial, plannedDayKey) ? 'withFood' : 'withoutFood'].push(
      computeDayPoints(day),
    );
  }
  return rounds;
}

function computeScoreDifference({ withFood, withoutFood }: RoundPoints): number {
  const scoreWith = computeMean(withFood.map(convertToScore));
  const scoreWithout = computeMean(withoutFood.map(convertToScore));
  return scoreWith === null || scoreWithout === null ? 0 : scoreWith - scoreWithout;
}

function summarizeRounds(rounds: readonly RoundPoints[]): FoodMeans {
  return {
    withFood: computeMean(rounds.flatMap((round) => round.withFood)),
    withoutFood: computeMean(rounds.flatMap((round) => round.withoutFood)),
  };
}

function getVerdict(pValue: number | null, { dayCount, onPlanDayCount }: Adherence): TrialVerdict {
  if (pValue === null) {
    return 'stopped';
  }
  if (pValue <= MAX_P_VALUE) {
    return 'worse';
  }
  return 100 * onPlanDayCount < MIN_ON_PLAN_PERCENT * dayCount ? 'tooFewDays' : 'noClearDifference';
}

/** `trial` must have ended. `days` include its planned range and the day after it. */
export function computeTrialResult(trial: FoodTrial, days: readonly DiaryDay[]): TrialResult {
  const roundsByLag = {
    sameDay: listRoundPoints(trial, days, 'sameDay'),
    nextDay: listRoundPoints(trial, days, 'nextDay'),
  };
  const sameDayDifferences = roundsByLag.sameDay.map(computeScoreDifference);
  const nextDayDifferences = roundsByLag.nextDay.map(computeScoreDifference);
  const isNextDayLarger = sumValues(nextDayDifferences) > sumValues(sameDayDifferences) + TOLERANCE;
  const lag = isNextDayLarger ? 'nextDay' : 'sameDay';
  const rounds = roundsByLag[lag];
  const pValue =
    trial.stoppedOn === null
      ? computeSignFlipPValue([sameDayDifferences, nextDayDifferences])
      : null;
  const adherence = computeAdherence(trial, days, rounds.length * 2 * trial.blockDayCount);

  return {
    verdict: getVerdict(pValue, adherence),
    pValue,
    lag,
    meanPoints: summarizeRounds(rounds),
    rounds: rounds.map((round) => summarizeRounds([round])),
    adherence,
  };
}
