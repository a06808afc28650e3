import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { DAY_KEY_FORMAT, MS_PER_DAY, type DayKey } from './days';
import { memoizeFunction } from './memoize';

/** An instant with its UTC offset, as `2027-01-09T07:42:00+09:00`. The offset is never `Z`. */
export type Timestamp = string;

/** A wall-clock time without an offset, as `2027-01-09T07:42:00`. */
export type LocalDateTime = string;

export interface TimeZone {
  /** Returns the zone's offset from UTC at `epochMs`, in minutes. */
  getUtcOffset: (epochMs: number) => number;
}

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const SECONDS_PER_MINUTE = 60;
export const SECONDS_PER_DAY = MS_PER_DAY / MS_PER_SECOND;
const LOCAL_DATE_TIME_FORMAT = 'YYYY-MM-DDTHH:mm:ss';

dayjs.extend(utc);

/**
 * Parses in UTC. Hermes caches the time zone of `Date` until the process restarts, so no date
 * arithmetic uses the local zone.
 */
export const parseUtc = dayjs.utc;

const formatUtcOffset = memoizeFunction((offsetMinutes: number) => {
  const sign = offsetMinutes < 0 ? '-' : '+';
  return sign + parseUtc(Math.abs(offsetMinutes) * MS_PER_MINUTE).format('HH:mm');
});

/** Returns a `Date` whose UTC fields equal the wall-clock fields of `localDateTime`. */
export function convertToUtcDate(localDateTime: LocalDateTime): Date {
  return new Date(`${localDateTime}Z`);
}

/** Inverse of `convertToUtcDate`. */
function convertFromUtcDate(date: Date): LocalDateTime {
  return date.toISOString().slice(0, LOCAL_DATE_TIME_FORMAT.length);
}

export function createTimestamp(epochMs: number, timeZone: TimeZone): Timestamp {
  const offsetMinutes = timeZone.getUtcOffset(epochMs);
  const localDateTime = convertFromUtcDate(new Date(epochMs + offsetMinutes * MS_PER_MINUTE));
  return localDateTime + formatUtcOffset(offsetMinutes);
}

/** Appends the offset that `timeZone` has at the wall-clock time `localDateTime`. */
export function resolveLocalDateTime(localDateTime: LocalDateTime, timeZone: TimeZone): Timestamp {
  // The first lookup can be on the wrong side of a daylight-saving transition; the second is not.
  const wallClockMs = convertToUtcDate(localDateTime).getTime();
  const estimatedEpochMs = wallClockMs - timeZone.getUtcOffset(wallClockMs) * MS_PER_MINUTE;
  return localDateTime + formatUtcOffset(timeZone.getUtcOffset(estimatedEpochMs));
}

export function getLocalNoon(dayKey: DayKey): LocalDateTime {
  return `${dayKey}T12:00:00`;
}

/** Returns `now` if `dayKey` is the current day, and local noon of `dayKey` otherwise. */
export function getTimestampForDay(dayKey: DayKey, now: Timestamp, timeZone: TimeZone): Timestamp {
  return dayKey === getDayKey(now) ? now : resolveLocalDateTime(getLocalNoon(dayKey), timeZone);
}

function hasOffsetOfZone(timestamp: Timestamp, timeZone: TimeZone): boolean {
  return createTimestamp(getEpochMs(timestamp), timeZone) === timestamp;
}

/**
 * Changes the wall-clock time of `timestamp`. The result has the offset that `timeZone` has at that
 * time, unless `timestamp` is from another zone, in which case it keeps its own.
 */
export function replaceLocalDateTime(
  timestamp: Timestamp,
  localDateTime: LocalDateTime,
  now: Timestamp,
  timeZone: TimeZone,
): Timestamp {
  const withOwnOffset = localDateTime + timestamp.slice(LOCAL_DATE_TIME_FORMAT.length);
  // The second comparison recognizes a time in the hour that a daylight-saving change skips.
  const isFromZone =
    hasOffsetOfZone(timestamp, timeZone) ||
    resolveLocalDateTime(getLocalDateTime(timestamp), timeZone) === timestamp;
  // In the hour that a daylight-saving change repeats, two offsets are valid.
  const isOwnOffsetValid =
    hasOffsetOfZone(withOwnOffset, timeZone) && compareTimestamps(withOwnOffset, now) <= 0;
  return !isFromZone || isOwnOffsetValid
    ? withOwnOffset
    : resolveLocalDateTime(localDateTime, timeZone);
}

export function getLocalDateTime(timestamp: Timestamp): LocalDateTime {
  return timestamp.slice(0, LOCAL_DATE_TIME_FORMAT.length);
}

/** Returns the calendar day of a `Timestamp` or a `LocalDateTime`. */
export function getDayKey(dateTime: string): DayKey {
  return dateTime.slice(0, DAY_KEY_FORMAT.length);
}

export function getEpochMs(timestamp: Timestamp): number {
  return Date.parse(timestamp);
}

/** Compares by instant: the result is negative if `left` is earlier than `right`. */
export function compareTimestamps(left: Timestamp, right: Timestamp): number {
  return getEpochMs(left) - getEpochMs(right);
}
