import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/layout';
import { MAX_CHROME_FONT_SCALE } from '@/constants/textStyles';
import { sortMarkers, type ChangeMarker } from '@/domain/changeMarker';
import type { DayKey } from '@/domain/days';
import { useAppTheme } from '@/hooks/useAppTheme';

import { getDayX, spreadPositions, type DayAxis } from './chartGeometry';
import { MAX_CHART_FONT_SCALE } from './ChartSeries';

/** The most badges that fit on the axis of a 320 pt screen. Earlier markers have only a line. */
const MAX_BADGE_COUNT = 6;
const BADGE_SIZE = 22;
const BADGE_SPACING = BADGE_SIZE + 2;
/** The height within which a line bends from its badge to its day. */
const LEADER_HEIGHT = SPACING.sm;
const LINE_DASHES = [3, 3];

interface MarkerLayout extends ChangeMarker {
  /** The position of the line on the day axis. */
  x: number;
  /** Present if the marker is named by a number, which the legend repeats. */
  badge?: { number: number; x: number };
}

/**
 * Returns the markers that lie on `dayKeys`, oldest first. A single one is named on the chart if
 * `canShowLabel`; otherwise markers get numbered badges that never overlap.
 */
export function computeMarkerLayouts(
  markers: readonly ChangeMarker[],
  dayKeys: readonly DayKey[],
  axis: DayAxis,
  canShowLabel: boolean,
): MarkerLayout[] {
  const lines = sortMarkers(markers)
    .reverse()
    .filter(({ dayKey }) => dayKeys.includes(dayKey))
    .map((marker) => ({ ...marker, x: getDayX(axis, dayKeys.indexOf(marker.dayKey)) }));
  if (lines.length === 1 && canShowLabel) {
    return lines;
  }
  const firstBadgeIndex = Math.max(0, lines.length - MAX_BADGE_COUNT);
  const badgeXs = spreadPositions(
    lines.slice(firstBadgeIndex).map(({ x }) => x),
    BADGE_SPACING,
    axis.width,
  );
  return lines.map((line, index) => {
    const badgeIndex = index - firstBadgeIndex;
    const x = badgeXs[badgeIndex];
    return x === undefined ? line : { ...line, badge: { number: badgeIndex + 1, x } };
  });
}

function NumberBadge({ number, left }: { number: number; left?: number }) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[
        styles.badge,
        left !== undefined && { position: 'absolute', left },
        { backgroundColor: colors.foreground },
      ]}
    >
      <AppText variant="iconLabel" color="surface" maxFontSizeMultiplier={MAX_CHART_FONT_SCALE}>
        {number}
      </AppText>
    </View>
  );
}

interface MarkerProps {
  markers: MarkerLayout[];
  axis: DayAxis;
  gutterWidth: number;
}

/** The row above the bars: the label of a single marker on its wider side, or the badges. */
export function MarkerHeader({ markers, axis, gutterWidth }: MarkerProps) {
  const latestMarker = markers.at(-1);
  if (!latestMarker) {
    return null;
  }
  if (latestMarker.badge) {
    return (
      <View style={[styles.badgeRow, { marginLeft: gutterWidth }]}>
        {markers.map(
          ({ id, badge }) =>
            badge && <NumberBadge key={id} number={badge.number} left={badge.x - BADGE_SIZE / 2} />,
        )}
      </View>
    );
  }
  const leftWidth = gutterWidth + latestMarker.x;
  const rightWidth = axis.width - latestMarker.x;
  const isOnLeft = leftWidth > rightWidth;
  return (
    <AppText
      variant="captionStrong"
      align={isOnLeft ? 'right' : undefined}
      style={
        isOnLeft ? { marginRight: rightWidth + SPACING.xs } : { marginLeft: leftWidth + SPACING.xs }
      }
    >
      {latestMarker.label}
    </AppText>
  );
}

/** One dashed path over the chart, from each marker's name down to `height`. */
export function MarkerLines({
  markers,
  axis,
  gutterWidth,
  height,
}: MarkerProps & { height: number }) {
  const { colors } = useAppTheme();
  const top = markers.some(({ badge }) => badge) ? BADGE_SIZE : 0;
  const path = markers
    .map(
      ({ x, badge }) =>
        `M${gutterWidth + (badge?.x ?? x)} ${top}L${gutterWidth + x} ${top + LEADER_HEIGHT}V${height}`,
    )
    .join('');
  return (
    <View style={styles.lines}>
      <Svg width={gutterWidth + axis.width} height={height}>
        <Path d={path} fill="none" stroke={colors.foreground} strokeDasharray={LINE_DASHES} />
      </Svg>
    </View>
  );
}

export function MarkerLegend({ markers }: { markers: MarkerLayout[] }) {
  return markers.map(
    ({ id, label, badge }) =>
      badge && (
        <View key={id} style={styles.legendRow}>
          <NumberBadge number={badge.number} />
          <AppText variant="caption" maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}>
            {label}
          </AppText>
        </View>
      ),
  );
}

const styles = StyleSheet.create({
  badgeRow: { height: BADGE_SIZE },
  badge: {
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: RADII.pill,
  },
  lines: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
  legendRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
