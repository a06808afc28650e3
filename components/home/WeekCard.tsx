import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DayTile } from '@/components/entry/DayTile';
import { openDay } from '@/components/history/DayHeading';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/constants/layout';
import { MAX_CHROME_FONT_SCALE } from '@/constants/textStyles';
import { formatDayDegree, getDayDegree, type DayDegree } from '@/domain/dayDegree';
import {
  createTrailingRange,
  DAYS_PER_WEEK,
  listCalendarDayKeys,
  type DayKey,
} from '@/domain/days';
import { countMovements, getDay, type DiaryDay } from '@/domain/diaryDay';
import { formatAbnormalDays, formatWeekSummary } from '@/domain/weekSummary';
import { useDateFormatter, useTodayKey } from '@/hooks/useDevice';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** Below this window width, seven 44 pt targets do not fit the card's usual padding. */
const MIN_REGULAR_WINDOW_WIDTH = 375;
/** "Today" outgrows its column above this font scale. */
const MAX_WEEKDAY_FONT_SCALE = 1.1;

interface WeekDayProps {
  dayKey: DayKey;
  degree: DayDegree;
  movementCount: number;
  isToday: boolean;
}

function WeekDay({ dayKey, degree, movementCount, isToday }: WeekDayProps) {
  const { formatDate, formatRelativeDate } = useDateFormatter();
  const isLargeText = useIsLargeText();
  const weekday = isToday ? 'Today' : formatDate(dayKey, 'weekday');
  return (
    <Touchable
      aria-label={`${formatRelativeDate(dayKey, 'full')}: ${formatDayDegree(degree, movementCount)}`}
      accessibilityHint="Opens this day"
      onPress={() => openDay(dayKey)}
      style={styles.day}
    >
      <View style={styles.tile}>
        <DayTile degree={degree} movementCount={movementCount} isToday={isToday} />
      </View>
      <AppText
        variant={isToday ? 'captionStrong' : 'caption'}
        color={isToday ? 'foreground' : 'foregroundMuted'}
        align="center"
        numberOfLines={1}
        maxFontSizeMultiplier={isLargeText ? MAX_CHROME_FONT_SCALE : MAX_WEEKDAY_FONT_SCALE}
      >
        {isLargeText ? formatDate(dayKey, 'weekdayInitial') : weekday}
      </AppText>
    </Touchable>
  );
}

export function WeekCard({ days }: { days: DiaryDay[] }) {
  const todayKey = useTodayKey();
  const isNarrow = useWindowDimensions().width < MIN_REGULAR_WINDOW_WIDTH;
  const abnormalDaysLabel = formatAbnormalDays(days);
  return (
    <Card label="Last 7 days" style={isNarrow && styles.narrowCard}>
      <View style={styles.strip}>
        {listCalendarDayKeys(createTrailingRange(todayKey, DAYS_PER_WEEK)).map((dayKey) => {
          const day = getDay(days, dayKey);
          return (
            <WeekDay
              key={dayKey}
              dayKey={dayKey}
              degree={getDayDegree(day)}
              movementCount={countMovements(day)}
              isToday={dayKey === todayKey}
            />
          );
        })}
      </View>
      <View>
        <AppText variant="bodyStrong">{formatWeekSummary(days)}</AppText>
        {abnormalDaysLabel !== null && (
          <AppText variant="caption" color="foregroundMuted">
            {abnormalDaysLabel}
          </AppText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  narrowCard: { paddingHorizontal: SPACING.sm },
  strip: { flexDirection: 'row' },
  // Seven 44 pt targets overflow a window narrower than 360 pt.
  day: { flex: 1, minWidth: 0, gap: SPACING.xs },
  tile: { marginHorizontal: SPACING.xs / 2 },
});
