import type { MarkerComparison } from '@/domain/insights/markerComparison';
import { findMarkerComparison, type MarkerRequest } from '@/usecases/markerReads';
import { readTrends, type Trends, type TrendsRequest } from '@/usecases/trendReads';

import { api, defineDiaryQuery } from './api';

const trendsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTrends: build.query<Trends, TrendsRequest>(defineDiaryQuery(readTrends)),
    getMarkerComparison: build.query<MarkerComparison | null, MarkerRequest>(
      defineDiaryQuery(findMarkerComparison),
    ),
  }),
});

export const { useGetTrendsQuery, useGetMarkerComparisonQuery } = trendsApi;
