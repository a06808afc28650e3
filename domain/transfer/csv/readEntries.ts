import type { Entry } from '@/domain/entry';

import { createEntryValidator } from '../entrySchema';
import type { Imported } from '../types';
import { readDateTime, type DateContext } from './dateCells';
import type { DatedRow } from './datedRow';
import { parseDetailCells } from './entryCells';
import { unescapeFormula } from './formulaEscape';

/** Returns false for a row that holds only a date, foods, and zeros or unticked checkboxes. */
export function hasEntry({ id, cells }: DatedRow): boolean {
  if (id ?? cells.kind ?? cells.bristol ?? cells.notes?.trim()) {
    return true;
  }
  const { color, pain, strain, urgency, blood, mucus, durationSec } = parseDetailCells(cells);
  const hasTimeWithoutFoods = cells.time !== undefined && cells.tags === undefined;
  return (
    hasTimeWithoutFoods || [color, pain, strain, urgency, blood, mucus, durationSec].some(Boolean)
  );
}

/**
 * Returns a generator of `csv-<wallClockKey>-<bristol>-<index>` ids; `index` separates duplicates.
 * Changing the derivation would duplicate the entries of a file that is imported again.
 */
function createIdGenerator(rows: readonly DatedRow[]) {
  const explicitIds = new Set(rows.map((row) => row.id));
  const nextIndexes = new Map<string, number>();

  return ({ wallClockKey }: DatedRow, bristol: number | string | null): string => {
    const prefix = `csv-${wallClockKey.replace(/[-:]/g, '')}-${bristol ?? 0}`;
    let index = nextIndexes.get(prefix) ?? 0;
    while (explicitIds.has(`${prefix}-${index}`)) {
      index += 1;
    }
    nextIndexes.set(prefix, index + 1);
    return `${prefix}-${index}`;
  };
}

export function readEntries(rows: readonly DatedRow[], context: DateContext): Imported<Entry>[] {
  const validateEntry = createEntryValidator(context.timeZone);
  const deriveId = createIdGenerator(rows);

  function readTimestamp(date: string | undefined, location: string) {
    return date === undefined ? null : readDateTime({ date }, location, context).timestamp;
  }

  return rows.filter(hasEntry).map((row) => {
    const { id, cells, location } = row;
    const details = parseDetailCells(cells);
    const notes = cells.notes ?? '';
    const input = {
      id: id ?? deriveId(row, details.bristol),
      occurredAt: row.timestamp,
      dayKey: row.dayKey,
      // Spaces around an exported note were typed in the app. Around any other, they are padding.
      notes: unescapeFormula(id === undefined ? notes.trim() : notes),
      createdAt: readTimestamp(cells.createdAt, location),
      updatedAt: readTimestamp(cells.updatedAt, location),
      ...details,
    };
    return validateEntry(input, location);
  });
}
