import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/constants/layout';

interface MetricCardProps {
  label: string;
  value: string;
  captionLines: string[];
}

export function MetricCard({ label, value, captionLines }: MetricCardProps) {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${[value, ...captionLines].join(', ')}`}
      label={label}
      style={styles.card}
    >
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" color="foregroundMuted">
        {captionLines.join('\n')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', flexGrow: 1, gap: SPACING.xs },
});
