import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/layout';
import type { DayKey, DayRange } from '@/domain/days';
import type { DiaryDay } from '@/domain/diaryDay';
import { createMonthGrid, getCalendarStatus, listWeekDayKeys } from '@/domain/history/calendar';
import { useAppSelector } from '@/hooks/useAppStore';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useTodayKey } from '@/hooks/useTodayKey';

import { CalendarDay } from './CalendarDay';

interface MonthGridProps {
  month: DayRange;
  /** Undefined while the month is not loaded. */
  days: DiaryDay[] | undefined;
  selectedDayKey: DayKey;
  onSelectDay: (dayKey: DayKey) => void;
}

export function MonthGrid({ month, days, selectedDayKey, onSelectDay }: MonthGridProps) {
  const todayKey = useTodayKey();
  const { formatDate } = useDateFormatter();
  const firstWeekdayIndex = useAppSelector((state) => state.device.locale.firstWeekdayIndex);

  return (
    <View role="radiogroup" aria-label="Day" style={styles.grid}>
      <View aria-hidden style={[styles.row, styles.weekdayRow]}>
        {listWeekDayKeys(month.firstDayKey, firstWeekdayIndex).map((dayKey) => (
          <AppText
            key={dayKey}
            variant="caption"
            color="foregroundMuted"
            align="center"
            style={styles.cell}
          >
            {formatDate(dayKey, 'weekdayInitial')}
          </AppText>
        ))}
      </View>
      {createMonthGrid(month, firstWeekdayIndex).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((dayKey, columnIndex) => (
            <View key={columnIndex} style={styles.cell}>
              {dayKey !== null && (
                <CalendarDay
                  dayKey={dayKey}
                  status={days ? getCalendarStatus(days, dayKey, todayKey) : null}
                  isToday={dayKey === todayKey}
                  isSelected={dayKey === selectedDayKey}
                  onPress={() => onSelectDay(dayKey)}
                />
              )}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin leaves 44 pt per column in a 360 pt window.
  grid: { marginHorizontal: -SPACING.sm },
  row: { flexDirection: 'row' },
  weekdayRow: { paddingBottom: SPACING.xs },
  cell: { flex: 1 },
});
