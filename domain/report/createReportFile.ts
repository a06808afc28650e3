import { renderDetailSections } from './detailSections';
import { renderDiaryPages } from './diaryPages';
import { html } from './html';
import type { Report } from './report';
import { STYLESHEET } from './stylesheet';
import { renderSummaryPage } from './summaryPage';

/** Returns the PDF's name and its source, an HTML document without external resources. */
export function createReportFile(report: Report) {
  const { markup } = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Fennel report</title>
        ${STYLESHEET}
      </head>
      <body>
        ${[renderSummaryPage(report), renderDetailSections(report), renderDiaryPages(report)]}
      </body>
    </html>`;
  return { fileName: `fennel-report-${report.range.lastDayKey}.pdf`, html: markup };
}
