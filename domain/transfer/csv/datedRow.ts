import type { DayKey } from '@/domain/days';
import { compareTimestamps, getDayKey, type Timestamp } from '@/domain/timestamps';

import { InvalidValueError } from '../invalidFile';
import { getDateCell, type Cells } from './columns';
import { readDateTime, readDayKey, type DateContext, type RowTime } from './dateCells';
import type { CsvRow } from './readTable';

export interface DatedRow extends CsvRow, RowTime {
  id: string | undefined;
  dayKey: DayKey;
}

/** Row numbers in a spreadsheet's own "ID" column recur in other files, so they are not ids. */
function readId({ id, updatedAt }: Cells): string | undefined {
  return updatedAt === undefined && /^\d+$/.test(id ?? '') ? undefined : id;
}

export function readDatedRow({ cells, location }: CsvRow, context: DateContext): DatedRow {
  const id = readId(cells);
  const date = getDateCell(cells);
  const { timestamp, wallClockKey } = readDateTime({ date, time: cells.time }, location, context);
  const dayKey =
    id === undefined || cells.dayKey === undefined
      ? getDayKey(timestamp)
      : readDayKey(cells.dayKey, timestamp, context.parseDate);
  return { cells, location, id, timestamp, wallClockKey, dayKey };
}

/** A row with an id is exempt, because an exported entry can be ahead of this device's clock. */
export function rejectFutureRow(
  { id, timestamp, cells, location }: DatedRow,
  now: Timestamp,
): void {
  if (id === undefined && compareTimestamps(timestamp, now) > 0) {
    const text = [getDateCell(cells), cells.time].join(' ').trim();
    throw new InvalidValueError(location, 'the date', text, 'It can’t be in the future.');
  }
}
