import { formatDuration } from './duration';
import type { BristolType, Entry, Severity, StoolColor } from './entry';

export const BRISTOL_LABELS: Record<BristolType, string> = {
  1: 'Hard lumps',
  2: 'Lumpy',
  3: 'Cracked',
  4: 'Smooth',
  5: 'Soft blobs',
  6: 'Mushy',
  7: 'Liquid',
};

export const STOOL_COLOR_LABELS: Record<StoolColor, string> = {
  brown: 'Brown',
  yellow: 'Yellow',
  green: 'Green',
  black: 'Black',
  red: 'Red',
  pale: 'Pale/clay',
};

export const SEVERITY_LABELS: Record<Severity, string> = {
  0: 'None',
  1: 'Mild',
  2: 'Moderate',
  3: 'Severe',
};

export function formatBristolType(bristol: BristolType): string {
  return `Type ${bristol} · ${BRISTOL_LABELS[bristol]}`;
}

export function formatEntryTitle(entry: Entry): string {
  return entry.kind === 'no_poop' ? 'No poop' : formatBristolType(entry.bristol);
}

/** Returns a label for the color, each symptom and the duration that `entry` records. */
export function listEntryDetails(entry: Entry): string[] {
  return [
    entry.color !== null && STOOL_COLOR_LABELS[entry.color],
    entry.blood && 'Blood',
    entry.mucus && 'Mucus',
    entry.pain > 0 && `${SEVERITY_LABELS[entry.pain]} pain`,
    entry.strain > 0 && `${SEVERITY_LABELS[entry.strain]} strain`,
    entry.urgency > 0 && `${SEVERITY_LABELS[entry.urgency]} urgency`,
    entry.durationSec !== null && formatDuration(entry.durationSec),
  ].filter((label) => label !== false);
}
