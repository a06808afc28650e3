// papaparse builds a whole row before a limit can be checked, and reads neither mixed line endings
// nor a space before a quoted cell. This scanner does, in one pass.
import { exceedsCharacterCount, formatCount } from '@/domain/text';
import { createLimitError } from '@/domain/transfer/invalidFile';

import type { ReportProgress } from '../progress';

export const MAX_ROW_COUNT = 200_000;
const MAX_COLUMN_COUNT = 200;
const MAX_CELL_LENGTH = 10_000;
const CHARACTERS_PER_REPORT = 100_000;

export interface CsvRow {
  /** As a spreadsheet numbers it. */
  number: number;
  /** The filled cells, by column index. */
  cells: (string | undefined)[];
  /** Includes the empty cells. */
  cellCount: number;
  hasUnclosedQuote: boolean;
  hasLineEnding: boolean;
}

export interface CsvGrid {
  /** The filled rows. */
  rows: CsvRow[];
  /**
   * The position in the file of each column index. Only a filled column gets an index, so empty
   * columns take no memory.
   */
  columnPositions: number[];
}

interface ScannedCell {
  value: string;
  /** The offset of the delimiter or line ending that follows the cell. */
  endOffset: number;
  hasUnclosedQuote: boolean;
}

/** Returns the offset of the first quote after `openOffset` that is not doubled, or -1. */
function findClosingQuote(text: string, openOffset: number): number {
  let offset = text.indexOf('"', openOffset + 1);
  while (offset !== -1 && text[offset + 1] === '"') {
    offset = text.indexOf('"', offset + 2);
  }
  return offset;
}

function checkCellLength(value: string, rowNumber: number): string {
  if (exceedsCharacterCount(value, MAX_CELL_LENGTH)) {
    throw createLimitError(
      `Row ${rowNumber} has a cell of over ${formatCount(MAX_CELL_LENGTH, 'character')}`,
    );
  }
  return value;
}

function createCellScanner(text: string, delimiter: string) {
  const boundaryPattern = new RegExp(`[${delimiter}\r\n]`, 'g');

  function findBoundary(offset: number): number {
    boundaryPattern.lastIndex = offset;
    return boundaryPattern.test(text) ? boundaryPattern.lastIndex - 1 : text.length;
  }

  return (startOffset: number, rowNumber: number): ScannedCell => {
    const endOffset = findBoundary(startOffset);
    const value = text.slice(startOffset, endOffset);
    if (!value.trimStart().startsWith('"')) {
      return { value: checkCellLength(value, rowNumber), endOffset, hasUnclosedQuote: false };
    }

    const openOffset = text.indexOf('"', startOffset);
    const closeOffset = findClosingQuote(text, openOffset);
    const quotedEndOffset = findBoundary(Math.max(openOffset, closeOffset) + 1);
    if (closeOffset !== -1 && text.slice(closeOffset + 1, quotedEndOffset).trim() === '') {
      const quotedValue = checkCellLength(text.slice(openOffset + 1, closeOffset), rowNumber);
      return {
        value: quotedValue.replaceAll('""', '"'),
        endOffset: quotedEndOffset,
        hasUnclosedQuote: false,
      };
    }
    // Quotes around only a part of the cell, as in `"Bad" day`, are text.
    const hasUnclosedQuote = closeOffset === -1 || closeOffset > endOffset;
    return { value: checkCellLength(value, rowNumber), endOffset, hasUnclosedQuote };
  };
}

export async function splitRows(
  text: string,
  delimiter: string,
  reportProgress: ReportProgress,
): Promise<CsvGrid> {
  const scanCell = createCellScanner(text, delimiter);
  const columnIndexes = new Map<number, number>();
  const rows: CsvRow[] = [];
  let offset = 0;

  function getColumnIndex(position: number): number {
    const index = columnIndexes.get(position) ?? columnIndexes.size;
    if (index === MAX_COLUMN_COUNT) {
      throw createLimitError(
        `This file has over ${formatCount(MAX_COLUMN_COUNT, 'filled column')}`,
      );
    }
    if (index === columnIndexes.size) {
      columnIndexes.set(position, index);
    }
    return index;
  }

  function scanRow(rowNumber: number): void {
    const cells: string[] = [];
    let position = 0;
    let hasUnclosedQuote = false;
    while (offset < text.length && text[offset] !== '\r' && text[offset] !== '\n') {
      if (text[offset] === delimiter) {
        position += 1;
        offset += 1;
        continue;
      }
      const cell = scanCell(offset, rowNumber);
      // An exported note can be all spaces, but such a cell does not fill a column.
      if (cell.value.trim() !== '' || (cell.value !== '' && columnIndexes.has(position))) {
        cells[getColumnIndex(position)] = cell.value;
      }
      hasUnclosedQuote ||= cell.hasUnclosedQuote;
      offset = cell.endOffset;
    }
    if (cells.some((cell) => cell.trim() !== '')) {
      const hasLineEnding = offset < text.length;
      // The copy drops the array's spare capacity.
      rows.push({
        number: rowNumber,
        cells: cells.slice(),
        cellCount: position + 1,
        hasUnclosedQuote,
        hasLineEnding,
      });
    }
    offset += text[offset] === '\r' && text[offset + 1] === '\n' ? 2 : 1;
  }

  let reportOffset = 0;
  for (let rowNumber = 1; offset < text.length; rowNumber += 1) {
    if (offset >= reportOffset) {
      await reportProgress(offset / text.length);
      reportOffset = offset + CHARACTERS_PER_REPORT;
    }
    scanRow(rowNumber);
    // The header is not counted.
    if (rows.length - 1 > MAX_ROW_COUNT) {
      throw createLimitError(`This file has over ${formatCount(MAX_ROW_COUNT, 'filled row')}`);
    }
  }
  return { rows, columnPositions: [...columnIndexes.keys()] };
}
