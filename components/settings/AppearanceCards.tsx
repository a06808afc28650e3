import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Grid } from '@/components/ui/Grid';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/ListRow';
import { OptionTile } from '@/components/ui/OptionTile';
import { RowContent } from '@/components/ui/RowContent';
import { Swatch, SwatchGroup } from '@/components/ui/Swatch';
import { ACCENTS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { ACCENT_NAMES, THEME_MODES, type AccentName, type ThemeMode } from '@/domain/settings';
import { useAppSelector } from '@/hooks/useAppStore';
import { useAppTheme } from '@/hooks/useAppTheme';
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

const ACCENT_LABELS: Record<AccentName, string> = {
  green: 'Green',
  blue: 'Blue',
  orange: 'Orange',
  purple: 'Purple',
  red: 'Red',
  teal: 'Teal',
};

export function AccentCard() {
  const { colors, colorScheme } = useAppTheme();
  const [settings, updateSettings] = useSettings();
  return (
    <Card label="Accent color">
      <SwatchGroup label="Accent color">
        {ACCENT_NAMES.map((accentName) => (
          <Swatch
            key={accentName}
            label={ACCENT_LABELS[accentName]}
            fill={ACCENTS[accentName][colorScheme].accent}
            checkmark={colors.onAccent}
            isSelected={accentName === settings.accentName}
            onPress={() => updateSettings({ accentName })}
          />
        ))}
      </SwatchGroup>
    </Card>
  );
}

const CONTRAST_ROW = { icon: 'contrast-outline', title: 'Increase contrast' } as const;

export function ContrastCard() {
  const [settings, updateSettings] = useSettings();
  const isEnabledBySystem = useAppSelector((state) => state.device.isHighContrast);
  return (
    <ListCard>
      {isEnabledBySystem ? (
        <RowContent
          {...CONTRAST_ROW}
          value="On"
          description="Follows your phone’s contrast setting"
        />
      ) : (
        <SwitchRow
          {...CONTRAST_ROW}
          description="Stronger text and outlines"
          isOn={settings.highContrastOn}
          onChange={(highContrastOn) => updateSettings({ highContrastOn })}
        />
      )}
    </ListCard>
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
