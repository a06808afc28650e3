import type { DayKey, DayRange } from '@/domain/days';
import type { SearchCriteria } from '@/domain/history/search';
import {
  readCalendarMonth,
  readCalendarYear,
  readDayPage,
  readSearchPage,
  type CalendarMonth,
  type CalendarYear,
  type DayPage,
  type SearchPage,
} from '@/usecases/dayReads';

import { api, createQueryFn, defineDiaryQuery } from './api';

/** The first page fills about two screens. Later pages are larger, so scrolling reads less often. */
const FIRST_PAGE_DAY_COUNT = 10;
const PAGE_DAY_COUNT = 30;

const historyApi = api.injectEndpoints({
  endpoints: (build) => ({
    getHistory: build.infiniteQuery<DayPage, void, DayKey | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      queryFn: createQueryFn(({ pageParam }, { database }) =>
        database.runQuery((repos) =>
          readDayPage(repos, {
            beforeDayKey: pageParam,
            limit: pageParam === null ? FIRST_PAGE_DAY_COUNT : PAGE_DAY_COUNT,
          }),
        ),
      ),
      providesTags: ['Diary'],
    }),

    getCalendarMonth: build.query<CalendarMonth, DayRange>(defineDiaryQuery(readCalendarMonth)),

    getCalendarYear: build.query<CalendarYear, number>(defineDiaryQuery(readCalendarYear)),

    searchHistory: build.infiniteQuery<SearchPage, SearchCriteria, number>({
      infiniteQueryOptions: { initialPageParam: 0, getNextPageParam: (page) => page.nextOffset },
      queryFn: createQueryFn(({ queryArg, pageParam }, { database }) =>
        database.runQuery((repos) => readSearchPage(repos, queryArg, pageParam)),
      ),
      providesTags: ['Diary'],
    }),
  }),
});

export const {
  useGetHistoryInfiniteQuery,
  useGetCalendarMonthQuery,
  useGetCalendarYearQuery,
  useSearchHistoryInfiniteQuery,
} = historyApi;
