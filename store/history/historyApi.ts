import type { Repos } from '@/database/types';
import type { DayKey, DayRange } from '@/domain/days';
import type { DiaryDay } from '@/domain/diaryDay';
import type { SearchCriteria } from '@/domain/history/search';

import { api, createQueryFn, defineDiaryQuery } from '../api';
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

async function readCalendarMonth(repos: Repos, month: DayRange): Promise<CalendarMonth> {
  const [newestDayKey = null] = await readDayKeys(repos, { beforeDayKey: null, limit: 1 });
  return { days: await readDays(repos, month), newestDayKey };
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

    getCalendarMonth: build.query<CalendarMonth, DayRange>(defineDiaryQuery(readCalendarMonth)),

    searchHistory: build.infiniteQuery<DayPage, SearchCriteria, DayKey | null>({
      infiniteQueryOptions: PAGINATION_OPTIONS,
      queryFn: createQueryFn(({ queryArg, pageParam }, { database }, signal) =>
        searchEntries(database, { criteria: queryArg, beforeDayKey: pageParam, signal }),
      ),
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
