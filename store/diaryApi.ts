import type { DayKey, DayRange } from '@/domain/days';
import type { DiaryChange } from '@/domain/diary';
import type { DiaryDay } from '@/domain/diaryDay';
import type { DietCheckin } from '@/domain/diet';
import type { Entry, MovementEntry } from '@/domain/entry';
import type { Medicine } from '@/domain/medicine';
import type { Timestamp } from '@/domain/timestamps';
import { readDays, readPreviousMovement } from '@/usecases/dayReads';
import { revertChange, writeRecords, type DiaryWrite } from '@/usecases/diaryRecords';
import { saveEntry, type SaveEntryRequest, type SaveEntryResult } from '@/usecases/entryWrites';
import { readHomeOverview, type HomeOverview } from '@/usecases/homeReads';

import { api, createQueryFn, defineDiaryMutation, defineDiaryQuery } from './api';

export const diaryApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDays: build.query<DiaryDay[], DayRange>(defineDiaryQuery(readDays)),
    getHomeOverview: build.query<HomeOverview, DayKey>(defineDiaryQuery(readHomeOverview)),
    getCheckin: build.query<DietCheckin | null, DayKey>(
      defineDiaryQuery(
        async ({ checkins }, dayKey) => (await checkins.listByKeys([dayKey]))[0] ?? null,
      ),
    ),
    getMedicines: build.query<Medicine[], void>(
      defineDiaryQuery(({ medicines }) => medicines.listAll()),
    ),
    getEntry: build.query<Entry | null, string>({
      queryFn: createQueryFn((id, { database }) =>
        database.runQuery(async ({ entries }) => (await entries.listByKeys([id]))[0] ?? null),
      ),
      // The edit form reads its entry once, so that it stays visible while it closes after a delete.
      keepUnusedDataFor: 0,
    }),
    getPreviousMovement: build.query<MovementEntry | null, Timestamp>(
      defineDiaryQuery(readPreviousMovement),
    ),

    saveEntry: build.mutation<SaveEntryResult, SaveEntryRequest>({
      ...defineDiaryMutation(saveEntry),
      invalidatesTags: (_result, _error, { shouldClearTimer }) =>
        shouldClearTimer ? ['Diary', 'Timer'] : ['Diary'],
    }),
    writeRecords: build.mutation<DiaryChange, DiaryWrite>(defineDiaryMutation(writeRecords)),
    revertChange: build.mutation<'reverted' | 'outdated', DiaryChange>({
      ...defineDiaryMutation(revertChange),
      invalidatesTags: (_result, _error, { clearedTimerSession }) =>
        clearedTimerSession ? ['Diary', 'Timer'] : ['Diary'],
    }),
  }),
});

export const {
  useGetDaysQuery,
  useGetHomeOverviewQuery,
  useGetCheckinQuery,
  useGetMedicinesQuery,
  useGetEntryQuery,
  useGetPreviousMovementQuery,
  useWriteRecordsMutation,
} = diaryApi;
