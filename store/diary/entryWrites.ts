import type { EntryRepo } from '@/database/types';
import { findDayConflict, type DayConflict } from '@/domain/dayConflict';
import type { Entry } from '@/domain/entry';

export interface SaveEntryRequest {
  entry: Entry;
  /** Deletes the day's no-poop mark instead of reporting it as a conflict. */
  shouldReplaceMark: boolean;
}

/** Describes a completed write, with the data needed to revert it. */
export interface EntryChange {
  savedEntry: Entry | null;
  deletedEntry: Entry | null;
}

export type SaveEntryResult =
  { status: 'saved'; change: EntryChange } | { status: 'conflict'; conflict: DayConflict };

/** Writes nothing if the result is a conflict. */
export async function saveEntry(
  entryRepo: EntryRepo,
  { entry, shouldReplaceMark }: SaveEntryRequest,
): Promise<SaveEntryResult> {
  const dayEntries = await entryRepo.listInRange({
    firstDayKey: entry.dayKey,
    lastDayKey: entry.dayKey,
  });
  const conflict = findDayConflict(entry, dayEntries);
  const replacedMark =
    shouldReplaceMark && conflict?.reason === 'movementOnMarkedDay' ? conflict.mark : null;

  if (replacedMark) {
    await entryRepo.deleteByIds([replacedMark.id]);
  } else if (conflict) {
    return { status: 'conflict', conflict };
  }
  await entryRepo.saveAll([entry]);
  return { status: 'saved', change: { savedEntry: entry, deletedEntry: replacedMark } };
}

/**
 * Reverts the creation or deletion of an entry. If a later write conflicts with `deletedEntry`,
 * that entry stays deleted and the conflict is returned.
 */
export async function revertEntryChange(
  entryRepo: EntryRepo,
  { savedEntry, deletedEntry }: EntryChange,
): Promise<DayConflict | null> {
  if (savedEntry) {
    await entryRepo.deleteByIds([savedEntry.id]);
  }
  if (!deletedEntry) {
    return null;
  }
  const result = await saveEntry(entryRepo, { entry: deletedEntry, shouldReplaceMark: false });
  return result.status === 'conflict' ? result.conflict : null;
}
