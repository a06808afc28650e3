import * as v from 'valibot';

import { countDaysBetween, type DayKey } from '@/domain/days';
import {
  BRISTOL_TYPES,
  createNoPoopEntry,
  isMovement,
  MAX_NOTES_LENGTH,
  SEVERITIES,
  STOOL_COLORS,
  type Entry,
  type NoPoopEntry,
} from '@/domain/entry';
import { listEntryDetails } from '@/domain/entryLabels';
import { countCharacters } from '@/domain/text';
import { getDayKey, type Timestamp, type TimeZone } from '@/domain/timestamps';

import { createDateSchemas } from './dateSchemas';
import { InvalidValueError, validateRecord } from './invalidFile';
import { createDuplicateIdCheck } from './recordVersions';
import type { Imported } from './types';

/** `location` names the record in an error message, as "Row 3". */
type ValidateEntry = (input: unknown, location: string) => Imported<Entry>;

const REQUIRED_MESSAGE = 'Every entry needs it.';
const ID_MESSAGE = 'It must be up to 100 letters, digits and hyphens.';
const BRISTOL_MESSAGE = 'A movement needs a stool type from 1 to 7.';
const DURATION_MESSAGE = 'It must be a whole number of seconds, 0 or more.';

const SURROGATE_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\ud800-\udfff]/g;

const severitySchema = v.picklist(SEVERITIES, 'It must be 0, 1, 2 or 3.');
const booleanSchema = v.boolean('It must be true or false.');

/** iOS's SQLite binding truncates text at NUL, and a lone surrogate has no UTF-8 encoding. */
function sanitizeText(text: string): string {
  return text
    .replaceAll('\0', '')
    .replace(SURROGATE_PATTERN, (match) => (match.length === 1 ? '\ufffd' : match));
}

function createEntrySchema(timeZone: TimeZone) {
  const { dayKeySchema, timestampSchema } = createDateSchemas(timeZone);
  const fields = {
    id: v.pipe(v.string(ID_MESSAGE), v.regex(/^\w[\w-]{0,99}$/, ID_MESSAGE)),
    occurredAt: timestampSchema,
    dayKey: dayKeySchema,
    color: v.nullable(v.picklist(STOOL_COLORS, `It must be one of ${STOOL_COLORS.join(', ')}.`)),
    pain: severitySchema,
    strain: severitySchema,
    urgency: severitySchema,
    blood: booleanSchema,
    mucus: booleanSchema,
    notes: v.pipe(v.string('It must be text.'), v.transform(sanitizeText)),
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

/** The app shows and edits only the notes of a mark, so its symptoms are kept as text. */
function moveDetailsToNotes(mark: NoPoopEntry): NoPoopEntry {
  const { id, occurredAt, dayKey, createdAt, updatedAt } = mark;
  const notes = [mark.notes, listEntryDetails(mark).join(', ')].filter(Boolean).join('\n');
  return { ...createNoPoopEntry({ id, occurredAt, now: createdAt }), dayKey, notes, updatedAt };
}

/** The two can differ by one day, if `occurredAt` was converted to another UTC offset. */
export function isConsistentDayKey(dayKey: DayKey, occurredAt: Timestamp): boolean {
  const localDayKey = getDayKey(occurredAt);
  return dayKey === localDayKey || Math.abs(countDaysBetween(dayKey, localDayKey)) === 1;
}

/** Returns the validator of one file. What it accepts satisfies the `entries` table's checks. */
export function createEntryValidator(timeZone: TimeZone): ValidateEntry {
  const entrySchema = createEntrySchema(timeZone);
  const checkDuplicateId = createDuplicateIdCheck();

  return (input, location) => {
    const fields = validateRecord(entrySchema, input, location);
    const createdAt = fields.createdAt ?? fields.occurredAt;
    const datedEntry = { ...fields, createdAt, updatedAt: fields.updatedAt ?? createdAt };
    const entry = isMovement(datedEntry) ? datedEntry : moveDetailsToNotes(datedEntry);

    if (!isConsistentDayKey(entry.dayKey, entry.occurredAt)) {
      const cause = `It must be the day of occurredAt, ${getDayKey(entry.occurredAt)}.`;
      throw new InvalidValueError(location, 'dayKey', entry.dayKey, cause);
    }
    if (entry.notes.length > MAX_NOTES_LENGTH && countCharacters(entry.notes) > MAX_NOTES_LENGTH) {
      const cause = `It has ${countCharacters(entry.notes)} characters, and the limit is ${MAX_NOTES_LENGTH}.`;
      throw new InvalidValueError(location, 'the note', entry.notes, cause);
    }
    const importedEntry = { record: entry, canOverwrite: Boolean(fields.updatedAt) };
    checkDuplicateId(importedEntry, location);
    return importedEntry;
  };
}
