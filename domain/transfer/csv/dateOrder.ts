import type { AmbiguousDate, DateOrder } from '../types';
import { getDateCell } from './columns';
import { isExportedTimestamp, splitDateTime, type ParseDate } from './dateText';
import type { CsvRow } from './readTable';

type DateOrderResult =
  { status: 'known'; dateOrder: DateOrder } | { status: 'ambiguous'; example: AmbiguousDate };

/** The first date that is valid in only one order, such as 25/03/2026, decides for the file. */
export function detectDateOrder(
  rows: readonly CsvRow[],
  parseDate: ParseDate,
  selectedOrder: DateOrder | undefined,
): DateOrderResult {
  let example: AmbiguousDate | undefined;
  for (const { cells } of rows) {
    for (const text of [getDateCell(cells), cells.createdAt, cells.updatedAt]) {
      if (text === undefined || isExportedTimestamp(text)) {
        continue;
      }
      const { dateText } = splitDateTime(text);
      const { dayFirst, monthFirst } = parseDate(dateText);
      if (dayFirst === monthFirst) {
        continue;
      }
      if (dayFirst === null || monthFirst === null) {
        return { status: 'known', dateOrder: dayFirst === null ? 'monthFirst' : 'dayFirst' };
      }
      example ??= { text: dateText, dayFirst, monthFirst };
    }
  }
  // Without an example, both orders give the same days.
  return example && !selectedOrder
    ? { status: 'ambiguous', example }
    : { status: 'known', dateOrder: selectedOrder ?? 'dayFirst' };
}
