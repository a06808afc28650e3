import { countDaysBetween, type DayKey } from '@/domain/days';
import type { DiaryDay } from '@/domain/diaryDay';
import { hasDayWarningSign } from '@/domain/warningSigns';

import { getTrialStatus, type FoodTrial } from './foodTrial';
import {
  computeAdherence,
  computeTrialResult,
  type Adherence,
  type TrialResult,
} from './trialResult';

/** A trial that has not ended. It holds no symptom figures, which could bias the remaining days. */
export interface OpenTrialOverview {
  status: 'scheduled' | 'running' | 'waiting';
  trial: FoodTrial;
  todayKey: DayKey;
  /** Over the planned days before today. */
  adherence: Adherence;
  /** The latest day of the trial with a warning sign, while the trial is running. */
  warningDayKey: DayKey | null;
}

export interface EndedTrialOverview {
  status: 'ended';
  trial: FoodTrial;
  result: TrialResult;
}

export type TrialOverview = OpenTrialOverview | EndedTrialOverview;

/** `days` are the diary days of the planned range and the day after it, newest first. */
export function computeTrialOverview(
  trial: FoodTrial,
  days: readonly DiaryDay[],
  todayKey: DayKey,
): TrialOverview {
  const status = getTrialStatus(trial, todayKey);
  if (status === 'finished' || status === 'stopped') {
    return { status: 'ended', trial, result: computeTrialResult(trial, days) };
  }
  const elapsedDayCount = Math.max(countDaysBetween(trial.startDayKey, todayKey), 0);
  const warningDay = status === 'running' ? days.find(hasDayWarningSign) : undefined;
  return {
    status,
    trial,
    todayKey,
    adherence: computeAdherence(trial, days, elapsedDayCount),
    warningDayKey: warningDay?.dayKey ?? null,
  };
}

/** Returns the number of today within the plan, from 1. It is outside the plan unless the trial is running. */
export function getDayNumber({ trial, todayKey }: OpenTrialOverview): number {
  return countDaysBetween(trial.startDayKey, todayKey) + 1;
}
