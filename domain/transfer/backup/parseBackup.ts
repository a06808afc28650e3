import * as v from 'valibot';

import type { RecordName } from '@/domain/diary';
import { mapRecordNames, RECORD_TYPES } from '@/domain/recordTypes';
import type { TimeZone } from '@/domain/timestamps';

import { BACKUP_FORMAT, BACKUP_VERSION, preferencesSchema } from './backupFormat';
import { InvalidFileError, validateRecord } from '../invalidFile';
import type { ImportedRecords, ParsedFile } from '../types';

const formatSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const newerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(BACKUP_VERSION)) });
const DAMAGED_MESSAGE = 'The file is damaged. Try another copy of it.';

const backupSchema = v.message(
  v.looseObject({
    version: v.pipe(v.number(), v.integer(), v.minValue(1)),
    entries: v.array(v.unknown()),
    checkins: v.array(v.unknown()),
    settings: v.nullish(v.unknown(), null),
  }),
  DAMAGED_MESSAGE,
);

/** A backup lacks the record types that were added after its version. */
const recordListSchema = v.optional(v.array(v.unknown(), DAMAGED_MESSAGE), []);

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

  const backup = validateRecord(backupSchema, json, 'Backup');
  const records = mapRecordNames<ImportedRecords>(<Name extends RecordName>(name: Name) => {
    const { label, itemLabel, createValidator } = RECORD_TYPES[name];
    const validateItem = createValidator(timeZone);
    const items = validateRecord(recordListSchema, backup[name], label);
    return items.map((item, index) => validateItem(item, `${itemLabel} ${index + 1}`));
  });
  const preferences =
    backup.settings === null
      ? null
      : validateRecord(preferencesSchema, backup.settings, 'Settings');
  const diary = { ...records, preferences };
  return { status: 'parsed', diary, ignoredColumns: [], ignoredTags: [], ignoredRowCount: 0 };
}
