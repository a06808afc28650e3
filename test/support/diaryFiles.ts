import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parseDiaryFile } from '@/domain/transfer/parseDiaryFile';
import { createTimeZone } from '@/services/clock';

export const NOW = '2027-01-09T09:30:00-08:00';

const timeZone = createTimeZone('America/Los_Angeles');

export function readFixture(name: string) {
  return readFileSync(path.join(__dirname, '../fixtures', name), 'utf8');
}

export function parseFile(content: string | Uint8Array, options = {}) {
  return parseDiaryFile(Buffer.from(content), { now: NOW, timeZone, ...options });
}

export function parseValidFile(content: string, options = {}) {
  const result = parseFile(content, options);
  if (result.status !== 'parsed') {
    throw new Error(`expected status "parsed", received ${JSON.stringify(result)}`);
  }
  return result.diary;
}

export function parseEntries(content: string, options = {}) {
  return parseValidFile(content, options).entries.map(({ record }) => record);
}

export function buildBackupText(overrides = {}) {
  const backup = { format: 'fennel-backup', version: 1, createdAt: NOW, entries: [], checkins: [] };
  return JSON.stringify({ ...backup, ...overrides });
}
