import {
  appendDayNote,
  MAX_STORED_DAY_NOTE_LENGTH,
  type DayAnswers,
  type DayRecord,
} from './dayRecord';
import type { DayKey } from './days';
import { MAX_NOTES_LENGTH } from './entry';
import {
  findMedicineByName,
  normalizeMedicineName,
  sortMedicines,
  type Medicine,
} from './medicine';
import { countCharacters } from './text';
import type { Timestamp } from './timestamps';

/** The unsaved state of the day sheet. */
export interface DayDraft {
  dayKey: DayKey;
  /** Only the edited fields, so that a save keeps concurrent writes to the others. */
  edits: Partial<DayAnswers>;
  /** The stored note that `edits.note` started from. */
  baseNote: string;
  /** New and unarchived medicines, which are written together with the record. */
  addedMedicines: Medicine[];
  /** The text of the medicine name field, or null while that field is closed. */
  medicineName: string | null;
}

export function createDayDraft(dayKey: DayKey): DayDraft {
  return { dayKey, edits: {}, baseNote: '', addedMedicines: [], medicineName: null };
}

/** An edit that restores the stored value is dropped, so it does not count as a change. */
export function editDayDraft(
  draft: DayDraft,
  stored: DayAnswers,
  newEdits: Partial<DayAnswers>,
): DayDraft {
  const serializeValue = (value: unknown) =>
    JSON.stringify(Array.isArray(value) ? [...(value as string[])].sort() : value);
  const changedFields = Object.entries({ ...draft.edits, ...newEdits }).filter(
    ([field, value]) => serializeValue(value) !== serializeValue(stored[field as keyof DayAnswers]),
  );
  return {
    ...draft,
    edits: Object.fromEntries(changedFields),
    baseNote: draft.edits.note === undefined ? stored.note : draft.baseNote,
  };
}

export function hasDayDraftChanges({ edits, addedMedicines, medicineName }: DayDraft): boolean {
  return (
    Object.keys(edits).length > 0 || addedMedicines.length > 0 || Boolean(medicineName?.trim())
  );
}

/** Returns `storedMedicines` as they will be once `draft` is saved. */
export function listDraftMedicines(
  { addedMedicines }: DayDraft,
  storedMedicines: readonly Medicine[],
): Medicine[] {
  const addedIds = addedMedicines.map(({ id }) => id);
  // Added medicines come last, so that no chip moves when one is added.
  return [
    ...sortMedicines(storedMedicines.filter(({ id }) => !addedIds.includes(id))),
    ...addedMedicines,
  ];
}

/**
 * Selects the medicine that `draft.medicineName` names and closes the name field. An unknown name
 * becomes a medicine with `newFields`, and an archived medicine is unarchived.
 */
export function addTypedMedicine(
  draft: DayDraft,
  stored: DayAnswers,
  storedMedicines: readonly Medicine[],
  newFields: Pick<Medicine, 'id' | 'updatedAt'>,
): DayDraft {
  const name = normalizeMedicineName(draft.medicineName ?? '');
  if (name === '') {
    return { ...draft, medicineName: null };
  }
  const existing = findMedicineByName(listDraftMedicines(draft, storedMedicines), name);
  const medicine: Medicine = {
    id: existing?.id ?? newFields.id,
    name: existing?.name ?? name,
    archived: false,
    updatedAt: newFields.updatedAt,
  };
  const medicineIds = [
    ...new Set([...(draft.edits.medicineIds ?? stored.medicineIds), medicine.id]),
  ];
  const isListed = existing !== undefined && !existing.archived;
  return {
    ...editDayDraft(draft, stored, { medicineIds }),
    addedMedicines: isListed ? draft.addedMedicines : [...draft.addedMedicines, medicine],
    medicineName: null,
  };
}

/** A note that already exceeds `MAX_NOTES_LENGTH` has room for that many characters more. */
export function getMaxNoteLength(storedNote: string): number {
  const storedLength = countCharacters(storedNote);
  return storedLength > MAX_NOTES_LENGTH
    ? Math.min(storedLength + MAX_NOTES_LENGTH, MAX_STORED_DAY_NOTE_LENGTH)
    : MAX_NOTES_LENGTH;
}

/** Returns the text that `storedNote` has gained since it was `baseNote`. */
function getConcurrentText(storedNote: string, baseNote: string): string {
  if (baseNote.startsWith(storedNote)) {
    return '';
  }
  return (storedNote.startsWith(baseNote) ? storedNote.slice(baseNote.length) : storedNote).trim();
}

/** Applies the edits to `stored`. Text that reached the note after the first keystroke is kept. */
export function applyDayDraft(
  { edits, baseNote }: DayDraft,
  stored: DayRecord,
  now: Timestamp,
): DayRecord {
  const record = { ...stored, ...edits, updatedAt: now };
  if (edits.note === undefined) {
    return record;
  }
  const concurrentText = getConcurrentText(stored.note, baseNote);
  return appendDayNote({ ...record, note: edits.note.trim() }, concurrentText, now);
}
