import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/layout';
import { formatDifference } from '@/domain/insights/foodLabels';
import { useAppTheme } from '@/hooks/useAppTheme';

interface DifferenceBadgeProps {
  difference: number | null;
  isHighlighted: boolean;
}

export function DifferenceBadge({ difference, isHighlighted }: DifferenceBadgeProps) {
  const { colors } = useAppTheme();
  const label = formatDifference(difference);
  if (difference === null) {
    return (
      <AppText variant="iconLabel" color="foregroundMuted" align="center">
        {label}
      </AppText>
    );
  }
  const backgroundColor = isHighlighted ? colors.abnormalTint : colors.surfaceInset;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      <AppText
        variant="control"
        color={isHighlighted ? 'abnormal' : 'foreground'}
        hasTabularNumerals
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', minWidth: 46, padding: SPACING.xs, borderRadius: RADII.small },
});
