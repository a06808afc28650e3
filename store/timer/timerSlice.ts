import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { TimerSession } from '@/domain/timer';

interface TimerState {
  /** Mirrors the stored session. */
  session: TimerSession | null;
  /** A request to open the timer screen, which stays pending while the app is locked. */
  isScreenRequested: boolean;
}

const initialState: TimerState = { session: null, isScreenRequested: false };

export const timerSlice = createSlice({
  name: 'timer',
  initialState,
  reducers: {
    setTimerSession(state, { payload }: PayloadAction<TimerSession | null>) {
      state.session = payload;
    },
    setIsTimerScreenRequested(state, { payload }: PayloadAction<boolean>) {
      state.isScreenRequested = payload;
    },
  },
  selectors: {
    selectTimerSession: (state) => state.session,
  },
});

export const { setTimerSession, setIsTimerScreenRequested } = timerSlice.actions;
export const { selectTimerSession } = timerSlice.selectors;
