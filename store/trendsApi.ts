import type { MarkerComparison } from '@/domain/insights/markerComparison';
import { readMarkerComparisonById, type MarkerRequest } from '@/usecases/markerReads';
import type { PeriodRequest } from '@/usecases/periodReads';
import { readTrends, type Trends } from '@/usecases/trendReads';

import { api, defineDiaryQuery } from './api';

const trendsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTrends: build.query<Trends, PeriodRequest>(defineDiaryQuery(readTrends)),
    getMarkerComparison: build.query<MarkerComparison | null, MarkerRequest>(
      defineDiaryQuery(readMarkerComparisonById),
    ),
  }),
});

export const { useGetTrendsQuery, useGetMarkerComparisonQuery } = trendsApi;
