import { isInRange, type DayKey } from '@/domain/days';
import { memoizeFunction } from '@/domain/memoize';
import {
  createTimestamp,
  getDayKey,
  getEpochMs,
  getLocalDateTime,
  getTimestampForDay,
  resolveLocalDateTime,
  type Timestamp,
} from '@/domain/timestamps';
import { TIMESTAMP_PATTERN } from '@/domain/transfer/fieldSchemas';
import { quoteValue } from '@/domain/transfer/invalidFile';
import type { ReadContext } from '@/domain/transfer/types';

import type { ColumnMapping } from './columnMapping';
import {
  createImportedRange,
  FIRST_IMPORTED_YEAR,
  listPossibleDays,
  parseDateText,
  splitDateTime,
} from './dateText';
import { RowError, type Cells } from './mappedRows';
import {
  convertDayFraction,
  isEmptyOrMidnight,
  listAmbiguousTimes,
  parseTimeText,
  type ClockTime,
} from './timeText';
import type { ValueMapping } from './valueMapping';

/** A time that needs its AM or PM. */
const TWELVE_HOUR_PATTERN = /^(0?[1-9]|1[0-2])[:.]\d\d(:\d\d)?$/;

export interface RowTime {
  timestamp: Timestamp;
  timeUnknown: boolean;
  /** The day and time that the cells state. It depends on neither the clock nor the time zone. */
  wallClockKey: string;
}

/** Returns the readers of a row's dates and times, which throw a `RowError` for unusable ones. */
export function createTimeReader(
  { columnIndexes }: ColumnMapping,
  values: ValueMapping,
  { now, timeZone }: ReadContext,
) {
  const parseDate = memoizeFunction(parseDateText);
  const range = createImportedRange(now);

  function readDay(dateText: string, cell: string | undefined): DayKey {
    const readings = parseDate(dateText);
    const dayKey = readings[values.dateOrder];
    if (dayKey === null) {
      const cause = Object.values(readings).some(Boolean)
        ? 'The other dates in this file have another order.'
        : 'It must be a real date with a year, such as 2026-03-25.';
      throw new RowError(`The date is ${quoteValue(cell)}. ${cause}`);
    }
    if (!isInRange(dayKey, range)) {
      const cause = dayKey < range.firstDayKey ? `before ${FIRST_IMPORTED_YEAR}` : 'in the future';
      throw new RowError(`The date is ${quoteValue(cell)}, which is ${cause}.`, false);
    }
    return dayKey;
  }

  /** Returns null for no text, and for words such as "morning". */
  function readClockTime(text: string | undefined, period: string | undefined): ClockTime | null {
    if (text === undefined) {
      return null;
    }
    const fullText = period === undefined || /[ap]/i.test(text) ? text : `${text} ${period}`;
    const clockTime = parseTimeText(fullText);
    if (clockTime === null && /\d/.test(text)) {
      throw new RowError(
        `The time is ${quoteValue(fullText)}. It must be a time of day, such as 19:30 or 7:30 PM.`,
      );
    }
    return clockTime;
  }

  /** Unlike a time that follows a date, a time in its own cell can be a fraction of a day. */
  function readTimeCell({ time, period }: Cells): ClockTime | null {
    if (time === undefined) {
      return null;
    }
    const ambiguousTimes = listAmbiguousTimes(time);
    if (ambiguousTimes) {
      throw new RowError(
        `The time is ${quoteValue(time)}. That could mean ${ambiguousTimes.join(' or ')}.`,
      );
    }
    if (
      columnIndexes.period !== undefined &&
      period === undefined &&
      TWELVE_HOUR_PATTERN.test(time)
    ) {
      throw new RowError(`The time is ${quoteValue(time)}, and its AM or PM is missing.`);
    }
    return readClockTime(convertDayFraction(time), period);
  }

  function resolveClockTime(wallClockKey: string, { offset }: ClockTime): Timestamp {
    if (offset === null) {
      return resolveLocalDateTime(wallClockKey, timeZone);
    }
    // `Z` says nothing of the local time, so it becomes `timeZone`.
    return offset === 'Z'
      ? createTimestamp(getEpochMs(`${wallClockKey}Z`), timeZone)
      : wallClockKey + offset;
  }

  /** An export has three such cells a row, and they need no conversion. */
  function isStorableTimestamp(text: string): boolean {
    return (
      TIMESTAMP_PATTERN.test(text) &&
      !text.endsWith('Z') &&
      isInRange(parseDate(getDayKey(text)).yearFirst ?? '', range)
    );
  }

  /** Reads a date cell, which can include a time, and the AM/PM cell. A filled time cell wins. */
  function readRowTime(cells: Cells, dateAbove?: string): RowTime {
    if (
      !values.hasOnlyMidnights &&
      cells.date !== undefined &&
      cells.time === undefined &&
      cells.period === undefined &&
      isStorableTimestamp(cells.date)
    ) {
      return {
        timestamp: cells.date,
        timeUnknown: false,
        wallClockKey: getLocalDateTime(cells.date),
      };
    }
    const dateCell = cells.date ?? (values.fillsEmptyDates ? dateAbove : undefined);
    const { dateText, timeText } = splitDateTime(dateCell ?? '');
    const dayKey = readDay(dateText, dateCell);
    const isDateOnly = values.hasOnlyMidnights && isEmptyOrMidnight(timeText);
    const cellTime = readTimeCell(cells);
    const inlineText = cells.date === undefined ? undefined : timeText;
    const clockTime = cellTime ?? readClockTime(inlineText, isDateOnly ? undefined : cells.period);
    const wallClockKey = clockTime ? `${dayKey}T${clockTime.time}` : dayKey;
    if (clockTime === null || (cellTime === null && isDateOnly)) {
      return {
        timestamp: getTimestampForDay(dayKey, now, timeZone),
        timeUnknown: true,
        wallClockKey,
      };
    }
    return {
      timestamp: resolveClockTime(wallClockKey, clockTime),
      timeUnknown: false,
      wallClockKey,
    };
  }

  /** Reads `createdAt` or `updatedAt`. Neither is shown, so an unreadable one does not reject its row. */
  function readAuditTime(text: string | undefined): Timestamp | undefined {
    if (text === undefined) {
      return undefined;
    }
    try {
      return readRowTime({ date: text }).timestamp;
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      const isFuture = listPossibleDays(text).some((dayKey) => dayKey > range.lastDayKey);
      return isFuture ? now : undefined;
    }
  }

  return { readRowTime, readAuditTime };
}
