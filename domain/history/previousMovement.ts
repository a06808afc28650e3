import { MS_PER_DAY } from '@/domain/days';
import { listObservationLabels } from '@/domain/entryLabels';

import {
  createNormalMovement,
  isMovement,
  sortEntries,
  type Entry,
  type MovementEntry,
} from '../entry';
import { compareTimestamps, getEpochMs, type Timestamp } from '../timestamps';

const MAX_RECENT_AGE_MS = 2 * MS_PER_DAY;

/** Returns the latest movement of `entries` that occurred at or before `timestamp`. */
export function findPreviousMovement(
  entries: readonly Entry[],
  timestamp: Timestamp,
): MovementEntry | null {
  const earlierMovements = entries
    .filter(isMovement)
    .filter(({ occurredAt }) => compareTimestamps(occurredAt, timestamp) <= 0);
  return sortEntries(earlierMovements).at(-1) ?? null;
}

/**
 * Returns `target` with the type of `source`, and with its color and symptoms wherever `target` has
 * none. `nocturnal` and `accident` describe one occasion and are never copied.
 */
export function copyObservations(source: MovementEntry, target: MovementEntry): MovementEntry {
  return {
    ...target,
    bristol: source.bristol,
    color: target.color ?? source.color,
    pain: target.pain || source.pain,
    strain: target.strain || source.strain,
    urgency: target.urgency || source.urgency,
    blood: target.blood || source.blood,
    bloodAmount: target.bloodAmount ?? source.bloodAmount,
    mucus: target.mucus || source.mucus,
    incomplete: target.incomplete || source.incomplete,
  };
}

/** Returns a label of what `copyObservations` copies, or null if that is a plain normal movement. */
export function formatCopiedObservations(source: MovementEntry): string | null {
  const normalMovement = createNormalMovement({ ...source, now: source.createdAt });
  const labels = listObservationLabels(copyObservations(source, normalMovement));
  if (source.bristol === normalMovement.bristol && labels.length === 0) {
    return null;
  }
  return [`Type ${source.bristol}`, ...labels].join(' · ');
}

export function isRecentMovement({ occurredAt }: MovementEntry, nowMs: number): boolean {
  return nowMs - getEpochMs(occurredAt) <= MAX_RECENT_AGE_MS;
}
