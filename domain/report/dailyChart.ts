import type { ChangeMarker } from '@/domain/changeMarker';
import { countDaysBetween, isInRange } from '@/domain/days';
import {
  computeAxisMax,
  countStripDays,
  listDailyCounts,
  listStrips,
  type DailyCount,
  type Strip,
} from '@/domain/insights/dailySeries';
import { STOOL_GROUP_LABELS, STOOL_GROUPS } from '@/domain/insights/stoolTypes';
import { formatChartSummary } from '@/domain/insights/trendLabels';
import { formatCount } from '@/domain/text';

import { html, type Html } from './html';
import { formatSymptomLabel, type Report } from './report';
import { estimateTextWidth, truncateText } from './textWidth';

/** Lengths are in SVG user units. */
const WIDTH = 675;
const PLOT_LEFT = 148;
const PLOT_RIGHT = WIDTH - 42;
const PLOT_TOP = 14;
const AXIS_HEIGHT = 19;
const FONT_SIZE = 9;
const LEGEND_ROW_HEIGHT = 13;
const MAX_BAR_WIDTH = 28;
const BAR_WIDTH_RATIO = 0.76;
const MAX_TICK_COUNT = 7;

/** The bars and the strips share this height, which keeps the fullest page one on one page. */
const MAX_SERIES_HEIGHT = 240;
const MIN_PLOT_HEIGHT = 60;
const MAX_PLOT_HEIGHT = 130;
const MAX_STRIP_HEIGHT = 12;
const STRIP_GAP = 2;
const MAX_MEDICINE_STRIP_COUNT = 3;
const MAX_LEVEL = 3;

interface ChartLayout {
  dayWidth: number;
  barWidth: number;
  plotHeight: number;
  baselineY: number;
  stripHeight: number;
  height: number;
}

function computeLayout(dayCount: number, stripCount: number): ChartLayout {
  const dayWidth = (PLOT_RIGHT - PLOT_LEFT) / dayCount;
  const stripHeight = Math.min(
    MAX_STRIP_HEIGHT,
    (MAX_SERIES_HEIGHT - MIN_PLOT_HEIGHT) / stripCount,
  );
  const plotHeight = Math.min(MAX_PLOT_HEIGHT, MAX_SERIES_HEIGHT - stripCount * stripHeight);
  const baselineY = PLOT_TOP + plotHeight;
  return {
    dayWidth,
    barWidth: Math.min(MAX_BAR_WIDTH, BAR_WIDTH_RATIO * dayWidth),
    plotHeight,
    baselineY,
    stripHeight,
    height: baselineY + AXIS_HEIGHT + stripCount * stripHeight,
  };
}

function getDayCenter(dayIndex: number, { dayWidth }: ChartLayout): number {
  return PLOT_LEFT + (dayIndex + 0.5) * dayWidth;
}

function createBarPath(centerX: number, bottomY: number, width: number, height: number): string {
  return height === 0 ? '' : `M${centerX - width / 2} ${bottomY}v${-height}h${width}v${height}z`;
}

function createCrossPath(centerX: number, centerY: number): string {
  return `M${centerX - 2} ${centerY - 2}l4 4m0 -4l-4 4`;
}

/** Keeps the medicines with the most days. The section on medicines lists all of them. */
function limitMedicineStrips(strips: Strip[]): Strip[] {
  const medicineStrips = strips
    .filter((strip) => strip.kind === 'medicine')
    .sort((left, right) => countStripDays(right) - countStripDays(left));
  return [
    ...strips.filter((strip) => strip.kind !== 'medicine'),
    ...medicineStrips.slice(0, MAX_MEDICINE_STRIP_COUNT),
  ];
}

function renderLegend(): Html {
  const swatchPath = createBarPath(5, 1, 8, 8);
  const items = [
    ...[...STOOL_GROUPS].reverse().map((group) => ({
      label: STOOL_GROUP_LABELS[group],
      shape: html`<path d="${swatchPath}" class="bar ${group}" />`,
    })),
    { label: 'No poop', shape: html`<path d="${createCrossPath(5, -3)}" class="cross" />` },
    { label: 'Not logged', shape: html`<circle cx="5" cy="-3" r="1" />` },
  ];
  return html`${items.map(
    ({ label, shape }, index) => html`
      <g transform="translate(0 ${PLOT_TOP + index * LEGEND_ROW_HEIGHT})">
        ${shape}<text x="15">${label}</text>
      </g>
    `,
  )}`;
}

function renderBars(dailyCounts: DailyCount[], layout: ChartLayout): Html {
  const { barWidth, plotHeight, baselineY } = layout;
  const axisMax = computeAxisMax(dailyCounts);
  const unitHeight = plotHeight / axisMax;
  const gridLines = [0, axisMax / 2, axisMax].map((count) => {
    const y = baselineY - count * unitHeight;
    return html`
      <path d="M${PLOT_LEFT} ${y}H${PLOT_RIGHT}" class="${count === 0 ? 'axis' : 'grid-line'}" />
      <text x="${PLOT_LEFT - 5}" y="${y + 3}" text-anchor="end">${count}</text>
    `;
  });
  const bars = dailyCounts.map((day, dayIndex) => {
    const centerX = getDayCenter(dayIndex, layout);
    if (day.status === 'unlogged') {
      return html`<circle cx="${centerX}" cy="${baselineY - 4}" r="1" />`;
    }
    if (day.status === 'noPoop') {
      return html`<path d="${createCrossPath(centerX, baselineY - 4)}" class="cross" />`;
    }
    const countsBelow = { hard: 0, normal: day.hard, loose: day.hard + day.normal };
    return STOOL_GROUPS.filter((group) => day[group] > 0).map((group) => {
      const bottomY = baselineY - countsBelow[group] * unitHeight;
      const path = createBarPath(centerX, bottomY, barWidth, day[group] * unitHeight);
      return html`<path d="${path}" class="bar ${group}" />`;
    });
  });
  return html`${gridLines}${bars}`;
}

/** Ticks are counted back from the last day, so that it always has a label. */
function renderTicks(dailyCounts: DailyCount[], layout: ChartLayout, report: Report): Html {
  const tickInterval = Math.ceil(dailyCounts.length / MAX_TICK_COUNT);
  const ticks = dailyCounts.map(
    ({ dayKey }, dayIndex) =>
      (dailyCounts.length - 1 - dayIndex) % tickInterval === 0 &&
      html`
        <g transform="translate(${getDayCenter(dayIndex, layout)} ${layout.baselineY})">
          <path d="M0 0v3" class="axis" />
          <text y="12" text-anchor="middle">
            ${report.dateFormatter.formatDate(dayKey, 'short')}
          </text>
        </g>
      `,
  );
  return html`${ticks}`;
}

/** A level is drawn as a height, which survives a photocopy better than a shade. */
function renderStrip(strip: Strip, stripIndex: number, layout: ChartLayout): Html {
  const { barWidth, baselineY, stripHeight } = layout;
  const levelHeight = (stripHeight - STRIP_GAP) / (strip.isGraded ? MAX_LEVEL : 1);
  const cellPaths = strip.levels.map((level, dayIndex) =>
    createBarPath(getDayCenter(dayIndex, layout), 0, barWidth, level * levelHeight),
  );
  const bottomY = baselineY + AXIS_HEIGHT + (stripIndex + 1) * stripHeight - STRIP_GAP;
  return html`
    <g transform="translate(0 ${bottomY})">
      <text y="-1">${truncateText(formatSymptomLabel(strip), PLOT_LEFT / FONT_SIZE)}</text>
      <path d="M${PLOT_LEFT} 0H${PLOT_RIGHT}" class="grid-line" />
      <path d="${cellPaths}" class="strip-${strip.kind}" />
      <text x="${WIDTH}" y="-1" text-anchor="end">
        ${formatCount(countStripDays(strip), 'day')}
      </text>
    </g>
  `;
}

/** A label is centered on its line, and stays within half the distance to each neighbor. */
function renderMarkers(markers: ChangeMarker[], layout: ChartLayout, { range }: Report): Html[] {
  const lines = markers.map(({ dayKey, label }) => ({
    label,
    x: PLOT_LEFT + countDaysBetween(range.firstDayKey, dayKey) * layout.dayWidth,
  }));
  return lines.map(({ label, x }, index) => {
    const [previousLine, nextLine] = [lines[index - 1], lines[index + 1]];
    const minX = previousLine ? (previousLine.x + x) / 2 : PLOT_LEFT;
    const maxX = nextLine ? (x + nextLine.x) / 2 : WIDTH;
    const text = truncateText(label, (maxX - minX) / FONT_SIZE);
    const halfWidth = (estimateTextWidth(text) * FONT_SIZE) / 2;
    const centerX = Math.min(Math.max(x, minX + halfWidth), maxX - halfWidth);
    return html`
      <path
        d="M${x} ${PLOT_TOP - 3}V${layout.baselineY}m0 ${AXIS_HEIGHT}V${layout.height}"
        class="marker"
      />
      <text x="${centerX}" y="${FONT_SIZE - 1}" text-anchor="middle">${text}</text>
    `;
  });
}

export function renderDailyChart(report: Report): Html {
  const { days, range, medicines, comparisons } = report;
  const dailyCounts = listDailyCounts(days, range);
  const strips = limitMedicineStrips(listStrips(days, range, medicines));
  const markers = comparisons
    .map(({ marker }) => marker)
    // A marker can be older than the diary's first day, at which the range starts.
    .filter(({ dayKey }) => isInRange(dayKey, range));
  const layout = computeLayout(dailyCounts.length, strips.length);
  return html`
    <h2>
      Movements each day
      <span class="caption">
        Bristol stool types.
        ${strips.some((strip) => strip.isGraded) && 'A taller mark is a more severe symptom.'}
      </span>
    </h2>
    <svg
      role="img"
      aria-label="${formatChartSummary(dailyCounts, strips, markers)}"
      viewBox="0 0 ${WIDTH} ${layout.height}"
      font-size="${FONT_SIZE}"
    >
      ${[
        renderLegend(),
        renderBars(dailyCounts, layout),
        renderTicks(dailyCounts, layout, report),
        strips.map((strip, stripIndex) => renderStrip(strip, stripIndex, layout)),
        renderMarkers(markers, layout, report),
      ]}
    </svg>
  `;
}
