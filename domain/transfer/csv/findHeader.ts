import { parse } from 'papaparse';

import { InvalidFileError } from '../invalidFile';
import { findColumnIndexes, type Column } from './columns';
import { removeQuotePadding } from './quotePadding';

export interface CsvHeader {
  delimiter: string;
  newline: '\r' | '\n';
  rowIndex: number;
  names: string[];
  /** True if the file has spaces after its delimiters. */
  isPadded: boolean;
  columnIndexes: Map<Column, number>;
}

const DATE_COLUMNS: Column[] = ['occurredAt', 'date', 'dayKey'];
const DELIMITERS = [',', ';', '\t'];
const SEARCH_ROW_COUNT = 50;
const SEARCH_LENGTH = 100_000;

function hasDateColumn({ columnIndexes }: CsvHeader): boolean {
  return DATE_COLUMNS.some((column) => columnIndexes.has(column));
}

function hasTypeColumn({ columnIndexes }: CsvHeader): boolean {
  return columnIndexes.has('bristol');
}

function describeMissingColumns(candidates: CsvHeader[]): string {
  if (candidates.some(hasDateColumn)) {
    return 'This file has no column for the stool type. Name that column “Type” or “Bristol”.';
  }
  if (candidates.some(hasTypeColumn)) {
    return 'This file has no column for the date. Name that column “Date”.';
  }
  return 'This file isn’t a Fennel backup, or a CSV with columns named “Date” and “Type”.';
}

/** Tries each of `DELIMITERS`: a title above few columns defeats papaparse's auto-detection. */
export function findHeader(text: string): CsvHeader {
  const prefix = text.slice(0, SEARCH_LENGTH);
  // Splitting CRLF at its LF also reads a file that mixes the two.
  const newline = /\r\n?|\n/.exec(prefix)?.[0] === '\r' ? '\r' : '\n';
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const { data } = parse<string[]>(removeQuotePadding(prefix, delimiter), {
      delimiter,
      newline,
      preview: SEARCH_ROW_COUNT,
    });
    return data.map((cells, rowIndex): CsvHeader => {
      const names = cells.map((cell) => cell.trim());
      const isPadded = cells.some((cell) => cell.startsWith(' '));
      const columnIndexes = findColumnIndexes(names);
      return { delimiter, newline, rowIndex, names, isPadded, columnIndexes };
    });
  });

  const header = candidates.filter(hasDateColumn).find(hasTypeColumn);
  if (!header) {
    throw new InvalidFileError(describeMissingColumns(candidates));
  }
  return header;
}

/** Returns the header's name for `fieldName`, or `fieldName` if the file has no such column. */
export function getColumnName({ names, columnIndexes }: CsvHeader, fieldName: string): string {
  const match = [...columnIndexes].find(([column]) => column === fieldName);
  return (match && names[match[1]]) ?? fieldName;
}
