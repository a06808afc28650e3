import type { DiaryDay } from '../diaryDay';
import { FOOD_TAG_LABELS } from '../diet';
import { html, type Html } from './html';
import { computeCompleteness, formatCompleteness } from '../insights/completeness';
import { compareFood, type FoodComparison } from '../insights/foodComparison';
import { FOOD_LAG_LABELS, formatDifference, MIN_DAYS_MESSAGE } from '../insights/foodLabels';
import { buildFoodTable } from '../insights/foodTable';
import { FOOD_LAGS, listObservations } from '../insights/observations';
import {
  summarizeLoggedDays,
  formatAbnormalRate,
  formatAbnormalShare,
  type DayGroup,
} from '../insights/rates';

function renderGroupCell(group: DayGroup): Html {
  const fraction = `${group.abnormalCount}/${group.dayCount}`;
  return html`<td>${formatAbnormalRate(group)} <span class="fraction">${fraction}</span></td>`;
}

function renderComparisonCells({ withTag, withoutTag, difference }: FoodComparison): Html[] {
  const className = difference === null ? 'caption' : 'difference';
  return [
    renderGroupCell(withTag),
    renderGroupCell(withoutTag),
    html`<td class="${className}">${formatDifference(difference)}</td>`,
  ];
}

function renderRow(sameDay: FoodComparison, nextDay: FoodComparison): Html {
  return html`
    <tr class="${sameDay.difference === null && nextDay.difference === null && 'muted'}">
      <th scope="row">${FOOD_TAG_LABELS[sameDay.tagId]}</th>
      ${[sameDay, nextDay].map(renderComparisonCells)}
    </tr>
  `;
}

export function renderFoodSection(days: readonly DiaryDay[]): Html {
  const abnormalShare = formatAbnormalShare(summarizeLoggedDays(days), 'logged day');
  const heading = html`
    <h2>
      Abnormal days with and without each food
      <span class="caption">Overall: ${abnormalShare}</span>
    </h2>
  `;
  if (days.every((day) => day.checkin === null)) {
    return html`${heading}
      <p class="muted">No foods were logged in this period.</p>`;
  }

  const nextDayObservations = listObservations(days, 'nextDay');
  const rows = buildFoodTable(days, 'sameDay').map((sameDay) =>
    renderRow(sameDay, compareFood(nextDayObservations, sameDay.tagId)),
  );
  const columnHeaders = FOOD_LAGS.map(
    (lag) => html`
      <th><b>${FOOD_LAG_LABELS[lag]}:</b> with</th>
      <th>without</th>
      <th>difference</th>
    `,
  );
  return html`
    ${heading}
    <table class="foods">
      <thead>
        <tr>
          <th class="label">Food</th>
          ${columnHeaders}
        </tr>
      </thead>
      <tbody>
        ${rows}
      </tbody>
    </table>
    <p class="caption">
      ${formatCompleteness(computeCompleteness(days))} with an entry. An abnormal day has type 1, 2,
      6 or 7; blood or mucus; moderate or severe pain; black, red or pale stool; or no poop.
      Differences are in percentage points, and large ones often arise by chance.
      ${MIN_DAYS_MESSAGE}
    </p>
  `;
}
