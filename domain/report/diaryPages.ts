import { html, type Html } from './html';
import type { Report } from './types';
import { hasWarningSign } from '../abnormality';
import { isLoggedDay, type DiaryDay } from '../diaryDay';
import { FOOD_TAG_LABELS, type DietCheckin } from '../diet';
import { isMovement, type Entry } from '../entry';
import { formatEntryTitle, listEntryDetails } from '../entryLabels';

/** One day, or consecutive days that have neither an entry nor a check-in. */
interface DayRun {
  firstDay: DiaryDay;
  lastDay: DiaryDay;
}

function isEmptyDay(day: DiaryDay): boolean {
  return !isLoggedDay(day) && day.checkin === null;
}

function mergeEmptyDays(days: readonly DiaryDay[]): DayRun[] {
  const runs: DayRun[] = [];
  for (const day of days) {
    const previousRun = runs.at(-1);
    if (previousRun && isEmptyDay(previousRun.lastDay) && isEmptyDay(day)) {
      previousRun.lastDay = day;
    } else {
      runs.push({ firstDay: day, lastDay: day });
    }
  }
  return runs;
}

function formatFoods({ tags }: DietCheckin): string {
  return tags.map((tagId) => FOOD_TAG_LABELS[tagId]).join(', ') || 'none of those listed';
}

function renderEntry(entry: Entry, { includesNotes, dateFormatter }: Report): Html {
  const hasNote = includesNotes && entry.notes !== '';
  return html`
    <div class="entry">
      <p class="time">
        ${isMovement(entry) ? dateFormatter.formatTime(entry.occurredAt) : 'All day'}
      </p>
      <p class="type">${formatEntryTitle(entry)}</p>
      <div class="content">
        <p class="${hasWarningSign(entry) && 'warning'}">${listEntryDetails(entry).join(' · ')}</p>
        ${hasNote && html`<p class="note" dir="auto">${entry.notes}</p>`}
      </div>
    </div>
  `;
}

function renderDayRun({ firstDay, lastDay }: DayRun, report: Report): Html {
  const { formatDate } = report.dateFormatter;
  const { dayKey, entries, checkin } = firstDay;
  const heading =
    firstDay === lastDay
      ? `${formatDate(dayKey, 'weekday')}, ${formatDate(dayKey, 'short')}`
      : `${formatDate(dayKey, 'short')} – ${formatDate(lastDay.dayKey, 'short')}`;
  const entryRows = [...entries].reverse().map((entry) => renderEntry(entry, report));
  return html`
    <div class="day ${!isLoggedDay(firstDay) && 'muted'}">
      <h3>${heading}</h3>
      <div class="content">
        ${isLoggedDay(firstDay) ? entryRows : html`<p>Not logged</p>`}
        ${checkin !== null && html`<p class="muted">Foods: ${formatFoods(checkin)}</p>`}
      </div>
    </div>
  `;
}

export function renderDiaryPages(report: Report): Html {
  return html`
    <section aria-label="Day by day" class="diary">
      <h2>Day by day</h2>
      <p class="caption">
        “No poop” means no movement; “Not logged” is unknown. Bold marks blood, black, red or pale
        stool, or severe pain.
        ${report.includesNotes ? 'Notes are in italics.' : 'Notes are left out.'}
      </p>
      ${mergeEmptyDays(report.days).map((run) => renderDayRun(run, report))}
    </section>
  `;
}
