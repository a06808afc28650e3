import { InvalidFileError } from '@/domain/transfer/invalidFile';

import { parseBoolean } from './cellValues';
import type { ColumnMapping } from './columnMapping';

/** An export is recognized by these, since a spreadsheet can reorder its columns or add some. */
const EXPORT_SIGNATURE = ['id', 'kind', 'dayKey', 'createdAt', 'updatedAt'] as const;
/** Matches the start of a timestamp. A whole date is more likely retyped than cut. */
const TRUNCATED_TIMESTAMP_PATTERN = /^(\d{0,4}|\d{4}-[\d-]{0,4}|\d{4}-\d\d-\d\dT[\d:+-]{0,13})$/;

export function isFennelExport({ columnIndexes }: ColumnMapping): boolean {
  return EXPORT_SIGNATURE.every((field) => columnIndexes[field] !== undefined);
}

/** An export ends with a line ending and a filled last cell, unless a spreadsheet saved it again. */
export function checkTruncation({ table, columnIndexes }: ColumnMapping): void {
  const row = table.rows.at(-1);
  if (!row || row.hasLineEnding || row.cells[columnIndexes.id ?? -1] === undefined) {
    return;
  }
  const lastIndex = table.columns.at(-1)?.index ?? -1;
  const lastCell = row.cells[lastIndex] ?? '';
  const isLastCellTruncated =
    lastIndex === columnIndexes.updatedAt
      ? TRUNCATED_TIMESTAMP_PATTERN.test(lastCell)
      : lastIndex === columnIndexes.timeUnknown && parseBoolean(lastCell) === undefined;
  if (row.cellCount < (table.header?.cellCount ?? 0) || isLastCellTruncated) {
    throw new InvalidFileError(
      `Row ${row.number}: the file is cut off in the middle of this row. Try another copy of it.`,
    );
  }
}
