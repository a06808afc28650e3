import type { Entry } from './entry';
import {
  compareTimestamps,
  getDayKey,
  getTimestampForDay,
  replaceLocalDateTime,
  type LocalDateTime,
  type Timestamp,
  type TimeZone,
} from './timestamps';

/** The state of an open entry form. */
export interface EntryDraft {
  /** `existing` edits a saved entry. `new` and `timer` create one. */
  source: 'new' | 'timer' | 'existing';
  initialEntry: Entry;
  entry: Entry;
}

export function createEntryDraft(source: EntryDraft['source'], entry: Entry): EntryDraft {
  return { source, initialEntry: entry, entry };
}

/** Converts a value from the date-time picker to the `occurredAt` of the draft's entry. */
export function resolvePickedTime(
  { initialEntry }: EntryDraft,
  pickedTime: LocalDateTime,
  now: Timestamp,
  timeZone: TimeZone,
): Timestamp {
  if (initialEntry.kind === 'no_poop') {
    const dayKey = getDayKey(pickedTime);
    return dayKey === initialEntry.dayKey
      ? initialEntry.occurredAt
      : getTimestampForDay(dayKey, now, timeZone);
  }
  return replaceLocalDateTime(initialEntry.occurredAt, pickedTime, now, timeZone);
}

function isTimeNewOrEdited({ source, initialEntry, entry }: EntryDraft): boolean {
  return source !== 'existing' || entry.occurredAt !== initialEntry.occurredAt;
}

/** An unchanged stored time is exempt, so an entry stays editable after the clock is set back. */
export function hasFutureTime(draft: EntryDraft, now: Timestamp): boolean {
  return isTimeNewOrEdited(draft) && compareTimestamps(draft.entry.occurredAt, now) > 0;
}

export function hasUnsavedNotes({ initialEntry, entry }: EntryDraft): boolean {
  return entry.notes !== initialEntry.notes;
}

/** Returns the entry to store. `dayKey` is recomputed only if the time is new or edited. */
export function finalizeEntryDraft(draft: EntryDraft, now: Timestamp): Entry {
  const { source, entry } = draft;
  return {
    ...entry,
    dayKey: isTimeNewOrEdited(draft) ? getDayKey(entry.occurredAt) : entry.dayKey,
    createdAt: source === 'existing' ? entry.createdAt : now,
    updatedAt: now,
  };
}
