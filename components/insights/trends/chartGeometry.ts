import type { Severity } from '@/domain/entry';
import type { DailyCount } from '@/domain/insights/dailySeries';
import { STOOL_GROUPS, type StoolGroup } from '@/domain/insights/stoolTypes';

const BAR_WIDTH_RATIO = 0.78;
const MAX_BAR_WIDTH = 28;
const CORNER_RADIUS = 2.5;
const SEGMENT_GAP = 1;
/** Keeps one movement visible beside a day with hundreds. */
const MIN_SEGMENT_HEIGHT = 2;
const NO_POOP_HEIGHT = 4;

/** The horizontal axis that the bars and the strips share. */
export interface DayAxis {
  width: number;
  dayCount: number;
}

export function getColumnWidth({ width, dayCount }: DayAxis): number {
  return width / dayCount;
}

/** Returns the left edge of the column of `dayIndex`. */
export function getDayX({ width, dayCount }: DayAxis, dayIndex: number): number {
  return (width * dayIndex) / dayCount;
}

/** Returns the index of the day nearest to `x`, or null before the axis is laid out. */
export function getDayIndexAt({ width, dayCount }: DayAxis, x: number): number | null {
  return width === 0
    ? null
    : Math.min(Math.max(Math.floor((dayCount * x) / width), 0), dayCount - 1);
}

/** Returns the subpath of a rounded rectangle, centered in the column of `dayIndex`. */
function createCellPath(axis: DayAxis, dayIndex: number, top: number, height: number): string {
  const width = Math.min(BAR_WIDTH_RATIO * getColumnWidth(axis), MAX_BAR_WIDTH);
  const radius = Math.min(CORNER_RADIUS, width / 2, height / 2);
  const left = getDayX(axis, dayIndex + 0.5) - width / 2;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${left + radius} ${top}`,
    `h${innerWidth} ${arc} ${radius} ${radius}`,
    `v${innerHeight} ${arc} ${-radius} ${radius}`,
    `h${-innerWidth} ${arc} ${-radius} ${-radius}`,
    `v${-innerHeight} ${arc} ${radius} ${-radius}z`,
  ].join(' ');
}

export type BarSeries = StoolGroup | 'noPoop';

/** Returns one path for each series. Bars stand on `baselineY`, with `unitHeight` per movement. */
export function createBarPaths(
  axis: DayAxis,
  dailyCounts: readonly DailyCount[],
  { baselineY, unitHeight }: { baselineY: number; unitHeight: number },
): Record<BarSeries, string> {
  const paths = { hard: '', normal: '', loose: '', noPoop: '' };
  dailyCounts.forEach((day, dayIndex) => {
    if (day.status === 'noPoop') {
      paths.noPoop += createCellPath(axis, dayIndex, baselineY - NO_POOP_HEIGHT, NO_POOP_HEIGHT);
    }
    let top = baselineY;
    for (const group of STOOL_GROUPS.filter((group) => day[group] > 0)) {
      const height = Math.max(day[group] * unitHeight - SEGMENT_GAP, MIN_SEGMENT_HEIGHT);
      top -= height + SEGMENT_GAP;
      paths[group] += createCellPath(axis, dayIndex, top, height);
    }
  });
  return paths;
}

/** Returns one path with a cell for each day whose level in `levels` equals `level`. */
export function createStripPath(
  axis: DayAxis,
  levels: readonly Severity[],
  level: Severity,
  height: number,
): string {
  return levels
    .map((dayLevel, dayIndex) =>
      dayLevel === level ? createCellPath(axis, dayIndex, 0, height) : '',
    )
    .join('');
}

/**
 * Moves the ascending `positions` apart until adjacent ones differ by at least `spacing`, within
 * half a `spacing` of 0 and of `width`. `width` must have room for all of them.
 */
export function spreadPositions(
  positions: readonly number[],
  spacing: number,
  width: number,
): number[] {
  let minPosition = spacing / 2;
  return positions.map((position, index) => {
    const maxPosition = width - (positions.length - index - 0.5) * spacing;
    const spreadPosition = Math.min(Math.max(position, minPosition), maxPosition);
    minPosition = spreadPosition + spacing;
    return spreadPosition;
  });
}
