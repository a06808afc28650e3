import type { DateFormatter } from '../dateFormatter';
import type { DiaryDay } from '../diaryDay';
import { SEVERITIES, type Severity } from '../entry';
import { SEVERITY_LABELS } from '../entryLabels';
import { listMovements } from '../insights/frequency';
import { formatCount } from '../text';
import { FINDINGS, hasFinding, type Finding } from './findings';
import { html, type Html } from './html';
import type { Report } from './types';

/** In characters. It limits a row to two lines; the timeline marks every date. */
const MAX_DATE_LIST_LENGTH = 112;
const DATE_SEPARATOR = ', ';
const NO_BREAK_SPACE = '\u00a0';

function formatLatestDates(days: readonly DiaryDay[], { formatDate }: DateFormatter): string {
  const dates = days
    .map((day) => formatDate(day.dayKey, 'short').replaceAll(' ', NO_BREAK_SPACE))
    .reverse();
  const maxItemLength = Math.max(...dates.map((date) => date.length)) + DATE_SEPARATOR.length;
  const maxDateCount = Math.floor(MAX_DATE_LIST_LENGTH / maxItemLength);
  const list = dates.slice(0, maxDateCount).join(DATE_SEPARATOR);
  const omittedCount = dates.length - maxDateCount;
  return omittedCount > 0 ? `${list} and ${formatCount(omittedCount, 'earlier day')}` : list;
}

/** Returns a phrase such as "4 mild, 1 severe". */
function formatSeverityCounts(severities: readonly Severity[]): string {
  return SEVERITIES.flatMap((level) => {
    const count = severities.filter((severity) => severity === level).length;
    return count === 0 ? [] : [`${count} ${SEVERITY_LABELS[level].toLowerCase()}`];
  }).join(', ');
}

function renderRow(finding: Finding, { days, dateFormatter }: Report): Html {
  const { label, isPresent, getSeverity } = finding;
  const matchingDays = days.filter((day) => hasFinding(day, finding));
  const movements = listMovements(matchingDays).filter(isPresent);
  const isAbsent = movements.length === 0;
  return html`
    <tr class="${isAbsent && 'muted'}">
      <th scope="row">
        ${label}
        ${getSeverity !== undefined && html`<p class="caption">${formatSeverityCounts(movements.map(getSeverity))}</p>`}
      </th>
      <td>${movements.length}</td>
      <td>${matchingDays.length}</td>
      <td class="dates">
        ${isAbsent ? 'None recorded' : formatLatestDates(matchingDays, dateFormatter)}
      </td>
    </tr>
  `;
}

export function renderFindingsSection(report: Report): Html {
  return html`
    <h2>Blood, stool color, pain and urgency</h2>
    <table class="findings">
      <thead>
        <tr>
          <th class="label">Recorded</th>
          <th>Movements</th>
          <th>Days</th>
          <th class="dates">Dates, latest first</th>
        </tr>
      </thead>
      <tbody>
        ${FINDINGS.map((finding) => renderRow(finding, report))}
      </tbody>
    </table>
  `;
}
