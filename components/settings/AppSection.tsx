import { router } from 'expo-router';

import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSettings } from '@/store/settingsApi';

import { THEME_MODE_OPTIONS } from './appearance/ThemeModeCard';

export function AppSection() {
  const { themeMode } = useAppSelector(selectSettings);
  return (
    <Section label="App">
      <ListCard>
        <ListRow
          icon="color-palette-outline"
          title="Appearance"
          value={THEME_MODE_OPTIONS[themeMode].label}
          onPress={() => router.navigate('/settings/appearance')}
        />
        <ListRow
          icon="information-circle-outline"
          title="About"
          onPress={() => router.navigate('/settings/about')}
        />
      </ListCard>
    </Section>
  );
}
