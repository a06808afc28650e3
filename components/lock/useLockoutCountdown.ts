import { useEffect } from 'react';

import { getRemainingLockoutSec, LOCKOUT_DURATION_SEC } from '@/domain/lock';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useClockValue } from '@/hooks/useClockValue';
import { restartLockout } from '@/store/lock/lockThunks';

/** Returns the seconds until the next attempt is allowed. */
export function useLockoutCountdown(): number {
  const dispatch = useAppDispatch();
  const lockedUntil = useAppSelector((state) => state.lock.attempts.lockedUntil);
  const remainingSec = useClockValue(lockedUntil !== null, (nowMs) =>
    getRemainingLockoutSec(lockedUntil, nowMs),
  );
  const wasClockSetBack = remainingSec > LOCKOUT_DURATION_SEC;

  useEffect(() => {
    if (wasClockSetBack) {
      void dispatch(restartLockout());
    }
  }, [dispatch, wasClockSetBack]);

  return Math.min(remainingSec, LOCKOUT_DURATION_SEC);
}
