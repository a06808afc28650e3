import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { BristolPictogram } from '@/components/entry/BristolPictogram';
import { AppText } from '@/components/ui/AppText';
import { BarRow } from '@/components/ui/BarRow';
import { Card } from '@/components/ui/Card';
import { RADII, SPACING } from '@/constants/layout';
import { formatBristolType } from '@/domain/entryLabels';
import { formatPercent } from '@/domain/insights/rates';
import {
  computeGroupPercent,
  getStoolGroup,
  type StoolGroup,
  type StoolTypeCount,
} from '@/domain/insights/stoolTypes';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { Trends } from '@/usecases/trendReads';

import { CardSummary } from './CardSummary';
import { SERIES_COLORS } from './ChartSeries';

const BAR_WIDTH = 32;
const MIN_BAR_HEIGHT = 2;
const MAX_BAR_HEIGHT = 72;

function formatChartSentence(counts: StoolTypeCount[]): string {
  const clauses = counts.map(({ bristol, movementCount }) => `${movementCount} of type ${bristol}`);
  return `Movements: ${clauses.join(', ')}.`;
}

function CountColumn({ bristol, movementCount, maxCount }: StoolTypeCount & { maxCount: number }) {
  const { colors } = useAppTheme();
  const height = Math.max(MIN_BAR_HEIGHT, Math.round((MAX_BAR_HEIGHT * movementCount) / maxCount));
  const fill = colors[movementCount === 0 ? 'divider' : SERIES_COLORS[getStoolGroup(bristol)]];
  return (
    <View style={styles.column}>
      <AppText variant="captionStrong">{movementCount}</AppText>
      <Svg width={BAR_WIDTH} height={height}>
        <Rect
          width={BAR_WIDTH}
          height={height}
          rx={Math.min(RADII.small, height / 2)}
          fill={fill}
        />
      </Svg>
      <BristolPictogram bristol={bristol} width={BAR_WIDTH} />
      <AppText variant="caption" color="foregroundMuted">
        {bristol}
      </AppText>
    </View>
  );
}

/** At least one of `counts` must be above 0. */
export function StoolTypeBars({ counts }: { counts: StoolTypeCount[] }) {
  const isLargeText = useIsLargeText();
  const maxCount = Math.max(...counts.map((count) => count.movementCount));
  if (isLargeText) {
    return counts.map(({ bristol, movementCount }) => (
      <BarRow
        key={bristol}
        label={formatBristolType(bristol)}
        value={String(movementCount)}
        count={movementCount}
        totalCount={maxCount}
        color={SERIES_COLORS[getStoolGroup(bristol)]}
      />
    ));
  }
  return (
    <View accessible role="img" aria-label={formatChartSentence(counts)} style={styles.chart}>
      {counts.map((count) => (
        <CountColumn key={count.bristol} {...count} maxCount={maxCount} />
      ))}
    </View>
  );
}

/** `trends` must have at least one movement. */
export function StoolTypeCountsCard({
  trends: { stoolTypeCounts, stoolGroups },
}: {
  trends: Trends;
}) {
  const formatShare = (group: StoolGroup) => formatPercent(computeGroupPercent(stoolGroups, group));
  return (
    <Card label="How often each type">
      <CardSummary
        heading={`${formatShare('normal')} were types 3 to 5`}
        caption={`${formatShare('hard')} hard · ${formatShare('loose')} loose`}
      />
      <StoolTypeBars counts={stoolTypeCounts} />
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end', marginHorizontal: -SPACING.xs },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
});
