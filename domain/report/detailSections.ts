import { FOOD_TAG_LABELS } from '@/domain/diet';
import { computeCompleteness, formatCompleteness } from '@/domain/insights/completeness';
import { DISCLAIMER } from '@/domain/insights/disclaimer';
import { compareFood, type FoodComparison } from '@/domain/insights/foodComparison';
import {
  FOOD_LAG_LABELS,
  formatDifference,
  formatMean,
  MIN_DAYS_MESSAGE,
  POINTS_CAPTIONS,
} from '@/domain/insights/foodLabels';
import { buildFoodTable } from '@/domain/insights/foodTable';
import { formatRate, formatRateBase, getRateUnit } from '@/domain/insights/frequency';
import {
  COMPARISON_CAVEAT,
  formatMissingDays,
  hasEnoughDays,
  listSymptomPairs,
  SIDE_NAMES,
  type MarkerComparison,
  type SideName,
  type SymptomShare,
} from '@/domain/insights/markerComparison';
import { FOOD_LAGS, listObservations } from '@/domain/insights/observations';
import {
  formatAbnormalRate,
  formatAbnormalShare,
  formatPercent,
  summarizeLoggedDays,
  type DayGroup,
} from '@/domain/insights/rates';
import { computeGroupPercent } from '@/domain/insights/stoolTypes';
import { sortMedicines, type Medicine } from '@/domain/medicine';
import { formatCount } from '@/domain/text';
import {
  formatAdherence,
  formatRoundSummary,
  formatTrialRange,
  formatTrialTitle,
  formatVerdict,
  TRIAL_CAUTION,
} from '@/domain/trial/trialLabels';

import {
  html,
  renderHeaderRow,
  renderTableRow,
  renderUserText,
  type Html,
  type HtmlValue,
} from './html';
import { formatRange, formatSymptomLabel, type Report } from './report';

const SIDE_LABELS: Record<SideName, string> = { before: 'Before', after: 'Since' };
const SIDE_COLUMN_LABELS = [
  'Days',
  'Movements',
  'Hard',
  'Loose',
  'Abnormal days',
  'Points a day',
];
const POINTS_EXPLANATION =
  'Symptom points add up a day’s stool types and symptoms, and are no clinical score.';

/** Any section can be the first of a page, so each heading repeats the range. */
function renderSection(title: string, report: Report, content: HtmlValue): Html {
  return html`
    <section aria-label="${title}" class="detail">
      <h2>
        ${title} <span class="caption">${formatRange(report.range, report.dateFormatter)}</span>
      </h2>
      ${content}
    </section>
  `;
}

function renderMedicine({ id, name }: Medicine, { days, dateFormatter }: Report): Html[] {
  const dayKeys = days
    .filter((day) => day.dayRecord?.medicineIds.includes(id))
    .map((day) => day.dayKey);
  const [firstDayKey, lastDayKey] = [dayKeys.at(-1), dayKeys.at(0)];
  if (firstDayKey === undefined || lastDayKey === undefined) {
    return [];
  }
  return [
    renderTableRow(renderUserText(name), [
      html`<b>${formatCount(dayKeys.length, 'day')}</b>`,
      formatRange({ firstDayKey, lastDayKey }, dateFormatter, 'short'),
    ]),
  ];
}

function renderMedicines(report: Report): Html | false {
  const rows = sortMedicines(report.medicines).flatMap((item) => renderMedicine(item, report));
  return (
    rows.length > 0 &&
    renderSection(
      'Medicines and supplements',
      report,
      html`<table class="ruled medicines">
        ${rows}
      </table>`,
    )
  );
}

function renderSide(comparison: MarkerComparison, sideName: SideName, report: Report): Html {
  const { range, frequency, stoolGroups, loggedDays, meanPoints } = comparison[sideName];
  const isDaily = [comparison.before, comparison.after].some(
    (side) => side.frequency && getRateUnit(side.frequency) === 'day',
  );
  return renderTableRow(
    `${SIDE_LABELS[sideName]}: ${formatRange(range, report.dateFormatter, 'short')}`,
    [
      frequency !== null &&
        html`<b>${formatRate(frequency, isDaily ? 'day' : 'week')}</b>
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

function renderMarkedChanges(report: Report): Html | false {
  return (
    report.comparisons.length > 0 &&
    renderSection('Marked changes', report, [
      report.comparisons.map((comparison) => renderComparison(comparison, report)),
      report.comparisons.some(hasEnoughDays) &&
        html`<p class="caption">${COMPARISON_CAVEAT} ${POINTS_EXPLANATION}</p>`,
    ])
  );
}

function renderTrial({ trial, result }: Report['endedTrials'][number], report: Report): Html {
  const { verdict, lag, meanPoints, rounds, adherence } = result;
  const dates = formatTrialRange(trial, (dayKey) =>
    report.dateFormatter.formatDate(dayKey, 'short'),
  );
  const figures = [
    `${POINTS_CAPTIONS[lag]}: ${formatMean(meanPoints.withFood)} with, ${formatMean(meanPoints.withoutFood)} without`,
    formatRoundSummary(rounds),
    formatAdherence(adherence),
  ];
  return html`
    <div class="item">
      <h3>${formatTrialTitle(trial.tagId)} · ${dates} · ${formatVerdict(verdict, trial.tagId)}</h3>
      ${rounds.length > 0 && html`<p>${figures.join(' · ')}</p>`}
      ${trial.portion !== '' && html`<p>Portion: ${renderUserText(trial.portion)}</p>`}
    </div>
  `;
}

function renderFoodTests(report: Report): Html | false {
  return (
    report.endedTrials.length > 0 &&
    renderSection('Food tests', report, [
      report.endedTrials.map((endedTrial) => renderTrial(endedTrial, report)),
      html`<p class="caption">
        Each round has a block of days with the food and one without, in random order.
        ${POINTS_EXPLANATION} ${TRIAL_CAUTION} ${DISCLAIMER}
      </p>`,
    ])
  );
}

function renderDayGroup(group: DayGroup): Html {
  const fraction = `${group.abnormalCount}/${group.dayCount}`;
  return html`${formatAbnormalRate(group)} <span class="caption fraction">${fraction}</span>`;
}

function listFoodCells({ withTag, withoutTag, difference }: FoodComparison): Html[] {
  return [
    renderDayGroup(withTag),
    renderDayGroup(withoutTag),
    html`<span class="${difference === null ? 'caption' : 'emphasis'}">
      ${formatDifference(difference)}
    </span>`,
  ];
}

function renderFoodTable(report: Report): Html | false {
  const { days } = report;
  if (days.every((day) => day.checkin === null)) {
    return false;
  }
  const nextDayObservations = listObservations(days, 'nextDay');
  const foods = buildFoodTable(days, 'sameDay').map((sameDay) => {
    const comparisons = [sameDay, compareFood(nextDayObservations, sameDay.tagId)];
    const isComparable = comparisons.some(({ difference }) => difference !== null);
    return { label: FOOD_TAG_LABELS[sameDay.tagId], comparisons, isComparable };
  });
  const rows = foods
    .filter((food) => food.isComparable)
    .map(({ label, comparisons }) => renderTableRow(label, comparisons.flatMap(listFoodCells)));
  const sparseLabels = foods.filter((food) => !food.isComparable).map((food) => food.label);
  const columnLabels = FOOD_LAGS.flatMap((lag) => [
    `${FOOD_LAG_LABELS[lag]}: with`,
    'without',
    'difference',
  ]);

  return renderSection('Abnormal days with and without each food', report, [
    rows.length > 0 &&
      html`<table>
        <thead>
          ${renderHeaderRow(['Food', ...columnLabels])}
        </thead>
        <tbody>
          ${rows}
        </tbody>
      </table>`,
    sparseLabels.length > 0 &&
      html`<p class="caption">
        Not enough data: ${sparseLabels.join(', ').toLowerCase()}. ${MIN_DAYS_MESSAGE}
      </p>`,
    rows.length > 0 &&
      html`<p class="caption">
        ${formatCompleteness(computeCompleteness(days))} with an entry, and
        ${formatAbnormalShare(summarizeLoggedDays(days))} were abnormal: type 1, 2, 6 or 7; blood or
        mucus; moderate or severe pain; black, red or pale stool; or no poop. Differences are in
        percentage points, and large ones often arise by chance. ${DISCLAIMER}
      </p>`,
  ]);
}

/** Returns the sections between page one and the diary. One with nothing to show is left out. */
export function renderDetailSections(report: Report): Html {
  const renderers = [renderMedicines, renderMarkedChanges, renderFoodTests, renderFoodTable];
  return html`${renderers.map((renderContent) => renderContent(report))}`;
}
