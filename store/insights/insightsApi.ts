import type { Repos } from '@/database/types';
import type { DayKey } from '@/domain/days';
import type { Nudge } from '@/domain/insights/completeness';
import type { FoodSignal } from '@/domain/insights/foodSignal';

import { api, createQueryFn } from '../api';
import {
  readFoodInsights,
  readFoodSignals,
  readNudge,
  readTrends,
  type FoodInsights,
  type InsightPeriod,
  type Trends,
} from './insightReads';

function defineDiaryQuery<Result, Argument>(
  readResult: (repos: Repos, argument: Argument) => Promise<Result>,
) {
  return {
    queryFn: createQueryFn((argument: Argument, { database }) =>
      database.runQuery((repos) => readResult(repos, argument)),
    ),
    providesTags: ['Diary'] as const,
  };
}

/** These endpoints cache aggregates, not the entries from which they are computed. */
const insightsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getFoodInsights: build.query<FoodInsights, InsightPeriod>(defineDiaryQuery(readFoodInsights)),
    getFoodSignals: build.query<FoodSignal[], DayKey>(defineDiaryQuery(readFoodSignals)),
    getTrends: build.query<Trends, InsightPeriod>(defineDiaryQuery(readTrends)),
    getNudge: build.query<Nudge | null, DayKey>(defineDiaryQuery(readNudge)),
  }),
});

export const {
  useGetFoodInsightsQuery,
  useGetFoodSignalsQuery,
  useGetTrendsQuery,
  useGetNudgeQuery,
} = insightsApi;
