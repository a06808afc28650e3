import { MAX_PICKED_FILE_SIZE_BYTES } from '@/domain/transfer/backup/protectedBackup';
import type { ColumnMapping } from '@/domain/transfer/csv/columnMapping';
import {
  createCsvDraft,
  isFullyRecognized,
  readDraftRecords,
  type CsvDraft,
} from '@/domain/transfer/csv/csvDraft';
import { previewCsv } from '@/domain/transfer/csv/preview';
import { analyzeRows } from '@/domain/transfer/csv/rowAnalysis';
import type { Answers } from '@/domain/transfer/csv/valueMapping';
import { InvalidFileError } from '@/domain/transfer/invalidFile';
import {
  detectFileKind,
  FILE_TOO_LARGE_MESSAGE,
  parseDiaryFile,
} from '@/domain/transfer/parseDiaryFile';
import { scaleProgress, type ReportProgress } from '@/domain/transfer/progress';
import type { FileKind, ImportedDiary } from '@/domain/transfer/types';
import type { Services } from '@/services/types';
import { readDiary } from '@/usecases/diaryRecords';
import { previewBackup } from '@/usecases/diaryTransfer';

import {
  selectImportStep,
  setImportProgress,
  setImportStep,
  startImport,
  type ImportStep,
} from './importSlice';
import type { AppThunk } from '../createAppStore';

/** How long a read may hold the JavaScript thread before the screen gets a turn. */
const TIME_SLICE_MS = 50;

const READ_FAILED_MESSAGE = 'Fennel could not compare this file with your diary. Try it again.';

type ReadNextStep = (services: Services, reportProgress: ReportProgress) => Promise<ImportStep>;

/** Shows `busyStep` until `readNextStep` resolves. Leaving that step cancels the read. */
function runRead(busyStep: ImportStep, readNextStep: ReadNextStep): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const isCurrent = () => selectImportStep(getState()) === busyStep;
    let sliceEndMs = 0;

    async function reportProgress(fraction: number): Promise<void> {
      if (services.clock.getEpochMs() < sliceEndMs) {
        return;
      }
      if (!isCurrent()) {
        throw new Error(`read cancelled at fraction ${fraction}`);
      }
      dispatch(setImportProgress(fraction));
      await new Promise((resolve) => setTimeout(resolve));
      sliceEndMs = services.clock.getEpochMs() + TIME_SLICE_MS;
    }

    dispatch(setImportStep(busyStep));
    const nextStep = await readNextStep(services, reportProgress).catch(
      (error: unknown): ImportStep => ({
        status: 'invalid',
        message: error instanceof InvalidFileError ? error.message : READ_FAILED_MESSAGE,
      }),
    );
    if (isCurrent()) {
      dispatch(setImportStep(nextStep));
    }
  };
}

async function readBackupPreview(
  diary: ImportedDiary,
  { clock, database }: Services,
): Promise<ImportStep> {
  const { summary, hasStoredRecords } = await database.runQuery((repos) =>
    previewBackup(repos, diary, clock.getTimestamp()),
  );
  const includesPreferences = !hasStoredRecords && diary.preferences !== null;
  return { status: 'backupPreview', diary, summary, includesPreferences };
}

async function readCsvPreview(
  draft: CsvDraft,
  followsMapping: boolean,
  { clock, database }: Services,
  reportProgress: ReportProgress,
): Promise<ImportStep> {
  const now = clock.getTimestamp();
  const context = { now, timeZone: clock.getTimeZone() };
  const records = await readDraftRecords(draft, context, scaleProgress(reportProgress, 0, 0.7));
  const stored = await database.runQuery(readDiary);
  const preview = await previewCsv(stored, records, now, scaleProgress(reportProgress, 0.7, 1));
  return {
    status: 'csvPreview',
    page: 'summary',
    draft,
    followsMapping,
    records,
    preview,
    resolution: null,
  };
}

function readImportFile(bytes: Uint8Array): AppThunk<Promise<void>> {
  return runRead({ status: 'reading' }, async (services, reportProgress) => {
    const { clock } = services;
    const now = clock.getTimestamp();
    await reportProgress(0);
    const parsedFraction = detectFileKind(bytes) === 'csv' ? 0.25 : 1;
    const file = await parseDiaryFile(
      bytes,
      clock.getTimeZone(),
      scaleProgress(reportProgress, 0, parsedFraction),
    );

    switch (file.kind) {
      case 'protectedBackup':
        return { status: 'password', backup: file.backup };
      case 'backup':
        return readBackupPreview(file.diary, services);
      case 'csv': {
        const draft = await createCsvDraft(
          file.tables,
          now,
          scaleProgress(reportProgress, parsedFraction, 0.5),
        );
        return isFullyRecognized(draft)
          ? readCsvPreview(draft, false, services, scaleProgress(reportProgress, 0.5, 1))
          : { status: 'mapping', draft, isAnalyzing: false };
      }
    }
  });
}

/**
 * The result goes to the store, because on Android it can arrive after the app has locked.
 * `expectedKind` words the refusal of a file that is too large to look into.
 */
export function pickImportFile(expectedKind: FileKind): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files }) => {
    const { eraseCount } = getState().startup;
    const result = await files.pickFile(MAX_PICKED_FILE_SIZE_BYTES);
    if (result.status === 'cancelled' || getState().startup.eraseCount !== eraseCount) {
      return;
    }
    const { fileName } = result;
    if (result.status === 'picked') {
      dispatch(startImport({ fileName, kind: detectFileKind(result.bytes) }));
      void dispatch(readImportFile(result.bytes));
    } else {
      dispatch(startImport({ fileName, kind: expectedKind }));
      dispatch(setImportStep({ status: 'invalid', message: FILE_TOO_LARGE_MESSAGE }));
    }
  };
}

/** The user can leave `passwordStep` while the key is derived, which drops the result. */
export function readDecryptedBackup(passwordStep: ImportStep, bytes: Uint8Array): AppThunk {
  return (dispatch, getState) => {
    if (selectImportStep(getState()) === passwordStep) {
      void dispatch(readImportFile(bytes));
    }
  };
}

/** Shows the new columns at once, and their questions when the rows are analyzed. */
export function changeColumnMapping(
  draft: CsvDraft,
  mapping: ColumnMapping,
): AppThunk<Promise<void>> {
  return runRead(
    { status: 'mapping', draft: { ...draft, mapping }, isAnalyzing: true },
    async ({ clock }, reportProgress) => {
      const analysis = await analyzeRows(mapping, clock.getTimestamp(), reportProgress);
      return { status: 'mapping', draft: { ...draft, mapping, analysis }, isAnalyzing: false };
    },
  );
}

export function answerQuestions(draft: CsvDraft, answers: Answers) {
  const answeredDraft = { ...draft, answers: { ...draft.answers, ...answers } };
  return setImportStep({ status: 'mapping', draft: answeredDraft, isAnalyzing: false });
}

export function previewCsvDraft(draft: CsvDraft): AppThunk<Promise<void>> {
  return runRead({ status: 'reading' }, (services, reportProgress) =>
    readCsvPreview(draft, true, services, reportProgress),
  );
}
