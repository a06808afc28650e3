// WebKit repeats no table header in print and has no page margin boxes. So the pages are broken
// here, by estimated height, and each one has its own heading.
import { hasWarningSign } from '@/domain/abnormality';
import type { DayRecord } from '@/domain/dayRecord';
import {
  createDayRange,
  indexByDay,
  listCalendarDayKeys,
  shiftDayKey,
  type DayRange,
} from '@/domain/days';
import { isLoggedDay, type DiaryDay } from '@/domain/diaryDay';
import { FOOD_TAG_LABELS, type DietCheckin } from '@/domain/diet';
import { hasKnownTime, type Entry } from '@/domain/entry';
import { formatEntryTitle, listDayRecordLabels, listEntryDetails } from '@/domain/entryLabels';
import { sumValues } from '@/domain/insights/rates';
import { listMedicineNames } from '@/domain/medicine';
import { findDraftWarning } from '@/domain/warningSigns';

import { html, type Html } from './html';
import { formatRange, type Report } from './report';
import { wrapText } from './textWidth';

/** In CSS pixels, as the stylesheet sets them, on WebKit's page of 675 × 900. */
const MAX_CONTENT_HEIGHT = 820;
const LINE_HEIGHT = 14;
const DAY_SPACING = 7;
/** In em: the widths of a day's heading, of a row's text, and of the title within that. */
const HEADING_WIDTH = 8;
const TEXT_WIDTH = 46;
const TITLE_WIDTH = 11;
/** A longer text becomes several rows, between which a page can end. */
const MAX_ROW_LINE_COUNT = 8;

interface Row {
  /** The time of an entry, or the name of what the row holds. */
  label?: string;
  title?: string;
  text: string;
  className?: 'emphasis' | 'muted' | 'note';
}

interface DayBlock {
  heading: string;
  isContinued?: boolean;
  rows: Row[];
}

const UNLOGGED_ROW: Row = { text: 'Not logged', className: 'muted' };

function listNoteRows(text: string, label?: string): Row[] {
  return text.trim() === '' ? [] : [{ label, text, className: 'note' }];
}

function listEntryRows(entry: Entry, { dateFormatter }: Report): Row[] {
  return [
    {
      label: hasKnownTime(entry) ? dateFormatter.formatTime(entry.occurredAt) : undefined,
      title: formatEntryTitle(entry),
      text: listEntryDetails(entry).join(' · '),
      className: hasWarningSign(entry) ? 'emphasis' : undefined,
    },
    ...listNoteRows(entry.notes),
  ];
}

function listDayRecordRows(record: DayRecord, { medicines }: Report): Row[] {
  const rows: Row[] = [
    {
      label: 'Day',
      text: listDayRecordLabels(record).join(' · '),
      className: findDraftWarning({ dayRecord: record }, [], record.dayKey)
        ? 'emphasis'
        : undefined,
    },
    { label: 'Taken', text: listMedicineNames(medicines, record.medicineIds).join(', ') },
  ];
  return [...rows.filter((row) => row.text !== ''), ...listNoteRows(record.note, 'Note')];
}

function createFoodRow({ tags }: DietCheckin): Row {
  const text = tags.map((tagId) => FOOD_TAG_LABELS[tagId]).join(', ') || 'None of those listed';
  return { label: 'Foods', text, className: 'muted' };
}

function createDayBlock(day: DiaryDay, report: Report): DayBlock {
  const entryRows = [...day.entries].reverse().flatMap((entry) => listEntryRows(entry, report));
  return {
    heading: formatHeading(createDayRange(day.dayKey), report),
    rows: [
      ...(isLoggedDay(day) ? entryRows : [UNLOGGED_ROW]),
      ...(day.dayRecord ? listDayRecordRows(day.dayRecord, report) : []),
      ...(day.checkin ? [createFoodRow(day.checkin)] : []),
    ],
  };
}

function formatHeading(range: DayRange, { dateFormatter }: Report): string {
  const dates = formatRange(range, dateFormatter, 'short');
  return range.firstDayKey === range.lastDayKey
    ? `${dateFormatter.formatDate(range.firstDayKey, 'weekday')}, ${dates}`
    : dates;
}

/** Returns the days oldest first. Consecutive days that hold nothing share one block. */
function listDayBlocks(report: Report): DayBlock[] {
  const daysByKey = indexByDay(report.days);
  let firstEmptyDayKey = report.range.firstDayKey;
  return listCalendarDayKeys(report.range).flatMap((dayKey) => {
    const day = daysByKey.get(dayKey);
    const nextDayKey = shiftDayKey(dayKey, 1);
    if (day) {
      firstEmptyDayKey = nextDayKey;
      return createDayBlock(day, report);
    }
    const isEndOfRun = daysByKey.has(nextDayKey) || dayKey === report.range.lastDayKey;
    const emptyRange = { firstDayKey: firstEmptyDayKey, lastDayKey: dayKey };
    return isEndOfRun ? { heading: formatHeading(emptyRange, report), rows: [UNLOGGED_ROW] } : [];
  });
}

function splitRow(row: Row): { row: Row; height: number }[] {
  const lines = wrapText(row.text, row.title ? TEXT_WIDTH - TITLE_WIDTH : TEXT_WIDTH);
  return Array.from({ length: Math.ceil(lines.length / MAX_ROW_LINE_COUNT) }, (_, index) => {
    const rowLines = lines.slice(index * MAX_ROW_LINE_COUNT, (index + 1) * MAX_ROW_LINE_COUNT);
    return {
      row: { ...(index === 0 ? row : { className: row.className }), text: rowLines.join('') },
      height: rowLines.length * LINE_HEIGHT,
    };
  });
}

/** A day moves to the next page whole, unless it is longer than half a page. */
function paginateBlocks(blocks: DayBlock[]): DayBlock[][] {
  let page: DayBlock[] = [];
  const pages = [page];
  let pageHeight = 0;

  function startPage() {
    page = [];
    pages.push(page);
    pageHeight = 0;
  }

  for (const { heading, rows } of blocks) {
    const parts = rows.flatMap(splitRow);
    const heights = parts.map((part) => part.height);
    const headingHeight = wrapText(heading, HEADING_WIDTH).length * LINE_HEIGHT;
    const blockHeight = DAY_SPACING + Math.max(headingHeight, sumValues(heights));
    if (pageHeight + Math.min(blockHeight, MAX_CONTENT_HEIGHT / 2) > MAX_CONTENT_HEIGHT) {
      startPage();
    }
    let block: DayBlock = { heading, rows: [] };
    page.push(block);
    pageHeight += blockHeight - sumValues(heights);
    for (const { row, height } of parts) {
      if (pageHeight + height > MAX_CONTENT_HEIGHT) {
        startPage();
        block = { heading, isContinued: true, rows: [] };
        page.push(block);
        pageHeight += DAY_SPACING + LINE_HEIGHT;
      }
      block.rows.push(row);
      pageHeight += height;
    }
  }
  return pages;
}

function renderRow({ label = '', title, text, className }: Row): Html {
  return html`
    <div class="row">
      <p class="row-label">${label}</p>
      ${title !== undefined && html`<p class="row-title">${title}</p>`}
      <p class="row-text ${className ?? ''}" dir="auto">${text}</p>
    </div>
  `;
}

function renderBlock({ heading, isContinued = false, rows }: DayBlock): Html {
  return html`
    <div class="day">
      <h3>${heading} ${isContinued && html`<span class="caption">(continued)</span>`}</h3>
      <div class="rows">${rows.map(renderRow)}</div>
    </div>
  `;
}

export function renderDiaryPages(report: Report): Html[] {
  const { range, switches, dateFormatter } = report;
  const pages = paginateBlocks(listDayBlocks(report));
  return pages.map(
    (blocks, pageIndex) => html`
      <section aria-label="Day by day, page ${pageIndex + 1}" class="diary">
        <h2>
          Day by day
          <span class="caption">
            ${formatRange(range, dateFormatter)} · ${pageIndex + 1} of ${pages.length}
          </span>
        </h2>
        <p class="caption">
          “No poop” means no movement; “Not logged” is unknown. Bold marks blood, black, red or pale
          stool, or severe pain.
          ${switches.includesNotes ? 'Notes are in italics.' : 'Notes are left out.'}
          ${!switches.includesMedicines && 'Medicines are left out.'}
        </p>
        ${blocks.map(renderBlock)}
      </section>
    `,
  );
}
