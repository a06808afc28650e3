import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RatioBar, type RatioBarProps } from '@/components/ui/RatioBar';
import { SPACING } from '@/constants/layout';

interface LabelledBarProps extends RatioBarProps {
  label: string;
  value: string;
}

export function LabelledBar({ label, value, ...barProps }: LabelledBarProps) {
  return (
    <View accessible role="img" aria-label={`${label}: ${value}`} style={styles.container}>
      <View style={styles.textRow}>
        <AppText variant="caption" color="foregroundMuted">
          {label}
        </AppText>
        <AppText variant="captionStrong" hasTabularNumerals style={styles.value}>
          {value}
        </AppText>
      </View>
      <RatioBar {...barProps} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  textRow: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  value: { flexShrink: 0, paddingLeft: SPACING.sm },
});
