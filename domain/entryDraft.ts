import { parseDuration, type DurationInput } from './duration';
import { hasKnownTime, type Entry } from './entry';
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
  /** Absent until the user types a duration, so a stored one of any length stays valid. */
  durationInput?: DurationInput;
}

export function createEntryDraft(source: EntryDraft['source'], entry: Entry): EntryDraft {
  return { source, initialEntry: entry, entry };
}

/** Returns the draft's entry at `pickedTime`, which makes its time known. */
export function applyPickedTime(
  { initialEntry, entry }: EntryDraft,
  pickedTime: LocalDateTime,
  now: Timestamp,
  timeZone: TimeZone,
): Entry {
  const occurredAt = replaceLocalDateTime(initialEntry.occurredAt, pickedTime, now, timeZone);
  return { ...entry, occurredAt, timeUnknown: false };
}

/** Returns the draft's entry on the day of `pickedTime`. An entry without a time gains none. */
export function applyPickedDate(
  draft: EntryDraft,
  pickedTime: LocalDateTime,
  now: Timestamp,
  timeZone: TimeZone,
): Entry {
  const { initialEntry, entry } = draft;
  if (hasKnownTime(entry)) {
    return applyPickedTime(draft, pickedTime, now, timeZone);
  }
  const dayKey = getDayKey(pickedTime);
  const occurredAt =
    dayKey === initialEntry.dayKey
      ? initialEntry.occurredAt
      : getTimestampForDay(dayKey, now, timeZone);
  return { ...entry, occurredAt };
}

/** While `durationInput` is invalid, the entry keeps its last valid duration. */
export function applyDurationInput(draft: EntryDraft, durationInput: DurationInput): EntryDraft {
  const durationSec = parseDuration(durationInput);
  const entry = durationSec === 'invalid' ? draft.entry : { ...draft.entry, durationSec };
  return { ...draft, entry, durationInput };
}

function isTimeNewOrEdited({ source, initialEntry, entry }: EntryDraft): boolean {
  return (
    source !== 'existing' ||
    entry.occurredAt !== initialEntry.occurredAt ||
    entry.timeUnknown !== initialEntry.timeUnknown
  );
}

/** An unchanged stored time is exempt, so an entry stays editable after the clock is set back. */
function hasFutureTime(draft: EntryDraft, now: Timestamp): boolean {
  return isTimeNewOrEdited(draft) && compareTimestamps(draft.entry.occurredAt, now) > 0;
}

/** Returns the message that explains why `draft` cannot be saved, or null if it can. */
export function findEntryDraftError(draft: EntryDraft, now: Timestamp): string | null {
  if (hasFutureTime(draft, now)) {
    return `That ${hasKnownTime(draft.entry) ? 'time' : 'day'} is in the future. Choose an earlier one.`;
  }
  if (draft.durationInput && parseDuration(draft.durationInput) === 'invalid') {
    return 'Correct the duration, or leave it empty.';
  }
  return null;
}

export function hasUnsavedText({ initialEntry, entry, durationInput }: EntryDraft): boolean {
  return entry.notes !== initialEntry.notes || durationInput !== undefined;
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
