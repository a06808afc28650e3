import type { DayKey } from './days';
import { compareTimestamps, getDayKey, getEpochMs, type Timestamp } from './timestamps';

export const BRISTOL_TYPES = [1, 2, 3, 4, 5, 6, 7] as const;
export const STOOL_COLORS = ['brown', 'yellow', 'green', 'black', 'red', 'pale'] as const;
export const SEVERITIES = [0, 1, 2, 3] as const;
export const BLOOD_AMOUNTS = ['streaks', 'obvious', 'mostly'] as const;
export const MAX_NOTES_LENGTH = 500;

export type BristolType = (typeof BRISTOL_TYPES)[number];
export type StoolColor = (typeof STOOL_COLORS)[number];
export type Severity = (typeof SEVERITIES)[number];
export type BloodAmount = (typeof BLOOD_AMOUNTS)[number];

export const STOOL_COLOR_LABELS: Record<StoolColor, string> = {
  brown: 'Brown',
  yellow: 'Yellow',
  green: 'Green',
  black: 'Black',
  red: 'Red',
  pale: 'Pale/clay',
};

interface EntryFields {
  id: string;
  occurredAt: Timestamp;
  /** True if only the day is known. The time of `occurredAt` is then never shown. */
  timeUnknown: boolean;
  dayKey: DayKey;
  color: StoolColor | null;
  pain: Severity;
  strain: Severity;
  urgency: Severity;
  blood: boolean;
  /** Null unless `blood` is true and the amount is recorded. */
  bloodAmount: BloodAmount | null;
  mucus: boolean;
  nocturnal: boolean;
  incomplete: boolean;
  accident: boolean;
  notes: string;
  durationSec: number | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface MovementEntry extends EntryFields {
  kind: 'movement';
  bristol: BristolType;
}

/** Records a day without a movement. Its color, symptom and duration fields keep their defaults. */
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
    timeUnknown: false,
    dayKey: getDayKey(occurredAt),
    color: null,
    pain: 0,
    strain: 0,
    urgency: 0,
    blood: false,
    bloodAmount: null,
    mucus: false,
    nocturnal: false,
    incomplete: false,
    accident: false,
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

export function isMovement<Item extends Pick<Entry, 'kind'>>(
  entry: Item,
): entry is Extract<Item, { kind: 'movement' }> {
  return entry.kind === 'movement';
}

export function isNoPoopEntry(entry: Entry): entry is NoPoopEntry {
  return entry.kind === 'no_poop';
}

/** Returns whether the time of day of `entry` may be shown. */
export function hasKnownTime(entry: Entry): boolean {
  return isMovement(entry) && !entry.timeUnknown;
}

/** Returns `entries` by instant, oldest first. `createdAt` and `id` make the order total. */
export function sortEntries<Item extends Entry>(entries: readonly Item[]): Item[] {
  // Each `occurredAt` is parsed once, not once per comparison.
  return entries
    .map((entry) => ({ entry, epochMs: getEpochMs(entry.occurredAt) }))
    .sort(
      (left, right) =>
        left.epochMs - right.epochMs ||
        compareTimestamps(left.entry.createdAt, right.entry.createdAt) ||
        (left.entry.id < right.entry.id ? -1 : 1),
    )
    .map(({ entry }) => entry);
}

export type DayConflict =
  | { reason: 'duplicateNoPoop' }
  | { reason: 'noPoopOnMovementDay' }
  | { reason: 'movementOnNoPoopDay'; noPoopEntry: NoPoopEntry };

/** A day holds either movements or one no-poop entry. Returns how `entry` would violate that. */
export function findDayConflict(entry: Entry, dayEntries: readonly Entry[]): DayConflict | null {
  const otherEntries = dayEntries.filter(({ id }) => id !== entry.id);
  const noPoopEntry = otherEntries.find(isNoPoopEntry);
  if (isMovement(entry)) {
    return noPoopEntry ? { reason: 'movementOnNoPoopDay', noPoopEntry } : null;
  }
  if (noPoopEntry) {
    return { reason: 'duplicateNoPoop' };
  }
  return otherEntries.length > 0 ? { reason: 'noPoopOnMovementDay' } : null;
}
