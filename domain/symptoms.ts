import { ABNORMAL_COLORS } from './abnormality';
import { DAY_FACTOR_LABELS, type DayRecord } from './dayRecord';
import type { DayKey } from './days';
import type { DiaryDay } from './diaryDay';
import { STOOL_COLOR_LABELS, type Entry, type Severity } from './entry';

/** Fields of a movement that are on or off. */
export const FLAG_SYMPTOM_IDS = ['blood', 'mucus', 'nocturnal', 'incomplete', 'accident'] as const;
/** Fields of a movement that hold a `Severity`. */
export const GRADED_SYMPTOM_IDS = ['pain', 'strain', 'urgency'] as const;
/** Fields of a day record that hold a `Severity`. */
export const DAY_SYMPTOM_IDS = ['bellyPain', 'bloating'] as const;

export const SYMPTOM_LABELS = {
  blood: 'Blood',
  mucus: 'Mucus',
  nocturnal: 'Woke me up',
  incomplete: 'Didn’t feel finished',
  accident: 'Accident',
  pain: 'Pain',
  strain: 'Strain',
  urgency: 'Urgency',
  bellyPain: 'Belly pain',
  bloating: 'Bloating',
};

export interface Symptom {
  id: string;
  label: string;
  /** Whether it occurs once per movement or once per day. */
  scope: 'movement' | 'day';
  /** If false, each occurrence has level 1. */
  isGraded: boolean;
  /** Returns the level, from 1 to 3, of each occurrence on `day`. */
  listLevels: (day: DiaryDay) => number[];
}

type SymptomIdentity = Pick<Symptom, 'id' | 'label' | 'isGraded'>;

function defineMovementSymptom(
  identity: SymptomIdentity,
  getValue: (entry: Entry) => Severity | boolean,
): Symptom {
  return {
    ...identity,
    scope: 'movement',
    listLevels: ({ entries }) => entries.map(getValue).filter(Boolean).map(Number),
  };
}

function defineDaySymptom(
  identity: SymptomIdentity,
  getValue: (record: DayRecord) => Severity | boolean | null,
): Symptom {
  return {
    ...identity,
    scope: 'day',
    listLevels: ({ dayRecord }) => [dayRecord && getValue(dayRecord)].filter(Boolean).map(Number),
  };
}

/** Every symptom that a diary can record, in display order. */
export const SYMPTOMS: readonly Symptom[] = [
  ...FLAG_SYMPTOM_IDS.map((id) =>
    defineMovementSymptom({ id, label: SYMPTOM_LABELS[id], isGraded: false }, (entry) => entry[id]),
  ),
  ...ABNORMAL_COLORS.map((color) =>
    defineMovementSymptom(
      { id: color, label: `${STOOL_COLOR_LABELS[color]} stool`, isGraded: false },
      (entry) => entry.color === color,
    ),
  ),
  ...GRADED_SYMPTOM_IDS.map((id) =>
    defineMovementSymptom({ id, label: SYMPTOM_LABELS[id], isGraded: true }, (entry) => entry[id]),
  ),
  ...DAY_SYMPTOM_IDS.map((id) =>
    defineDaySymptom({ id, label: SYMPTOM_LABELS[id], isGraded: true }, (record) => record[id]),
  ),
  defineDaySymptom(
    { id: 'bleeding', label: DAY_FACTOR_LABELS.bleeding, isGraded: false },
    (record) => record.factors.includes('bleeding'),
  ),
];

export interface SymptomSummary extends Omit<Symptom, 'listLevels'> {
  /** The days on which the symptom occurred, in the order of the input. */
  dayKeys: DayKey[];
  /** The level of every occurrence. */
  levels: number[];
}

/** Returns a summary for each of `SYMPTOMS`, whether or not it occurred. */
export function summarizeSymptoms(days: readonly DiaryDay[]): SymptomSummary[] {
  return SYMPTOMS.map(({ listLevels, ...symptom }) => ({
    ...symptom,
    dayKeys: days.filter((day) => listLevels(day).length > 0).map((day) => day.dayKey),
    levels: days.flatMap(listLevels),
  }));
}
