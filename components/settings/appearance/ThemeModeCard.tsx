import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Grid';
import { Icon, type IconName } from '@/components/ui/Icon';
import { OptionTile } from '@/components/ui/OptionTile';
import { SPACING } from '@/constants/layout';
import { THEME_MODES, type ThemeMode } from '@/domain/settings';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useSettings } from '@/hooks/useSettings';

export const THEME_MODE_OPTIONS: Record<
  ThemeMode,
  { icon: IconName; label: string; caption: string }
> = {
  light: { icon: 'sunny-outline', label: 'Light', caption: 'Bright, clear' },
  dark: { icon: 'moon-outline', label: 'Dark', caption: 'Easy at night' },
  system: { icon: 'phone-portrait-outline', label: 'System', caption: 'As your phone' },
};

export function ThemeModeCard() {
  const [settings, updateSettings] = useSettings();
  const columnCount = useIsLargeText() ? 1 : THEME_MODES.length;
  return (
    <Card label="Theme">
      <Grid role="radiogroup" aria-label="Theme" columnCount={columnCount}>
        {THEME_MODES.map((themeMode) => {
          const { icon, label, caption } = THEME_MODE_OPTIONS[themeMode];
          const isSelected = themeMode === settings.themeMode;
          const color = isSelected ? 'accent' : 'foreground';
          return (
            <OptionTile
              key={themeMode}
              role="radio"
              aria-label={label}
              isSelected={isSelected}
              onPress={() => updateSettings({ themeMode })}
              style={styles.tile}
            >
              <Icon name={icon} size={24} color={color} />
              <AppText variant="control" color={color}>
                {label}
              </AppText>
              <AppText
                variant="caption"
                color={isSelected ? 'accent' : 'foregroundMuted'}
                align="center"
              >
                {caption}
              </AppText>
            </OptionTile>
          );
        })}
      </Grid>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
});
