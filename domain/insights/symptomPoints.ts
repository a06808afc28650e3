import { hasAbnormalColor } from '@/domain/abnormality';
import { isLoggedDay, type DiaryDay } from '@/domain/diaryDay';
import type { BristolType, MovementEntry, NoPoopEntry } from '@/domain/entry';

import { computeMean, sumValues } from './rates';

const TYPE_POINTS: Record<BristolType, number> = { 1: 2, 2: 1, 3: 0, 4: 0, 5: 0, 6: 1, 7: 2 };
const BLOOD_OR_COLOR_POINTS = 2;
const MUCUS_POINTS = 1;
const ACCIDENT_POINTS = 2;
const NO_POOP_POINTS = 2;

export const ENTRY_SYMPTOM_FIELDS = [
  'kind',
  'bristol',
  'color',
  'pain',
  'strain',
  'urgency',
  'blood',
  'mucus',
  'accident',
] as const;

type SymptomField = (typeof ENTRY_SYMPTOM_FIELDS)[number];

export type MovementSymptoms = Pick<MovementEntry, SymptomField>;

/** The fields of an entry that its points and its abnormality depend on. */
export type EntrySymptoms = MovementSymptoms | Pick<NoPoopEntry, SymptomField>;

/** A diary day whose entries need only their symptoms. */
export interface SymptomDay extends Omit<DiaryDay, 'entries'> {
  entries: EntrySymptoms[];
}

function computeEntryPoints(entry: EntrySymptoms): number {
  if (entry.bristol === null) {
    return NO_POOP_POINTS;
  }
  return (
    TYPE_POINTS[entry.bristol] +
    entry.pain +
    entry.strain +
    entry.urgency +
    (entry.blood || hasAbnormalColor(entry) ? BLOOD_OR_COLOR_POINTS : 0) +
    (entry.mucus ? MUCUS_POINTS : 0) +
    (entry.accident ? ACCIDENT_POINTS : 0)
  );
}

/** Returns the symptom points of a logged day. They measure degree and are no clinical score. */
export function computeDayPoints({ entries, dayRecord }: SymptomDay): number {
  return (
    sumValues(entries.map(computeEntryPoints)) +
    (dayRecord?.bellyPain ?? 0) +
    (dayRecord?.bloating ?? 0)
  );
}

/** Returns the value that the tests use. The square root keeps one extreme day from deciding. */
export function convertToScore(points: number): number {
  return Math.sqrt(points);
}

/** Returns the mean points of the logged days of `days`, or null if none is logged. */
export function computeMeanPoints(days: readonly DiaryDay[]): number | null {
  return computeMean(days.filter(isLoggedDay).map(computeDayPoints));
}
