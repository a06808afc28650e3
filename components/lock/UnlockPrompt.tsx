import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { setLockStatus } from '@/store/lock/lockSlice';
import { loadLockState } from '@/store/lock/lockThunks';

import { PatternVerification } from './PatternVerification';

export function UnlockPrompt() {
  const dispatch = useAppDispatch();
  const isUnreadable = useAppSelector((state) => state.lock.status === 'unreadable');

  if (isUnreadable) {
    return (
      <>
        <ErrorNotice message="Could not read the lock. Your diary is safe and stays locked." />
        <Button label="Retry" onPress={() => void dispatch(loadLockState())} />
      </>
    );
  }
  return (
    <PatternVerification
      instruction="Draw your pattern to unlock"
      onVerified={() => dispatch(setLockStatus('unlocked'))}
    />
  );
}
