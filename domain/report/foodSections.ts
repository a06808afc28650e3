import { FOOD_TAG_LABELS } from '@/domain/diet';
import { computeCompleteness, formatCompleteness } from '@/domain/insights/completeness';
import { compareFood, type FoodComparison } from '@/domain/insights/foodComparison';
import {
  DISCLAIMER,
  FOOD_LAG_LABELS,
  formatDifference,
  formatMean,
  MIN_DAYS_MESSAGE,
  POINTS_CAPTIONS,
} from '@/domain/insights/foodLabels';
import { buildFoodTable } from '@/domain/insights/foodTable';
import { FOOD_LAGS, listObservations } from '@/domain/insights/observations';
import {
  formatAbnormalRate,
  formatAbnormalShare,
  summarizeLoggedDays,
  type DayGroup,
} from '@/domain/insights/rates';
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
import { POINTS_EXPLANATION, type Report } from './report';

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

export function renderFoodTests(report: Report): HtmlValue {
  return (
    report.endedTrials.length > 0 && [
      report.endedTrials.map((endedTrial) => renderTrial(endedTrial, report)),
      html`<p class="caption">
        Each round has a block of days with the food and one without, in random order.
        ${POINTS_EXPLANATION} ${TRIAL_CAUTION} ${DISCLAIMER}
      </p>`,
    ]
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

export function renderFoodTable(report: Report): HtmlValue {
  const { days } = report;
  if (days.every((day) => day.checkin === null)) {
    return false;
  }
  const nextDayObservations = listObservations(days, 'nextDay');
  const foods = buildFoodTable(listObservations(days, 'sameDay')).map((sameDay) => {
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

  return [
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
  ];
}
