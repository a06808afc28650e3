import { quoteValue, abbreviateText } from '@/domain/transfer/invalidFile';
import { forEachInBatches, type ReportProgress } from '@/domain/transfer/progress';

import type { ColumnMapping } from './columnMapping';
import { FIELDS, type Field } from './fields';
import type { CsvRow } from './splitRows';
import type { CsvTable } from './tables';

/** `notes` is verbatim. The other cells are trimmed, and undefined if empty. */
export type Cells = Partial<Record<Field, string>>;

export interface MappedRow {
  source: CsvRow;
  cells: Cells;
  /** The nearest filled date cell above, also of a row that the filter drops. */
  dateAbove: string | undefined;
  /** Why the row cannot be imported, whatever its values mean. */
  rejection: RowRejection | null;
}

export interface RowRejection {
  /** Shown to the user. */
  reason: string;
  /** True if Fennel cannot have exported such a row. */
  isCorrupt: boolean;
  isFiltered?: boolean;
}

/** Leaves one row out. `message` is shown to the user. */
export class RowError extends Error {
  constructor(
    message: string,
    readonly isCorrupt = true,
  ) {
    super(message);
  }
}

const EMPTY_CELL_PATTERN = /^(?:[-–—]|n\/?a|null)?$/i;
const SUMMARY_LABEL_PATTERN = /^(total|sum|average|mean|count)s?:?$/i;

function trimCell(text: string): string | undefined {
  const value = text.trim();
  return EMPTY_CELL_PATTERN.test(value) ? undefined : value;
}

function findMostCommonCellCount(rows: readonly CsvRow[]): number {
  const rowCounts = new Map<number, number>();
  for (const { cellCount } of rows) {
    rowCounts.set(cellCount, (rowCounts.get(cellCount) ?? 0) + 1);
  }
  return [...rowCounts].sort((left, right) => right[1] - left[1])[0]?.[0] ?? 0;
}

/**
 * Returns a test for a row whose cells an unquoted delimiter has shifted. Empty excess cells are
 * harmless unless a text cell seems to continue in its neighbor.
 */
function createShiftCheck({ table, columnIndexes }: ColumnMapping): (row: CsvRow) => boolean {
  const { header, columns, rows, excessIndexes, isPadded } = table;
  const commonCellCount = findMostCommonCellCount(rows);
  const { notes, tags, ...codedIndexes } = columnIndexes;
  const isTextColumn = columns.map(({ index }) => !Object.values(codedIndexes).includes(index));

  return ({ cells, cellCount }) => {
    if (cellCount <= (header?.cellCount ?? commonCellCount)) {
      return false;
    }
    const texts = columns.map(({ index }) => cells[index] ?? '');
    const isContinuation = (text = '') =>
      text.trim() !== '' && (cellCount > commonCellCount || (!isPadded && text.startsWith(' ')));
    return (
      excessIndexes.some((index) => cells[index]?.trim()) ||
      texts.some(
        (text, index) => isTextColumn[index] && text !== '' && isContinuation(texts[index + 1]),
      )
    );
  };
}

/** Matches a row such as "Average,,4.2" below the entries. */
function isSummaryRow({ columns }: CsvTable, source: CsvRow, { date }: Cells): boolean {
  const firstColumn = columns.find(({ index }) => source.cells[index]?.trim());
  const label = source.cells[firstColumn?.index ?? -1]?.trim() ?? '';
  return SUMMARY_LABEL_PATTERN.test(label) && (date ?? label) === label;
}

function createRejectionCheck(mapping: ColumnMapping) {
  const { table, filter } = mapping;
  const isShifted = createShiftCheck(mapping);
  const filterName = table.columns.find(({ index }) => index === filter?.columnIndex)?.name ?? '';
  const filterReason = `${abbreviateText(filterName)} isn’t ${quoteValue(filter?.value)}.`;

  return (source: CsvRow, cells: Cells): RowRejection | null => {
    if (source.hasUnclosedQuote) {
      return { reason: 'A quotation mark isn’t closed. The file may be cut off.', isCorrupt: true };
    }
    if (isShifted(source)) {
      const reason = 'It has more cells than the header. Text with a comma needs quotes around it.';
      return { reason, isCorrupt: true };
    }
    if (isSummaryRow(table, source, cells)) {
      return { reason: 'It sums up other rows.', isCorrupt: false };
    }
    if (
      filter &&
      source.cells[filter.columnIndex]?.trim().toLowerCase() !== filter.value.toLowerCase()
    ) {
      return { reason: filterReason, isCorrupt: false, isFiltered: true };
    }
    return null;
  };
}

/** Visits every row of the table with its cells by field. */
export function forEachMappedRow(
  mapping: ColumnMapping,
  reportProgress: ReportProgress,
  visitRow: (row: MappedRow) => void,
): Promise<void> {
  const findRejection = createRejectionCheck(mapping);
  const mappedFields = FIELDS.flatMap((field) => {
    const index = mapping.columnIndexes[field];
    return index === undefined ? [] : [{ field, index }];
  });
  const trimNotes = (text: string) => (mapping.table.isPadded ? text.trim() : text);
  let dateAbove: string | undefined;

  return forEachInBatches(mapping.table.rows, reportProgress, (source) => {
    const cells: Cells = {};
    for (const { field, index } of mappedFields) {
      const text = source.cells[index];
      if (text !== undefined) {
        cells[field] = field === 'notes' ? trimNotes(text) : trimCell(text);
      }
    }
    cells.date ??= cells.dayKey;
    visitRow({ source, cells, dateAbove, rejection: findRejection(source, cells) });
    dateAbove = cells.date ?? dateAbove;
  });
}
