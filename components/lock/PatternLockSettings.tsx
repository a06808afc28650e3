import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow, SwitchRow } from '@/components/ui/ListRow';
import { MessageCard } from '@/components/ui/MessageCard';
import { SPACING } from '@/constants/layout';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useWriteAction } from '@/hooks/useExclusiveAction';
import { useCloseScreen } from '@/hooks/useScreen';
import { useServices } from '@/hooks/useServices';
import { selectHasPattern, selectIsBiometricUnlockEnabled } from '@/store/lock/lockSlice';
import { removePattern, saveBiometricSetting } from '@/store/lock/lockThunks';
import { openToast } from '@/store/toastSlice';

import { LockPanel } from './LockPanel';
import { PatternCreation } from './PatternCreation';
import { PatternVerification } from './PatternVerification';
import { useBiometricMethod } from './useBiometricMethod';

type Step = 'menu' | 'verifyToChange' | 'verifyToRemove' | 'verifyToEnableBiometrics' | 'create';

/** Turning the setting off needs no pattern, because it only removes a way in. */
function BiometricUnlockSetting({ onEnable }: { onEnable: () => void }) {
  const dispatch = useAppDispatch();
  const { status, icon, name, settingTitle } = useBiometricMethod();
  const isEnabled = useAppSelector(selectIsBiometricUnlockEnabled);
  const disableBiometrics = useWriteAction(() => dispatch(saveBiometricSetting(false)));

  if (status === 'loading') {
    return null;
  }
  const canSwitch = status === 'available' || isEnabled;
  return (
    <>
      {canSwitch && (
        <ListCard>
          <SwitchRow
            icon={icon}
            title={settingTitle}
            isOn={isEnabled}
            onChange={(isOn) => (isOn ? onEnable() : disableBiometrics())}
          />
        </ListCard>
      )}
      <AppText variant="caption" color="foregroundMuted" style={styles.footnote}>
        {status === 'available'
          ? `Anyone whose ${name} is set up on this phone can then open Fennel. Your pattern always works, and the phone’s passcode never does.`
          : 'To unlock with your face or fingerprint, set one up and allow it in your phone’s settings.'}
      </AppText>
    </>
  );
}

export function PatternLockSettings() {
  const dispatch = useAppDispatch();
  const { biometrics } = useServices();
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

  const enableBiometrics = useWriteAction(async () => {
    setStep('menu');
    // A first prompt shows that the sensor works, and lets iOS ask for its permission here.
    const result = await biometrics.authenticateUser({
      message: 'Confirm it’s you',
      cancelLabel: 'Cancel',
    });
    if (result === 'match') {
      await dispatch(saveBiometricSetting(true));
    } else if (result === 'failed') {
      dispatch(openToast({ kind: 'error', message: 'Could not confirm it’s you, try again' }));
    }
  });

  if (step === 'menu') {
    return (
      <>
        <MessageCard
          icon="lock-closed-outline"
          title="Your diary is protected"
          message="Fennel locks when it closes, and after a minute away."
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
        <BiometricUnlockSetting onEnable={() => setStep('verifyToEnableBiometrics')} />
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
  const actionsByStep = {
    verifyToChange: () => setStep('create'),
    verifyToRemove: removeLock,
    verifyToEnableBiometrics: enableBiometrics,
  };
  return (
    <LockPanel icon="lock-closed-outline" title="Confirm it’s you">
      <PatternVerification
        instruction="Draw your current pattern"
        onVerified={actionsByStep[step]}
      />
    </LockPanel>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: SPACING.lg },
});
