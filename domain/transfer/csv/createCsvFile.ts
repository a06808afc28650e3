import { BYTE_ORDER_MARK, unparse } from 'papaparse';

import { isAbnormalDay } from '@/domain/abnormality';
import { indexByDay } from '@/domain/days';
import type { Diary } from '@/domain/diary';
import type { DietCheckin } from '@/domain/diet';
import { sortEntries, type Entry } from '@/domain/entry';
import { getDayKey, type Timestamp } from '@/domain/timestamps';

import type { TextFile } from '../types';

const EXPORT_COLUMNS = [
  'id',
  'kind',
  'occurredAt',
  'dayKey',
  'bristol',
  'color',
  'pain',
  'strain',
  'urgency',
  'blood',
  'mucus',
  'notes',
  'durationSec',
  'abnormal',
  'dietLogged',
  'tags',
  'createdAt',
  'updatedAt',
  'nocturnal',
  'incomplete',
  'accident',
  'bloodAmount',
  'timeUnknown',
] as const;

const LINE_ENDING = '\r\n';

/** Spreadsheets run such text as a formula. The apostrophe is included to keep escaping reversible. */
const FORMULA_PATTERN = /^[=+\-@'\t\r]/;

/** Removes the apostrophe that the export puts before text that matches `FORMULA_PATTERN`. */
export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text.slice(1)) ? text.slice(1) : text;
}

function formatRow(cells: unknown[]): string {
  return unparse([cells], {
    escapeFormulae: FORMULA_PATTERN,
    // A spreadsheet can be set to split on semicolons and tabs as well as commas.
    quotes: (value) => typeof value === 'string' && /[;\t]/.test(value),
  });
}

/** Returns a CSV in which a spreadsheet runs no cell as a formula. */
export function formatCsvText(columnNames: readonly string[], rows: unknown[][]): string {
  return [BYTE_ORDER_MARK + columnNames.join(','), ...rows.map(formatRow), ''].join(LINE_ENDING);
}

function listCells(entry: Entry, checkin: DietCheckin | undefined): unknown[] {
  const derivedValues = {
    abnormal: isAbnormalDay([entry]),
    dietLogged: checkin !== undefined,
    tags: checkin?.tags.join(';'),
  };
  return EXPORT_COLUMNS.map((column) =>
    column === 'abnormal' || column === 'dietLogged' || column === 'tags'
      ? derivedValues[column]
      : entry[column],
  );
}

export function createCsvFile(
  { entries, checkins }: Pick<Diary, 'entries' | 'checkins'>,
  now: Timestamp,
): TextFile {
  const checkinsByDay = indexByDay(checkins);
  const rows = sortEntries(entries).map((entry) =>
    listCells(entry, checkinsByDay.get(entry.dayKey)),
  );
  return { name: `fennel-${getDayKey(now)}.csv`, content: formatCsvText(EXPORT_COLUMNS, rows) };
}
