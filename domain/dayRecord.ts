import type { DayKey } from './days';
import type { Severity } from './entry';
import type { Timestamp } from './timestamps';

export const DAY_FACTORS = ['period', 'stress', 'poor-sleep', 'bleeding'] as const;

export type DayFactor = (typeof DAY_FACTORS)[number];

export const DAY_FACTOR_LABELS: Record<DayFactor, string> = {
  period: 'Period',
  stress: 'Stress',
  'poor-sleep': 'Poor sleep',
  bleeding: 'Bleeding without a movement',
};

/** Typing stops at `MAX_NOTES_LENGTH`, but text that is moved or imported into a note is not cut. */
export const MAX_STORED_DAY_NOTE_LENGTH = 100_000;

/** What happened on a day apart from its entries and foods. It never makes the day logged. */
export interface DayRecord {
  dayKey: DayKey;
  /** Null while unanswered, as is `bloating`. */
  bellyPain: Severity | null;
  bloating: Severity | null;
  factors: DayFactor[];
  medicineIds: string[];
  note: string;
  updatedAt: Timestamp;
}

export type DayAnswers = Omit<DayRecord, 'dayKey' | 'updatedAt'>;

export function createEmptyDayRecord(dayKey: DayKey, now: Timestamp): DayRecord {
  return {
    dayKey,
    bellyPain: null,
    bloating: null,
    factors: [],
    medicineIds: [],
    note: '',
    updatedAt: now,
  };
}

export function isEmptyDayRecord(record: DayRecord): boolean {
  return (
    record.bellyPain === null &&
    record.bloating === null &&
    record.factors.length === 0 &&
    record.medicineIds.length === 0 &&
    record.note.trim() === ''
  );
}

/** Adds `text` to the note on a line of its own. */
export function appendDayNote(record: DayRecord, text: string, now: Timestamp): DayRecord {
  return { ...record, note: [record.note, text].filter(Boolean).join('\n'), updatedAt: now };
}

/** Returns `factors` with `factor` added or removed, in display order. */
export function toggleFactor(factors: readonly DayFactor[], factor: DayFactor): DayFactor[] {
  return DAY_FACTORS.filter((id) => (id === factor ? !factors.includes(id) : factors.includes(id)));
}
