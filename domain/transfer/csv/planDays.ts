import { MAX_STORED_DAY_NOTE_LENGTH, type DayRecord } from '@/domain/dayRecord';
import { indexByDay, type DayKey } from '@/domain/days';
import { normalizeTags, type DietCheckin } from '@/domain/diet';
import { RECORD_TYPES } from '@/domain/recordTypes';
import type { Timestamp } from '@/domain/timestamps';
import { hasEqualFields } from '@/domain/transfer/recordVersions';

import type { GetResolution, ImportComparison, Resolution } from './comparison';

/** Plans a type that has one record a day. `combineRecords` is called where both sides have one. */
function planByDay<Item extends { dayKey: DayKey }>(
  storedRecords: Item[],
  fileRecords: Item[],
  getResolution: GetResolution,
  combineRecords: (stored: Item, file: Item, resolution: Resolution) => Item,
) {
  const storedByDay = indexByDay(storedRecords);
  const after = fileRecords.flatMap((record) => {
    const resolution = getResolution(record.dayKey);
    const storedRecord = storedByDay.get(record.dayKey);
    const result = storedRecord ? combineRecords(storedRecord, record, resolution) : record;
    return resolution === 'skip' || result === storedRecord ? [] : [result];
  });
  return { before: after.flatMap(({ dayKey }) => storedByDay.get(dayKey) ?? []), after };
}

/** Appends the lines that `storedNote` lacks, unless the result is too long to store. */
export function combineNotes(storedNote: string, fileNote: string): string {
  const storedLines = new Set(storedNote.split('\n'));
  const newText = fileNote
    .split('\n')
    .filter((line) => !storedLines.has(line))
    .join('\n');
  const note = [storedNote, newText].filter(Boolean).join('\n');
  return note.length > MAX_STORED_DAY_NOTE_LENGTH ? storedNote : note;
}

export function planCheckins(
  { stored, file }: ImportComparison,
  getResolution: GetResolution,
  now: Timestamp,
) {
  function combineCheckins(
    storedCheckin: DietCheckin,
    checkin: DietCheckin,
    resolution: Resolution,
  ) {
    const keptTags = resolution === 'useFile' ? [] : storedCheckin.tags;
    const tags = normalizeTags([...checkin.tags, ...keptTags]);
    const result = { ...storedCheckin, tags, updatedAt: now };
    return hasEqualFields(result, storedCheckin, ['tags']) ? storedCheckin : result;
  }

  return planByDay(stored.checkins, file.checkins, getResolution, combineCheckins);
}

export function planDayRecords(
  { stored, file }: ImportComparison,
  getResolution: GetResolution,
  now: Timestamp,
) {
  function combineDayRecords(storedRecord: DayRecord, record: DayRecord, resolution: Resolution) {
    const [preferred, fallback] =
      resolution === 'useFile' ? [record, storedRecord] : [storedRecord, record];
    const result = {
      ...storedRecord,
      bellyPain: preferred.bellyPain ?? fallback.bellyPain,
      bloating: preferred.bloating ?? fallback.bloating,
      factors: [...new Set([...storedRecord.factors, ...record.factors])],
      note: combineNotes(storedRecord.note, record.note),
      updatedAt: now,
    };
    return hasEqualFields(result, storedRecord, RECORD_TYPES.dayRecords.contentFields)
      ? storedRecord
      : result;
  }

  return planByDay(stored.dayRecords, file.dayRecords, getResolution, combineDayRecords);
}
