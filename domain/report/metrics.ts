import { isHardType, isLooseType } from '../abnormality';
import type { DiaryDay } from '../diaryDay';
import type { BristolType } from '../entry';
import {
  computeWeeklyFrequency,
  formatWeeklyFrequency,
  listMovements,
  summarizeNoPoopDays,
} from '../insights/frequency';
import { computePercent, countLoggedDays, formatPercent } from '../insights/rates';
import { formatCount } from '../text';
import { html, type Html } from './html';

function renderMetric(label: string, value: string | number, caption: string): Html {
  return html`
    <div>
      <dt>${label}</dt>
      <dd class="value">${value}</dd>
      <dd class="caption">${caption}</dd>
    </div>
  `;
}

export function renderMetrics(days: readonly DiaryDay[]): Html {
  const movements = listMovements(days);
  const maxDailyCount = Math.max(...days.map((day) => listMovements([day]).length));
  const noPoopSummary = summarizeNoPoopDays(days);

  function renderTypeShare(label: string, isMatchingType: (bristol: BristolType) => boolean): Html {
    const count = movements.filter((movement) => isMatchingType(movement.bristol)).length;
    const percent = computePercent(count, movements.length);
    return renderMetric(label, formatPercent(percent), formatCount(count, 'movement'));
  }

  const metrics = [
    renderMetric(
      'Days logged',
      `${countLoggedDays(days).dayCount} of ${days.length}`,
      formatCount(movements.length, 'movement'),
    ),
    renderMetric(
      'Movements a week',
      formatWeeklyFrequency(computeWeeklyFrequency(days)),
      `Most in one day: ${maxDailyCount}`,
    ),
    renderTypeShare('Hard (types 1–2)', isHardType),
    renderTypeShare('Loose (types 6–7)', isLooseType),
    renderMetric(
      'No-poop days',
      noPoopSummary.dayCount,
      `Most in a row: ${noPoopSummary.longestRunLength}`,
    ),
  ];
  return html`<dl class="metrics">${metrics}</dl>`;
}
