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
