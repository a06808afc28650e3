import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DayKey } from '@/domain/days';
import { toggleTag, type FoodTagId } from '@/domain/diet';

interface DietSheetState {
  /** The day of the open sheet, or null while the sheet is closed. */
  dayKey: DayKey | null;
  /** The unsaved selection, or null until the user changes the saved one. */
  draftTags: FoodTagId[] | null;
}

const initialState: DietSheetState = { dayKey: null, draftTags: null };

export const dietSheetSlice = createSlice({
  name: 'dietSheet',
  initialState,
  reducers: {
    openDietSheet: (state, { payload: dayKey }: PayloadAction<DayKey>) =>
      state.dayKey === dayKey ? state : { dayKey, draftTags: null },
    toggleDraftTag(
      state,
      { payload }: PayloadAction<{ tagId: FoodTagId; savedTags: FoodTagId[] }>,
    ) {
      state.draftTags = toggleTag(state.draftTags ?? payload.savedTags, payload.tagId);
    },
    closeDietSheet: () => initialState,
  },
});

export const { openDietSheet, toggleDraftTag, closeDietSheet } = dietSheetSlice.actions;
