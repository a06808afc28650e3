import type { DayKey } from '@/domain/days';
import type { FoodSignal } from '@/domain/insights/foodSignal';
import { readFoodInsights, readFoodSignals, type FoodInsights } from '@/usecases/insightReads';
import type { PeriodRequest } from '@/usecases/periodReads';

import { api, defineDiaryQuery } from './api';

/** These endpoints cache aggregates, not the entries from which they are computed. */
const insightsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getFoodInsights: build.query<FoodInsights, PeriodRequest>(defineDiaryQuery(readFoodInsights)),
    getFoodSignals: build.query<FoodSignal[], DayKey>(defineDiaryQuery(readFoodSignals)),
  }),
});

export const { useGetFoodInsightsQuery, useGetFoodSignalsQuery } = insightsApi;
