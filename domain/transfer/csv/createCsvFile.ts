import { BYTE_ORDER_MARK, unparse } from 'papaparse';

import { isAbnormalDay } from '@/domain/abnormality';
import type { DietCheckin } from '@/domain/diet';
import type { Entry } from '@/domain/entry';
import { sortEntries } from '@/domain/sortEntries';
import { getDayKey, type Timestamp } from '@/domain/timestamps';

import type { Diary, TextFile } from '../types';
import { EXPORT_COLUMNS } from './columns';
import { FORMULA_PATTERN } from './formulaEscape';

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

export function createCsvFile({ entries, checkins }: Diary, now: Timestamp): TextFile {
  const checkinsByDay = new Map(checkins.map((checkin) => [checkin.dayKey, checkin]));
  const rows = sortEntries(entries).map((entry) =>
    formatRow(entry, checkinsByDay.get(entry.dayKey)),
  );
  const header = BYTE_ORDER_MARK + EXPORT_COLUMNS.join(',');
  return { name: `fennel-${getDayKey(now)}.csv`, content: [header, ...rows, ''].join(LINE_ENDING) };
}
