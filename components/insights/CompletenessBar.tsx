import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RatioBar } from '@/components/ui/RatioBar';
import { SPACING } from '@/constants/layout';
import { formatCompleteness, type Completeness } from '@/domain/insights/completeness';
import { computePercent, formatPercent } from '@/domain/insights/rates';

import { SplitRow } from './SplitRow';

export function CompletenessBar({ completeness }: { completeness: Completeness }) {
  const { checkinDayCount, loggedDayCount } = completeness;
  const label = formatCompleteness(completeness);
  const percent = computePercent(checkinDayCount, loggedDayCount);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuetext={formatPercent(percent)}
      style={styles.container}
    >
      <SplitRow>
        <AppText variant="bodyStrong">{label}</AppText>
        <AppText variant="bodyStrong" color="accent">
          {formatPercent(percent)}
        </AppText>
      </SplitRow>
      <RatioBar count={checkinDayCount} totalCount={loggedDayCount} color="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
});
