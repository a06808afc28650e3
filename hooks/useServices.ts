import { createContext, use, useEffect } from 'react';

import type { DayKey } from '@/domain/days';
import type { NewEntryParams } from '@/domain/entry';
import { getTimestampForDay } from '@/domain/timestamps';
import type { Services } from '@/services/types';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) {
    throw new Error('useServices() was called outside ServicesContext');
  }
  return services;
}

/** Reads the clock and creates an id. `dayKey` defaults to the current day. */
export function createNewEntryParams({ clock, crypto }: Services, dayKey?: DayKey): NewEntryParams {
  const now = clock.getTimestamp();
  const occurredAt =
    dayKey === undefined ? now : getTimestampForDay(dayKey, now, clock.getTimeZone());
  return { id: crypto.createUuid(), occurredAt, now };
}

/** Announces `message` to screen readers on mount and whenever it changes. */
export function useAnnouncement(message: string): void {
  const { accessibility } = useServices();

  useEffect(() => {
    accessibility.announceMessage(message);
  }, [accessibility, message]);
}
