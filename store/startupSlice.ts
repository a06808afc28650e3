import { createAction } from '@reduxjs/toolkit';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface StartupState {
  status: 'loading' | 'ready' | 'failed' | 'newerVersion';
  /** The key of the tabs, so that an erase also discards their component state. */
  eraseCount: number;
}

const initialState: StartupState = { status: 'loading', eraseCount: 0 };

export const startupSlice = createSlice({
  name: 'startup',
  initialState,
  reducers: {
    setStartupStatus(state, { payload }: PayloadAction<StartupState['status']>) {
      state.status = payload;
    },
    completeErase(state) {
      state.status = 'ready';
      state.eraseCount += 1;
    },
  },
});

export const { setStartupStatus, completeErase } = startupSlice.actions;

/** Returns every slice that can hold diary content to its initial state. */
export const resetUserState = createAction('app/resetUserState');
