import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { BarRow } from '@/components/ui/BarRow';
import { SPACING } from '@/constants/layout';
import type { FoodMeans } from '@/domain/insights/foodComparison';
import { formatMean } from '@/domain/insights/foodLabels';

interface FoodMeanBarsProps {
  caption: string;
  means: FoodMeans;
}

/** Two bars on one scale. The scale is at least 1, so that tiny means do not fill it. */
export function FoodMeanBars({ caption, means }: FoodMeanBarsProps) {
  const { withFood, withoutFood } = means;
  const maxMean = Math.max(withFood ?? 0, withoutFood ?? 0, 1);
  return (
    <View style={styles.bars}>
      <AppText variant="caption" color="foregroundMuted">
        {caption}
      </AppText>
      <BarRow
        label="With"
        value={formatMean(withFood)}
        count={withFood ?? 0}
        totalCount={maxMean}
        color="abnormalMark"
      />
      <BarRow
        label="Without"
        value={formatMean(withoutFood)}
        count={withoutFood ?? 0}
        totalCount={maxMean}
        color="chartBaseline"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { gap: SPACING.xs },
});
