import type { Repos } from '@/database/types';
import { createTrailingRange, DAYS_PER_WEEK, type DayKey } from '@/domain/days';
import { getDay, type DiaryDay } from '@/domain/diaryDay';
import type { Entry } from '@/domain/entry';

import { api, defineDiaryQuery } from '../api';
import type { AppThunk } from '../createAppStore';
import { isDiaryEmpty, readDays } from './dayReads';

interface WeekOverview {
  days: DiaryDay[];
  isDiaryEmpty: boolean;
}

async function readWeekOverview(repos: Repos, todayKey: DayKey): Promise<WeekOverview> {
  const days = await readDays(repos, createTrailingRange(todayKey, DAYS_PER_WEEK));
  return { days, isDiaryEmpty: days.length === 0 && (await isDiaryEmpty(repos)) };
}

const weekOverviewApi = api.injectEndpoints({
  endpoints: (build) => ({
    getWeekOverview: build.query<WeekOverview, DayKey>(defineDiaryQuery(readWeekOverview)),
  }),
});

export const { useGetWeekOverviewQuery } = weekOverviewApi;

/**
 * Applies a committed one-tap log to the cached overview that ends on the entry's day, so that Home
 * shows it without waiting for the refetch.
 */
export function cacheLoggedEntry(entry: Entry, replacedEntry: Entry | null): AppThunk {
  return (dispatch, getState) => {
    const { data } = weekOverviewApi.endpoints.getWeekOverview.select(entry.dayKey)(getState());
    if (!data) {
      return;
    }
    const day = getDay(data.days, entry.dayKey);
    const earlierEntries = day.entries.filter(
      ({ id }) => id !== entry.id && id !== replacedEntry?.id,
    );
    const earlierDays = data.days.filter(({ dayKey }) => dayKey !== entry.dayKey);
    const value = {
      days: [{ ...day, entries: [entry, ...earlierEntries] }, ...earlierDays],
      isDiaryEmpty: false,
    };
    dispatch(
      weekOverviewApi.util.upsertQueryEntries([
        { endpointName: 'getWeekOverview', arg: entry.dayKey, value },
      ]),
    );
  };
}
