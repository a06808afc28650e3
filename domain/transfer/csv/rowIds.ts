import type { BristolType } from '@/domain/entry';
import { ID_PATTERN } from '@/domain/transfer/fieldSchemas';

import { NO_POOP } from './cellValues';
import type { ColumnMapping } from './columnMapping';
import type { MappedRow } from './mappedRows';
import type { RowTime } from './rowTime';
import type { CsvRow } from './splitRows';

/** Returns the ids that occur in rows with different cells. */
function findSharedIds(rows: readonly CsvRow[], idIndex: number): Set<string> {
  const firstRowsById = new Map<string, CsvRow>();
  const sharedIds = new Set<string>();
  for (const row of rows) {
    const id = row.cells[idIndex]?.trim() ?? '';
    const firstRow = firstRowsById.get(id);
    if (!firstRow) {
      firstRowsById.set(id, row);
    } else if (!sharedIds.has(id) && firstRow.cells.join() !== row.cells.join()) {
      sharedIds.add(id);
    }
  }
  return sharedIds;
}

/**
 * A row without a usable id gets `csv-<wallClockKey>-<bristol>-<index>`; `index` separates equal
 * rows. Released versions derive the same ids, which is how a second import finds its entries.
 */
export function createIdSource({ table, columnIndexes }: ColumnMapping) {
  const statedIds = new Set(table.rows.map(({ cells }) => cells[columnIndexes.id ?? -1]?.trim()));
  const sharedIds = findSharedIds(table.rows, columnIndexes.id ?? -1);
  const nextIndexes = new Map<string, number>();

  function readStatedId({ cells: { id, updatedAt } }: MappedRow): string | undefined {
    if (id === undefined || !ID_PATTERN.test(id)) {
      return undefined;
    }
    if (updatedAt !== undefined) {
      return id;
    }
    // Row numbers recur in other files, and a patient's id recurs in this one.
    return sharedIds.has(id) || /^\d+$/.test(id) ? undefined : id;
  }

  function deriveId({ wallClockKey }: RowTime, bristol: BristolType | null): string {
    const prefix = `csv-${wallClockKey.replace(/[-:]/g, '')}-${bristol ?? NO_POOP}`;
    let index = nextIndexes.get(prefix) ?? 0;
    while (statedIds.has(`${prefix}-${index}`)) {
      index += 1;
    }
    nextIndexes.set(prefix, index + 1);
    return `${prefix}-${index}`;
  }

  return { readStatedId, deriveId };
}
