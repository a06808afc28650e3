// Step 1 of an import: the text becomes tables of named columns.
import { isDateText } from './dateText';
import { findKnownName, listFieldNames, normalizeName, type Field } from './fields';
import { splitRows, type CsvRow } from './splitRows';
import { InvalidFileError } from '../invalidFile';
import { forEachInBatches, scaleProgress, type ReportProgress } from '../progress';

export interface CsvColumn {
  /** The index of the column in `CsvRow.cells`. */
  index: number;
  name: string;
  /** The first distinct values. Empty if no row fills the column. */
  samples: string[];
}

export interface CsvTable {
  /** In the file's order. */
  columns: CsvColumn[];
  rows: CsvRow[];
  /** Null if the file starts with its data. */
  header: CsvRow | null;
  /** The column indexes that lie beyond the header's last cell. */
  excessIndexes: number[];
  /** True if the file has spaces after its delimiters. */
  isPadded: boolean;
}

type Section = Pick<CsvTable, 'header' | 'rows'>;

const DELIMITERS = [',', ';', '\t', '|'];
const SEARCH_LENGTH = 100_000;
const SEARCH_LINE_COUNT = 100;
const SAMPLE_COUNT = 3;
const MAX_TABLE_COUNT = 50;
/** Fewer dated rows above the first table, under no known header, are a title, such as "Exported, 2026-03-25". */
const MIN_UNNAMED_ROW_COUNT = 3;
const NUMERIC_DATE_PATTERN = /^\s*\d+[-/.]\d+[-/.]\d/;

function listFilledCells({ cells }: CsvRow): string[] {
  return cells.map((cell) => cell?.trim() ?? '').filter(Boolean);
}

/** Prefers the delimiter that yields the most known column names, and then the most dates. */
function detectDelimiter(text: string): string {
  const lines = text.slice(0, SEARCH_LENGTH).split(/[\r\n]+/, SEARCH_LINE_COUNT);
  const scores = DELIMITERS.map((delimiter) => {
    const rows = lines.map((line) => line.split(delimiter)).filter((cells) => cells.length > 1);
    const nameCount = Math.max(0, ...rows.map((cells) => cells.filter(findKnownName).length));
    return nameCount * SEARCH_LINE_COUNT + rows.filter((cells) => cells.some(isDateText)).length;
  });
  return DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ',';
}

function hasFieldName(row: CsvRow, field: Field): boolean {
  const fieldNames = listFieldNames(field);
  return listFilledCells(row).some((cell) => fieldNames.includes(findKnownName(cell) ?? ''));
}

function hasDate(row: CsvRow): boolean {
  return listFilledCells(row).some(isDateText);
}

/** A header has known names, or else holds only words and starts a block of dated rows. */
function isHeader(row: CsvRow, section: Section, previousRow?: CsvRow, nextRow?: CsvRow): boolean {
  if (row.cells.some((cell) => NUMERIC_DATE_PATTERN.test(cell ?? ''))) {
    return false;
  }
  const cells = listFilledCells(row);
  if (cells.length < 2 || hasDate(row)) {
    return false;
  }
  const hasNoNumber = !cells.some((cell) => /^\d/.test(cell));
  if (hasFieldName(row, 'date')) {
    return hasNoNumber || hasFieldName(row, 'bristol');
  }
  if (!hasNoNumber || !nextRow || !hasDate(nextRow)) {
    return false;
  }
  const followsGap = previousRow?.number !== row.number - 1;
  const fitsHeader = section.header && cells.length <= listFilledCells(section.header).length;
  // Inside a table, a row of words can also be a heading, or an entry without a date.
  if (fitsHeader || (previousRow && hasDate(previousRow))) {
    return followsGap && section.rows.length > 0 && cells.length >= listFilledCells(nextRow).length;
  }
  // A title has fewer cells than the header below it.
  return followsGap || listFilledCells(previousRow).length < cells.length;
}

/** The rows below a repeated header continue its first section. */
async function splitSections(rows: CsvRow[], reportProgress: ReportProgress): Promise<Section[]> {
  let section: Section = { header: null, rows: [] };
  const sectionsByHeader = new Map([['', section]]);

  await forEachInBatches(rows, reportProgress, (row, index) => {
    if (!isHeader(row, section, rows[index - 1], rows[index + 1])) {
      section.rows.push(row);
      return;
    }
    const headerKey = row.cells.map((cell) => normalizeName(cell ?? '')).join();
    section = sectionsByHeader.get(headerKey) ?? { header: row, rows: [] };
    sectionsByHeader.set(headerKey, section);
    if (sectionsByHeader.size > MAX_TABLE_COUNT) {
      throw new InvalidFileError('This file has too many tables for Fennel to tell them apart.');
    }
  });
  return [...sectionsByHeader.values()];
}

function selectTableSections(sections: Section[]): Section[] {
  const countDatedRows = ({ rows }: Section) =>
    rows.slice(0, SEARCH_LINE_COUNT).filter(hasDate).length;
  const hasDateName = ({ header }: Section) => header !== null && hasFieldName(header, 'date');

  const firstTableIndex = sections.findIndex((section) =>
    hasDateName(section)
      ? section.rows.length > 0
      : countDatedRows(section) >= MIN_UNNAMED_ROW_COUNT,
  );
  if (firstTableIndex !== -1) {
    return sections.slice(firstTableIndex).filter(({ rows }) => rows.length > 0);
  }
  if (sections.some(hasDateName)) {
    throw new InvalidFileError('This file has no entries below its column names.');
  }
  return sections.filter((section) => countDatedRows(section) > 0);
}

function listSamples(rows: CsvRow[], columnIndex: number): string[] {
  const samples = new Set<string>();
  for (const { cells } of rows) {
    const value = cells[columnIndex]?.trim();
    if (value && samples.add(value).size === SAMPLE_COUNT) {
      break;
    }
  }
  return [...samples];
}

function createTable({ header, rows }: Section, columnPositions: number[]): CsvTable {
  const width = header?.cellCount ?? Infinity;
  const allColumns = columnPositions
    .map((position, index) => ({ position, index }))
    .sort((left, right) => left.position - right.position);
  const columns = allColumns
    .filter(({ position }) => position < width)
    .map(({ position, index }) => ({
      index,
      name: header?.cells[index]?.trim() || `Column ${position + 1}`,
      samples: listSamples(rows, index),
    }));
  const excessIndexes = allColumns.slice(columns.length).map(({ index }) => index);
  const isPadded = (header ?? rows[0])?.cells.some((cell) => cell?.startsWith(' ')) ?? false;
  return { columns, rows, header, excessIndexes, isPadded };
}

/** Returns no table for a file without dates. */
export async function readTables(
  text: string,
  reportProgress: ReportProgress,
): Promise<CsvTable[]> {
  const { rows, columnPositions } = await splitRows(
    text,
    detectDelimiter(text),
    scaleProgress(reportProgress, 0, 0.8),
  );
  const sections = selectTableSections(
    await splitSections(rows, scaleProgress(reportProgress, 0.8, 1)),
  );
  return sections.map((section) => createTable(section, columnPositions));
}
