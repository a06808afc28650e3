import type { DayKey } from '@/domain/days';
import type { NewEntryParams } from '@/domain/entry';
import { resolveDayKey } from '@/domain/timestamps';
import type { Services } from '@/services/types';

/** Reads the clock and creates an id. `dayKey` defaults to the current day. */
export function createNewEntryParams({ clock, crypto }: Services, dayKey?: DayKey): NewEntryParams {
  const now = clock.getTimestamp();
  const occurredAt = dayKey === undefined ? now : resolveDayKey(dayKey, now, clock.getTimeZone());
  return { id: crypto.createUuid(), occurredAt, now };
}
