import { createEmptyDayRecord } from '@/domain/dayRecord';
import type { FoodTagId } from '@/domain/diet';
import {
  createNoPoopEntry,
  createNormalMovement,
  type MovementEntry,
  type NoPoopEntry,
} from '@/domain/entry';

let entryCount = 0;

function buildEntryParams(occurredAt: string) {
  entryCount += 1;
  const id = `00000000-0000-4000-8000-${String(entryCount).padStart(12, '0')}`;
  return { id, occurredAt, now: occurredAt };
}

/** Returns a normal movement at 08:00 Pacific Standard Time on `dayKey`. */
export function buildMovement(dayKey: string, overrides: Partial<MovementEntry> = {}) {
  return { ...createNormalMovement(buildEntryParams(`${dayKey}T08:00:00-08:00`)), ...overrides };
}

export function buildNoPoopEntry(dayKey: string, overrides: Partial<NoPoopEntry> = {}) {
  return { ...createNoPoopEntry(buildEntryParams(`${dayKey}T12:00:00-08:00`)), ...overrides };
}

export function buildCheckin(dayKey: string, tags: FoodTagId[] = []) {
  return { dayKey, tags, updatedAt: `${dayKey}T08:01:00-08:00` };
}

export function buildDayRecord(dayKey: string, overrides = {}) {
  return { ...createEmptyDayRecord(dayKey, `${dayKey}T08:02:00-08:00`), ...overrides };
}

export function buildMedicine(name: string, overrides = {}) {
  return {
    id: `medicine-${name.replace(/\W/g, '')}`,
    name,
    archived: false,
    updatedAt: '2027-01-01T08:00:00-08:00',
    ...overrides,
  };
}

export function buildChangeMarker(dayKey: string, label = 'Started psyllium') {
  return { id: `marker-${dayKey}`, dayKey, label, updatedAt: `${dayKey}T08:03:00-08:00` };
}

export function buildFoodTrial(startDayKey: string, overrides = {}) {
  return {
    id: `trial-${startDayKey}`,
    tagId: 'dairy',
    portion: '',
    startDayKey,
    blockDayCount: 3,
    startsWithFood: [true, false, false, true, false, false, true],
    stoppedOn: null,
    updatedAt: `${startDayKey}T08:04:00-08:00`,
    ...overrides,
  };
}
