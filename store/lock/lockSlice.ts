import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface LockState {
  /** `disabled`: no pattern is set. `unreadable`: the secure store failed, so the app stays locked. */
  status: 'disabled' | 'unlocked' | 'locked' | 'unreadable';
  /** A copy of the lock record's field, for the countdown. */
  lockedUntil: number | null;
}

const initialState: LockState = { status: 'locked', lockedUntil: null };

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    lockApp(state) {
      state.status = 'locked';
    },
    setLockStatus(state, { payload }: PayloadAction<LockState['status']>) {
      state.status = payload;
    },
    setLockedUntil(state, { payload }: PayloadAction<number | null>) {
      state.lockedUntil = payload;
    },
  },
  selectors: {
    selectIsLocked: ({ status }) => status === 'locked' || status === 'unreadable',
    selectHasPattern: ({ status }) => status !== 'disabled',
  },
});

export const { lockApp, setLockStatus, setLockedUntil } = lockSlice.actions;
export const { selectIsLocked, selectHasPattern } = lockSlice.selectors;
