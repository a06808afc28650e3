import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { isHardType, isLooseType } from '@/domain/abnormality';
import { formatPercent } from '@/domain/insights/rates';
import { countDaysWithType, isNormalType, type StoolTypePoint } from '@/domain/insights/stoolTypes';
import { formatCount } from '@/domain/text';
import type { Trends } from '@/usecases/trendReads';

import { StoolTypeChart } from './StoolTypeChart';

function formatChartSentence(points: StoolTypePoint[]): string {
  const hardDays = formatCount(countDaysWithType(points, isHardType), 'day');
  const normalDays = formatCount(countDaysWithType(points, isNormalType), 'day');
  const looseDays = formatCount(countDaysWithType(points, isLooseType), 'day');
  return `Types 1 or 2 on ${hardDays}, types 3 to 5 on ${normalDays}, types 6 or 7 on ${looseDays}.`;
}

export function StoolTypeByDayCard({ trends }: { trends: Trends }) {
  const { stoolTypePoints: points, normalTypePercent, firstDayKey, dayCount } = trends;
  return (
    <Card label="Stool type by day">
      <AppText variant="cardHeading">{formatPercent(normalTypePercent)} were types 3 to 5</AppText>
      <View accessible role="img" aria-label={formatChartSentence(points)}>
        <StoolTypeChart points={points} firstDayKey={firstDayKey} dayCount={dayCount} />
      </View>
      {points.some((point) => point.movementCount > 1) && (
        <AppText variant="caption" color="foregroundMuted">
          A larger dot means more movements that day
        </AppText>
      )}
    </Card>
  );
}
