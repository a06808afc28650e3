import type { Repos } from '@/database/types';
import { applyDayDraft, type DayDraft } from '@/domain/dayDraft';
import { createEmptyDayRecord, isEmptyDayRecord, type DayRecord } from '@/domain/dayRecord';
import type { DayKey } from '@/domain/days';
import type { DiaryChange } from '@/domain/diary';
import { normalizeTags, type DietCheckin } from '@/domain/diet';
import { findMedicineNameError, normalizeMedicineName, type Medicine } from '@/domain/medicine';
import type { Timestamp } from '@/domain/timestamps';

import { writeRecords } from './diaryRecords';

export interface DaySheetData {
  dayRecord: DayRecord | null;
  medicines: Medicine[];
}

export async function readDaySheetData(repos: Repos, dayKey: DayKey): Promise<DaySheetData> {
  const [dayRecord = null] = await repos.dayRecords.listByKeys([dayKey]);
  return { dayRecord, medicines: await repos.medicines.listAll() };
}

export interface SaveDayRequest {
  draft: DayDraft;
  now: Timestamp;
}

/** Deletes a record that ends up empty. Reverting the result leaves added medicines in the list. */
export async function saveDayDraft(
  repos: Repos,
  { draft, now }: SaveDayRequest,
): Promise<DiaryChange> {
  await repos.medicines.saveAll(draft.addedMedicines);
  const [stored = createEmptyDayRecord(draft.dayKey, now)] = await repos.dayRecords.listByKeys([
    draft.dayKey,
  ]);
  const record = applyDayDraft(draft, stored, now);
  const records = { dayRecords: [record] };
  return writeRecords(repos, isEmptyDayRecord(record) ? { deleted: records } : { saved: records });
}

/** Saves `checkin` together with the tags that its day already has. */
export async function mergeCheckin(repos: Repos, checkin: DietCheckin): Promise<DiaryChange> {
  const [stored] = await repos.checkins.listByKeys([checkin.dayKey]);
  const tags = normalizeTags([...(stored?.tags ?? []), ...checkin.tags]);
  return writeRecords(repos, { saved: { checkins: [{ ...checkin, tags }] } });
}

export interface SaveMedicineResult {
  /** If not null, nothing was written. */
  nameError: string | null;
  /** Marks the result as a diary write, which ends "Undo import". */
  change?: DiaryChange;
}

export async function saveMedicine(repos: Repos, medicine: Medicine): Promise<SaveMedicineResult> {
  const otherMedicines = (await repos.medicines.listAll()).filter(({ id }) => id !== medicine.id);
  const nameError = findMedicineNameError(medicine.name, otherMedicines);
  if (nameError !== null) {
    return { nameError };
  }
  const medicines = [{ ...medicine, name: normalizeMedicineName(medicine.name) }];
  return { nameError, change: await writeRecords(repos, { saved: { medicines } }) };
}
