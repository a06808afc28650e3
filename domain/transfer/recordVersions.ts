import type { Entry } from '@/domain/entry';
import { compareTimestamps, type Timestamp } from '@/domain/timestamps';

import { InvalidValueError } from './invalidFile';
import type { Imported } from './types';

const CONTENT_FIELDS = [
  'occurredAt',
  'dayKey',
  'bristol',
  'color',
  'pain',
  'strain',
  'urgency',
  'blood',
  'mucus',
  'notes',
  'durationSec',
] satisfies (keyof Entry)[];

export function hasSameContent(left: Entry, right: Entry): boolean {
  return left === right || CONTENT_FIELDS.every((field) => left[field] === right[field]);
}

export function isNewerVersion<Item extends { updatedAt: Timestamp }>(
  { record, canOverwrite }: Imported<Item>,
  otherRecord: Item,
): boolean {
  return canOverwrite && compareTimestamps(record.updatedAt, otherRecord.updatedAt) > 0;
}

/** Returns the newest version of each record by key. Of equally new versions, the first wins. */
export function indexNewestVersions<Item extends { updatedAt: Timestamp }>(
  versions: readonly Imported<Item>[],
  getKey: (record: Item) => string,
): Map<string, Imported<Item>> {
  const versionsByKey = new Map<string, Imported<Item>>();
  for (const version of versions) {
    const key = getKey(version.record);
    const previous = versionsByKey.get(key);
    if (!previous || isNewerVersion(version, previous.record)) {
      versionsByKey.set(key, version);
    }
  }
  return versionsByKey;
}

/**
 * The returned function throws if an entry has the `id` and `updatedAt` of an earlier one and other
 * content, as a row copied and edited in a spreadsheet does. The merge would keep only one of them.
 */
export function createDuplicateIdCheck(): (entry: Imported<Entry>, location: string) => void {
  const entriesById = new Map<string, { entry: Imported<Entry>; location: string }>();

  return (entry, location) => {
    const { record } = entry;
    const previous = entriesById.get(record.id);
    entriesById.set(record.id, { entry, location });
    if (!previous || hasSameContent(record, previous.entry.record)) {
      return;
    }
    const isOrderKnown =
      entry.canOverwrite &&
      previous.entry.canOverwrite &&
      compareTimestamps(record.updatedAt, previous.entry.record.updatedAt) !== 0;
    if (!isOrderKnown) {
      const cause = `${previous.location} has the same id and other details. Change one of the ids to keep both.`;
      throw new InvalidValueError(location, 'id', record.id, cause);
    }
  };
}
