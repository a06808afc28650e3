import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { SPACING } from '@/constants/layout';
import { isAbnormalDay } from '@/domain/abnormality';
import type { DiaryDay } from '@/domain/diaryDay';
import { formatCount } from '@/domain/text';
import { useDateFormatter } from '@/hooks/useDateFormatter';

export function DayHeader({ day }: { day: DiaryDay }) {
  const { formatRelativeDate } = useDateFormatter();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="bodyStrong">
        {formatRelativeDate(day.dayKey, 'full')}
      </AppText>
      {isAbnormalDay(day.entries) ? (
        <Badge icon="alert-circle" tone="abnormal" label="Abnormal day" />
      ) : (
        <AppText variant="caption" color="foregroundMuted">
          {day.entries.length > 0 ? formatCount(day.entries.length, 'movement') : 'Not logged'}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
});
