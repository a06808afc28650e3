import { isMovement, sortEntries, type Entry, type MovementEntry } from '../entry';
import { compareTimestamps, type Timestamp } from '../timestamps';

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

/** Returns `target` with the type, color and symptoms of `source`. */
export function copyObservations(source: MovementEntry, target: MovementEntry): MovementEntry {
  const { bristol, color, pain, strain, urgency, blood, bloodAmount, mucus, incomplete } = source;
  return {
    ...target,
    bristol,
    color,
    pain,
    strain,
    urgency,
    blood,
    bloodAmount,
    mucus,
    incomplete,
  };
}
