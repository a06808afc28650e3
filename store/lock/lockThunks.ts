import {
  addFailedAttempt,
  getRemainingLockoutSec,
  NO_ATTEMPTS,
  startLockout,
  type AttemptState,
} from '@/domain/lock';
import type { Pattern } from '@/domain/pattern';

import { disableLock, setAttempts, setLockStatus } from './lockSlice';
import {
  hashPattern,
  readLockRecord,
  requireLockRecord,
  savePatternDigest,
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
      const { failedAttempts, lockedUntil } = record;
      dispatch(setAttempts({ failedAttempts, lockedUntil }));
      dispatch(setLockStatus('locked'));
    } catch {
      dispatch(setLockStatus('unreadable'));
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

/** Replaces the end of the lockout with one that is measured from the current time. */
export function restartLockout(): AppThunk<Promise<void>> {
  return (dispatch, getState, { clock }) =>
    dispatch(saveAttempts(startLockout(getState().lock.attempts, clock.getEpochMs())));
}

export function savePattern(pattern: Pattern): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const patternSalt = await services.crypto.createSalt();
    const patternHash = await hashPattern(services, pattern, patternSalt);
    await savePatternDigest(services, { patternHash, patternSalt });
    dispatch(setLockStatus('unlocked'));
  };
}

export function removePattern(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    await savePatternDigest(services, null);
    dispatch(disableLock());
  };
}
