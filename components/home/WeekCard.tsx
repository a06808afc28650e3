import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { DAY_STATUS_LABELS, DayStatusTile } from '@/components/entry/DayStatusTile';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { getDayStatus, type DayStatus } from '@/domain/abnormality';
import {
  createTrailingRange,
  DAYS_PER_WEEK,
  listCalendarDayKeys,
  type DayKey,
} from '@/domain/days';
import { getDay, type DiaryDay } from '@/domain/diaryDay';
import { formatWeekSummary } from '@/domain/weekSummary';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useTodayKey } from '@/hooks/useTodayKey';

interface WeekStripDayProps {
  dayKey: DayKey;
  status: DayStatus;
  isToday: boolean;
}

function WeekStripDay({ dayKey, status, isToday }: WeekStripDayProps) {
  const { formatDate, formatRelativeDate } = useDateFormatter();
  const isLargeText = useIsLargeText();
  const weekday = isToday ? 'Today' : formatDate(dayKey, 'weekday');
  return (
    <Touchable
      aria-label={`${formatRelativeDate(dayKey, 'full')}: ${DAY_STATUS_LABELS[status]}`}
      accessibilityHint="Opens this day in the calendar"
      onPress={() => router.navigate({ pathname: '/history', params: { dayKey } })}
      style={styles.day}
    >
      <DayStatusTile status={status} isHighlighted={isToday} />
      <AppText
        variant={isToday ? 'captionStrong' : 'caption'}
        color={isToday ? 'foreground' : 'foregroundMuted'}
      >
        {isLargeText ? formatDate(dayKey, 'weekdayInitial') : weekday}
      </AppText>
    </Touchable>
  );
}

export function WeekCard({ days }: { days: DiaryDay[] }) {
  const todayKey = useTodayKey();
  return (
    <Card label="Last 7 days">
      <View style={styles.strip}>
        {listCalendarDayKeys(createTrailingRange(todayKey, DAYS_PER_WEEK)).map((dayKey) => (
          <WeekStripDay
            key={dayKey}
            dayKey={dayKey}
            status={getDayStatus(getDay(days, dayKey).entries)}
            isToday={dayKey === todayKey}
          />
        ))}
      </View>
      <AppText variant="bodyStrong">{formatWeekSummary(days)}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  // Seven 44 pt targets overflow a window narrower than 360 pt.
  day: { flex: 1, minWidth: 0, alignItems: 'center', gap: SPACING.xs },
});
