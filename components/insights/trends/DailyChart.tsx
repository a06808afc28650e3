import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/layout';
import type { ChangeMarker } from '@/domain/changeMarker';
import type { DayKey } from '@/domain/days';
import type { DailyCount, Strip } from '@/domain/insights/dailySeries';
import { formatChartSummary, formatDayCount } from '@/domain/insights/trendLabels';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { getDayIndexAt, getDayX } from './chartGeometry';
import { MarkerHeader, MarkerLegend, MarkerLines, placeMarkers } from './ChartMarkers';
import { Bars, MAX_CHART_FONT_SCALE, SeriesLegend, StripRow } from './ChartSeries';

const TICK_GUTTER_WIDTH = 32;
const LABEL_GUTTER_WIDTH = 84;
/** A drag selects days once it is this far sideways, and scrolls once it is this far up or down. */
const DRAG_THRESHOLD: [number, number] = [-8, 8];
const SELECTION_OPACITY = 0.14;

interface DailyChartProps {
  dailyCounts: DailyCount[];
  strips?: Strip[];
  markers: ChangeMarker[];
  selectedDay?: DailyCount;
  /** If present, a tap or a sideways drag selects a day. */
  onSelectDay?: (dayKey: DayKey) => void;
}

function Selection({
  day,
  left,
  width,
  chartWidth,
}: {
  day: DailyCount;
  left: number;
  width: number;
  chartWidth: number;
}) {
  const { colors } = useAppTheme();
  const { formatRelativeDate } = useDateFormatter();
  const position =
    left > chartWidth / 2
      ? { right: chartWidth - left + SPACING.xs }
      : { left: left + width + SPACING.xs };
  return (
    <>
      <View style={[styles.selection, { left, width, backgroundColor: colors.foreground }]} />
      <View style={[styles.tooltip, position, { backgroundColor: colors.foreground }]}>
        <AppText variant="iconLabel" color="surface" maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}>
          {formatRelativeDate(day.dayKey, 'short')}
          {'\n'}
          {formatDayCount(day)}
        </AppText>
      </View>
    </>
  );
}

/** Movements per day as stacked bars, above one strip for each of `strips` on the same axis. */
export function DailyChart({
  dailyCounts,
  strips = [],
  markers,
  selectedDay,
  onSelectDay,
}: DailyChartProps) {
  const { formatRelativeDate } = useDateFormatter();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const [size, setSize] = useState({ width: 0, height: 0 });

  const dayKeys = dailyCounts.map((day) => day.dayKey);
  const hasBars = dailyCounts.some((day) => day.status !== 'unlogged');
  const gutterWidth =
    strips.length > 0 && !isLargeText
      ? LABEL_GUTTER_WIDTH * fontScale
      : TICK_GUTTER_WIDTH * Math.min(fontScale, MAX_CHART_FONT_SCALE);
  const axis = { width: Math.max(size.width - gutterWidth, 0), dayCount: dayKeys.length };
  const placedMarkers = placeMarkers(markers, dayKeys, axis, !isLargeText);

  function selectDayAt({ x }: { x: number }) {
    const dayKey = dayKeys[getDayIndexAt(axis, x - gutterWidth)];
    if (dayKey !== undefined) {
      onSelectDay?.(dayKey);
    }
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .enabled(onSelectDay !== undefined)
      .runOnJS(true)
      .activeOffsetX(DRAG_THRESHOLD)
      .failOffsetY(DRAG_THRESHOLD)
      .onUpdate(selectDayAt),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD[1]).onStart(selectDayAt),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={formatChartSummary(dailyCounts, strips, placedMarkers)}
      style={styles.chart}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
          <MarkerHeader markers={placedMarkers} axis={axis} gutterWidth={gutterWidth} />
          {hasBars && <Bars axis={axis} gutterWidth={gutterWidth} dailyCounts={dailyCounts} />}
          {strips.map((strip) => (
            <StripRow key={strip.id} axis={axis} gutterWidth={gutterWidth} strip={strip} />
          ))}
          <MarkerLines
            markers={placedMarkers}
            axis={axis}
            gutterWidth={gutterWidth}
            height={size.height}
          />
          {selectedDay && (
            <Selection
              day={selectedDay}
              left={gutterWidth + getDayX(axis, dayKeys.indexOf(selectedDay.dayKey))}
              width={getDayX(axis, 1)}
              chartWidth={size.width}
            />
          )}
        </View>
      </GestureDetector>
      <View style={[styles.dates, { marginLeft: gutterWidth }]}>
        {[dayKeys.at(0), dayKeys.at(-1)].map(
          (dayKey) =>
            dayKey && (
              <AppText
                key={dayKey}
                variant="caption"
                color="foregroundMuted"
                maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
              >
                {formatRelativeDate(dayKey, 'short')}
              </AppText>
            ),
        )}
      </View>
      {hasBars && <SeriesLegend />}
      <MarkerLegend markers={placedMarkers} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.sm },
  dates: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginTop: -SPACING.xs,
  },
  selection: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: SPACING.xs,
    opacity: SELECTION_OPACITY,
  },
  tooltip: {
    position: 'absolute',
    zIndex: 2,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.small,
  },
});
