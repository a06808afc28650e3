import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import type { DayKey } from '@/domain/days';
import { useDateFormatter } from '@/hooks/useDateFormatter';

/** The date above a day's card. `children` is the trailing accessory. */
export function DayHeader({ dayKey, children }: { dayKey: DayKey; children?: ReactNode }) {
  const { formatRelativeDate } = useDateFormatter();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="bodyStrong">
        {formatRelativeDate(dayKey, 'full')}
      </AppText>
      {children}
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
