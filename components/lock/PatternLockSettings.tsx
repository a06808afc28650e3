import { useState } from 'react';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { MessageCard } from '@/components/ui/MessageCard';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useWriteAction } from '@/hooks/useWriteAction';
import { selectHasPattern } from '@/store/lock/lockSlice';
import { removePattern } from '@/store/lock/lockThunks';
import { openToast } from '@/store/toastSlice';

import { LockPanel } from './LockPanel';
import { PatternCreation } from './PatternCreation';
import { PatternVerification } from './PatternVerification';

type Step = 'menu' | 'verifyToChange' | 'verifyToRemove' | 'create';

export function PatternLockSettings() {
  const dispatch = useAppDispatch();
  const closeScreen = useCloseScreen();
  const hasPattern = useAppSelector(selectHasPattern);
  const [step, setStep] = useState<Step>(hasPattern ? 'menu' : 'create');

  function closeWithMessage(message: string) {
    closeScreen();
    dispatch(openToast({ kind: 'success', message }));
  }

  const removeLock = useWriteAction(async () => {
    await dispatch(removePattern());
    closeWithMessage('Pattern removed');
  });

  if (step === 'menu') {
    return (
      <>
        <MessageCard
          icon="lock-closed-outline"
          title="Your diary is protected"
          message="Fennel asks for your pattern when it opens, and after a minute away."
        />
        <ListCard>
          <ListRow
            icon="keypad-outline"
            title="Change pattern"
            onPress={() => setStep('verifyToChange')}
          />
          <ListRow
            icon="lock-open-outline"
            title="Remove pattern"
            isDestructive
            onPress={() => setStep('verifyToRemove')}
          />
        </ListCard>
      </>
    );
  }
  if (step === 'create') {
    return (
      <LockPanel icon="keypad-outline" title="New pattern">
        <PatternCreation onSaved={() => closeWithMessage('Pattern saved')} />
      </LockPanel>
    );
  }
  return (
    <LockPanel icon="lock-closed-outline" title="Confirm it’s you">
      <PatternVerification
        instruction="Draw your current pattern"
        onVerified={step === 'verifyToRemove' ? removeLock : () => setStep('create')}
      />
    </LockPanel>
  );
}
