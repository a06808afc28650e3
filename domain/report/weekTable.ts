import {
  countRangeDays,
  createTrailingRange,
  DAYS_PER_WEEK,
  isInRange,
  shiftDayKey,
  type DayRange,
} from '@/domain/days';
import { listMovements } from '@/domain/diaryDay';
import { hasKnownTime, type Entry } from '@/domain/entry';
import { computeFrequency, formatRateValue, isLowerBound } from '@/domain/insights/frequency';
import { summarizeSymptoms } from '@/domain/symptoms';
import { convertToUtcDate, getLocalDateTime } from '@/domain/timestamps';

import { html, renderHeaderRow, renderTableRow, type Html } from './html';
import { formatRange, type Report } from './report';

const NIGHT_END_HOUR = 6;
const UNKNOWN_VALUE = '–';
const SYMPTOM_COLUMNS = {
  blood: 'With blood',
  urgency: 'Urgent',
  strain: 'Strained',
  accident: 'Accidents',
};
const COLUMN_LABELS = [
  'Week',
  'Days logged',
  'Movements a day',
  'Midnight to 6 am',
  ...Object.values(SYMPTOM_COLUMNS),
];

/** Returns the weeks oldest first. They are counted back, so only the oldest can be short. */
function splitIntoWeeks(range: DayRange): DayRange[] {
  const weekCount = Math.ceil(countRangeDays(range) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, index) => {
    const lastDayKey = shiftDayKey(range.lastDayKey, (index + 1 - weekCount) * DAYS_PER_WEEK);
    return index === 0 ? { ...range, lastDayKey } : createTrailingRange(lastDayKey, DAYS_PER_WEEK);
  });
}

/** Uses the wall-clock time at which `entry` was logged. */
function isNightMovement(entry: Entry): boolean {
  const hour = convertToUtcDate(getLocalDateTime(entry.occurredAt)).getUTCHours();
  return hasKnownTime(entry) && hour < NIGHT_END_HOUR;
}

function renderCount(count: number): Html {
  return count === 0 ? html`<span class="muted">0</span>` : html`<b>${count}</b>`;
}

function renderWeek(week: DayRange, report: Report): Html {
  const days = report.days.filter((day) => isInRange(day.dayKey, week));
  const frequency = computeFrequency(days, week);
  const movements = listMovements(days);
  const symptoms = summarizeSymptoms(days);
  const areTimesUnknown = movements.length > 0 && !movements.some(hasKnownTime);
  const figures = [
    html`${isLowerBound(frequency) && 'at least '}<b>${formatRateValue(frequency, 'day')}</b>`,
    areTimesUnknown ? UNKNOWN_VALUE : renderCount(movements.filter(isNightMovement).length),
    ...Object.keys(SYMPTOM_COLUMNS).map((symptomId) =>
      renderCount(symptoms.find(({ id }) => id === symptomId)?.levels.length ?? 0),
    ),
  ];
  return renderTableRow(formatRange(week, report.dateFormatter, 'short'), [
    `${frequency.loggedDayCount} of ${frequency.countedDayCount}`,
    ...figures.map((figure) => (frequency.loggedDayCount === 0 ? UNKNOWN_VALUE : figure)),
  ]);
}

export function renderWeekTable(report: Report): Html | false {
  if (report.countedRange === null) {
    return false;
  }
  const untimedCount = listMovements(report.days).filter((entry) => !hasKnownTime(entry)).length;
  const caption =
    untimedCount === 0
      ? 'Counts are movements.'
      : `Counts are movements. Midnight to 6 am leaves out ${untimedCount} without a time.`;
  return html`
    <h2>
      By week
      <span class="caption">${caption}</span>
    </h2>
    <table class="weeks">
      <thead>
        ${renderHeaderRow(COLUMN_LABELS)}
      </thead>
      <tbody>
        ${splitIntoWeeks(report.countedRange).map((week) => renderWeek(week, report))}
      </tbody>
    </table>
  `;
}
