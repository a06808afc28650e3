import type { DayKey } from './days';
import { getDayKey, type Timestamp } from './timestamps';

export const BRISTOL_TYPES = [1, 2, 3, 4, 5, 6, 7] as const;
export const STOOL_COLORS = ['brown', 'yellow', 'green', 'black', 'red', 'pale'] as const;
export const SEVERITIES = [0, 1, 2, 3] as const;
export const MAX_NOTES_LENGTH = 500;

export type BristolType = (typeof BRISTOL_TYPES)[number];
export type StoolColor = (typeof STOOL_COLORS)[number];
export type Severity = (typeof SEVERITIES)[number];

interface EntryFields {
  id: string;
  occurredAt: Timestamp;
  dayKey: DayKey;
  color: StoolColor | null;
  pain: Severity;
  strain: Severity;
  urgency: Severity;
  blood: boolean;
  mucus: boolean;
  notes: string;
  durationSec: number | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface MovementEntry extends EntryFields {
  kind: 'movement';
  bristol: BristolType;
}

/** Marks a day without a movement. Its color, symptom and duration fields keep their defaults. */
export interface NoPoopEntry extends EntryFields {
  kind: 'no_poop';
  bristol: null;
}

export type Entry = MovementEntry | NoPoopEntry;

export interface NewEntryParams {
  id: string;
  occurredAt: Timestamp;
  now: Timestamp;
}

function createEntryFields({ id, occurredAt, now }: NewEntryParams): EntryFields {
  return {
    id,
    occurredAt,
    dayKey: getDayKey(occurredAt),
    color: null,
    pain: 0,
    strain: 0,
    urgency: 0,
    blood: false,
    mucus: false,
    notes: '',
    durationSec: null,
    createdAt: now,
    updatedAt: now,
  };
}

/** Returns a movement of Bristol type 4 without a color or symptoms. */
export function createNormalMovement(params: NewEntryParams): MovementEntry {
  return { ...createEntryFields(params), kind: 'movement', bristol: 4 };
}

export function createNoPoopEntry(params: NewEntryParams): NoPoopEntry {
  return { ...createEntryFields(params), kind: 'no_poop', bristol: null };
}

export function isMovement(entry: Entry): entry is MovementEntry {
  return entry.kind === 'movement';
}

export function isNoPoopEntry(entry: Entry): entry is NoPoopEntry {
  return entry.kind === 'no_poop';
}
