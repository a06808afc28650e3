import { TwoColumnGrid } from '@/components/ui/Grid';
import { formatRate, formatRateBase, type MovementGap } from '@/domain/insights/frequency';
import { formatAbnormalRate, formatAbnormalShare } from '@/domain/insights/rates';
import { formatCount } from '@/domain/text';
import type { Trends } from '@/usecases/trendReads';

import { MetricCard } from './MetricCard';

export function PeriodMetrics({ trends }: { trends: Trends }) {
  const { loggedDays, previousLoggedDays, frequency } = trends;

  function formatPreviousValue(value: string): string {
    return previousLoggedDays.dayCount === 0 ? 'no earlier figure' : `${value} before`;
  }

  return (
    <TwoColumnGrid>
      {frequency && (
        <MetricCard
          label="Movements"
          value={formatRate(frequency)}
          captionLines={[formatRateBase(frequency)]}
        />
      )}
      <MetricCard
        label="Abnormal days"
        value={formatAbnormalRate(loggedDays)}
        captionLines={[
          formatAbnormalShare(loggedDays),
          formatPreviousValue(formatAbnormalRate(previousLoggedDays)),
        ]}
      />
    </TwoColumnGrid>
  );
}

export function LongestGapCard({ gap }: { gap: MovementGap }) {
  return (
    <MetricCard
      label="Longest gap"
      value={formatCount(gap.dayCount, 'day')}
      captionLines={[`${gap.noPoopDayCount} marked no poop`]}
    />
  );
}
