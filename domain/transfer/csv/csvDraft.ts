import type { Timestamp } from '@/domain/timestamps';
import { isDaysFileHeader } from '@/domain/transfer/daysFile';
import { InvalidFileError } from '@/domain/transfer/invalidFile';
import { memoizeTimeZone } from '@/domain/transfer/parseDiaryFile';
import type { ReportProgress } from '@/domain/transfer/progress';
import type { ReadContext } from '@/domain/transfer/types';

import {
  hasRequiredColumns,
  inferColumnMapping,
  isUnambiguousMapping,
  type ColumnMapping,
} from './columnMapping';
import { isFennelExport } from './fennelExport';
import { readCsvRecords, type CsvRecords } from './records';
import { analyzeRows, type RowAnalysis } from './rowAnalysis';
import type { CsvTable } from './tables';
import {
  createValueMapping,
  isOpenQuestion,
  listQuestions,
  type Answers,
  type Question,
} from './valueMapping';

/** A CSV file with everything that Fennel and the user have settled about it so far. */
export interface CsvDraft {
  tables: CsvTable[];
  mapping: ColumnMapping;
  analysis: RowAnalysis;
  answers: Answers;
}

/** Starts with the first table that has a stool type, and the columns that Fennel recognizes. */
export async function createCsvDraft(
  tables: CsvTable[],
  now: Timestamp,
  reportProgress: ReportProgress,
): Promise<CsvDraft> {
  if (tables.some(({ columns }) => isDaysFileHeader(columns.map(({ name }) => name)))) {
    throw new InvalidFileError(
      'This file is from Export days, which only sums up each day. Choose a file from Export CSV, or a backup.',
    );
  }
  const mappings = tables.map(inferColumnMapping);
  const mapping = mappings.find(hasRequiredColumns) ?? mappings[0];
  if (!mapping) {
    throw new InvalidFileError('This file isn’t a Fennel backup, or a CSV with dates in it.');
  }
  return {
    tables,
    mapping,
    analysis: await analyzeRows(mapping, now, reportProgress),
    answers: {},
  };
}

export function listDraftQuestions({ mapping, analysis, answers }: CsvDraft): Question[] {
  const questions = listQuestions(mapping, analysis, answers);
  // In an export, an unknown value other than a food is corruption, so it is not asked.
  return isFennelExport(mapping)
    ? questions.filter((question) => question.kind !== 'value' || question.field === 'tags')
    : questions;
}

/** Returns true if the file can go straight to the preview. */
export function isFullyRecognized(draft: CsvDraft): boolean {
  return (
    draft.tables.length === 1 &&
    isUnambiguousMapping(draft.mapping) &&
    // A suggested meaning is a guess, so the user sees it too.
    !listDraftQuestions(draft).some(
      (question) => isOpenQuestion(question) || question.kind === 'value',
    )
  );
}

export function readDraftRecords(
  draft: CsvDraft,
  { now, timeZone }: ReadContext,
  reportProgress: ReportProgress,
): Promise<CsvRecords> {
  const values = createValueMapping(draft.analysis, listDraftQuestions(draft));
  const context = { now, timeZone: memoizeTimeZone(timeZone) };
  return readCsvRecords(draft.mapping, values, context, reportProgress);
}
