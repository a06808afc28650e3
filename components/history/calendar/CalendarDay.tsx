import { StyleSheet } from 'react-native';

import { DAY_STATUS_LABELS, DayStatusTile } from '@/components/entry/DayStatusTile';
import { AppText } from '@/components/ui/AppText';
import { Selectable } from '@/components/ui/Touchable';
import type { DayStatus } from '@/domain/abnormality';
import type { DayKey } from '@/domain/days';
import { getDayOfMonth } from '@/domain/history/calendar';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** Two digits overflow a column above this font scale. */
const MAX_FONT_SCALE = 2;

interface CalendarDayProps {
  dayKey: DayKey;
  /** A day without a status is not selectable. */
  status: DayStatus | null;
  isToday: boolean;
  isSelected: boolean;
  onPress: () => void;
}

export function CalendarDay({ dayKey, status, isToday, isSelected, onPress }: CalendarDayProps) {
  const { formatRelativeDate } = useDateFormatter();
  const isLargeText = useIsLargeText();

  const tile = (
    <DayStatusTile status={status} isHighlighted={isSelected}>
      <AppText
        aria-hidden
        variant={isLargeText ? 'iconLabel' : 'control'}
        color={status === null || status === 'unlogged' ? 'foregroundMuted' : status}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={isToday && styles.todayLabel}
      >
        {getDayOfMonth(dayKey)}
      </AppText>
    </DayStatusTile>
  );
  if (status === null) {
    return tile;
  }
  return (
    <Selectable
      role="radio"
      aria-label={`${formatRelativeDate(dayKey, 'full')}: ${DAY_STATUS_LABELS[status]}`}
      isSelected={isSelected}
      onPress={onPress}
      style={styles.target}
    >
      {tile}
    </Selectable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, minWidth: 0 },
  todayLabel: { textDecorationLine: 'underline' },
});
