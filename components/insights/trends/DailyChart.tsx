import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/layout';
import type { ChangeMarker } from '@/domain/changeMarker';
import type { DayKey } from '@/domain/days';
import { computeAxisMax, type DailyCount, type Strip } from '@/domain/insights/dailySeries';
import { formatChartSummary, formatDailyCount } from '@/domain/insights/trendLabels';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useDateFormatter, useTodayKey } from '@/hooks/useDevice';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { getColumnWidth, getDayIndexAt, getDayX, type DayAxis } from './chartGeometry';
import { computeMarkerLayouts, MarkerHeader, MarkerLegend, MarkerLines } from './ChartMarkers';
import { Bars, MAX_CHART_FONT_SCALE, SeriesLegend, StripRow } from './ChartSeries';

const DIGIT_WIDTH = 10;
const LABEL_GUTTER_WIDTH = 84;
/** A drag selects days once it is this far sideways, and scrolls once it is this far up or down. */
const DRAG_THRESHOLD = 8;
const SELECTION_OPACITY = 0.14;

interface DailyChartProps {
  dailyCounts: DailyCount[];
  strips?: Strip[];
  markers: ChangeMarker[];
  selectedDay?: DailyCount;
  /** If present, a tap or a sideways drag selects a day. */
  onSelectDay?: (dayKey: DayKey) => void;
}

function useAxisDateFormatter(): (dayKey: DayKey) => string {
  const { formatDate } = useDateFormatter();
  const todayKey = useTodayKey();
  return (dayKey) => (dayKey === todayKey ? 'Today' : formatDate(dayKey, 'short'));
}

interface SelectionProps {
  day: DailyCount;
  dayIndex: number;
  axis: DayAxis;
  gutterWidth: number;
}

/** Shades the column of `day`, with a tooltip on the side that has more room. */
function Selection({ day, dayIndex, axis, gutterWidth }: SelectionProps) {
  const { colors } = useAppTheme();
  const formatAxisDate = useAxisDateFormatter();
  const x = getDayX(axis, dayIndex);
  const left = gutterWidth + x;
  const width = getColumnWidth(axis);
  const isInRightHalf = x + width / 2 > axis.width / 2;
  const tooltipPosition = isInRightHalf
    ? { right: axis.width - x + SPACING.xs }
    : { left: left + width + SPACING.xs };
  return (
    <>
      <View style={[styles.selection, { left, width, backgroundColor: colors.foreground }]} />
      <View style={[styles.tooltip, tooltipPosition, { backgroundColor: colors.foreground }]}>
        <AppText variant="iconLabel" color="surface" maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}>
          {`${formatAxisDate(day.dayKey)}\n${formatDailyCount(day)}`}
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
  const formatAxisDate = useAxisDateFormatter();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [headerHeight, setHeaderHeight] = useState(0);

  const dayKeys = dailyCounts.map((day) => day.dayKey);
  const hasBars = dailyCounts.some((day) => day.status !== 'unlogged');
  const digitCount = String(computeAxisMax(dailyCounts)).length;
  const tickWidth = digitCount * DIGIT_WIDTH * Math.min(fontScale, MAX_CHART_FONT_SCALE);
  const gutterWidth =
    strips.length > 0 && !isLargeText ? LABEL_GUTTER_WIDTH * fontScale : tickWidth + SPACING.sm;
  const axis = { width: Math.max(size.width - gutterWidth, 0), dayCount: dayKeys.length };
  const markerLayouts = computeMarkerLayouts(markers, dayKeys, axis, !isLargeText);

  function selectDayAt({ x }: { x: number }) {
    const dayIndex = getDayIndexAt(axis, x - gutterWidth);
    const dayKey = dayIndex === null ? undefined : dayKeys[dayIndex];
    if (dayKey !== undefined) {
      onSelectDay?.(dayKey);
    }
  }

  const gesture = Gesture.Race(
    Gesture.Pan()
      .enabled(onSelectDay !== undefined)
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onUpdate(selectDayAt),
    Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(selectDayAt),
  );

  return (
    <View
      accessible
      role="img"
      aria-label={formatChartSummary(dailyCounts, strips, markerLayouts)}
      style={styles.chart}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
          <View onLayout={({ nativeEvent }) => setHeaderHeight(nativeEvent.layout.height)}>
            <MarkerHeader markers={markerLayouts} axis={axis} gutterWidth={gutterWidth} />
          </View>
          {hasBars && <Bars axis={axis} gutterWidth={gutterWidth} dailyCounts={dailyCounts} />}
          {strips.map((strip) => (
            <StripRow key={strip.id} axis={axis} gutterWidth={gutterWidth} strip={strip} />
          ))}
          <MarkerLines
            markers={markerLayouts}
            axis={axis}
            gutterWidth={gutterWidth}
            height={size.height}
          />
          {selectedDay && (
            <View style={[styles.selectionArea, { top: headerHeight }]}>
              <Selection
                day={selectedDay}
                dayIndex={dayKeys.indexOf(selectedDay.dayKey)}
                axis={axis}
                gutterWidth={gutterWidth}
              />
            </View>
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
                {formatAxisDate(dayKey)}
              </AppText>
            ),
        )}
      </View>
      {hasBars && <SeriesLegend />}
      <MarkerLegend markers={markerLayouts} />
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
  selectionArea: { position: 'absolute', zIndex: 2, left: 0, right: 0, bottom: 0 },
  selection: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderRadius: SPACING.xs,
    opacity: SELECTION_OPACITY,
  },
  tooltip: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.small,
  },
});
