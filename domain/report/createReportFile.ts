import type { Period } from '@/domain/insights/frequency';

import { renderDiaryPages } from './diaryPages';
import { html } from './html';
import { STYLESHEET } from './stylesheet';
import { renderSummaryPage } from './summaryPage';
import type { Report, ReportOptions } from './types';
import { listCalendarDayKeys } from '../days';
import { getDay } from '../diaryDay';

export const REPORT_DAY_COUNTS = [14, 30, 90];

/** Returns the PDF's name and its source, an HTML document without external resources. */
export function createReportFile({ days, frequency, longestGap }: Period, options: ReportOptions) {
  const report: Report = {
    ...options,
    frequency,
    longestGap,
    days: listCalendarDayKeys(options.range).map((dayKey) => getDay(days, dayKey)),
  };
  const { markup } = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Fennel report</title>
        ${STYLESHEET}
      </head>
      <body>
        ${renderSummaryPage(report)} ${renderDiaryPages(report)}
      </body>
    </html>`;
  return { fileName: `fennel-report-${options.range.lastDayKey}.pdf`, html: markup };
}
