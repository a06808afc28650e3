import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RatioBar } from '@/components/ui/RatioBar';
import { SPACING } from '@/constants/layout';
import { formatCompleteness, type Completeness } from '@/domain/insights/completeness';
import { computePercent, formatPercent } from '@/domain/insights/rates';

const MIN_BAR_WIDTH = 96;

/** One line of text with its bar. The bar moves below the text if they do not fit side by side. */
export function CompletenessBar({ completeness }: { completeness: Completeness }) {
  const { checkinDayCount, loggedDayCount } = completeness;
  const label = formatCompleteness(completeness);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={formatPercent(computePercent(checkinDayCount, loggedDayCount))}
      style={styles.row}
    >
      <AppText variant="detail" color="foregroundMuted">
        {label}
      </AppText>
      <View style={styles.bar}>
        <RatioBar count={checkinDayCount} totalCount={loggedDayCount} color="accent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
  bar: { flexGrow: 1, flexBasis: MIN_BAR_WIDTH },
});
