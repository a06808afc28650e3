import type { Repos } from '@/database/types';
import { shiftDayKey, type DayKey, type DayRange } from '@/domain/days';
import type { DiaryDay } from '@/domain/diaryDay';
import {
  getPlannedRange,
  getTrialRange,
  hasTrialEnded,
  sortTrials,
  type FoodTrial,
} from '@/domain/trial/foodTrial';
import { computeTrialResult, type TrialResult } from '@/domain/trial/trialResult';

import { readDays } from './dayReads';

export interface EndedTrial {
  trial: FoodTrial;
  result: TrialResult;
}

/** Reads the planned days and the day after them. */
function readTrialDays(repos: Repos, trial: FoodTrial): Promise<DiaryDay[]> {
  const { firstDayKey, lastDayKey } = getPlannedRange(trial);
  return readDays(repos, { firstDayKey, lastDayKey: shiftDayKey(lastDayKey, 1) });
}

/** Returns the finished and stopped trials that overlap `range`, the latest start first. */
export async function readEndedTrials(
  repos: Repos,
  range: DayRange,
  todayKey: DayKey,
): Promise<EndedTrial[]> {
  const trials = sortTrials(await repos.foodTrials.listAll()).filter((trial) => {
    const trialRange = getTrialRange(trial);
    return (
      hasTrialEnded(trial, todayKey) &&
      trialRange !== null &&
      trialRange.firstDayKey <= range.lastDayKey &&
      trialRange.lastDayKey >= range.firstDayKey
    );
  });
  return Promise.all(
    trials.map(async (trial) => ({
      trial,
      result: computeTrialResult(trial, await readTrialDays(repos, trial)),
    })),
  );
}
