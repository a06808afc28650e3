import type { DayKey, DayRange } from '@/domain/days';
import type { DiaryDay } from '@/domain/diaryDay';
import type { SearchCriteria } from '@/domain/history/search';

import { api, createQueryFn } from '../api';
import { searchEntries } from './searchEntries';
import { readDayKeys, readDayPage, readDays, type DayPage } from '../diary/dayReads';

const DAYS_PER_PAGE = 20;

const PAGINATION_OPTIONS = {
  initialPageParam: null,
  getNextPageParam: (lastPage: DayPage) => lastPage.nextCursor,
};

interface CalendarMonth {
  days: DiaryDay[];
  /** The newest day of the whole diary, which can be later than today. */
  newestDayKey: DayKey | null;
}

const historyApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHistory: build.infiniteQuery<DayPage, void, DayKey | null>({
      infiniteQueryOptions: PAGINATION_OPTIONS,
      queryFn: createQueryFn(({ pageParam }, { database }) =>
        database.runQuery((repos) =>
          readDayPage(repos, { beforeDayKey: pageParam, limit: DAYS_PER_PAGE }),
        ),
      ),
      providesTags: ['Diary'],
    }),

    getCalendarMonth: build.query<CalendarMonth, DayRange>({
      queryFn: createQueryFn((month, { database }) =>
        database.runQuery(async (repos) => {
          const [newestDayKey = null] = await readDayKeys(repos, { beforeDayKey: null, limit: 1 });
          return { days: await readDays(repos, month), newestDayKey };
        }),
      ),
      providesTags: ['Diary'],
    }),

    searchHistory: build.infiniteQuery<DayPage, SearchCriteria, DayKey | null>({
      infiniteQueryOptions: PAGINATION_OPTIONS,
      queryFn: ({ queryArg, pageParam }, queryApi) =>
        createQueryFn((criteria: SearchCriteria, { database }) =>
          searchEntries(database, { criteria, beforeDayKey: pageParam, signal: queryApi.signal }),
        )(queryArg, queryApi),
      providesTags: ['Diary'],
      // Removing the cache entry aborts `signal`, which stops the scan of a superseded search.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {
  useGetHistoryInfiniteQuery,
  useGetCalendarMonthQuery,
  useSearchHistoryInfiniteQuery,
} = historyApi;
