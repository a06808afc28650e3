import type { Repos } from '@/database/types';
import { shiftDayKey, type DayKey, type DayRange } from '@/domain/days';
import type { DiaryChange } from '@/domain/diary';
import type { DiaryDay } from '@/domain/diaryDay';
import { getDayKey } from '@/domain/timestamps';
import {
  findCurrentTrial,
  findOpenTrial,
  getPlannedRange,
  getTrialRange,
  hasTrialEnded,
  sortTrials,
  type FoodTrial,
} from '@/domain/trial/foodTrial';
import { computeTrialOverview, type TrialOverview } from '@/domain/trial/trialOverview';
import { computeTrialResult, type TrialResult } from '@/domain/trial/trialResult';

import { readDays } from './dayReads';
import { writeRecords } from './diaryRecords';

interface EndedTrial {
  trial: FoodTrial;
  result: TrialResult;
}

/** Reads the planned days and the day after them. */
function readTrialDays(repos: Repos, trial: FoodTrial): Promise<DiaryDay[]> {
  const { firstDayKey, lastDayKey } = getPlannedRange(trial);
  return readDays(repos, { firstDayKey, lastDayKey: shiftDayKey(lastDayKey, 1) });
}

async function readOverview(repos: Repos, trial: FoodTrial, todayKey: DayKey) {
  return computeTrialOverview(trial, await readTrialDays(repos, trial), todayKey);
}

/** Returns null if no trial has `id`. */
export async function readTrialOverview(
  repos: Repos,
  { id, todayKey }: { id: string; todayKey: DayKey },
): Promise<TrialOverview | null> {
  const [trial] = await repos.foodTrials.listByKeys([id]);
  return trial ? readOverview(repos, trial, todayKey) : null;
}

/** Returns every trial, the latest start first. */
export async function readTrialOverviews(repos: Repos, todayKey: DayKey): Promise<TrialOverview[]> {
  const trials = sortTrials(await repos.foodTrials.listAll());
  return Promise.all(trials.map((trial) => readOverview(repos, trial, todayKey)));
}

/** Returns the trial that Home shows, or null. */
export async function readCurrentTrial(
  repos: Repos,
  todayKey: DayKey,
): Promise<TrialOverview | null> {
  const trial = findCurrentTrial(await repos.foodTrials.listAll(), todayKey);
  return trial && readOverview(repos, trial, todayKey);
}

/** Writes nothing and returns null if another trial has not ended. */
export async function startTrial(repos: Repos, trial: FoodTrial): Promise<DiaryChange | null> {
  const openTrial = findOpenTrial(await repos.foodTrials.listAll(), getDayKey(trial.updatedAt));
  return openTrial ? null : writeRecords(repos, { saved: { foodTrials: [trial] } });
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
