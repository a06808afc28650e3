import { indexByDay } from '@/domain/days';
import { isMovement, isNoPoopEntry, type Entry } from '@/domain/entry';

import type { GetResolution, ImportComparison, Resolution } from './comparison';

export function planEntries(
  { stored, file, matches }: ImportComparison,
  getResolution: GetResolution,
) {
  const isResolvedBy = (resolution: Resolution) => (entry: Entry) =>
    getResolution(entry.dayKey) === resolution;
  const matchedEntries = new Set([...matches.values()].map(({ storedEntry }) => storedEntry));

  // With `useFile`, a day's entries become its rows.
  const fileDays = indexByDay(file.entries);
  const replacements = [...matches.values()].filter(
    ({ storedEntry, updatedEntry }) =>
      updatedEntry !== storedEntry && isResolvedBy('useFile')(updatedEntry),
  );
  const replacedEntries = [
    ...replacements.map(({ storedEntry }) => storedEntry),
    ...stored.entries
      .filter(isResolvedBy('useFile'))
      .filter((entry) => fileDays.has(entry.dayKey) && !matchedEntries.has(entry)),
  ];
  const replacingEntries = [
    ...replacements.map(({ updatedEntry }) => updatedEntry),
    ...file.entries.filter(isResolvedBy('useFile')).filter((row) => !matches.has(row)),
  ];

  // With `addNew`, every stored movement stays, and a no-poop entry gives way to a new movement.
  const rows = file.entries.filter(isResolvedBy('addNew'));
  const newMovements = rows.filter(
    (row) => isMovement(row) && matches.get(row)?.storedEntry.kind !== 'movement',
  );
  const newMovementDays = indexByDay(newMovements);
  const newMovementIds = new Set(newMovements.map(({ id }) => id));
  const displacedEntries = new Set<Entry>(
    stored.entries
      .filter(isNoPoopEntry)
      .filter(({ id, dayKey }) => newMovementDays.has(dayKey) || newMovementIds.has(id)),
  );
  const keptDays = indexByDay(stored.entries.filter((entry) => !displacedEntries.has(entry)));
  const newNoPoopEntries = rows.filter((row) => {
    const match = matches.get(row);
    return (
      isNoPoopEntry(row) &&
      !keptDays.has(row.dayKey) &&
      (!match || displacedEntries.has(match.storedEntry))
    );
  });

  return {
    before: [...replacedEntries, ...displacedEntries],
    after: [...replacingEntries, ...newMovements, ...newNoPoopEntries],
  };
}
