import type { Repos } from '@/database/types';
import { createTrailingRange, type DayKey } from '@/domain/days';
import { computeCompleteness } from '@/domain/insights/completeness';
import { findFoodSignals, SIGNAL_DAY_COUNT } from '@/domain/insights/foodSignal';
import { buildFoodTable } from '@/domain/insights/foodTable';
import { listObservations } from '@/domain/insights/observations';
import { summarizeLoggedDays } from '@/domain/insights/rates';

import { readDays, readSymptomDays } from './dayReads';
import type { PeriodRequest } from './periodReads';

export type FoodInsights = Awaited<ReturnType<typeof readFoodInsights>>;

export async function readFoodInsights(repos: Repos, { todayKey, dayCount }: PeriodRequest) {
  const days = await readDays(repos, createTrailingRange(todayKey, dayCount));
  const sameDay = listObservations(days, 'sameDay');
  const nextDay = listObservations(days, 'nextDay');
  return {
    dayCount,
    hasCheckin: days.some((day) => day.checkin !== null),
    loggedDays: summarizeLoggedDays(days),
    completeness: computeCompleteness(days),
    tables: { sameDay: buildFoodTable(sameDay), nextDay: buildFoodTable(nextDay) },
    observations: { sameDay, nextDay },
  };
}

export async function readFoodSignals(repos: Repos, todayKey: DayKey) {
  const days = await readSymptomDays(repos, createTrailingRange(todayKey, SIGNAL_DAY_COUNT));
  return findFoodSignals(days, todayKey);
}
