import type { DiaryDay } from '../diaryDay';
import type { MovementEntry, Severity, StoolColor } from '../entry';
import { STOOL_COLOR_LABELS } from '../entryLabels';
import { listMovements } from '../insights/frequency';
import { hasSymptom, SYMPTOM_LABELS, type Symptom } from '../insights/symptoms';

/** A symptom or stool color whose dates are on the summary page. */
export interface Finding {
  label: string;
  isPresent: (movement: MovementEntry) => boolean;
  getSeverity?: (movement: MovementEntry) => Severity;
}

function createSymptomFinding(symptom: Symptom): Finding {
  return { label: SYMPTOM_LABELS[symptom], isPresent: (movement) => hasSymptom(movement, symptom) };
}

function createColorFinding(color: StoolColor): Finding {
  return {
    label: `${STOOL_COLOR_LABELS[color]} stool`,
    isPresent: (movement) => movement.color === color,
  };
}

export const FINDINGS: readonly Finding[] = [
  createSymptomFinding('blood'),
  createColorFinding('black'),
  createColorFinding('red'),
  createColorFinding('pale'),
  { ...createSymptomFinding('pain'), getSeverity: (movement) => movement.pain },
  { ...createSymptomFinding('urgency'), getSeverity: (movement) => movement.urgency },
];

export function hasFinding(day: DiaryDay, finding: Finding): boolean {
  return listMovements([day]).some(finding.isPresent);
}
