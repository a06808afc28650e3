import { DAY_FACTOR_LABELS, type DayRecord } from './dayRecord';
import { formatDuration } from './duration';
import {
  isMovement,
  STOOL_COLOR_LABELS,
  type BloodAmount,
  type BristolType,
  type Entry,
  type Severity,
} from './entry';
import { DAY_SYMPTOM_IDS, FLAG_SYMPTOM_IDS, GRADED_SYMPTOM_IDS, SYMPTOM_LABELS } from './symptoms';

export const BRISTOL_LABELS: Record<BristolType, string> = {
  1: 'Hard lumps',
  2: 'Lumpy',
  3: 'Cracked',
  4: 'Smooth',
  5: 'Soft blobs',
  6: 'Mushy',
  7: 'Liquid',
};

export const SEVERITY_LABELS: Record<Severity, string> = {
  0: 'None',
  1: 'Mild',
  2: 'Moderate',
  3: 'Severe',
};

export const BLOOD_AMOUNT_LABELS: Record<BloodAmount, string> = {
  streaks: 'Streaks',
  obvious: 'Obvious',
  mostly: 'Mostly blood',
};

const BLOOD_PHRASES: Record<BloodAmount, string> = {
  streaks: 'Streaks of blood',
  obvious: 'Obvious blood',
  mostly: 'Mostly blood',
};

export function formatBristolType(bristol: BristolType): string {
  return `Type ${bristol} · ${BRISTOL_LABELS[bristol]}`;
}

export function formatEntryTitle(entry: Entry): string {
  return isMovement(entry) ? formatBristolType(entry.bristol) : 'No poop';
}

/** Returns a phrase such as "Mild pain". */
export function formatSeverityPhrase(severity: Severity, symptomLabel: string): string {
  return `${SEVERITY_LABELS[severity]} ${symptomLabel.toLowerCase()}`;
}

/** Returns false if the symptom is absent. */
function formatGradedSymptom(
  id: keyof typeof SYMPTOM_LABELS,
  severity: Severity | null,
): string | false {
  return severity !== null && severity > 0 && formatSeverityPhrase(severity, SYMPTOM_LABELS[id]);
}

function formatFlagSymptom(id: (typeof FLAG_SYMPTOM_IDS)[number], entry: Entry): string | false {
  return id === 'blood' && entry.bloodAmount !== null
    ? BLOOD_PHRASES[entry.bloodAmount]
    : entry[id] && SYMPTOM_LABELS[id];
}

/** Returns a label for the color and each symptom that `entry` records. */
export function listObservationLabels(entry: Entry): string[] {
  return [
    entry.color !== null && STOOL_COLOR_LABELS[entry.color],
    ...FLAG_SYMPTOM_IDS.map((id) => formatFlagSymptom(id, entry)),
    ...GRADED_SYMPTOM_IDS.map((id) => formatGradedSymptom(id, entry[id])),
  ].filter((label) => label !== false);
}

/** Returns the observation labels of `entry`, followed by its duration. */
export function listEntryDetails(entry: Entry): string[] {
  const labels = listObservationLabels(entry);
  return entry.durationSec === null ? labels : [...labels, formatDuration(entry.durationSec)];
}

/** Returns a label for each symptom and factor that `record` holds. */
export function listDayRecordLabels(record: DayRecord): string[] {
  return [
    ...DAY_SYMPTOM_IDS.map((id) => formatGradedSymptom(id, record[id])),
    ...record.factors.map((factor) => DAY_FACTOR_LABELS[factor]),
  ].filter((label) => label !== false);
}
