import { listMovements } from '@/domain/diaryDay';
import { formatRate, formatRateBase } from '@/domain/insights/frequency';

import { html, type Html } from './html';
import type { Report } from './types';
import { isHardType, isLooseType } from '../abnormality';
import type { BristolType } from '../entry';
import { computePercent, formatPercent, summarizeLoggedDays } from '../insights/rates';
import { formatCount } from '../text';

function renderMetric(label: string, value: string | number, caption: string): Html {
  return html`
    <div>
      <dt>${label}</dt>
      <dd class="value">${value}</dd>
      <dd class="caption">${caption}</dd>
    </div>
  `;
}

export function renderMetrics({ days, frequency, longestGap }: Report): Html {
  const movements = listMovements(days);

  function renderTypeShare(label: string, isMatchingType: (bristol: BristolType) => boolean): Html {
    const count = movements.filter((movement) => isMatchingType(movement.bristol)).length;
    const percent = computePercent(count, movements.length);
    return renderMetric(label, formatPercent(percent), formatCount(count, 'movement'));
  }

  const metrics = [
    renderMetric(
      'Days logged',
      `${summarizeLoggedDays(days).dayCount} of ${days.length}`,
      formatCount(movements.length, 'movement'),
    ),
    frequency !== null &&
      renderMetric('Movements', formatRate(frequency), formatRateBase(frequency)),
    renderTypeShare('Hard (types 1–2)', isHardType),
    renderTypeShare('Loose (types 6–7)', isLooseType),
    longestGap !== null &&
      renderMetric(
        'Longest gap',
        formatCount(longestGap.dayCount, 'day'),
        `${longestGap.noPoopDayCount} marked no poop`,
      ),
  ];
  return html`<dl class="metrics">${metrics}</dl>`;
}
