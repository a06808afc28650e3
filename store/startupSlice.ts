import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type StartupStatus = 'loading' | 'ready' | 'failed' | 'newerVersion';

const initialState: { status: StartupStatus } = { status: 'loading' };

export const startupSlice = createSlice({
  name: 'startup',
  initialState,
  reducers: {
    setStartupStatus: (_state, { payload }: PayloadAction<StartupStatus>) => ({ status: payload }),
  },
});

export const { setStartupStatus } = startupSlice.actions;
