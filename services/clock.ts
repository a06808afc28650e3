import { createTimestamp, MS_PER_MINUTE, type TimeZone } from '@/domain/timestamps';

import type { ClockService } from './types';

const HOURS_PER_DAY = 24;

/** Returns the zone with the IANA name `timeZoneName`, or the device's current zone. */
export function createTimeZone(timeZoneName?: string): TimeZone {
  // Hermes caches the zone of `Date` until the process restarts; a new formatter reads it again.
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone: timeZoneName,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  });

  return {
    getUtcOffset(epochMs) {
      const text = format.format(epochMs);
      const [month, day, year, hour, minute] = text.match(/\d+/g)?.map(Number) ?? [];
      if (month === undefined || year === undefined || hour === undefined) {
        throw new Error(`cannot parse "${text}" formatted from epochMs ${epochMs}`);
      }
      // Some Intl implementations format midnight as hour 24.
      const wallClockMs = Date.UTC(year, month - 1, day, hour % HOURS_PER_DAY, minute);
      return wallClockMs / MS_PER_MINUTE - Math.floor(epochMs / MS_PER_MINUTE);
    },
  };
}

export function createClock(getTimeZone: () => TimeZone = createTimeZone): ClockService {
  return {
    getTimeZone,
    getEpochMs: () => Date.now(),
    getTimestamp: () => createTimestamp(Date.now(), getTimeZone()),
  };
}
