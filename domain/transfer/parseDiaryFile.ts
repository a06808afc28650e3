import { parseBackup } from './backup/parseBackup';
import { parseCsv } from './csv/parseCsv';
import { InvalidFileError } from './invalidFile';
import { memoizeTimeZone } from './memoizeTimeZone';
import type { ParseOptions, ParseResult } from './types';

/** The caller compares the size of a picked file with this limit before it reads the file. */
export const MAX_FILE_SIZE_BYTES = 50 * 1024 * 1024;
export const FILE_TOO_LARGE_MESSAGE =
  'This file is over 50 MB, which is more than Fennel can open. Check that you picked a Fennel backup or a CSV.';

export function exceedsFileSizeLimit(content: string): boolean {
  return new TextEncoder().encode(content).length > MAX_FILE_SIZE_BYTES;
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InvalidFileError(
      'Fennel can’t read this file as text. If it is a spreadsheet, save it as “CSV UTF-8” and try again.',
    );
  }
}

/** Validates a backup or a CSV file in full. The content decides the format, not the file name. */
export function parseDiaryFile(bytes: Uint8Array, options: ParseOptions): ParseResult {
  const timeZone = memoizeTimeZone(options.timeZone);
  try {
    const text = decodeText(bytes);
    const firstCharacter = /\S/.exec(text)?.[0];
    if (firstCharacter === undefined) {
      return { status: 'invalid', message: 'This file is empty.' };
    }
    return firstCharacter === '{'
      ? parseBackup(text, timeZone)
      : parseCsv(text, { ...options, timeZone });
  } catch (error) {
    if (error instanceof InvalidFileError) {
      return { status: 'invalid', message: error.message };
    }
    throw error;
  }
}
