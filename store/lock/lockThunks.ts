import {
  addFailedAttempt,
  createLockRecord,
  getRemainingLockoutSec,
  startLockout,
  type LockRecord,
} from '@/domain/lock';
import type { Pattern } from '@/domain/pattern';

import type { AppThunk } from '../createAppStore';
import { setLockedUntil, setLockStatus } from './lockSlice';
import { hashPattern, readLockRecord, savePatternDigest } from './lockStorage';

export function loadLockState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    try {
      const record = await readLockRecord(services);
      dispatch(setLockedUntil(record?.lockedUntil ?? null));
      dispatch(setLockStatus(record ? 'locked' : 'disabled'));
    } catch {
      dispatch(setLockStatus('unreadable'));
    }
  };
}

function saveLockRecord(record: LockRecord): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { secureStore }) => {
    await secureStore.saveLockRecord(record);
    dispatch(setLockedUntil(record.lockedUntil));
  };
}

/** Updates the attempt counter. The result is `lockout` if one is active or this attempt starts one. */
export function verifyPattern(
  pattern: Pattern,
): AppThunk<Promise<'match' | 'mismatch' | 'lockout'>> {
  return async (dispatch, _getState, services) => {
    const record = await readLockRecord(services);
    if (!record) {
      throw new Error('verifyPattern() was called while no lock record is stored');
    }
    const nowMs = services.clock.getEpochMs();
    if (getRemainingLockoutSec(record.lockedUntil, nowMs) > 0) {
      return 'lockout';
    }
    if ((await hashPattern(services, pattern, record.patternSalt)) !== record.patternHash) {
      const updatedRecord = addFailedAttempt(record, nowMs);
      await dispatch(saveLockRecord(updatedRecord));
      return updatedRecord.lockedUntil === null ? 'mismatch' : 'lockout';
    }
    if (record.failedAttempts > 0) {
      await dispatch(saveLockRecord(createLockRecord(record)));
    }
    return 'match';
  };
}

/** Replaces the stored end of the lockout with one that is measured from the current time. */
export function restartLockout(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    try {
      const record = await readLockRecord(services);
      if (record) {
        await dispatch(saveLockRecord(startLockout(record, services.clock.getEpochMs())));
      }
    } catch {
      dispatch(setLockStatus('unreadable'));
    }
  };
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
    dispatch(setLockStatus('disabled'));
  };
}
