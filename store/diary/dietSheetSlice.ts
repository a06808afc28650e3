import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DayKey } from '@/domain/days';

/** `dayKey` is the day of the open sheet, or null while the sheet is closed. */
const initialState: { dayKey: DayKey | null } = { dayKey: null };

export const dietSheetSlice = createSlice({
  name: 'dietSheet',
  initialState,
  reducers: {
    openDietSheet: (_state, { payload }: PayloadAction<DayKey>) => ({ dayKey: payload }),
    closeDietSheet: () => initialState,
  },
});

export const { openDietSheet, closeDietSheet } = dietSheetSlice.actions;
