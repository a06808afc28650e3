import { useEffect, useEffectEvent, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorNotice } from '@/components/ui/ErrorNotice';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useOnForeground } from '@/hooks/useDevice';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useServices } from '@/hooks/useServices';
import { selectIsBiometricUnlockEnabled, setLockStatus } from '@/store/lock/lockSlice';
import { loadLockState, unlockWithBiometrics } from '@/store/lock/lockThunks';

import { PatternVerification } from './PatternVerification';
import { useBiometricMethod } from './useBiometricMethod';
import { useLockoutCountdown } from './useLockoutCountdown';

const BIOMETRIC_FAILURE_MESSAGE = 'That didn’t work. Draw your pattern.';

/** Opens the system prompt on a press, and by itself once after a launch or a relock. */
function BiometricUnlockButton({ onResult }: { onResult: (hasFailed: boolean) => void }) {
  const dispatch = useAppDispatch();
  const { icon, name } = useBiometricMethod();
  const isLargeText = useIsLargeText();
  const isLockedOut = useLockoutCountdown() > 0;
  const isPromptPending = useAppSelector((state) => state.lock.isBiometricPromptPending);

  const openPrompt = useExclusiveAction(
    async () => onResult((await dispatch(unlockWithBiometrics())) === 'failed'),
    () => onResult(true),
  );

  function openPendingPrompt() {
    // iOS refuses the prompt while the app is not active, as during a launch.
    if (isPromptPending && AppState.currentState === 'active') {
      openPrompt();
    }
  }

  const handlePendingChange = useEffectEvent(openPendingPrompt);
  useEffect(() => handlePendingChange(), [isPromptPending]);
  useOnForeground(openPendingPrompt);

  return (
    <Button
      variant={isLargeText ? 'primary' : 'pill'}
      icon={isLargeText ? undefined : icon}
      label={`Use ${name}`}
      disabled={isLockedOut}
      onPress={() => openPrompt()}
      style={!isLargeText && styles.pillButton}
    />
  );
}

export function UnlockPrompt() {
  const dispatch = useAppDispatch();
  const { accessibility } = useServices();
  const isUnreadable = useAppSelector((state) => state.lock.status === 'unreadable');
  const isBiometricUnlockEnabled = useAppSelector(selectIsBiometricUnlockEnabled);
  const [hasBiometricFailure, setHasBiometricFailure] = useState(false);

  function handleBiometricResult(hasFailed: boolean) {
    setHasBiometricFailure(hasFailed);
    if (hasFailed) {
      accessibility.announceMessage(BIOMETRIC_FAILURE_MESSAGE);
    }
  }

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
      instruction={hasBiometricFailure ? BIOMETRIC_FAILURE_MESSAGE : 'Draw your pattern to unlock'}
      onVerified={() => dispatch(setLockStatus('unlocked'))}
    >
      {isBiometricUnlockEnabled && <BiometricUnlockButton onResult={handleBiometricResult} />}
    </PatternVerification>
  );
}

const styles = StyleSheet.create({
  pillButton: { alignSelf: 'center' },
});
