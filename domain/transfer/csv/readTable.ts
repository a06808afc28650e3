import { parse } from 'papaparse';

import { InvalidFileError, InvalidValueError } from '../invalidFile';
import { getDateCell, type Cells } from './columns';
import { isExportedTimestamp } from './dateText';
import type { CsvHeader } from './findHeader';
import { removeQuotePadding } from './quotePadding';

export interface CsvRow {
  /** The row as a spreadsheet numbers it, as "Row 3". */
  location: string;
  cells: Cells;
}

const EMPTY_VALUES = new Set(['', '-', '–', '—', 'n/a', 'na', 'null']);
const SUMMARY_LABEL_PATTERN = /^(total|sum|average|mean|count)s?:?$/i;

function readCells(values: string[], { columnIndexes, isPadded }: CsvHeader): Cells {
  const cells: Cells = {};
  columnIndexes.forEach((index, column) => {
    const value = values[index] ?? '';
    if (column === 'notes' && isPadded) {
      cells.notes = value.trim();
    } else if (column === 'notes') {
      // The last value of a row includes the CR of a CRLF line ending.
      cells.notes = index === values.length - 1 ? value.replace(/\r$/, '') : value;
    } else if (!EMPTY_VALUES.has(value.trim().toLowerCase())) {
      cells[column] = value.trim();
    }
  });
  return cells;
}

function hasText(value: string | undefined): boolean {
  return value !== undefined && value.trim() !== '';
}

function isDataRow(values: string[], { names }: CsvHeader): boolean {
  return values.some(hasText) && values.some((value, index) => value.trim() !== names[index]);
}

/** Matches a row such as "Average,,4.2" below the entries. */
function isSummaryRow(values: string[], cells: Cells): boolean {
  const label = values.find(hasText)?.trim() ?? '';
  return SUMMARY_LABEL_PATTERN.test(label) && (getDateCell(cells) ?? label) === label;
}

function checkRowLength(values: string[], { names }: CsvHeader, location: string): void {
  const extraValue = values.slice(names.length).find(hasText);
  if (extraValue !== undefined) {
    const cause = 'Name its column, or put quotes around the text that it belongs to.';
    throw new InvalidValueError(
      location,
      'the text after the last column',
      extraValue.trim(),
      cause,
    );
  }
}

/** Detects an export that ends inside a row. In other files, a short last row is legitimate. */
function isTruncatedExport(lastValues: string[], header: CsvHeader): boolean {
  const updatedAtIndex = header.columnIndexes.get('updatedAt');
  const { id, createdAt = '', updatedAt = '' } = readCells(lastValues, header);
  if (updatedAtIndex === undefined || id === undefined) {
    return false;
  }
  return (
    lastValues.length <= updatedAtIndex ||
    (isExportedTimestamp(createdAt) && !isExportedTimestamp(updatedAt))
  );
}

function listIgnoredColumns(records: string[][], { names, columnIndexes }: CsvHeader): string[] {
  const knownIndexes = new Set(columnIndexes.values());
  return names.flatMap((name, index) => {
    const isIgnored =
      !knownIndexes.has(index) && (name !== '' || records.some((values) => hasText(values[index])));
    return isIgnored ? [name || `Column ${index + 1}`] : [];
  });
}

/** Returns the rows below the header, without empty rows, summary rows and repeated headers. */
export function readTable(
  text: string,
  header: CsvHeader,
): { rows: CsvRow[]; ignoredColumns: string[] } {
  const { delimiter, newline, rowIndex } = header;
  const { data, errors } = parse<string[]>(removeQuotePadding(text, delimiter), {
    delimiter,
    newline,
  });
  if (errors[0]) {
    throw new InvalidFileError(
      `Row ${(errors[0].row ?? 0) + 1}: a quotation mark isn’t closed at the end of its cell. The file may be cut off.`,
    );
  }

  const records = data.slice(rowIndex + 1);
  if (isTruncatedExport(records.at(-1) ?? [], header)) {
    throw new InvalidFileError(
      `Row ${data.length}: the file is cut off in the middle of this row. Try another copy of it.`,
    );
  }

  const rows: CsvRow[] = [];
  records.forEach((values, index) => {
    const cells = readCells(values, header);
    if (isDataRow(values, header) && !isSummaryRow(values, cells)) {
      const location = `Row ${rowIndex + index + 2}`;
      checkRowLength(values, header, location);
      rows.push({ location, cells });
    }
  });
  return { rows, ignoredColumns: listIgnoredColumns(records, header) };
}
