import { StyleSheet, View } from 'react-native';

import { DayTile, DEGREE_STYLES, MAX_DAY_NUMBER_FONT_SCALE } from '@/components/entry/DayTile';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TARGET_SIZE, SPACING } from '@/constants/layout';
import { MAX_CHROME_FONT_SCALE } from '@/constants/textStyles';
import { formatDayDegree, type DayDegree } from '@/domain/dayDegree';
import { listCalendarDayKeys, type DayKey, type DayRange } from '@/domain/days';
import {
  getCalendarDay,
  getDayOfMonth,
  listWeekDayKeys,
  type CalendarDay,
  type CalendarDays,
} from '@/domain/history/calendar';
import { useAppSelector } from '@/hooks/useAppStore';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useDateFormatter, useTodayKey } from '@/hooks/useDevice';

import { openDay } from '../DayHeading';

/** A seventh, rounded down so that a full week does not wrap. */
const COLUMN_WIDTH_PERCENT = 14.28;
const SWATCH_SIZE = 12;
/** Each cell pads its tile by half of this, so that the touch targets leave no gap. */
const TILE_GAP = 5;

const LEGEND_ITEMS: { label: string; degrees: DayDegree[] }[] = [
  { label: 'Normal', degrees: ['normal'] },
  { label: 'Abnormal, by degree', degrees: ['abnormalLow', 'abnormalMedium', 'abnormalHigh'] },
  { label: 'No poop', degrees: ['noPoop'] },
];

/** Hidden from screen readers, because the label of each day includes its degree. */
function Legend() {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.legend}>
      {LEGEND_ITEMS.map(({ label, degrees }) => (
        <View key={label} style={styles.legendItem}>
          {degrees.map((degree) => (
            <View
              key={degree}
              style={[
                styles.swatch,
                {
                  backgroundColor: colors[DEGREE_STYLES[degree].fill],
                  borderColor: colors.outline,
                },
              ]}
            />
          ))}
          <AppText
            variant="caption"
            color="foregroundMuted"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.legendLabel}
          >
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

interface DayCellProps {
  dayKey: DayKey;
  /** Null for a future day, which cannot be opened. */
  day: CalendarDay | null;
  date: string;
  isToday: boolean;
}

function DayCell({ dayKey, day, date, isToday }: DayCellProps) {
  if (day === null) {
    return (
      <AppText
        aria-hidden
        variant="detail"
        color="foregroundMuted"
        align="center"
        maxFontSizeMultiplier={MAX_DAY_NUMBER_FONT_SCALE}
        style={[styles.cell, styles.futureDay]}
      >
        {getDayOfMonth(dayKey)}
      </AppText>
    );
  }
  return (
    <Touchable
      aria-label={`${date}: ${formatDayDegree(day.degree, day.movementCount)}`}
      onPress={() => openDay(dayKey)}
      style={styles.cell}
    >
      <DayTile {...day} dayOfMonth={getDayOfMonth(dayKey)} isToday={isToday} />
    </Touchable>
  );
}

/** The weekdays, a tile for each day of `month`, and the legend. */
export function MonthGrid({ month, days }: { month: DayRange; days: CalendarDays }) {
  const todayKey = useTodayKey();
  const { formatDate, formatRelativeDate } = useDateFormatter();
  const firstWeekdayIndex = useAppSelector((state) => state.device.locale.firstWeekdayIndex);
  const weekDayKeys = listWeekDayKeys(month.firstDayKey, firstWeekdayIndex);

  return (
    <>
      <View style={styles.grid}>
        {weekDayKeys.map((dayKey, index) => (
          <AppText
            key={`weekday-${index}`}
            aria-hidden
            variant="caption"
            color="foregroundMuted"
            align="center"
            maxFontSizeMultiplier={MAX_DAY_NUMBER_FONT_SCALE}
            style={styles.cell}
          >
            {formatDate(dayKey, 'weekdayInitial')}
          </AppText>
        ))}
        <View
          style={{ width: `${weekDayKeys.indexOf(month.firstDayKey) * COLUMN_WIDTH_PERCENT}%` }}
        />
        {listCalendarDayKeys(month).map((dayKey, index) => (
          <DayCell
            key={index}
            dayKey={dayKey}
            day={getCalendarDay(days, dayKey, todayKey)}
            date={formatRelativeDate(dayKey, 'full')}
            isToday={dayKey === todayKey}
          />
        ))}
      </View>
      <Legend />
    </>
  );
}

const styles = StyleSheet.create({
  // The negative margin leaves 44 pt per column in a 360 pt window.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.sm },
  cell: { width: `${COLUMN_WIDTH_PERCENT}%`, minWidth: 0, padding: TILE_GAP / 2 },
  futureDay: { minHeight: MIN_TARGET_SIZE + TILE_GAP, paddingTop: SPACING.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    marginHorizontal: -SPACING.xs,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs / 2, maxWidth: '100%' },
  legendLabel: { marginStart: SPACING.xs / 2 },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: SWATCH_SIZE / 3,
  },
});
