import * as v from 'valibot';

import { FOOD_TAG_IDS, normalizeTags } from '@/domain/diet';
import type { TimeZone } from '@/domain/timestamps';

import { createDateSchemas } from '../dateSchemas';
import { createEntryValidator } from '../entrySchema';
import { InvalidFileError, validateRecord } from '../invalidFile';
import type { ImportedDiary, ParsedFile } from '../types';
import { BACKUP_FORMAT, BACKUP_VERSION, preferencesSchema } from './backupFormat';

const formatSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const newerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(BACKUP_VERSION)) });
const backupSchema = v.message(
  v.object({
    version: v.literal(BACKUP_VERSION),
    createdAt: v.optional(v.unknown()),
    entries: v.array(v.unknown()),
    checkins: v.array(v.unknown()),
    settings: v.nullish(v.unknown(), null),
  }),
  'The file is damaged. Try another copy of it.',
);

function createCheckinSchema(timeZone: TimeZone) {
  const { dayKeySchema, timestampSchema } = createDateSchemas(timeZone);
  const tagSchema = v.picklist(FOOD_TAG_IDS, 'Fennel has no such food.');
  return v.object(
    {
      dayKey: dayKeySchema,
      tags: v.pipe(
        v.array(tagSchema, 'It must be a list of foods.'),
        v.transform((tags) => normalizeTags(tags)),
      ),
      updatedAt: timestampSchema,
    },
    'A check-in needs dayKey, tags and updatedAt.',
  );
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidFileError(
      'This file is cut off or damaged, so it can’t be restored. Try another copy of the backup.',
    );
  }
}

export function parseBackup(text: string, timeZone: TimeZone): ParsedFile {
  const json = parseJson(text);
  if (!v.is(formatSchema, json)) {
    throw new InvalidFileError('This file isn’t a Fennel backup.');
  }
  if (v.is(newerVersionSchema, json)) {
    throw new InvalidFileError(
      'This backup was made by a newer Fennel. Update the app to restore it.',
    );
  }

  const { createdAt, entries, checkins, settings } = validateRecord(backupSchema, json, 'Backup');
  const validateEntry = createEntryValidator(timeZone);
  const checkinSchema = createCheckinSchema(timeZone);
  const creationTime = v.safeParse(createDateSchemas(timeZone).timestampSchema, createdAt);
  const diary: ImportedDiary = {
    entries: entries.map((entry, index) => validateEntry(entry, `Entry ${index + 1}`)),
    checkins: checkins.map((checkin, index) => ({
      record: validateRecord(checkinSchema, checkin, `Check-in ${index + 1}`),
      canOverwrite: true,
    })),
    preferences: settings === null ? null : validateRecord(preferencesSchema, settings, 'Settings'),
    backupCreatedAt: creationTime.success ? creationTime.output : null,
  };
  return { status: 'parsed', diary, ignoredColumns: [], ignoredTags: [], ignoredRowCount: 0 };
}
