import type { Repos } from '@/database/types';
import { appendDayNote, createEmptyDayRecord } from '@/domain/dayRecord';
import { createDayRange } from '@/domain/days';
import type { DiaryChange } from '@/domain/diary';
import { findDayConflict, type DayConflict, type Entry, type NoPoopEntry } from '@/domain/entry';

import { writeRecords, type DiaryWrite } from './diaryRecords';

export interface SaveEntryRequest {
  entry: Entry;
  /** Deletes the day's no-poop entry instead of reporting it as a conflict. */
  shouldReplaceNoPoopEntry?: boolean;
  /** Deletes the timer session that the entry was made from. */
  shouldClearTimer?: boolean;
}

export interface SavedEntry {
  status: 'saved';
  change: DiaryChange;
  isFirstOfDay: boolean;
}

export type SaveEntryResult = SavedEntry | { status: 'conflict'; conflict: DayConflict };

/** Returns the write that replaces `noPoopEntry` with `entry` and moves its note to the day record. */
async function planReplacement(
  repos: Repos,
  noPoopEntry: NoPoopEntry,
  entry: Entry,
): Promise<DiaryWrite> {
  const { dayKey, notes } = noPoopEntry;
  const [dayRecord = createEmptyDayRecord(dayKey, entry.updatedAt)] =
    await repos.dayRecords.listByKeys([dayKey]);
  const dayRecords = notes.trim() === '' ? [] : [appendDayNote(dayRecord, notes, entry.updatedAt)];
  return { saved: { entries: [entry], dayRecords }, deleted: { entries: [noPoopEntry] } };
}

/** Writes nothing if the result is a conflict. */
export async function saveEntry(
  repos: Repos,
  { entry, shouldReplaceNoPoopEntry, shouldClearTimer }: SaveEntryRequest,
): Promise<SaveEntryResult> {
  const dayEntries = await repos.entries.listInRange(createDayRange(entry.dayKey));
  const conflict = findDayConflict(entry, dayEntries);
  const isReplacement = shouldReplaceNoPoopEntry && conflict?.reason === 'movementOnNoPoopDay';
  if (conflict && !isReplacement) {
    return { status: 'conflict', conflict };
  }

  const write = isReplacement
    ? await planReplacement(repos, conflict.noPoopEntry, entry)
    : { saved: { entries: [entry] } };
  const change = await writeRecords(repos, write);
  if (shouldClearTimer) {
    change.clearedTimerSession = await repos.settingsRepo.readTimerSession();
    await repos.settingsRepo.saveTimerSession(null);
  }
  return { status: 'saved', change, isFirstOfDay: dayEntries.length === 0 };
}
