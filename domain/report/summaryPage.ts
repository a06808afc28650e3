import { countRangeDays, createTrailingRange, DAYS_PER_WEEK } from '@/domain/days';
import { listMovements } from '@/domain/diaryDay';
import { BLOOD_AMOUNTS, isNoPoopEntry } from '@/domain/entry';
import { BLOOD_AMOUNT_LABELS } from '@/domain/entryLabels';
import { DISCLAIMER } from '@/domain/insights/foodLabels';
import {
  computeFrequency,
  formatRate,
  formatRateBase,
  isComparable,
} from '@/domain/insights/frequency';
import { formatPercent } from '@/domain/insights/rates';
import { computeGroupPercent, countStoolGroups } from '@/domain/insights/stoolTypes';
import { formatGapDetail, listSymptomDetails } from '@/domain/insights/trendLabels';
import { summarizeSymptoms, type SymptomSummary } from '@/domain/symptoms';
import { formatCount } from '@/domain/text';

import { renderDailyChart } from './dailyChart';
import { html, renderTableRow, type Html } from './html';
import { formatRange, formatSymptomLabel, type Report } from './report';
import { renderWeekTable } from './weekTable';

function renderFigure(label: string, value: string, ...captions: (string | false)[]): Html {
  return html`
    <div>
      <dt>${label}</dt>
      <dd class="value">${value}</dd>
      ${captions.map((caption) => caption !== false && html`<dd class="caption">${caption}</dd>`)}
    </div>
  `;
}

/** The mean of a long range hides a flare at its end. */
function formatLastWeekRate({ days, countedRange }: Report): string | false {
  if (countedRange === null || countRangeDays(countedRange) < 2 * DAYS_PER_WEEK) {
    return false;
  }
  const lastWeek = createTrailingRange(countedRange.lastDayKey, DAYS_PER_WEEK);
  const frequency = computeFrequency(days, lastWeek);
  return isComparable(frequency) && `Last 7 days: ${formatRate(frequency)}`;
}

function renderFigures(report: Report): Html {
  const { days, frequency, longestGap } = report;
  if (frequency === null || longestGap === null) {
    return html`<p class="notice">
      No movement and no day without one was logged, so there is no frequency.
    </p>`;
  }
  const stoolGroups = countStoolGroups(days);
  const noPoopDayCount = days.filter((day) => day.entries.some(isNoPoopEntry)).length;
  const renderShare = (label: string, group: 'hard' | 'loose') =>
    renderFigure(
      label,
      formatPercent(computeGroupPercent(stoolGroups, group)),
      `${stoolGroups[group]} of ${formatCount(frequency.movementCount, 'movement')}`,
    );

  const figures = [
    renderFigure(
      'Movements',
      formatRate(frequency),
      formatRateBase(frequency),
      formatLastWeekRate(report),
    ),
    renderFigure(
      'Longest gap',
      formatCount(longestGap.dayCount, 'day'),
      formatGapDetail(longestGap) || 'A movement every day',
    ),
    renderShare('Hard (types 1–2)', 'hard'),
    renderShare('Loose (types 6–7)', 'loose'),
    renderFigure(
      'Days logged',
      `${frequency.loggedDayCount} of ${frequency.countedDayCount}`,
      `${noPoopDayCount} marked no poop`,
    ),
  ];
  return html`<dl class="figures">${figures}</dl>`;
}

/** Returns a phrase such as "2 obvious" for each amount that was recorded, the largest first. */
function listBloodAmounts({ days }: Report): string[] {
  const amounts = listMovements(days).map((movement) => movement.bloodAmount);
  return [...BLOOD_AMOUNTS].reverse().flatMap((amount) => {
    const count = amounts.filter((value) => value === amount).length;
    return count > 0 ? `${count} ${BLOOD_AMOUNT_LABELS[amount].toLowerCase()}` : [];
  });
}

function renderSymptom(symptom: SymptomSummary, report: Report): Html | false {
  const [latestDayKey] = symptom.dayKeys;
  if (latestDayKey === undefined) {
    return false;
  }
  const amounts = symptom.id === 'blood' ? listBloodAmounts(report) : [];
  return renderTableRow(formatSymptomLabel(symptom), [
    html`<b>${formatCount(symptom.dayKeys.length, 'day')}</b>`,
    [...listSymptomDetails(symptom), ...amounts].join(' · '),
    `Last on ${report.dateFormatter.formatDate(latestDayKey, 'short')}`,
  ]);
}

function renderSymptoms(report: Report): Html {
  const symptoms = summarizeSymptoms(report.days);
  const absentLabels = symptoms
    .filter((symptom) => symptom.dayKeys.length === 0)
    .map((symptom) => formatSymptomLabel(symptom).toLowerCase());
  return html`
    <h2>Symptoms</h2>
    <table class="ruled symptoms">
      ${symptoms.map((symptom) => renderSymptom(symptom, report))}
    </table>
    ${
      absentLabels.length > 0 &&
      html`<p class="caption">Not recorded: ${absentLabels.join(', ')}.</p>`
    }
  `;
}

/** The height of every part has an upper bound, so the result fits on one page. */
export function renderSummaryPage(report: Report): Html {
  return html`
    <section aria-label="Summary">
      <header>
        <div>
          <h1>Bowel and diet diary</h1>
          <p>${formatRange(report.range, report.dateFormatter)}</p>
        </div>
        <div class="caption">
          <p class="name-field">Name</p>
          <p>Self-recorded in Fennel. ${DISCLAIMER}</p>
        </div>
      </header>
      ${[
        renderFigures(report),
        renderDailyChart(report),
        renderWeekTable(report),
        renderSymptoms(report),
      ]}
    </section>
  `;
}
