import { memoizeFunction } from '@/domain/memoize';
import { MAX_DATE_LENGTH } from '@/domain/transfer/fieldSchemas';
import { createLimitError } from '@/domain/transfer/invalidFile';

import { parseKind } from './cellValues';
import { isDateText, listPossibleDays, splitDateTime } from './dateText';
import {
  FIELDS,
  findKnownName,
  findRangeHint,
  hasUnknownHint,
  listFieldNames,
  type Field,
} from './fields';
import { countValue, sortValueCounts, type ValueCount } from './rowAnalysis';
import type { CsvColumn, CsvTable } from './tables';
import { isEmptyOrMidnight, parseTimeText } from './timeText';

// Step 2 of an import: each field is matched to a column.

export type ColumnIndexes = Partial<Record<Field, number>>;

/** Keeps only the rows whose cell in the column equals `value`, whatever its case. */
export interface RowFilter {
  columnIndex: number;
  value: string;
}

export interface ColumnMapping {
  table: CsvTable;
  columnIndexes: ColumnIndexes;
  filter: RowFilter | null;
}

const BRISTOL_RANGE_HINTS = [null, '1-7', '0-7'];

function listNamedColumns({ columns }: CsvTable, names: readonly string[]): CsvColumn[] {
  return names.flatMap((name) => columns.filter((column) => findKnownName(column.name) === name));
}

function hasDates({ samples }: CsvColumn): boolean {
  return samples.some(isDateText);
}

function hasTimes({ samples }: CsvColumn): boolean {
  return samples.some((sample) => !isEmptyOrMidnight(splitDateTime(sample).timeText));
}

/** A form's submission time, for example, is often on a later day than the date that was typed. */
function haveSameDays({ rows }: CsvTable, left: CsvColumn, right: CsvColumn): boolean {
  const listDateDays = memoizeFunction(listPossibleDays);
  const listCellDays = (cell = '') => listDateDays(splitDateTime(cell.trim()).dateText);
  return rows.every(({ cells }) => {
    const leftDays = listCellDays(cells[left.index]);
    const rightDays = listCellDays(cells[right.index]);
    return (
      leftDays.length === 0 ||
      rightDays.length === 0 ||
      leftDays.some((dayKey) => rightDays.includes(dayKey))
    );
  });
}

/** Of several date columns, one with times wins, and another fills its gaps as `dayKey`. */
function matchDateColumns(table: CsvTable): ColumnIndexes {
  // A "Time" column can hold whole timestamps.
  const time = listNamedColumns(table, ['time']).find(
    (column) => column.samples.some(parseTimeText) || !hasDates(column) || !hasTimes(column),
  );
  const namedColumns = listNamedColumns(table, [...listFieldNames('date'), 'time']);
  const candidates = namedColumns.filter((column) => column !== time && hasDates(column));
  const date =
    (time ? undefined : candidates.find(hasTimes)) ??
    candidates[0] ??
    namedColumns.find((column) => column !== time) ??
    table.columns.find((column) => column !== time && hasDates(column));
  const dayKey = namedColumns.find(
    (column) =>
      date &&
      column !== date &&
      column !== time &&
      (findKnownName(column.name) === 'daykey' ||
        (hasDates(column) && haveSameDays(table, date, column))),
  );
  // Of two times the user picks one, so the time column starts unused.
  const timeIndex = date && hasTimes(date) ? undefined : time?.index;
  return { date: date?.index, time: timeIndex, dayKey: dayKey?.index };
}

/** Returns false for a column that has a field's name and another meaning. */
function isCompatibleColumn(field: Field, { name, samples }: CsvColumn): boolean {
  if (field === 'bristol') {
    return BRISTOL_RANGE_HINTS.includes(findRangeHint(name));
  }
  return (
    field !== 'kind' ||
    samples.length === 0 ||
    samples.some((text) => parseKind(text) !== undefined)
  );
}

function checkDateLengths({ table, columnIndexes }: ColumnMapping): void {
  for (const field of ['date', 'time'] as const) {
    const index = columnIndexes[field] ?? -1;
    const row = table.rows.find(
      ({ cells }) => (cells[index]?.trim().length ?? 0) > MAX_DATE_LENGTH,
    );
    if (row) {
      throw createLimitError(
        `Row ${row.number} has a ${field} of over ${MAX_DATE_LENGTH} characters`,
      );
    }
  }
}

/** Prefills the columns that Fennel recognizes. */
export function inferColumnMapping(table: CsvTable): ColumnMapping {
  const columnIndexes = matchDateColumns(table);
  for (const field of FIELDS.filter((name) => !(name in columnIndexes))) {
    const columns = listNamedColumns(table, listFieldNames(field));
    columnIndexes[field] = columns.find((column) => isCompatibleColumn(field, column))?.index;
  }
  const mapping = { table, columnIndexes, filter: null };
  checkDateLengths(mapping);
  return mapping;
}

export function findColumn(
  { table, columnIndexes }: ColumnMapping,
  field: Field,
): CsvColumn | undefined {
  return table.columns.find(({ index }) => index === columnIndexes[field]);
}

/** Matches `field` to a column, or to none. The field that had the column loses it. */
export function assignColumn(
  mapping: ColumnMapping,
  field: Field,
  columnIndex: number | undefined,
): ColumnMapping {
  const otherEntries = Object.entries(mapping.columnIndexes).filter(
    ([, index]) => index !== columnIndex,
  );
  return {
    ...mapping,
    columnIndexes: { ...Object.fromEntries(otherEntries), [field]: columnIndex },
  };
}

export function hasRequiredColumns({ columnIndexes }: ColumnMapping): boolean {
  return columnIndexes.date !== undefined && columnIndexes.bristol !== undefined;
}

/** Returns the columns that hold values and serve neither a field nor the filter. */
export function listUnusedColumns({ table, columnIndexes, filter }: ColumnMapping): CsvColumn[] {
  const usedIndexes = [...Object.values(columnIndexes), filter?.columnIndex];
  return table.columns.filter(
    ({ index, samples }) => samples.length > 0 && !usedIndexes.includes(index),
  );
}

export function isUnambiguousMapping(mapping: ColumnMapping): boolean {
  return (
    hasRequiredColumns(mapping) &&
    findKnownName(findColumn(mapping, 'date')?.name ?? '') !== null &&
    // A "Count" column can also be a running number.
    mapping.columnIndexes.count === undefined &&
    listUnusedColumns(mapping).length === 0 &&
    !mapping.table.columns.some(({ name }) => hasUnknownHint(name))
  );
}

/** Returns the values that a filter on the column can select, most frequent first. */
export function listColumnValues({ rows }: CsvTable, columnIndex: number): ValueCount[] {
  const counts = new Map<string, ValueCount>();
  for (const { cells } of rows) {
    countValue(counts, cells[columnIndex]?.trim() ?? '');
  }
  return sortValueCounts(counts).filter(({ text }) => text !== '');
}
