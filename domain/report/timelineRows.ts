import { SYMPTOMS } from '@/domain/symptoms';

import { html, type Html } from './html';
import type { Report } from './types';
import { getDayStatus } from '../abnormality';
import type { DiaryDay } from '../diaryDay';
import { BRISTOL_TYPES } from '../entry';
import { formatBristolType } from '../entryLabels';
import { createDotRadiusScale, isNormalType, listStoolTypePoints } from '../insights/stoolTypes';

const CROSS = html`<path
  d="M-2.2 -2.2l4.4 4.4m0 -4.4l-4.4 4.4"
  stroke="#000"
  stroke-width="1.2"
/>`;
const BAR = html`<rect x="-2" y="-3.5" width="4" height="7" />`;

export interface TimelineRow {
  label: string;
  /** Each `shape` is centered on the origin. */
  marks: { dayIndex: number; shape: Html }[];
}

/** Returns a row for each stool type, loosest first. The largest count has `maxRadius`. */
export function listStoolTypeRows({ days, range }: Report, maxRadius: number): TimelineRow[] {
  const points = listStoolTypePoints(days, range.firstDayKey);
  const getDotRadius = createDotRadiusScale(points, maxRadius);
  return [...BRISTOL_TYPES].reverse().map((bristol) => ({
    label: formatBristolType(bristol),
    marks: points
      .filter((point) => point.bristol === bristol)
      .map(({ dayIndex, movementCount }) => {
        const radius = getDotRadius(movementCount);
        const fill = isNormalType(bristol) ? '#fff' : '#000';
        return { dayIndex, shape: html`<circle r="${radius}" fill="${fill}" stroke="#000" />` };
      }),
  }));
}

/** Returns the no-poop row, followed by a row for each finding that occurs. */
export function listEventRows({ days }: Report): TimelineRow[] {
  function createRow(label: string, shape: Html, isMarked: (day: DiaryDay) => boolean) {
    const marks = days.flatMap((day, dayIndex) => (isMarked(day) ? [{ dayIndex, shape }] : []));
    return { label, marks };
  }

  const findingRows = SYMPTOMS.map(({ label, listLevels }) =>
    createRow(label, BAR, (day) => listLevels(day).length > 0),
  );
  return [
    createRow('No poop', CROSS, (day) => getDayStatus(day.entries) === 'noPoop'),
    ...findingRows.filter((row) => row.marks.length > 0),
  ];
}
