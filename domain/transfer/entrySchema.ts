import * as v from 'valibot';

import { countDaysBetween, type DayKey } from '@/domain/days';
import {
  BLOOD_AMOUNTS,
  BRISTOL_TYPES,
  createNoPoopEntry,
  isMovement,
  MAX_NOTES_LENGTH,
  STOOL_COLORS,
  type Entry,
  type NoPoopEntry,
} from '@/domain/entry';
import { listEntryDetails } from '@/domain/entryLabels';
import { countCharacters, exceedsCharacterCount } from '@/domain/text';
import { getDayKey, type Timestamp } from '@/domain/timestamps';

import {
  booleanSchema,
  idSchema,
  severitySchema,
  textSchema,
  type DateSchemas,
} from './fieldSchemas';
import { InvalidValueError, validateRecord } from './invalidFile';
import { createDuplicateIdCheck } from './recordVersions';
import type { RecordValidator } from './types';

const REQUIRED_MESSAGE = 'Every entry needs it.';

const BRISTOL_MESSAGE = 'A movement needs a stool type from 1 to 7.';
const DURATION_MESSAGE = 'It must be a whole number of seconds, 0 or more.';

function createEntrySchema({ dayKeySchema, timestampSchema }: DateSchemas) {
  const fields = {
    id: idSchema,
    occurredAt: timestampSchema,
    dayKey: dayKeySchema,
    color: v.nullable(v.picklist(STOOL_COLORS, `It must be one of ${STOOL_COLORS.join(', ')}.`)),
    pain: severitySchema,
    strain: severitySchema,
    urgency: severitySchema,
    blood: booleanSchema,
    mucus: booleanSchema,
    notes: textSchema,
    // Version 1 files lack the next five fields.
    nocturnal: v.optional(booleanSchema, false),
    incomplete: v.optional(booleanSchema, false),
    accident: v.optional(booleanSchema, false),
    bloodAmount: v.nullish(
      v.picklist(BLOOD_AMOUNTS, `It must be one of ${BLOOD_AMOUNTS.join(', ')}.`),
      null,
    ),
    timeUnknown: v.optional(booleanSchema, false),
    durationSec: v.nullable(
      v.message(v.pipe(v.number(), v.safeInteger(), v.minValue(0)), DURATION_MESSAGE),
    ),
    createdAt: v.nullish(timestampSchema),
    updatedAt: v.nullish(timestampSchema),
  };
  const movementFields = {
    kind: v.literal('movement'),
    bristol: v.picklist(BRISTOL_TYPES, BRISTOL_MESSAGE),
  };
  const noPoopFields = {
    kind: v.literal('no_poop'),
    bristol: v.null('A no-poop day can’t have a stool type.'),
  };
  return v.variant(
    'kind',
    [
      v.object({ ...movementFields, ...fields }, REQUIRED_MESSAGE),
      v.object({ ...noPoopFields, ...fields }, REQUIRED_MESSAGE),
    ],
    'An entry’s kind must be movement or no_poop.',
  );
}

/** The app shows and edits only the notes of a no-poop entry, so its symptoms are kept as text. */
function moveDetailsToNotes(noPoopEntry: NoPoopEntry): NoPoopEntry {
  const { id, occurredAt, timeUnknown, dayKey, createdAt, updatedAt } = noPoopEntry;
  const notes = [noPoopEntry.notes, listEntryDetails(noPoopEntry).join(', ')]
    .filter(Boolean)
    .join('\n');
  return {
    ...createNoPoopEntry({ id, occurredAt, now: createdAt }),
    timeUnknown,
    dayKey,
    notes,
    updatedAt,
  };
}

/** The two can differ by one day, if `occurredAt` was converted to another UTC offset. */
function isConsistentDayKey(dayKey: DayKey, occurredAt: Timestamp): boolean {
  const localDayKey = getDayKey(occurredAt);
  return dayKey === localDayKey || Math.abs(countDaysBetween(dayKey, localDayKey)) === 1;
}

/** Returns the validator of one file. What it accepts satisfies the `entries` table's checks. */
export function createEntryValidator(dateSchemas: DateSchemas): RecordValidator<Entry> {
  const entrySchema = createEntrySchema(dateSchemas);
  const checkDuplicateId = createDuplicateIdCheck();

  return (input, location) => {
    const fields = validateRecord(entrySchema, input, location);
    const createdAt = fields.createdAt ?? fields.occurredAt;
    const timestampedEntry = { ...fields, createdAt, updatedAt: fields.updatedAt ?? createdAt };
    const entry = isMovement(timestampedEntry)
      ? timestampedEntry
      : moveDetailsToNotes(timestampedEntry);

    if (!isConsistentDayKey(entry.dayKey, entry.occurredAt)) {
      const cause = `It must be the day of occurredAt, ${getDayKey(entry.occurredAt)}.`;
      throw new InvalidValueError(location, 'dayKey', entry.dayKey, cause);
    }
    if (entry.bloodAmount !== null && !entry.blood) {
      throw new InvalidValueError(
        location,
        'bloodAmount',
        entry.bloodAmount,
        'An amount needs blood to be true.',
      );
    }
    if (exceedsCharacterCount(entry.notes, MAX_NOTES_LENGTH)) {
      const cause = `It has ${countCharacters(entry.notes)} characters, and the limit is ${MAX_NOTES_LENGTH}.`;
      throw new InvalidValueError(location, 'the note', entry.notes, cause);
    }
    const importedEntry = { record: entry, canOverwrite: Boolean(fields.updatedAt) };
    checkDuplicateId(importedEntry, location);
    return importedEntry;
  };
}
