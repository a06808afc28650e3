import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import type { ColorToken } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { MAX_CHROME_FONT_SCALE } from '@/constants/textStyles';
import { computeAxisMax, type DailyCount, type Strip } from '@/domain/insights/dailySeries';
import { STOOL_GROUP_LABELS, STOOL_GROUPS } from '@/domain/insights/stoolTypes';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsLargeText } from '@/hooks/useIsLargeText';

import { createBarPaths, createStripPath, type BarSeries, type DayAxis } from './chartGeometry';

export const SERIES_COLORS: Record<BarSeries, ColorToken> = {
  hard: 'chartHard',
  normal: 'chartNormal',
  loose: 'chartLoose',
  noPoop: 'chartNoPoop',
};

/** The font scale limit of text whose position in the chart is fixed. */
export const MAX_CHART_FONT_SCALE = 1.4;

const BAR_SERIES = [...STOOL_GROUPS, 'noPoop'] as const;
const SERIES_LABELS: Record<BarSeries, string> = { ...STOOL_GROUP_LABELS, noPoop: 'No poop' };
const STRIP_COLORS: Record<Strip['kind'], ColorToken> = {
  symptom: 'chartSymptom',
  factor: 'chartFactor',
  medicine: 'chartMedicine',
};
const LEVEL_OPACITIES = [
  [1, 0.4],
  [2, 0.7],
  [3, 1],
] as const;

const PLOT_HEIGHT = 108;
/** Room above and below the plot for half of an axis label. */
const PLOT_INSET = 12;
const STRIP_HEIGHT = 11;
const STRIP_LABEL_LINE_HEIGHT = 15;
const SWATCH_SIZE = 10;
/** A longer word would break inside the label column. */
const LONG_WORD_PATTERN = /\S{12}/;

interface SeriesProps {
  axis: DayAxis;
  /** The width of the label column to the left of `axis`. */
  gutterWidth: number;
}

export function Bars({
  axis,
  gutterWidth,
  dailyCounts,
}: SeriesProps & { dailyCounts: DailyCount[] }) {
  const { colors } = useAppTheme();
  const axisMax = computeAxisMax(dailyCounts);
  const ticks = [axisMax, axisMax / 2, 0];
  const baselineY = PLOT_INSET + PLOT_HEIGHT;
  const unitHeight = PLOT_HEIGHT / axisMax;
  const paths = createBarPaths(axis, dailyCounts, { baselineY, unitHeight });
  const gridPath = ticks
    .map((tick) => `M0 ${baselineY - tick * unitHeight}h${axis.width}`)
    .join('');
  return (
    <View style={styles.bars}>
      <View style={[styles.ticks, { width: gutterWidth }]}>
        {ticks.map((tick) => (
          <View key={tick} style={styles.tick}>
            <AppText
              variant="caption"
              color="foregroundMuted"
              maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}
              numberOfLines={1}
            >
              {tick}
            </AppText>
          </View>
        ))}
      </View>
      <Svg width={axis.width} height={baselineY + PLOT_INSET}>
        <Path d={gridPath} stroke={colors.divider} />
        {BAR_SERIES.map((series) => (
          <Path key={series} d={paths[series]} fill={colors[SERIES_COLORS[series]]} />
        ))}
      </Svg>
    </View>
  );
}

export function StripRow({ axis, gutterWidth, strip }: SeriesProps & { strip: Strip }) {
  const { colors } = useAppTheme();
  const isStacked = useIsLargeText() || LONG_WORD_PATTERN.test(strip.label);
  const cells = (
    <Svg width={axis.width} height={STRIP_HEIGHT}>
      <Path d={createStripPath(axis, strip.levels, 0, STRIP_HEIGHT)} fill={colors.chartEmpty} />
      {LEVEL_OPACITIES.filter(([level]) => strip.levels.includes(level)).map(([level, opacity]) => (
        <Path
          key={level}
          d={createStripPath(axis, strip.levels, level, STRIP_HEIGHT)}
          fill={colors[STRIP_COLORS[strip.kind]]}
          fillOpacity={strip.isGraded ? opacity : 1}
        />
      ))}
    </Svg>
  );
  if (isStacked) {
    return (
      <>
        <AppText
          variant="caption"
          color="foregroundMuted"
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={[styles.stackedLabel, { backgroundColor: colors.surface }]}
        >
          {strip.label}
        </AppText>
        <View style={[styles.stackedCells, { marginLeft: gutterWidth }]}>{cells}</View>
      </>
    );
  }
  return (
    <View style={styles.strip}>
      <AppText
        variant="caption"
        color="foregroundMuted"
        style={[styles.stripLabel, { width: gutterWidth }]}
      >
        {strip.label}
      </AppText>
      {cells}
    </View>
  );
}

export function SeriesLegend() {
  const { colors } = useAppTheme();
  return (
    <View style={styles.legend}>
      {BAR_SERIES.map((series) => (
        <View key={series} style={styles.legendItem}>
          <View
            style={[
              styles.swatch,
              series === 'noPoop' && styles.noPoopSwatch,
              { backgroundColor: colors[SERIES_COLORS[series]] },
            ]}
          />
          <AppText
            variant="caption"
            color="foregroundMuted"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          >
            {SERIES_LABELS[series]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row' },
  ticks: { justifyContent: 'space-between', paddingRight: SPACING.sm },
  tick: { alignItems: 'flex-end', justifyContent: 'center', height: 2 * PLOT_INSET },
  strip: { flexDirection: 'row', alignItems: 'center' },
  // The lines of a wrapped label are closer to each other than to the adjacent labels.
  stripLabel: {
    flexShrink: 0,
    lineHeight: STRIP_LABEL_LINE_HEIGHT,
    paddingVertical: SPACING.xs / 2,
    paddingRight: SPACING.xs,
  },
  // The label is opaque and above the marker lines, which would otherwise cross its text.
  stackedLabel: { zIndex: 1, alignSelf: 'flex-start', borderRadius: SPACING.xs },
  stackedCells: { paddingBottom: SPACING.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: SWATCH_SIZE / 4 },
  noPoopSwatch: { height: SWATCH_SIZE / 2 },
});
