import type { Entry } from './entry';
import { compareTimestamps, getEpochMs } from './timestamps';

/** Returns `entries` by instant, oldest first. `createdAt` and `id` make the order total. */
export function sortEntries<Item extends Entry>(entries: readonly Item[]): Item[] {
  // Each `occurredAt` is parsed once, not once per comparison.
  return entries
    .map((entry) => ({ entry, epochMs: getEpochMs(entry.occurredAt) }))
    .sort(
      (left, right) =>
        left.epochMs - right.epochMs ||
        compareTimestamps(left.entry.createdAt, right.entry.createdAt) ||
        (left.entry.id < right.entry.id ? -1 : 1),
    )
    .map(({ entry }) => entry);
}
