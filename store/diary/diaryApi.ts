import type { DayConflict } from '@/domain/dayConflict';
import type { DayRange } from '@/domain/days';
import type { DiaryDay } from '@/domain/diaryDay';
import type { DietCheckin } from '@/domain/diet';
import type { Entry, MovementEntry } from '@/domain/entry';
import type { Timestamp } from '@/domain/timestamps';

import { api, createQueryFn, createVoidQueryFn, defineDiaryQuery } from '../api';
import { waitForPaint } from '../waitForPaint';
import { readDays, readPreviousMovement } from './dayReads';
import {
  revertEntryChange,
  saveEntry,
  type EntryChange,
  type SaveEntryRequest,
  type SaveEntryResult,
} from './entryWrites';

export const diaryApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDays: build.query<DiaryDay[], DayRange>(defineDiaryQuery(readDays)),

    getEntry: build.query<Entry | null, string>({
      queryFn: createQueryFn((id, { database }) =>
        database.runQuery(({ entryRepo }) => entryRepo.findById(id)),
      ),
      // The edit form reads its entry once, so that it stays visible while it closes after a delete.
      keepUnusedDataFor: 0,
    }),

    getPreviousMovement: build.query<MovementEntry | null, Timestamp>({
      queryFn: createQueryFn((timestamp, { database }) =>
        database.runQuery((repos) => readPreviousMovement(repos, timestamp)),
      ),
      // Each form reads once, so that a closing form does not offer the movement that it saved.
      keepUnusedDataFor: 0,
    }),

    saveEntry: build.mutation<SaveEntryResult, SaveEntryRequest>({
      queryFn: createQueryFn((request, { database }) =>
        database.runTransaction(({ entryRepo }) => saveEntry(entryRepo, request)),
      ),
      // Starting the refetches takes part of a frame, so the result of the tap is painted first.
      async onQueryStarted(_request, { dispatch, queryFulfilled }) {
        await Promise.allSettled([queryFulfilled]);
        await waitForPaint();
        dispatch(api.util.invalidateTags(['Diary']));
      },
    }),

    deleteEntry: build.mutation<null, string>({
      queryFn: createVoidQueryFn((id, { database }) =>
        database.runTransaction(({ entryRepo }) => entryRepo.deleteByIds([id])),
      ),
      invalidatesTags: ['Diary'],
    }),

    revertEntryChange: build.mutation<DayConflict | null, EntryChange>({
      queryFn: createQueryFn((change, { database }) =>
        database.runTransaction(({ entryRepo }) => revertEntryChange(entryRepo, change)),
      ),
      invalidatesTags: ['Diary'],
    }),

    saveCheckin: build.mutation<null, Omit<DietCheckin, 'updatedAt'>>({
      queryFn: createVoidQueryFn((checkin, { database, clock }) =>
        database.runTransaction(({ checkinRepo }) =>
          checkinRepo.saveAll([{ ...checkin, updatedAt: clock.getTimestamp() }]),
        ),
      ),
      invalidatesTags: ['Diary'],
    }),
  }),
});

export const {
  useGetDaysQuery,
  useLazyGetDaysQuery,
  useGetEntryQuery,
  useGetPreviousMovementQuery,
  useDeleteEntryMutation,
  useRevertEntryChangeMutation,
  useSaveCheckinMutation,
} = diaryApi;
