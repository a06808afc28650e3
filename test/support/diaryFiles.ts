import { readFileSync } from 'node:fs';
import path from 'node:path';

import { assignColumn, inferColumnMapping } from '@/domain/transfer/csv/columnMapping';
import {
  createCsvDraft,
  listDraftQuestions,
  readDraftRecords,
} from '@/domain/transfer/csv/csvDraft';
import { analyzeRows } from '@/domain/transfer/csv/rowAnalysis';
import { isOpenQuestion } from '@/domain/transfer/csv/valueMapping';
import { parseDiaryFile } from '@/domain/transfer/parseDiaryFile';
import { createTimeZone } from '@/services/clock';

export const NOW = '2027-01-09T09:30:00-08:00';

const timeZone = createTimeZone('America/Los_Angeles');

export function readFixture(name: string) {
  return readFileSync(path.join(__dirname, '../fixtures', name), 'utf8');
}

export async function ignoreProgress() {}

export function parseFile(content: string | Uint8Array) {
  return parseDiaryFile(Buffer.from(content), timeZone, ignoreProgress);
}

export async function parseBackupText(content: string) {
  return (await parseFile(content)).diary;
}

/**
 * Returns the draft of a CSV file after the user's choices: `columns` has column names by field,
 * `filter` is a column name and a value, and `answers` are by question id.
 */
export async function openCsv(
  content: string | Uint8Array,
  { now = NOW, tableIndex = undefined, columns = {}, filter = undefined, answers = {} } = {},
) {
  const { tables } = await parseFile(content);
  const draft = await createCsvDraft(tables, now, ignoreProgress);
  let mapping = tableIndex === undefined ? draft.mapping : inferColumnMapping(tables[tableIndex]);
  const findIndex = (name) => mapping.table.columns.find((column) => column.name === name).index;
  for (const [field, name] of Object.entries(columns)) {
    mapping = assignColumn(mapping, field, findIndex(name));
  }
  if (filter) {
    mapping = { ...mapping, filter: { columnIndex: findIndex(filter[0]), value: filter[1] } };
  }
  return { ...draft, mapping, answers, analysis: await analyzeRows(mapping, now, ignoreProgress) };
}

export async function listOpenQuestionIds(content: string, choices = {}) {
  const questions = listDraftQuestions(await openCsv(content, choices));
  return questions.filter(isOpenQuestion).map(({ id }) => id);
}

/** Takes the choices of `openCsv`, and a `timeZone`. */
export async function readCsv(content: string | Uint8Array, choices = {}) {
  const draft = await openCsv(content, choices);
  return readDraftRecords(draft, { now: NOW, timeZone, ...choices }, ignoreProgress);
}

export async function readCsvEntries(content: string, choices = {}) {
  return (await readCsv(content, choices)).entries;
}

export function buildBackupText(overrides = {}) {
  const backup = { format: 'fennel-backup', version: 1, createdAt: NOW, entries: [], checkins: [] };
  return JSON.stringify({ ...backup, ...overrides });
}
