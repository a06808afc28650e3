import { formatMean } from '@/domain/insights/foodLabels';
import { formatRate, formatRateBase } from '@/domain/insights/frequency';
import {
  COMPARISON_CAVEAT,
  formatMissingDays,
  getSharedRateUnit,
  hasEnoughDays,
  listSymptomPairs,
  SIDE_LABELS,
  SIDE_NAMES,
  type MarkerComparison,
  type SideName,
  type SymptomShare,
} from '@/domain/insights/markerComparison';
import { formatAbnormalShare, formatPercent } from '@/domain/insights/rates';
import { computeGroupPercent } from '@/domain/insights/stoolTypes';

import {
  html,
  renderHeaderRow,
  renderTableRow,
  renderUserText,
  type Html,
  type HtmlValue,
} from './html';
import { formatRange, formatSymptomLabel, POINTS_EXPLANATION, type Report } from './report';

const SIDE_COLUMN_LABELS = ['Days', 'Movements', 'Hard', 'Loose', 'Abnormal days', 'Points a day'];

function renderSide(comparison: MarkerComparison, sideName: SideName, report: Report): Html {
  const { range, frequency, stoolGroups, loggedDays, meanPoints } = comparison[sideName];
  return renderTableRow(
    `${SIDE_LABELS[sideName]}: ${formatRange(range, report.dateFormatter, 'short')}`,
    [
      frequency !== null &&
        html`<b>${formatRate(frequency, getSharedRateUnit(comparison))}</b>
          <span class="caption">${formatRateBase(frequency)}</span>`,
      formatPercent(computeGroupPercent(stoolGroups, 'hard')),
      formatPercent(computeGroupPercent(stoolGroups, 'loose')),
      formatAbnormalShare(loggedDays),
      formatMean(meanPoints),
    ],
  );
}

function renderSides(comparison: MarkerComparison, report: Report): Html {
  const formatShare = (share: SymptomShare) => `${share.dayCount}/${share.baseDayCount}`;
  const symptomChanges = listSymptomPairs(comparison).map(
    ({ before, after }) =>
      `${formatSymptomLabel(before)} ${formatShare(before)} → ${formatShare(after)}`,
  );
  return html`
    <table>
      <thead>
        ${renderHeaderRow(SIDE_COLUMN_LABELS)}
      </thead>
      <tbody>
        ${SIDE_NAMES.map((sideName) => renderSide(comparison, sideName, report))}
      </tbody>
    </table>
    ${
      symptomChanges.length > 0 &&
      html`<p class="caption">Days before and since: ${symptomChanges.join(' · ')}</p>`
    }
  `;
}

function renderComparison(comparison: MarkerComparison, report: Report): Html {
  const { label, dayKey } = comparison.marker;
  return html`
    <div class="item">
      <h3>${renderUserText(label)} · ${report.dateFormatter.formatDate(dayKey, 'short')}</h3>
      ${
        hasEnoughDays(comparison)
          ? renderSides(comparison, report)
          : html`<p class="muted">${formatMissingDays(comparison)} for a comparison.</p>`
      }
    </div>
  `;
}

export function renderMarkedChanges(report: Report): HtmlValue {
  return (
    report.comparisons.length > 0 && [
      report.comparisons.map((comparison) => renderComparison(comparison, report)),
      report.comparisons.some(hasEnoughDays) &&
        html`<p class="caption">${COMPARISON_CAVEAT} ${POINTS_EXPLANATION}</p>`,
    ]
  );
}
