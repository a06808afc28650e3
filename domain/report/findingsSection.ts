import { SYMPTOMS, type Symptom } from '@/domain/symptoms';

import { html, type Html } from './html';
import type { Report } from './types';
import type { DateFormatter } from '../dateFormatter';
import type { DiaryDay } from '../diaryDay';
import { SEVERITIES } from '../entry';
import { SEVERITY_LABELS } from '../entryLabels';
import { formatCount } from '../text';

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
function formatSeverityCounts(severities: readonly number[]): string {
  return SEVERITIES.flatMap((level) => {
    const count = severities.filter((severity) => severity === level).length;
    return count === 0 ? [] : [`${count} ${SEVERITY_LABELS[level].toLowerCase()}`];
  }).join(', ');
}

function renderRow(symptom: Symptom, { days, dateFormatter }: Report): Html {
  const { label, isGraded, listLevels } = symptom;
  const matchingDays = days.filter((day) => listLevels(day).length > 0);
  const levels = matchingDays.flatMap(listLevels);
  const isAbsent = levels.length === 0;
  return html`
    <tr class="${isAbsent && 'muted'}">
      <th scope="row">
        ${label} ${isGraded && html`<p class="caption">${formatSeverityCounts(levels)}</p>`}
      </th>
      <td>${levels.length}</td>
      <td>${matchingDays.length}</td>
      <td class="dates">
        ${isAbsent ? 'None recorded' : formatLatestDates(matchingDays, dateFormatter)}
      </td>
    </tr>
  `;
}

export function renderFindingsSection(report: Report): Html {
  return html`
    <h2>Symptoms</h2>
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
        ${SYMPTOMS.map((symptom) => renderRow(symptom, report))}
      </tbody>
    </table>
  `;
}
