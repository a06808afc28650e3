import { TwoColumnGrid } from '@/components/ui/Grid';
import { formatWeeklyFrequency } from '@/domain/insights/frequency';
import { formatAbnormalRate, formatAbnormalShare } from '@/domain/insights/rates';
import { formatCount } from '@/domain/text';
import type { Trends } from '@/store/insights/insightReads';

import { MetricCard } from './MetricCard';

export function PeriodMetrics({ trends }: { trends: Trends }) {
  const { loggedDays, previousLoggedDays, weeklyFrequency, previousWeeklyFrequency } = trends;

  function formatPreviousValue(value: string): string {
    return previousLoggedDays.dayCount === 0 ? 'no earlier figure' : `${value} before`;
  }

  return (
    <TwoColumnGrid>
      <MetricCard
        label="Per week"
        value={formatWeeklyFrequency(weeklyFrequency)}
        captionLines={[
          'movements',
          formatPreviousValue(formatWeeklyFrequency(previousWeeklyFrequency)),
        ]}
      />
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

export function NoPoopMetrics({ trends }: { trends: Trends }) {
  const { loggedDays, noPoopSummary } = trends;
  return (
    <TwoColumnGrid>
      <MetricCard
        label="No-poop days"
        value={String(noPoopSummary.dayCount)}
        captionLines={[`of ${formatCount(loggedDays.dayCount, 'logged day')}`]}
      />
      <MetricCard
        label="Longest run"
        value={formatCount(noPoopSummary.longestRunLength, 'day')}
        captionLines={['of no poop in a row']}
      />
    </TwoColumnGrid>
  );
}
