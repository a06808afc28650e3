import type { DayKey } from '@/domain/days';

import { api, createQueryFn } from '../api';
import { readDayPage, type DayPage } from '../diary/dayReads';

const DAYS_PER_PAGE = 20;

const historyApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHistory: build.infiniteQuery<DayPage, void, DayKey | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: (lastPage) => lastPage.nextCursor,
      },
      queryFn: createQueryFn(({ pageParam }, { database }) =>
        database.runQuery((repos) =>
          readDayPage(repos, { beforeDayKey: pageParam, limit: DAYS_PER_PAGE }),
        ),
      ),
      providesTags: ['Diary'],
    }),
  }),
});

export const { useGetHistoryInfiniteQuery } = historyApi;
