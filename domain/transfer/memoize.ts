import { MS_PER_MINUTE, type TimeZone } from '@/domain/timestamps';

const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

export function memoizeFunction<Key, Value extends NonNullable<unknown>>(
  computeValue: (key: Key) => Value,
): (key: Key) => Value {
  const cache = new Map<Key, Value>();
  return (key) => {
    const value = cache.get(key) ?? computeValue(key);
    cache.set(key, value);
    return value;
  };
}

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
