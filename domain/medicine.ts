import { exceedsCharacterCount, foldText } from './text';
import type { Timestamp } from './timestamps';

export const MAX_MEDICINE_NAME_LENGTH = 40;

/** A medicine or supplement of the user's own list. */
export interface Medicine {
  id: string;
  name: string;
  /** An archived medicine is no longer offered, and stays on the days that have it. */
  archived: boolean;
  updatedAt: Timestamp;
}

/** Returns the medicine whose name equals `name`, apart from letter case, accents and spacing. */
export function findMedicineByName(
  medicines: readonly Medicine[],
  name: string,
): Medicine | undefined {
  const foldName = (text: string) => foldText(text).replace(/\s/g, '');
  const foldedName = foldName(name);
  return medicines.find((medicine) => foldName(medicine.name) === foldedName);
}

export function sortMedicines(medicines: readonly Medicine[]): Medicine[] {
  return [...medicines].sort((left, right) => left.name.localeCompare(right.name));
}

/** Returns the names of the `medicines` whose id is in `ids`, in display order. */
export function listMedicineNames(
  medicines: readonly Medicine[],
  ids: readonly string[],
): string[] {
  return sortMedicines(medicines.filter(({ id }) => ids.includes(id))).map(({ name }) => name);
}

export function normalizeMedicineName(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export function isOverlongMedicineName(text: string): boolean {
  return exceedsCharacterCount(normalizeMedicineName(text), MAX_MEDICINE_NAME_LENGTH);
}

/** Returns the message that refuses `text` as a name beside `otherMedicines`, or null if it is valid. */
export function findMedicineNameError(
  text: string,
  otherMedicines: readonly Medicine[],
): string | null {
  const name = normalizeMedicineName(text);
  if (name === '') {
    return 'Type a name first.';
  }
  if (isOverlongMedicineName(name)) {
    return `Keep the name to ${MAX_MEDICINE_NAME_LENGTH} characters.`;
  }
  const duplicate = findMedicineByName(otherMedicines, name);
  if (!duplicate) {
    return null;
  }
  return `${duplicate.name} is already in your list${duplicate.archived ? ', under Archived' : ''}.`;
}
