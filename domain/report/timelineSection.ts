import { isLoggedDay } from '@/domain/diaryDay';

import { html, type Html } from './html';
import { listEventRows, listStoolTypeRows, type TimelineRow } from './timelineRows';
import type { Report } from './types';

/** Lengths are in SVG user units. */
const WIDTH = 675;
const PLOT_LEFT = 104;
/** Leaves room for half of the last date label. */
const PLOT_RIGHT = WIDTH - 20;
const PLOT_HEIGHT = 172;
const AXIS_HEIGHT = 18;
const MAX_DOT_RADIUS = 4.5;
const MAX_TICK_COUNT = 7;

function getDayCenter(dayIndex: number, dayWidth: number): number {
  return PLOT_LEFT + (dayIndex + 0.5) * dayWidth;
}

function renderRow({ label, marks }: TimelineRow, centerY: number, dayWidth: number): Html {
  const shapes = marks.map(
    ({ dayIndex, shape }) =>
      html`<g transform="translate(${getDayCenter(dayIndex, dayWidth)})">${shape}</g>`,
  );
  return html`
    <g transform="translate(0 ${centerY})">
      <text y="3.5">${label}</text>
      <path d="M${PLOT_LEFT} 0H${PLOT_RIGHT}" class="grid-line" />
      ${shapes}
    </g>
  `;
}

/** Ticks are counted back from the last day, so that it always has a label. */
function renderTicks({ days, dateFormatter }: Report, dayWidth: number): (Html | false)[] {
  const tickInterval = Math.ceil(days.length / MAX_TICK_COUNT);
  return days.map(
    ({ dayKey }, dayIndex) =>
      (days.length - 1 - dayIndex) % tickInterval === 0 &&
      html`
        <g transform="translate(${getDayCenter(dayIndex, dayWidth)})">
          <path d="M0 0v3" class="axis" />
          <text y="13" text-anchor="middle">${dateFormatter.formatDate(dayKey, 'short')}</text>
        </g>
      `,
  );
}

export function renderTimelineSection(report: Report): Html {
  const dayWidth = (PLOT_RIGHT - PLOT_LEFT) / report.days.length;
  const stoolTypeRows = listStoolTypeRows(report, Math.min(MAX_DOT_RADIUS, (dayWidth - 1) / 2));
  const rows = [...stoolTypeRows, ...listEventRows(report)];
  const rowHeight = PLOT_HEIGHT / rows.length;
  const unloggedPath = report.days.map(
    (day, dayIndex) =>
      !isLoggedDay(day) && `M${PLOT_LEFT + dayIndex * dayWidth} 0V${PLOT_HEIGHT}h${dayWidth}V0z`,
  );
  return html`
    <h2>Stool type by day (Bristol scale)</h2>
    <svg
      role="img"
      aria-label="Stool type by day"
      viewBox="0 0 ${WIDTH} ${PLOT_HEIGHT + AXIS_HEIGHT}"
    >
      <path d="${unloggedPath}" class="unlogged" />
      <path d="M0 ${stoolTypeRows.length * rowHeight}H${PLOT_RIGHT}" class="axis" />
      ${rows.map((row, rowIndex) => renderRow(row, (rowIndex + 0.5) * rowHeight, dayWidth))}
      <g transform="translate(0 ${PLOT_HEIGHT})">
        <path d="M0 0H${PLOT_RIGHT}" class="axis" />
        ${renderTicks(report, dayWidth)}
      </g>
    </svg>
    <p class="caption">
      Filled dots are hard or loose, and a larger dot means more movements. Grey days were not
      logged.
    </p>
  `;
}
