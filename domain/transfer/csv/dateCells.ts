import type { DayKey } from '@/domain/days';
import {
  createTimestamp,
  getDayKey,
  getEpochMs,
  getLocalDateTime,
  getTimestampForDay,
  resolveLocalDateTime,
  type Timestamp,
} from '@/domain/timestamps';

import { isConsistentDayKey } from '../entrySchema';
import { InvalidValueError } from '../invalidFile';
import type { ParseOptions } from '../types';
import type { Cells } from './columns';
import { isExportedTimestamp, splitDateTime, type ParseDate } from './dateText';
import { convertDayFraction, listAmbiguousTimes } from './dayFraction';
import { parseTimeText, type ClockTime } from './timeText';

export interface DateContext extends Required<ParseOptions> {
  parseDate: ParseDate;
}

export interface RowTime {
  timestamp: Timestamp;
  /** The day and time that the cells state. It depends on neither the clock nor the time zone. */
  wallClockKey: string;
}

const MIDNIGHT = '00:00:00';

function readDate(text: string, location: string, { parseDate, dateOrder }: DateContext): DayKey {
  const candidates = parseDate(text);
  const dayKey = candidates[dateOrder];
  if (dayKey !== null) {
    return dayKey;
  }
  const firstUnit = dateOrder === 'dayFirst' ? 'day' : 'month';
  const cause =
    candidates.dayFirst === candidates.monthFirst
      ? 'It must be a real date with a year, such as 2026-03-25.'
      : `Other dates in this file have the ${firstUnit} first.`;
  throw new InvalidValueError(location, 'the date', text, cause);
}

function readTime(text: string | undefined, location: string): ClockTime | null {
  const clockTime = text === undefined ? null : parseTimeText(text);
  if (text !== undefined && clockTime === null) {
    const cause = 'It must be a time of day, such as 19:30 or 7:30 PM.';
    throw new InvalidValueError(location, 'the time', text, cause);
  }
  return clockTime;
}

/** Unlike a time that follows a date, a time in its own cell can be a fraction of a day. */
function readTimeCell(text: string | undefined, location: string): ClockTime | null {
  if (text === undefined) {
    return null;
  }
  const ambiguousTimes = listAmbiguousTimes(text);
  if (ambiguousTimes) {
    const cause = `That could mean ${ambiguousTimes.join(' or ')}. Write it with a colon.`;
    throw new InvalidValueError(location, 'the time', text, cause);
  }
  return readTime(convertDayFraction(text), location);
}

/** Reads a date cell, which can include a time, together with an optional time cell. */
export function readDateTime(
  { date = '', time }: Cells,
  location: string,
  context: DateContext,
): RowTime {
  if (isExportedTimestamp(date) && context.parseDate(getDayKey(date)).dayFirst !== null) {
    return { timestamp: date, wallClockKey: getLocalDateTime(date) };
  }
  const { now, timeZone } = context;
  const { dateText, timeText } = splitDateTime(date);
  const dayKey = readDate(dateText, location, context);
  const inlineTime = readTime(timeText, location);
  // Spreadsheets append midnight to a date that has no time.
  const hasInlineTime = inlineTime !== null && inlineTime.time !== MIDNIGHT;
  const clockTime = hasInlineTime ? inlineTime : (readTimeCell(time, location) ?? inlineTime);
  if (clockTime === null) {
    return { timestamp: getTimestampForDay(dayKey, now, timeZone), wallClockKey: dayKey };
  }

  const wallClockKey = `${dayKey}T${clockTime.time}`;
  if (clockTime.offset === null) {
    return { timestamp: resolveLocalDateTime(wallClockKey, timeZone), wallClockKey };
  }
  const timestamp = wallClockKey + clockTime.offset;
  return clockTime.offset === 'Z'
    ? { timestamp: createTimestamp(getEpochMs(timestamp), timeZone), wallClockKey }
    : { timestamp, wallClockKey };
}

/**
 * Spreadsheets rewrite `dayKey` in their own date order and leave `occurredAt` as text, so
 * `occurredAt` decides the order. Text that fits neither is returned for the schema to reject.
 */
export function readDayKey(text: string, occurredAt: Timestamp, parseDate: ParseDate): string {
  const candidates = Object.values(parseDate(splitDateTime(text).dateText));
  return (
    candidates.find((dayKey) => dayKey === getDayKey(occurredAt)) ??
    candidates.find((dayKey) => dayKey !== null && isConsistentDayKey(dayKey, occurredAt)) ??
    text
  );
}
