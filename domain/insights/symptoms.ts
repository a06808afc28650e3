import type { DiaryDay } from '../diaryDay';
import type { MovementEntry } from '../entry';
import { listMovements } from './frequency';

export const SYMPTOMS = ['blood', 'mucus', 'pain', 'urgency'] as const;

export type Symptom = (typeof SYMPTOMS)[number];

export const SYMPTOM_LABELS: Record<Symptom, string> = {
  blood: 'Blood',
  mucus: 'Mucus',
  pain: 'Pain',
  urgency: 'Urgency',
};

/** Returns whether `movement` records `symptom`, at any severity. */
export function hasSymptom(movement: MovementEntry, symptom: Symptom): boolean {
  return Boolean(movement[symptom]);
}

/** Counts the movements that record each symptom. */
export function countSymptoms(days: readonly DiaryDay[]): Record<Symptom, number> {
  const movements = listMovements(days);

  function countMovements(symptom: Symptom): number {
    return movements.filter((movement) => hasSymptom(movement, symptom)).length;
  }

  return {
    blood: countMovements('blood'),
    mucus: countMovements('mucus'),
    pain: countMovements('pain'),
    urgency: countMovements('urgency'),
  };
}
