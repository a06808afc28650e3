import {
  addFailedAttempt,
  createLockRecord,
  getRemainingLockoutSec,
  NO_ATTEMPTS,
  startLockout,
  type AttemptState,
} from '@/domain/lock';
import type { Pattern } from '@/domain/pattern';
import type { BiometricResult } from '@/services/types';

import {
  clearPendingBiometricPrompt,
  disableLock,
  lockApp,
  selectIsBiometricUnlockEnabled,
  setAttempts,
  setIsBiometricUnlockEnabled,
  setLockStatus,
} from './lockSlice';
import {
  hashPattern,
  readLockRecord,
  replaceLockRecord,
  requireLockRecord,
  updateLockRecord,
} from './lockStorage';
import type { AppThunk } from '../createAppStore';

export function loadLockState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    try {
      const record = await readLockRecord(services);
      if (!record) {
        dispatch(disableLock());
        return;
      }
      const { failedAttempts, lockedUntil, isBiometricUnlockEnabled } = record;
      dispatch(setAttempts({ failedAttempts, lockedUntil }));
      dispatch(setIsBiometricUnlockEnabled(isBiometricUnlockEnabled));
      dispatch(lockApp({ shouldPromptBiometrics: true }));
    } catch {
      dispatch(setLockStatus('unreadable'));
    }
  };
}

/** Locks after time away. A lock record that was unreadable is read again. */
export function relockApp(): AppThunk {
  return (dispatch, getState) => {
    if (getState().lock.status === 'unreadable') {
      void dispatch(loadLockState());
    } else {
      dispatch(lockApp({ shouldPromptBiometrics: true }));
    }
  };
}

function saveAttempts(attempts: AttemptState): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    try {
      await updateLockRecord(services, attempts);
    } catch {
      // The lock keeps working on the slice's copy, and the next attempt writes again.
    }
    dispatch(setAttempts(attempts));
  };
}

function resetAttempts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (getState().lock.attempts.failedAttempts > 0) {
      await dispatch(saveAttempts(NO_ATTEMPTS));
    }
  };
}

/** Updates the attempt counter. The result is `lockout` if one is active or this attempt starts one. */
export function verifyPattern(
  pattern: Pattern,
): AppThunk<Promise<'match' | 'mismatch' | 'lockout'>> {
  return async (dispatch, getState, services) => {
    const { patternHash, patternSalt } = await requireLockRecord(services);
    const { attempts } = getState().lock;
    const nowMs = services.clock.getEpochMs();
    if (getRemainingLockoutSec(attempts.lockedUntil, nowMs) > 0) {
      return 'lockout';
    }
    if ((await hashPattern(services, pattern, patternSalt)) !== patternHash) {
      const updatedAttempts = addFailedAttempt(attempts, nowMs);
      await dispatch(saveAttempts(updatedAttempts));
      return updatedAttempts.lockedUntil === null ? 'mismatch' : 'lockout';
    }
    await dispatch(resetAttempts());
    return 'match';
  };
}

/** Unlocks on a match. During a lockout no prompt opens. */
export function unlockWithBiometrics(): AppThunk<Promise<BiometricResult | 'lockout'>> {
  return async (dispatch, getState, { biometrics, clock }) => {
    dispatch(clearPendingBiometricPrompt());
    if (getRemainingLockoutSec(getState().lock.attempts.lockedUntil, clock.getEpochMs()) > 0) {
      return 'lockout';
    }
    const result = await biometrics.authenticateUser({
      message: 'Unlock Fennel',
      cancelLabel: 'Use pattern',
    });
    if (result === 'match') {
      await dispatch(resetAttempts());
      dispatch(setLockStatus('unlocked'));
    }
    return result;
  };
}

export function saveBiometricSetting(isBiometricUnlockEnabled: boolean): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    await updateLockRecord(services, { isBiometricUnlockEnabled });
    dispatch(setIsBiometricUnlockEnabled(isBiometricUnlockEnabled));
  };
}

/** Replaces the end of the lockout with one that is measured from the current time. */
export function restartLockout(): AppThunk<Promise<void>> {
  return (dispatch, getState, { clock }) =>
    dispatch(saveAttempts(startLockout(getState().lock.attempts, clock.getEpochMs())));
}

export function savePattern(pattern: Pattern): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const patternSalt = await services.crypto.createSalt();
    const patternHash = await hashPattern(services, pattern, patternSalt);
    await replaceLockRecord(services, {
      ...createLockRecord({ patternHash, patternSalt }),
      isBiometricUnlockEnabled: selectIsBiometricUnlockEnabled(getState()),
    });
    dispatch(setLockStatus('unlocked'));
  };
}

export function removePattern(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    await replaceLockRecord(services, null);
    dispatch(disableLock());
  };
}
