import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EntryChange } from './diary/entryWrites';
import { lockApp } from './lock/lockSlice';

export interface ToastContent {
  kind: 'success' | 'info' | 'error';
  message: string;
  /** If present, the toast offers Undo, which reverts this change. */
  undoableChange?: EntryChange;
}

const initialState: { content: ToastContent | null } = { content: null };

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    openToast: (_state, { payload }: PayloadAction<ToastContent>) => ({ content: payload }),
    closeToast: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(lockApp, () => initialState),
});

export const { openToast, closeToast } = toastSlice.actions;
