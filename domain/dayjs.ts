import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/**
 * Parses in UTC. Hermes caches the time zone of `Date` until the process restarts, so no date
 * arithmetic uses the local zone.
 */
export const parseUtc = dayjs.utc;
