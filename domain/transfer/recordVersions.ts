import type { Entry } from '@/domain/entry';
import { compareTimestamps, type Timestamp } from '@/domain/timestamps';

import { InvalidValueError } from './invalidFile';
import type { Imported } from './types';

export const ENTRY_CONTENT_FIELDS = [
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
  'nocturnal',
  'incomplete',
  'accident',
  'bloodAmount',
  'timeUnknown',
] satisfies (keyof Entry)[];

/** Each of `fields` holds a primitive or an array of primitives. */
export function hasEqualFields<Item>(
  left: Item,
  right: Item,
  fields: readonly (keyof Item)[],
): boolean {
  return (
    left === right ||
    fields.every(
      (field) =>
        left[field] === right[field] ||
        JSON.stringify(left[field]) === JSON.stringify(right[field]),
    )
  );
}

/** Returns the earlier of the two. A future `updatedAt` would win over every later edit. */
export function limitTimestamp(timestamp: Timestamp, now: Timestamp): Timestamp {
  return compareTimestamps(timestamp, now) > 0 ? now : timestamp;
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
    if (!previous || hasEqualFields(record, previous.entry.record, ENTRY_CONTENT_FIELDS)) {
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
