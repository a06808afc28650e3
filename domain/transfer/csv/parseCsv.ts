import { memoizeFunction } from '@/domain/memoize';
import { mapRecordNames } from '@/domain/recordTypes';

import { readDatedRow, rejectFutureRow } from './datedRow';
import { detectDateOrder } from './dateOrder';
import { parseDateText } from './dateText';
import { findHeader, getColumnName, type CsvHeader } from './findHeader';
import { readCheckins } from './readCheckins';
import { hasEntry, readEntries } from './readEntries';
import { readTable } from './readTable';
import { InvalidFileError, InvalidValueError } from '../invalidFile';
import type { ImportedRecords, ParseOptions, ParseResult } from '../types';

function parseRows(text: string, header: CsvHeader, options: ParseOptions): ParseResult {
  const { rows, ignoredColumns } = readTable(text, header);
  const parseDate = memoizeFunction(parseDateText);
  const orderResult = detectDateOrder(rows, parseDate, options.dateOrder);
  if (orderResult.status === 'ambiguous') {
    return { status: 'needsDateOrder', example: orderResult.example };
  }

  const context = { ...options, dateOrder: orderResult.dateOrder, parseDate };
  const datedRows = rows.map((row) => readDatedRow(row, context));
  const { checkins, checkinRows, ignoredTags } = readCheckins(datedRows);
  const filledRows = datedRows.filter((row) => hasEntry(row) || checkinRows.has(row));
  filledRows.forEach((row) => rejectFutureRow(row, options.now));

  const entries = readEntries(datedRows, context);
  if (entries.length === 0 && checkins.length === 0) {
    throw new InvalidFileError('This file has no entries below its column names.');
  }
  return {
    status: 'parsed',
    diary: { ...mapRecordNames<ImportedRecords>(() => []), entries, checkins, preferences: null },
    ignoredColumns,
    ignoredTags,
    ignoredRowCount: rows.length - filledRows.length,
  };
}

/** An `InvalidValueError` is rethrown with the column name that the file uses. */
export function parseCsv(text: string, options: ParseOptions): ParseResult {
  const header = findHeader(text);
  try {
    return parseRows(text, header, options);
  } catch (error) {
    throw error instanceof InvalidValueError
      ? error.renameField(getColumnName(header, error.fieldName))
      : error;
  }
}
