import type { DayKey } from '@/domain/days';
import type { FoodSignal } from '@/domain/insights/foodSignal';
import type { MarkerComparison } from '@/domain/insights/markerComparison';
import { readFoodInsights, readFoodSignals, type FoodInsights } from '@/usecases/insightReads';
import { readMarkerComparisonById, type MarkerRequest } from '@/usecases/markerReads';
import type { PeriodRequest } from '@/usecases/periodReads';
import { readTrends, type Trends } from '@/usecases/trendReads';

import { api, defineDiaryQuery } from './api';

/** These endpoints cache aggregates, not the entries from which they are computed. */
const insightsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getFoodInsights: build.query<FoodInsights, PeriodRequest>(defineDiaryQuery(readFoodInsights)),
    getFoodSignals: build.query<FoodSignal[], DayKey>(defineDiaryQuery(readFoodSignals)),
    getTrends: build.query<Trends, PeriodRequest>(defineDiaryQuery(readTrends)),
    getMarkerComparison: build.query<MarkerComparison | null, MarkerRequest>(
      defineDiaryQuery(readMarkerComparisonById),
    ),
  }),
});

export const {
  useGetFoodInsightsQuery,
  useGetFoodSignalsQuery,
  useGetTrendsQuery,
  useGetMarkerComparisonQuery,
} = insightsApi;
