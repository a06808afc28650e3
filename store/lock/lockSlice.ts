import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { NO_ATTEMPTS, type AttemptState } from '@/domain/lock';

interface LockState {
  /** `disabled`: no pattern is set. `unreadable`: the secure store failed, so the app stays locked. */
  status: 'disabled' | 'unlocked' | 'locked' | 'unreadable';
  /** Loaded from the lock record. This copy decides, so attempts count even if a write fails. */
  attempts: AttemptState;
  /** The user's choice between tapping and drawing, or null if they have made none. */
  tapModeOverride: boolean | null;
}

const initialState: LockState = { status: 'locked', attempts: NO_ATTEMPTS, tapModeOverride: null };

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    lockApp(state) {
      state.status = 'locked';
    },
    disableLock: (): LockState => ({ ...initialState, status: 'disabled' }),
    setLockStatus(state, { payload }: PayloadAction<Exclude<LockState['status'], 'disabled'>>) {
      state.status = payload;
    },
    setAttempts(state, { payload }: PayloadAction<AttemptState>) {
      state.attempts = payload;
    },
    setTapModeOverride(state, { payload }: PayloadAction<boolean>) {
      state.tapModeOverride = payload;
    },
  },
  selectors: {
    selectIsLocked: ({ status }) => status === 'locked' || status === 'unreadable',
    selectHasPattern: ({ status }) => status !== 'disabled',
  },
});

export const { lockApp, disableLock, setLockStatus, setAttempts, setTapModeOverride } =
  lockSlice.actions;
export const { selectIsLocked, selectHasPattern } = lockSlice.selectors;
