import type { DayKey } from '@/domain/days';
import type { Diary } from '@/domain/diary';
import { isMovement, isNoPoopEntry, type Entry } from '@/domain/entry';
import { findMedicineByName } from '@/domain/medicine';
import { compareTimestamps, type Timestamp } from '@/domain/timestamps';

import { indexNewestVersions, isNewerVersion } from '../recordVersions';
import type { Imported, ImportedDiary } from '../types';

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

/** Returns the no-poop entries newest first, then those without `updatedAt`. Ties keep their input order. */
function rankNoPoopEntries(candidates: readonly Imported<Entry>[]): Entry[] {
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
 * selected first, and a no-poop entry only if its day is still empty, so no day ends up with both.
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
  for (const entry of [...movements, ...rankNoPoopEntries(candidates)]) {
    if (!entriesById.has(entry.id) && (isMovement(entry) || !loggedDayKeys.has(entry.dayKey))) {
      entriesById.set(entry.id, entry);
      loggedDayKeys.add(entry.dayKey);
    }
  }
  return entriesById;
}

/** Returns the newest version of each key, the stored one on a tie. Each is one of the input objects. */
export function mergeNewestRecords<Item extends { updatedAt: Timestamp }>(
  storedRecords: readonly Item[],
  fileRecords: readonly Imported<Item>[],
  getKey: (record: Item) => string,
): Map<string, Item> {
  const versionsByKey = indexNewestVersions(
    [...storedRecords.map(createStoredVersion), ...fileRecords],
    getKey,
  );
  return new Map([...versionsByKey].map(([key, { record }]) => [key, record]));
}

/** A medicine that was added separately on two phones has two ids. The file takes the stored one. */
export function remapMedicineIds(file: ImportedDiary, stored: Diary): ImportedDiary {
  const fileIds = new Set(file.medicines.map(({ record }) => record.id));
  const storedIds = new Set(stored.medicines.map(({ id }) => id));
  const unmatchedMedicines = stored.medicines.filter(({ id }) => !fileIds.has(id));
  const storedIdsByFileId = new Map(
    file.medicines
      .filter(({ record }) => !storedIds.has(record.id))
      .map(({ record }) => [record.id, findMedicineByName(unmatchedMedicines, record.name)?.id]),
  );
  const resolveId = (id: string) => storedIdsByFileId.get(id) ?? id;

  return {
    ...file,
    medicines: file.medicines.map(({ record, canOverwrite }) => ({
      record: { ...record, id: resolveId(record.id) },
      canOverwrite,
    })),
    dayRecords: file.dayRecords.map(({ record, canOverwrite }) => ({
      record: { ...record, medicineIds: record.medicineIds.map(resolveId) },
      canOverwrite,
    })),
  };
}
