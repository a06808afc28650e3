import { router } from 'expo-router';

import { useBiometricMethod } from '@/components/lock/useBiometricMethod';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectHasPattern, selectIsBiometricUnlockEnabled } from '@/store/lock/lockSlice';

export function PrivacySection() {
  const hasPattern = useAppSelector(selectHasPattern);
  const isBiometricUnlockEnabled = useAppSelector(selectIsBiometricUnlockEnabled);
  const { status, settingTitle } = useBiometricMethod();
  const biometricsSummary = `${settingTitle} is ${isBiometricUnlockEnabled ? 'on' : 'off'}`;
  return (
    <Section label="Privacy">
      <ListCard>
        <ListRow
          icon="keypad-outline"
          title="Pattern lock"
          description={hasPattern && status === 'available' ? biometricsSummary : undefined}
          value={hasPattern ? 'On' : 'Off'}
          onPress={() => router.navigate('/settings/pattern-lock')}
        />
      </ListCard>
    </Section>
  );
}
