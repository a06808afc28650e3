import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorToken } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { TEXT_STYLES } from '@/constants/textStyles';
import type { DayDegree } from '@/domain/dayDegree';
import { listCalendarDayKeys, type DayKey, type DayRange } from '@/domain/days';
import {
  formatYearSummary,
  getCalendarDay,
  listMonths,
  type CalendarDays,
} from '@/domain/history/calendar';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useDateFormatter, useTodayKey } from '@/hooks/useDevice';
import { useIsActiveTab } from '@/hooks/useScreen';
import { useGetCalendarYearQuery } from '@/store/historyApi';

const MAX_DAYS_PER_MONTH = 31;
/** In viewBox units. A row is as tall as a line of the month initials. */
const COLUMN_WIDTH = 10;
const CELL_HEIGHT = TEXT_STYLES.iconLabel.lineHeight;
/** A cell is a rectangle with a round stroke, which gives it its corners. */
const CELL_STROKE_WIDTH = 4;
const CELL_INSET = 2.75;
const FUTURE_DAY_OPACITY = 0.6;
const MAX_INITIAL_FONT_SCALE = 1.5;

const CELL_COLORS: Record<DayDegree, ColorToken> = {
  normal: 'yearNormal',
  abnormalLow: 'yearAbnormalLow',
  abnormalMedium: 'yearAbnormalMedium',
  abnormalHigh: 'yearAbnormalHigh',
  noPoop: 'yearNoPoop',
  unlogged: 'chartEmpty',
};

/** Returns one path for all the cells of each degree. Future days have the degree null. */
function buildCellPaths(months: DayRange[], days: CalendarDays, todayKey: DayKey) {
  const width = COLUMN_WIDTH - 2 * CELL_INSET;
  const height = CELL_HEIGHT - 2 * CELL_INSET;
  const paths = new Map<DayDegree | null, string>();
  for (const [rowIndex, month] of months.entries()) {
    for (const [columnIndex, dayKey] of listCalendarDayKeys(month).entries()) {
      const degree = getCalendarDay(days, dayKey, todayKey)?.degree ?? null;
      const x = columnIndex * COLUMN_WIDTH + CELL_INSET;
      const y = rowIndex * CELL_HEIGHT + CELL_INSET;
      paths.set(degree, `${paths.get(degree) ?? ''}M${x} ${y}h${width}v${height}h${-width}z`);
    }
  }
  return [...paths];
}

/** A row for each month and a cell for each day. It stretches to the height of the initials. */
function YearChart({ year, days }: { year: number; days: CalendarDays }) {
  const { colors } = useAppTheme();
  const { formatDate } = useDateFormatter();
  const todayKey = useTodayKey();
  const months = listMonths(year);

  return (
    <View aria-hidden style={styles.chart}>
      <AppText
        variant="iconLabel"
        color="foregroundMuted"
        align="center"
        maxFontSizeMultiplier={MAX_INITIAL_FONT_SCALE}
      >
        {months.map((month) => formatDate(month.firstDayKey, 'monthInitial')).join('\n')}
      </AppText>
      <View style={styles.cells}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${MAX_DAYS_PER_MONTH * COLUMN_WIDTH} ${months.length * CELL_HEIGHT}`}
          preserveAspectRatio="none"
          style={styles.svg}
        >
          {buildCellPaths(months, days, todayKey).map(([degree, path]) => {
            const color = colors[CELL_COLORS[degree ?? 'unlogged']];
            return (
              <Path
                key={degree}
                d={path}
                fill={color}
                stroke={color}
                strokeWidth={CELL_STROKE_WIDTH}
                strokeLinejoin="round"
                opacity={degree === null ? FUTURE_DAY_OPACITY : 1}
              />
            );
          })}
        </Svg>
      </View>
    </View>
  );
}

interface YearCardProps {
  year: number;
  action: ReactNode;
  onPress: () => void;
}

export function YearCard({ year, action, onPress }: YearCardProps) {
  const query = useGetCalendarYearQuery(year, { skip: !useIsActiveTab() });
  if (!query.data || query.isError) {
    return <QueryPlaceholder query={query} />;
  }
  // `data` holds the previous year until the next one is read.
  const { year: loadedYear, days } = query.data;
  return (
    <Card label={`${loadedYear} at a glance`} action={action}>
      <Touchable
        aria-label={`${formatYearSummary(loadedYear, days)} Choose a month`}
        onPress={onPress}
      >
        <YearChart year={loadedYear} days={days} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Without pointer events, the native SVG view leaves every touch to the button around it.
  chart: { flexDirection: 'row', gap: SPACING.xs, pointerEvents: 'none' },
  cells: { flex: 1 },
  svg: { position: 'absolute' },
});
