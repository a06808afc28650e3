import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DiaryChange } from '@/domain/diary';

import { lockApp } from './lock/lockSlice';

export interface ToastContent {
  kind: 'success' | 'info' | 'error';
  message: string;
  /** If present, the toast offers Undo, which reverts this change. */
  undoableChange?: DiaryChange;
}

/** Each slot holds one toast, so no message replaces an Undo. */
export const TOAST_SLOTS = ['failedUndo', 'undo', 'message'] as const;

export type ToastSlot = (typeof TOAST_SLOTS)[number];

function getToastSlot({ kind, undoableChange }: ToastContent): ToastSlot {
  if (!undoableChange) {
    return 'message';
  }
  return kind === 'error' ? 'failedUndo' : 'undo';
}

const initialState: Partial<Record<ToastSlot, ToastContent>> = {};

export const toastSlice = createSlice({
  name: 'toast',
  initialState,
  reducers: {
    openToast(state, { payload }: PayloadAction<ToastContent>) {
      // An earlier message is outdated, and above an overlay it would hide the new toast.
      delete state.message;
      state[getToastSlot(payload)] = payload;
    },
    closeToast(state, { payload: slot }: PayloadAction<ToastSlot>) {
      delete state[slot];
    },
  },
  // A failed Undo can hold the only copy of a deleted record, so it waits for the unlock.
  extraReducers: (builder) => builder.addCase(lockApp, ({ failedUndo }) => ({ failedUndo })),
});

export const { openToast, closeToast } = toastSlice.actions;
