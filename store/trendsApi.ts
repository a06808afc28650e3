import { readTrends, type Trends, type TrendsRequest } from '@/usecases/trendReads';

import { api, defineDiaryQuery } from './api';

const trendsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTrends: build.query<Trends, TrendsRequest>(defineDiaryQuery(readTrends)),
  }),
});

export const { useGetTrendsQuery } = trendsApi;
