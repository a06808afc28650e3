import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { NO_ATTEMPTS, type AttemptState } from '@/domain/lock';

interface LockState {
  /** `disabled`: no pattern is set. `unreadable`: the secure store failed, so the app stays locked. */
  status: 'disabled' | 'unlocked' | 'locked' | 'unreadable';
  /** Loaded from the lock record. This copy decides, so attempts count even if a write fails. */
  attempts: AttemptState;
  isBiometricUnlockEnabled: boolean;
  /** Whether the lock screen has yet to open the biometric prompt by itself. */
  isBiometricPromptPending: boolean;
  /** The user's choice between tapping and drawing, or null if they have made none. */
  tapModeOverride: boolean | null;
}

const initialState: LockState = {
  status: 'locked',
  attempts: NO_ATTEMPTS,
  isBiometricUnlockEnabled: false,
  isBiometricPromptPending: false,
  tapModeOverride: null,
};

export const lockSlice = createSlice({
  name: 'lock',
  initialState,
  reducers: {
    lockApp(state, { payload }: PayloadAction<{ shouldPromptBiometrics: boolean }>) {
      state.status = 'locked';
      state.isBiometricPromptPending = payload.shouldPromptBiometrics;
    },
    disableLock: (): LockState => ({ ...initialState, status: 'disabled' }),
    setLockStatus(state, { payload }: PayloadAction<'unlocked' | 'unreadable'>) {
      state.status = payload;
    },
    setAttempts(state, { payload }: PayloadAction<AttemptState>) {
      state.attempts = payload;
    },
    setIsBiometricUnlockEnabled(state, { payload }: PayloadAction<boolean>) {
      state.isBiometricUnlockEnabled = payload;
    },
    clearPendingBiometricPrompt(state) {
      state.isBiometricPromptPending = false;
    },
    setTapModeOverride(state, { payload }: PayloadAction<boolean>) {
      state.tapModeOverride = payload;
    },
  },
  selectors: {
    selectIsLocked: ({ status }) => status === 'locked' || status === 'unreadable',
    selectHasPattern: ({ status }) => status !== 'disabled',
    selectIsBiometricUnlockEnabled: (state) => state.isBiometricUnlockEnabled,
  },
});

export const {
  lockApp,
  disableLock,
  setLockStatus,
  setAttempts,
  setIsBiometricUnlockEnabled,
  clearPendingBiometricPrompt,
  setTapModeOverride,
} = lockSlice.actions;
export const { selectIsLocked, selectHasPattern, selectIsBiometricUnlockEnabled } =
  lockSlice.selectors;
