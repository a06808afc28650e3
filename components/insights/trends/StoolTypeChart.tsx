import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/textStyles';
import { shiftDayKey, type DayKey } from '@/domain/days';
import { BRISTOL_TYPES } from '@/domain/entry';
import {
  createDotRadiusScale,
  isNormalType,
  type StoolTypePoint,
} from '@/domain/insights/stoolTypes';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { SplitRow } from '../SplitRow';
import { getStoolTypeColor } from './stoolTypeColor';

/** From the top row to the bottom row. */
const ROW_TYPES = [...BRISTOL_TYPES].reverse();
/** Keeps the dots of the first and the last day inside the canvas. */
const HORIZONTAL_INSET_PERCENT = 2;
/** The largest radius is this ÷ √`dayCount`: 8.7 points at 7 days and 2.4 at 90 days. */
const DOT_RADIUS_SCALE = 23;
const MIN_DOT_RADIUS = 1.5;

interface StoolTypeChartProps {
  points: StoolTypePoint[];
  firstDayKey: DayKey;
  dayCount: number;
}

function computeCenterPercent(dayIndex: number, dayCount: number): number {
  const dayWidthPercent = (100 - 2 * HORIZONTAL_INSET_PERCENT) / dayCount;
  return HORIZONTAL_INSET_PERCENT + (dayIndex + 0.5) * dayWidthPercent;
}

function AxisLabel({ label }: { label: string | number }) {
  return (
    <AppText variant="caption" color="foregroundMuted">
      {label}
    </AppText>
  );
}

export function StoolTypeChart({ points, firstDayKey, dayCount }: StoolTypeChartProps) {
  const { colors } = useAppTheme();
  const { formatDate } = useDateFormatter();
  const isLargeText = useIsLargeText();
  const rowHeight = TEXT_STYLES.caption.lineHeight * useWindowDimensions().fontScale;
  const middleDayKey = shiftDayKey(firstDayKey, Math.floor(dayCount / 2));
  const getDotRadius = createDotRadiusScale(points, DOT_RADIUS_SCALE / Math.sqrt(dayCount));

  return (
    <View style={styles.chart}>
      <View>
        {ROW_TYPES.map((bristol) => (
          <View key={bristol} style={[styles.rowLabel, { height: rowHeight }]}>
            <AxisLabel label={bristol} />
          </View>
        ))}
      </View>
      <View style={styles.plot}>
        <Svg width="100%" height={ROW_TYPES.length * rowHeight}>
          <Rect
            transform={`translate(0 ${ROW_TYPES.findIndex(isNormalType) * rowHeight})`}
            width="100%"
            height={ROW_TYPES.filter(isNormalType).length * rowHeight}
            rx={RADII.small}
            fill={colors.normalTint}
          />
          {points.map(({ dayIndex, bristol, movementCount }) => (
            <Circle
              key={`${dayIndex}-${bristol}`}
              cx={`${computeCenterPercent(dayIndex, dayCount)}%`}
              cy={(ROW_TYPES.indexOf(bristol) + 0.5) * rowHeight}
              r={Math.max(MIN_DOT_RADIUS, getDotRadius(movementCount))}
              fill={colors[getStoolTypeColor(bristol)]}
            />
          ))}
        </Svg>
        <SplitRow>
          <AxisLabel label={formatDate(firstDayKey, 'short')} />
          {!isLargeText && <AxisLabel label={formatDate(middleDayKey, 'short')} />}
          <AxisLabel label="Today" />
        </SplitRow>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: SPACING.sm },
  rowLabel: { alignItems: 'center', justifyContent: 'center' },
  plot: { flex: 1, gap: SPACING.xs },
});
