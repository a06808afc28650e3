import { countDaysBetween, shiftDayKey, type DayKey, type DayRange } from '@/domain/days';
import { FOOD_TAG_IDS, type FoodTagId } from '@/domain/diet';
import { compareTimestamps, type Timestamp } from '@/domain/timestamps';

export const TRIAL_ROUND_COUNT = 7;
export const BLOCK_DAY_COUNTS = [3, 2] as const;
export const MAX_PORTION_LENGTH = 60;

/** The app never asks anyone to drink alcohol. */
export const TRIAL_TAG_IDS: readonly FoodTagId[] = FOOD_TAG_IDS.filter(
  (tagId) => tagId !== 'alcohol',
);

/** The day after the last block is still an outcome day, so the result follows one day later. */
const RESULT_DELAY_DAY_COUNT = 2;
const NEW_RESULT_DAY_COUNT = 3;

export type BlockDayCount = (typeof BLOCK_DAY_COUNTS)[number];

/** A food test. Each round has one block of days with the food and one without. */
export interface FoodTrial {
  id: string;
  tagId: FoodTagId;
  /** The user's usual portion, or empty text. */
  portion: string;
  startDayKey: DayKey;
  blockDayCount: BlockDayCount;
  /** For each round, whether its first block is the one with the food. */
  startsWithFood: boolean[];
  /** The day on which the trial was stopped early, or null. */
  stoppedOn: DayKey | null;
  updatedAt: Timestamp;
}

/** `waiting` is the day between the last block and the result. */
type TrialStatus = 'scheduled' | 'running' | 'waiting' | 'finished' | 'stopped';

export function countTrialDays({ blockDayCount }: Pick<FoodTrial, 'blockDayCount'>): number {
  return TRIAL_ROUND_COUNT * 2 * blockDayCount;
}

type TrialSchedule = Pick<FoodTrial, 'startDayKey' | 'blockDayCount'>;

export function getPlannedRange(trial: TrialSchedule): DayRange {
  const { startDayKey } = trial;
  return {
    firstDayKey: startDayKey,
    lastDayKey: shiftDayKey(startDayKey, countTrialDays(trial) - 1),
  };
}

/** Returns the planned range up to `stoppedOn`, or null if the trial was stopped before its start. */
export function getTrialRange(trial: FoodTrial): DayRange | null {
  const range = getPlannedRange(trial);
  if (trial.stoppedOn === null || trial.stoppedOn > range.lastDayKey) {
    return range;
  }
  return trial.stoppedOn < range.firstDayKey ? null : { ...range, lastDayKey: trial.stoppedOn };
}

export function getResultDayKey(trial: TrialSchedule): DayKey {
  return shiftDayKey(getPlannedRange(trial).lastDayKey, RESULT_DELAY_DAY_COUNT);
}

export function getTrialStatus(trial: FoodTrial, todayKey: DayKey): TrialStatus {
  if (trial.stoppedOn !== null) {
    return 'stopped';
  }
  if (todayKey < trial.startDayKey) {
    return 'scheduled';
  }
  if (todayKey <= getPlannedRange(trial).lastDayKey) {
    return 'running';
  }
  return todayKey < getResultDayKey(trial) ? 'waiting' : 'finished';
}

/** A trial shows no figures, and blocks the start of another, until it has ended. */
export function hasTrialEnded(trial: FoodTrial, todayKey: DayKey): boolean {
  const status = getTrialStatus(trial, todayKey);
  return status === 'finished' || status === 'stopped';
}

/** Returns whether the plan has the food on `dayKey`, which must be in the planned range. */
export function isFoodDay(trial: FoodTrial, dayKey: DayKey): boolean {
  const blockIndex = Math.floor(countDaysBetween(trial.startDayKey, dayKey) / trial.blockDayCount);
  const isFirstBlock = blockIndex % 2 === 0;
  return isFirstBlock === trial.startsWithFood[Math.floor(blockIndex / 2)];
}

/** Returns the latest start first. */
export function sortTrials(trials: readonly FoodTrial[]): FoodTrial[] {
  return [...trials].sort(
    (left, right) =>
      countDaysBetween(left.startDayKey, right.startDayKey) ||
      compareTimestamps(right.updatedAt, left.updatedAt),
  );
}

export function findOpenTrial(trials: readonly FoodTrial[], todayKey: DayKey): FoodTrial | null {
  return sortTrials(trials).find((trial) => !hasTrialEnded(trial, todayKey)) ?? null;
}

/** Returns the open trial, or else one whose result is under `NEW_RESULT_DAY_COUNT` days old. */
export function findCurrentTrial(trials: readonly FoodTrial[], todayKey: DayKey): FoodTrial | null {
  const hasNewResult = (trial: FoodTrial) =>
    getTrialStatus(trial, todayKey) === 'finished' &&
    countDaysBetween(getResultDayKey(trial), todayKey) < NEW_RESULT_DAY_COUNT;
  return findOpenTrial(trials, todayKey) ?? trials.find(hasNewResult) ?? null;
}
