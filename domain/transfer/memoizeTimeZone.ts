import { MS_PER_DAY } from '@/domain/days';
import { memoizeFunction } from '@/domain/memoize';
import type { TimeZone } from '@/domain/timestamps';

/** Queries `timeZone` once per UTC day, except on a day on which its offset changes. */
export function memoizeTimeZone(timeZone: TimeZone): TimeZone {
  const getMidnightOffset = memoizeFunction((epochDay: number) =>
    timeZone.getUtcOffset(epochDay * MS_PER_DAY),
  );
  return {
    getUtcOffset(epochMs) {
      const epochDay = Math.floor(epochMs / MS_PER_DAY);
      const offset = getMidnightOffset(epochDay);
      return offset === getMidnightOffset(epochDay + 1) ? offset : timeZone.getUtcOffset(epochMs);
    },
  };
}
