import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SPACING } from '@/constants/layout';
import type { DayKey } from '@/domain/days';
import { getMonthRange, shiftMonth } from '@/domain/history/calendar';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useServices } from '@/hooks/useServices';

interface MonthStepperProps {
  dayKey: DayKey;
  maxDayKey: DayKey;
  onChange: (dayKey: DayKey) => void;
}

export function MonthStepper({ dayKey, maxDayKey, onChange }: MonthStepperProps) {
  const { accessibility } = useServices();
  const { formatDate } = useDateFormatter();
  const isLargeText = useIsLargeText();

  function stepMonth(monthCount: number) {
    const nextDayKey = shiftMonth(dayKey, monthCount, maxDayKey);
    accessibility.announceMessage(formatDate(nextDayKey, 'month'));
    onChange(nextDayKey);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="chevron-back"
        label="Previous month"
        color="accent"
        onPress={() => stepMonth(-1)}
      />
      <AppText role="heading" variant={isLargeText ? 'bodyStrong' : 'cardHeading'} align="center">
        {formatDate(dayKey, 'month')}
      </AppText>
      <IconButton
        icon="chevron-forward"
        label="Next month"
        color="accent"
        disabled={getMonthRange(dayKey).lastDayKey >= maxDayKey}
        onPress={() => stepMonth(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    margin: -SPACING.sm,
  },
});
