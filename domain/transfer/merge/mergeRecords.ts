import type { DayKey } from '@/domain/days';
import type { DietCheckin } from '@/domain/diet';
import { isMovement, isNoPoopEntry, type Entry } from '@/domain/entry';
import { compareTimestamps } from '@/domain/timestamps';

import { indexNewestVersions, isNewerVersion } from '../recordVersions';
import type { Imported } from '../types';

function createStoredVersion<Item>(record: Item): Imported<Item> {
  return { record, canOverwrite: true };
}

function isSuperseded(storedEntry: Entry, fileVersion: Imported<Entry> | undefined): boolean {
  return (
    fileVersion !== undefined &&
    fileVersion.record.kind === storedEntry.kind &&
    isNewerVersion(fileVersion, storedEntry)
  );
}

/** Returns the marks newest first, then those without `updatedAt`. Ties keep their input order. */
function rankMarks(candidates: readonly Imported<Entry>[]): Entry[] {
  return candidates
    .filter(({ record }) => isNoPoopEntry(record))
    .map((candidate, index) => ({ ...candidate, index }))
    .sort(
      (left, right) =>
        Number(right.canOverwrite) - Number(left.canOverwrite) ||
        compareTimestamps(right.record.updatedAt, left.record.updatedAt) ||
        left.index - right.index,
    )
    .map(({ record }) => record);
}

/**
 * Returns the entries of the merged diary by id. Each is one of the input objects. Movements are
 * selected first, and a mark only if its day is still empty, so no day ends up with both.
 */
export function mergeEntries(
  storedEntries: readonly Entry[],
  fileEntries: readonly Imported<Entry>[],
): Map<string, Entry> {
  const fileVersions = indexNewestVersions(fileEntries, (entry) => entry.id);
  // Stored entries come first, so they win over a file entry that is not newer.
  const candidates = [
    ...storedEntries
      .filter((entry) => !isSuperseded(entry, fileVersions.get(entry.id)))
      .map(createStoredVersion),
    ...fileVersions.values(),
  ];
  const movements = candidates.map(({ record }) => record).filter(isMovement);

  const entriesById = new Map<string, Entry>();
  const loggedDayKeys = new Set<DayKey>();
  for (const entry of [...movements, ...rankMarks(candidates)]) {
    if (!entriesById.has(entry.id) && (isMovement(entry) || !loggedDayKeys.has(entry.dayKey))) {
      entriesById.set(entry.id, entry);
      loggedDayKeys.add(entry.dayKey);
    }
  }
  return entriesById;
}

/** Returns the check-ins of the merged diary by day. Each is one of the input objects. */
export function mergeCheckins(
  storedCheckins: readonly DietCheckin[],
  fileCheckins: readonly Imported<DietCheckin>[],
): Map<DayKey, DietCheckin> {
  const versions = [...storedCheckins.map(createStoredVersion), ...fileCheckins];
  const versionsByDay = indexNewestVersions(versions, (checkin) => checkin.dayKey);
  return new Map([...versionsByDay].map(([dayKey, { record }]) => [dayKey, record]));
}
