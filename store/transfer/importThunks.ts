import {
  FILE_TOO_LARGE_MESSAGE,
  MAX_FILE_SIZE_BYTES,
  parseDiaryFile,
} from '@/domain/transfer/parseDiaryFile';
import type { DateOrder } from '@/domain/transfer/types';
import type { Services } from '@/services/types';
import { applyImport, previewImport } from '@/usecases/diaryTransfer';

import { selectImportStep, setImportStep, startImport, type ImportStep } from './importSlice';
import { api } from '../api';
import type { AppThunk } from '../createAppStore';

/** Resolves once the current state is on screen. A frame callback runs before its frame is drawn. */
function waitForPaint(): Promise<void> {
  return new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));
}

const READ_FAILED_STEP: ImportStep = {
  status: 'invalid',
  message: 'Fennel could not compare this file with your diary. Try it again.',
};

/** The result goes to the store, because on Android it can arrive after the app has locked. */
export function pickImportFile(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { files }) => {
    const { eraseCount } = getState().startup;
    const result = await files.pickFile(MAX_FILE_SIZE_BYTES);
    if (result.status === 'cancelled' || getState().startup.eraseCount !== eraseCount) {
      return;
    }
    const step: ImportStep =
      result.status === 'picked'
        ? { status: 'reading', bytes: result.bytes }
        : { status: 'invalid', message: FILE_TOO_LARGE_MESSAGE };
    dispatch(startImport({ fileName: result.fileName, step }));
  };
}

async function inspectFile(
  { bytes, dateOrder }: Extract<ImportStep, { status: 'reading' }>,
  { clock, database }: Services,
): Promise<ImportStep> {
  const options = { now: clock.getTimestamp(), timeZone: clock.getTimeZone(), dateOrder };
  const result = parseDiaryFile(bytes, options);
  if (result.status === 'invalid') {
    return result;
  }
  if (result.status === 'needsDateOrder') {
    return { ...result, bytes };
  }
  const { diary, ...ignored } = result;
  const summary = await database.runQuery((repos) => previewImport(repos, diary, options.now));
  return { status: 'preview', diary, ignored, summary };
}

/** Parsing blocks the JavaScript thread, so the caller mounts the busy state first. */
export function readImportFile(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    await waitForPaint();
    const step = selectImportStep(getState());
    if (step?.status !== 'reading') {
      return;
    }
    const nextStep = await inspectFile(step, services).catch(() => READ_FAILED_STEP);
    // The user can leave and pick another file while the diary is read.
    if (selectImportStep(getState()) === step) {
      dispatch(setImportStep(nextStep));
    }
  };
}

export function setImportDateOrder(dateOrder: DateOrder): AppThunk {
  return (dispatch, getState) => {
    const step = selectImportStep(getState());
    if (step?.status === 'needsDateOrder') {
      dispatch(setImportStep({ status: 'reading', bytes: step.bytes, dateOrder }));
    }
  };
}

export function writeImportFile(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { clock, database, haptics }) => {
    const step = selectImportStep(getState());
    if (step?.status !== 'preview' && step?.status !== 'writeFailed') {
      return;
    }
    const { diary } = step;
    const setProgress = (progress: number) =>
      dispatch(setImportStep({ status: 'writing', progress }));

    setProgress(0);
    await waitForPaint();
    try {
      const summary = await database.runTransaction((repos) =>
        applyImport(repos, diary, clock.getTimestamp(), setProgress),
      );
      dispatch(setImportStep({ status: 'complete', summary }));
    } catch {
      dispatch(setImportStep({ status: 'writeFailed', diary }));
      return;
    }
    dispatch(api.util.invalidateTags(['Diary', 'Settings']));
    haptics.playImpact();
  };
}
