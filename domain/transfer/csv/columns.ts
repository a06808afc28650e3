export const EXPORT_COLUMNS = [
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

const IMPORT_COLUMNS = [...EXPORT_COLUMNS, 'date', 'time'] as const;

export type Column = (typeof IMPORT_COLUMNS)[number];

/** `notes` is verbatim. The other cells are trimmed, and absent if empty. */
export type Cells = Partial<Record<Column, string>>;

/** Other normalized names of a column, in order of precedence. */
const COLUMN_ALIASES: Partial<Record<Column, string[]>> = {
  date: ['datetime', 'dateandtime', 'timestamp'],
  bristol: [
    'bristoltype',
    'bristolscale',
    'bristolstooltype',
    'bristolstoolscale',
    'stooltype',
    'type',
  ],
  color: ['colour'],
  strain: ['straining'],
  notes: ['note', 'comments', 'comment'],
  tags: ['foods', 'food'],
};

/** A hint in a header, as in "Type (1-7)". "Pain (1-10)" is another scale, so it does not match. */
const HINT_PATTERN = /\((1\W+7|0\W+3|yes\W+no|[dmyhn]+(\W[dmyhn]+)+)\)/i;

export function getDateCell(cells: Cells): string | undefined {
  return cells.occurredAt ?? cells.date ?? cells.dayKey;
}

/** Makes "Stool Type", "stool_type" and "stoolType" equal. */
export function normalizeName(name: string): string {
  return name.toLowerCase().replace(/[\s_\-/.:?*"]/g, '');
}

/** Returns the cell index of each column that `header` names. */
export function findColumnIndexes(header: readonly string[]): Map<Column, number> {
  const names = header.map((cell) => normalizeName(cell.replace(HINT_PATTERN, '')));
  const columnIndexes = new Map<Column, number>();
  for (const column of IMPORT_COLUMNS) {
    const aliases = [column.toLowerCase(), ...(COLUMN_ALIASES[column] ?? [])];
    const name = aliases.find((alias) => names.includes(alias));
    if (name !== undefined) {
      columnIndexes.set(column, names.indexOf(name));
    }
  }
  return columnIndexes;
}
