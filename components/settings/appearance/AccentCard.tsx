import { Card } from '@/components/ui/Card';
import { Swatch, SwatchGroup } from '@/components/ui/Swatch';
import { ACCENTS } from '@/constants/colors';
import { ACCENT_NAMES, type AccentName } from '@/domain/settings';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useSettings } from '@/hooks/useSettings';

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
