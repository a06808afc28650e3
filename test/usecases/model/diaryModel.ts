import { buildDayRecord } from '../../support/factories';

const KEY_NAMES = {
  entries: 'id',
  checkins: 'dayKey',
  dayRecords: 'dayKey',
  medicines: 'id',
  changeMarkers: 'id',
  foodTrials: 'id',
};

/** The expected diary: plain arrays and the day rules, independent of the code under test. */
export function createDiaryModel() {
  const diary = Object.fromEntries(Object.keys(KEY_NAMES).map((name) => [name, []]));
  return { diary, lastWrite: null, backup: null };
}

export function removeRecord(diary, name: string, record) {
  const keyName = KEY_NAMES[name];
  return { ...diary, [name]: diary[name].filter((other) => other[keyName] !== record[keyName]) };
}

export function putRecord(diary, name: string, record) {
  return { ...diary, [name]: [...removeRecord(diary, name, record)[name], record] };
}

function moveNoteToDay(diary, { dayKey, notes }, updatedAt: string) {
  const record =
    diary.dayRecords.find((other) => other.dayKey === dayKey) ?? buildDayRecord(dayKey);
  const note = record.note === '' ? notes : `${record.note}\n${notes}`;
  return notes === '' ? diary : putRecord(diary, 'dayRecords', { ...record, note, updatedAt });
}

export function putEntry(diary, entry, shouldReplaceNoPoopEntry: boolean) {
  const otherEntries = diary.entries.filter(
    ({ id, dayKey }) => dayKey === entry.dayKey && id !== entry.id,
  );
  const noPoopEntry = otherEntries.find(({ kind }) => kind === 'no_poop');
  if (
    entry.kind === 'no_poop' ? otherEntries.length > 0 : noPoopEntry && !shouldReplaceNoPoopEntry
  ) {
    return diary;
  }
  const remainder = noPoopEntry
    ? moveNoteToDay(removeRecord(diary, 'entries', noPoopEntry), noPoopEntry, entry.updatedAt)
    : diary;
  return putRecord(remainder, 'entries', entry);
}

function selectNewest(records, keyName: string) {
  const oldestFirst = records.toSorted(
    (left, right) => Date.parse(left.updatedAt) - Date.parse(right.updatedAt),
  );
  return [...new Map(oldestFirst.map((record) => [record[keyName], record])).values()];
}

export function mergeBackup(diary, backup) {
  const merged = Object.fromEntries(
    Object.entries(KEY_NAMES).map(([name, keyName]) => [
      name,
      selectNewest([...backup[name], ...diary[name]], keyName),
    ]),
  );
  const movements = merged.entries.filter(({ kind }) => kind === 'movement');
  const noPoopEntries = merged.entries.filter(
    (entry) => !movements.some(({ dayKey }) => dayKey === entry.dayKey),
  );
  return { ...merged, entries: [...movements, ...selectNewest(noPoopEntries, 'dayKey')] };
}
