import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BarRow } from '@/components/ui/BarRow';
import type { ColorToken } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import {
  computeRate,
  formatRate,
  formatRateBase,
  formatRateValue,
  isComparable,
} from '@/domain/insights/frequency';
import {
  getSharedRateUnit,
  SIDE_LABELS,
  SIDE_NAMES,
  type MarkerComparison,
  type SideName,
} from '@/domain/insights/markerComparison';

const SIDE_COLORS: Record<SideName, ColorToken> = { before: 'chartBaseline', after: 'accent' };

interface SideBarsProps {
  getValue: (sideName: SideName) => number | null;
  formatValue: (value: number | null, sideName: SideName) => string;
  /** The value of a full bar. It defaults to the larger of the two. */
  maxValue?: number;
}

/** A bar for each side of a marker, on one scale. */
export function SideBars({ getValue, formatValue, maxValue }: SideBarsProps) {
  const totalCount = maxValue ?? Math.max(...SIDE_NAMES.map((sideName) => getValue(sideName) ?? 0));
  return (
    <View style={styles.bars}>
      {SIDE_NAMES.map((sideName) => (
        <BarRow
          key={sideName}
          label={SIDE_LABELS[sideName]}
          value={formatValue(getValue(sideName), sideName)}
          count={getValue(sideName) ?? 0}
          totalCount={totalCount || 1}
          color={SIDE_COLORS[sideName]}
        />
      ))}
    </View>
  );
}

/** The rate of each side. Unless both are comparable they have no bars, which would imply a trend. */
export function SideRates({ comparison }: { comparison: MarkerComparison }) {
  const { frequency: before } = comparison.before;
  const { frequency: after } = comparison.after;
  if (!before || !after) {
    return null;
  }
  const frequencies = { before, after };
  const unit = getSharedRateUnit(comparison);
  const hasBars = isComparable(before) && isComparable(after);
  return (
    <View style={styles.bars}>
      <AppText variant="caption" color="foregroundMuted">
        {hasBars
          ? `Movements a ${unit}, on ${before.loggedDayCount} and ${after.loggedDayCount} logged days`
          : 'Too many days not logged to compare movements'}
      </AppText>
      {hasBars ? (
        <SideBars
          getValue={(sideName) => computeRate(frequencies[sideName])}
          formatValue={(_, sideName) => formatRateValue(frequencies[sideName], unit)}
        />
      ) : (
        SIDE_NAMES.map((sideName) => (
          <View key={sideName}>
            <AppText variant="control">
              {SIDE_LABELS[sideName]}: {formatRate(frequencies[sideName], unit).toLowerCase()}
            </AppText>
            <AppText variant="caption" color="foregroundMuted">
              {formatRateBase(frequencies[sideName])}
            </AppText>
          </View>
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: SPACING.xs },
});
