import type { Repos } from '@/database/types';
import type { DayKey, DayRange } from '@/domain/days';
import type { DiaryDay } from '@/domain/diaryDay';
import type { SearchCriteria } from '@/domain/history/search';
import {
  readDayKeys,
  readDayPage,
  readDays,
  readSearchPage,
  type DayPage,
  type SearchPage,
} from '@/usecases/dayReads';

import { api, createQueryFn, defineDiaryQuery } from './api';

const DAYS_PER_PAGE = 20;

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
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      queryFn: createQueryFn(({ pageParam }, { database }) =>
        database.runQuery((repos) =>
          readDayPage(repos, { beforeDayKey: pageParam, limit: DAYS_PER_PAGE }),
        ),
      ),
      providesTags: ['Diary'],
    }),

    getCalendarMonth: build.query<CalendarMonth, DayRange>(defineDiaryQuery(readCalendarMonth)),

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
  useSearchHistoryInfiniteQuery,
} = historyApi;
