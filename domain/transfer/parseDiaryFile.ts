import { MS_PER_DAY } from '@/domain/days';
import { memoizeFunction } from '@/domain/memoize';
import type { TimeZone } from '@/domain/timestamps';

import { parseBackup, parseBackupJson, UNREADABLE_BACKUP_MESSAGE } from './backup/parseBackup';
import { parseProtectedBackup, type ProtectedBackup } from './backup/protectedBackup';
import { readTables, type CsvTable } from './csv/tables';
import { InvalidFileError } from './invalidFile';
import type { ReportProgress } from './progress';
import type { FileKind, ImportedDiary } from './types';

export const MAX_FILE_SIZE_BYTES = 50 * 1024 * 1024;
export const FILE_TOO_LARGE_MESSAGE =
  'This file is over 50 MB, which is more than Fennel can open. Check that you picked a Fennel backup or a CSV.';

const SIGNATURE_BYTE_COUNT = 200;

export type DiaryFile =
  | { kind: 'backup'; diary: ImportedDiary }
  | { kind: 'protectedBackup'; backup: ProtectedBackup }
  | { kind: 'csv'; tables: CsvTable[] };

export function exceedsFileSizeLimit(content: string): boolean {
  return new TextEncoder().encode(content).length > MAX_FILE_SIZE_BYTES;
}

/** Reads the first bytes without decoding them, so that a damaged backup is still known as one. */
export function detectFileKind(bytes: Uint8Array): FileKind {
  const printableBytes = bytes
    .slice(0, SIGNATURE_BYTE_COUNT)
    .filter((byte) => byte > 0x20 && byte < 0x7f);
  const signature = String.fromCharCode(...printableBytes);
  return /^\{|"fennel-(protected-)?backup"/.test(signature) ? 'backup' : 'csv';
}

function decodeText(bytes: Uint8Array, kind: FileKind): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InvalidFileError(
      kind === 'backup'
        ? UNREADABLE_BACKUP_MESSAGE
        : 'Fennel can’t read this file as text. If it is a spreadsheet, save it as “CSV UTF-8” and try again.',
    );
  }
}

function checkFileSize(bytes: Uint8Array): void {
  if (bytes.length > MAX_FILE_SIZE_BYTES) {
    throw new InvalidFileError(FILE_TOO_LARGE_MESSAGE);
  }
}

/** Queries `timeZone` once per UTC day, except on a day on which its offset changes. */
export function memoizeTimeZone(timeZone: TimeZone): TimeZone {
  const getMidnightOffset = memoizeFunction((epochDay: number) =>
    timeZone.getUtcOffset(epochDay * MS_PER_DAY),
  );
  return {
    getUtcOffset(epochMs) {
      const epochDay = Math.floor(epochMs / MS_PER_DAY);
      const offset = getMidnightOffset(epochDay);
      return offset === getMidnightOffset(epochDay + 1) ? offset : timeZone.getUtcOffset(epochMs);
    },
  };
}

/** The content decides the format, not the file name. Throws an `InvalidFileError` for a bad file. */
export async function parseDiaryFile(
  bytes: Uint8Array,
  timeZone: TimeZone,
  reportProgress: ReportProgress,
): Promise<DiaryFile> {
  const kind = detectFileKind(bytes);
  if (kind === 'csv') {
    checkFileSize(bytes);
    const text = decodeText(bytes, kind);
    if (!/\S/.test(text)) {
      throw new InvalidFileError('This file is empty.');
    }
    return { kind, tables: await readTables(text, reportProgress) };
  }

  const json = parseBackupJson(decodeText(bytes, kind));
  const backup = parseProtectedBackup(json);
  if (backup) {
    return { kind: 'protectedBackup', backup };
  }
  // Only the envelope of a protected backup may exceed the limit.
  checkFileSize(bytes);
  return { kind, diary: await parseBackup(json, memoizeTimeZone(timeZone), reportProgress) };
}
