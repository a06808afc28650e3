import type { DayKey } from '@/domain/days';
import type { Nudge } from '@/domain/insights/completeness';
import type { FoodSignal } from '@/domain/insights/foodSignal';
import {
  readFoodInsights,
  readFoodSignals,
  readNudge,
  type FoodInsights,
} from '@/usecases/insightReads';
import type { PeriodRequest } from '@/usecases/periodReads';

import { api, defineDiaryQuery } from './api';

/** These endpoints cache aggregates, not the entries from which they are computed. */
const insightsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getFoodInsights: build.query<FoodInsights, PeriodRequest>(defineDiaryQuery(readFoodInsights)),
    getFoodSignals: build.query<FoodSignal[], DayKey>(defineDiaryQuery(readFoodSignals)),
    getNudge: build.query<Nudge | null, DayKey>(defineDiaryQuery(readNudge)),
  }),
});

export const { useGetFoodInsightsQuery, useGetFoodSignalsQuery, useGetNudgeQuery } = insightsApi;
