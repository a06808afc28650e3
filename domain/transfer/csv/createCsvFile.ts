import { BYTE_ORDER_MARK, unparse } from 'papaparse';

import { isAbnormalDay } from '@/domain/abnormality';
import type { Diary } from '@/domain/diary';
import type { DietCheckin } from '@/domain/diet';
import { sortEntries, type Entry } from '@/domain/entry';
import { getDayKey, type Timestamp } from '@/domain/timestamps';

import { EXPORT_COLUMNS } from './columns';
import { FORMULA_PATTERN } from './formulaEscape';
import type { TextFile } from '../types';

const LINE_ENDING = '\r\n';

function formatRow(entry: Entry, checkin: DietCheckin | undefined): string {
  const values = {
    abnormal: isAbnormalDay([entry]),
    dietLogged: checkin !== undefined,
    tags: checkin?.tags.join(';'),
    ...entry,
  };
  return unparse([EXPORT_COLUMNS.map((column) => values[column])], {
    escapeFormulae: FORMULA_PATTERN,
    // A spreadsheet can be set to split on semicolons and tabs as well as commas.
    quotes: (value) => typeof value === 'string' && /[;\t]/.test(value),
  });
}

export function createCsvFile(
  { entries, checkins }: Pick<Diary, 'entries' | 'checkins'>,
  now: Timestamp,
): TextFile {
  const checkinsByDay = new Map(checkins.map((checkin) => [checkin.dayKey, checkin]));
  const rows = sortEntries(entries).map((entry) =>
    formatRow(entry, checkinsByDay.get(entry.dayKey)),
  );
  const header = BYTE_ORDER_MARK + EXPORT_COLUMNS.join(',');
  return { name: `fennel-${getDayKey(now)}.csv`, content: [header, ...rows, ''].join(LINE_ENDING) };
}
