import { StyleSheet, View } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { MAX_FONT_SCALES } from '@/constants/textStyles';
import { useAppTheme } from '@/hooks/useAppTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

export function Chip({ icon, label }: { icon?: IconName; label: string }) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors.surfaceInset }]}>
      {icon && <Icon name={icon} size={14} />}
      <AppText variant="caption" maxFontSizeMultiplier={MAX_FONT_SCALES.control}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    maxWidth: '100%',
    minHeight: 28,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.card,
  },
});
