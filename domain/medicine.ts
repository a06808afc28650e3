import { foldText } from './text';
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
