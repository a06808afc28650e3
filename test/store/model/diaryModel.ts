/** The expected diary: plain arrays and the day rules, independent of the code under test. */
export function createDiaryModel() {
  return { entries: [], checkins: [], undoableChange: null, backup: null };
}

export function removeModelEntry(model, entryId: string) {
  model.entries = model.entries.filter(({ id }) => id !== entryId);
}

export function saveModelEntry(model, entry, shouldReplaceMark: boolean) {
  const otherEntries = model.entries.filter(
    ({ id, dayKey }) => dayKey === entry.dayKey && id !== entry.id,
  );
  const mark = otherEntries.find(({ kind }) => kind === 'no_poop');
  const isRefused = entry.kind === 'no_poop' ? otherEntries.length > 0 : mark && !shouldReplaceMark;
  if (!isRefused) {
    model.entries = [
      ...model.entries.filter(({ id }) => id !== entry.id && id !== mark?.id),
      entry,
    ];
  }
}

export function saveModelCheckin(model, checkin) {
  model.checkins = [...model.checkins.filter(({ dayKey }) => dayKey !== checkin.dayKey), checkin];
}

function selectNewest(records, keyName: string) {
  const oldestFirst = records.toSorted(
    (left, right) => Date.parse(left.updatedAt) - Date.parse(right.updatedAt),
  );
  return [...new Map(oldestFirst.map((record) => [record[keyName], record])).values()];
}

export function restoreModelBackup(model) {
  const entries = selectNewest([...model.backup.entries, ...model.entries], 'id');
  const movements = entries.filter(({ kind }) => kind === 'movement');
  const marks = entries.filter((entry) => !movements.some(({ dayKey }) => dayKey === entry.dayKey));
  model.entries = [...movements, ...selectNewest(marks, 'dayKey')];
  model.checkins = selectNewest([...model.backup.checkins, ...model.checkins], 'dayKey');
}
