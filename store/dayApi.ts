import type { DayKey } from '@/domain/days';
import type { DiaryChange } from '@/domain/diary';
import type { DietCheckin } from '@/domain/diet';
import type { Medicine } from '@/domain/medicine';
import {
  mergeCheckin,
  readDaySheetData,
  saveDayDraft,
  saveMedicine,
  type DaySheetData,
  type SaveDayRequest,
  type SaveMedicineResult,
} from '@/usecases/dayEditing';

import { api, defineDiaryMutation, defineDiaryQuery } from './api';

const dayApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDaySheetData: build.query<DaySheetData, DayKey>(defineDiaryQuery(readDaySheetData)),
    saveDayDraft: build.mutation<DiaryChange, SaveDayRequest>(defineDiaryMutation(saveDayDraft)),
    mergeCheckin: build.mutation<DiaryChange, DietCheckin>(defineDiaryMutation(mergeCheckin)),
    saveMedicine: build.mutation<SaveMedicineResult, Medicine>(defineDiaryMutation(saveMedicine)),
  }),
});

export const {
  useGetDaySheetDataQuery,
  useSaveDayDraftMutation,
  useMergeCheckinMutation,
  useSaveMedicineMutation,
} = dayApi;
