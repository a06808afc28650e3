import type { DiaryDay } from '../diaryDay';
import { listMovements } from './frequency';

export const SYMPTOMS = ['blood', 'mucus', 'pain', 'urgency'] as const;

export type Symptom = (typeof SYMPTOMS)[number];

export const SYMPTOM_LABELS: Record<Symptom, string> = {
  blood: 'Blood',
  mucus: 'Mucus',
  pain: 'Pain',
  urgency: 'Urgency',
};

/** Counts the movements that record each symptom, at any severity. */
export function countSymptoms(days: readonly DiaryDay[]): Record<Symptom, number> {
  const movements = listMovements(days);
  return {
    blood: movements.filter((movement) => movement.blood).length,
    mucus: movements.filter((movement) => movement.mucus).length,
    pain: movements.filter((movement) => movement.pain > 0).length,
    urgency: movements.filter((movement) => movement.urgency > 0).length,
  };
}
