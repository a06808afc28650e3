import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { TwoColumnGrid } from '@/components/ui/Grid';
import { SPACING } from '@/constants/layout';
import { formatMean } from '@/domain/insights/foodLabels';
import { formatAbnormalRate, formatAbnormalShare } from '@/domain/insights/rates';
import { formatGapDetail } from '@/domain/insights/trendLabels';
import { formatCount } from '@/domain/text';
import type { Trends } from '@/usecases/trendReads';

interface MetricCardProps {
  label: string;
  value: string;
  /** Null lines are left out. */
  captionLines: (string | null)[];
}

function MetricCard({ label, value, captionLines }: MetricCardProps) {
  const lines = captionLines.filter((line) => line !== null);
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${[value, ...lines].join(', ')}`}
      label={label}
      style={styles.card}
    >
      <AppText variant="title">{value}</AppText>
      <AppText variant="caption" color="foregroundMuted">
        {lines.join('\n')}
      </AppText>
    </Card>
  );
}

export function TrendMetrics({ trends }: { trends: Trends }) {
  const { loggedDays, meanPoints, previous, longestGap } = trends;
  return (
    <>
      {loggedDays.dayCount > 0 && (
        <TwoColumnGrid>
          <MetricCard
            label="Abnormal days"
            value={formatAbnormalRate(loggedDays)}
            captionLines={[
              formatAbnormalShare(loggedDays),
              previous && `${formatAbnormalRate(previous.loggedDays)} before`,
            ]}
          />
          <MetricCard
            label="Symptom points"
            value={formatMean(meanPoints)}
            captionLines={[
              'a day on average',
              previous && `${formatMean(previous.meanPoints)} before`,
            ]}
          />
        </TwoColumnGrid>
      )}
      {longestGap && longestGap.dayCount > 0 && (
        <MetricCard
          label="Longest gap"
          value={formatCount(longestGap.dayCount, 'day')}
          captionLines={[`without a movement: ${formatGapDetail(longestGap)}`]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', flexGrow: 1, gap: SPACING.xs },
});
