import { compareEntries } from '@/domain/diaryDay';
import type { Entry } from '@/domain/entry';
import { getEpochMs } from '@/domain/timestamps';

/** Returns `entries` oldest first. Each `occurredAt` is parsed once, not once per comparison. */
export function sortEntries(entries: readonly Entry[]): Entry[] {
  return entries
    .map((entry) => ({ entry, epochMs: getEpochMs(entry.occurredAt) }))
    .sort((left, right) => left.epochMs - right.epochMs || compareEntries(left.entry, right.entry))
    .map(({ entry }) => entry);
}
