import * as v from 'valibot';

import type { RecordName } from '@/domain/diary';
import { sumValues } from '@/domain/insights/rates';
import { mapRecordNames, RECORD_NAMES, RECORD_TYPES } from '@/domain/recordTypes';
import type { TimeZone } from '@/domain/timestamps';
import { createDateSchemas } from '@/domain/transfer/fieldSchemas';
import { forEachInBatches, type ReportProgress } from '@/domain/transfer/progress';

import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  checkFormatVersion,
  preferencesSchema,
} from './backupFormat';
import { InvalidFileError, validateRecord } from '../invalidFile';
import type { ImportedDiary, ImportedRecords } from '../types';

const formatSchema = v.object({ format: v.literal(BACKUP_FORMAT) });

const NOT_A_BACKUP_MESSAGE = 'This file isn’t a Fennel backup.';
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

/** A 50 MB backup has a tenth of this. Empty objects alone would take over 1 GB to parse. */
const MAX_BRACKET_COUNT = 3_000_000;

export const UNREADABLE_BACKUP_MESSAGE =
  'This file is cut off or damaged, so it can’t be restored. Try another copy of the backup.';

function exceedsBracketLimit(text: string): boolean {
  const bracketPattern = /[[{]/g;
  let bracketCount = 0;
  while (bracketCount <= MAX_BRACKET_COUNT && bracketPattern.test(text)) {
    bracketCount += 1;
  }
  return bracketCount > MAX_BRACKET_COUNT;
}

export function parseBackupJson(text: string): unknown {
  if (exceedsBracketLimit(text)) {
    throw new InvalidFileError(NOT_A_BACKUP_MESSAGE);
  }
  try {
    return JSON.parse(text);
  } catch {
    throw new InvalidFileError(UNREADABLE_BACKUP_MESSAGE);
  }
}

export async function parseBackup(
  json: unknown,
  timeZone: TimeZone,
  reportProgress: ReportProgress,
): Promise<ImportedDiary> {
  if (!v.is(formatSchema, json)) {
    throw new InvalidFileError(NOT_A_BACKUP_MESSAGE);
  }
  checkFormatVersion(json, BACKUP_VERSION);

  const backup = validateRecord(backupSchema, json, 'Backup');
  const lists = mapRecordNames<Record<RecordName, unknown[]>>((name) =>
    validateRecord(recordListSchema, backup[name], RECORD_TYPES[name].label),
  );
  const totalCount = sumValues(RECORD_NAMES.map((name) => lists[name].length));
  const versions = mapRecordNames<Record<RecordName, unknown[]>>(() => []);
  const dateSchemas = createDateSchemas(timeZone);
  let readCount = 0;
  for (const name of RECORD_NAMES) {
    const { itemLabel, createValidator } = RECORD_TYPES[name];
    const validateItem = createValidator(dateSchemas);
    await forEachInBatches(
      lists[name],
      () => reportProgress(readCount / totalCount),
      (item, index) => {
        versions[name].push(validateItem(item, `${itemLabel} ${index + 1}`));
        readCount += 1;
      },
    );
  }
  const preferences =
    backup.settings === null
      ? null
      : validateRecord(preferencesSchema, backup.settings, 'Settings');
  return { ...mapRecordNames<ImportedRecords>((name) => versions[name]), preferences };
}
