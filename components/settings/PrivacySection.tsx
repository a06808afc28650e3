import { router } from 'expo-router';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectHasPattern } from '@/store/lock/lockSlice';

export function PrivacySection() {
  const hasPattern = useAppSelector(selectHasPattern);
  return (
    <Section label="Privacy">
      <ListCard>
        <ListRow
          icon="keypad-outline"
          title="Pattern lock"
          value={hasPattern ? 'On' : 'Off'}
          onPress={() => router.navigate('/settings/pattern-lock')}
        />
      </ListCard>
    </Section>
  );
}
