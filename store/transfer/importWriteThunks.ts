import {
  applyImport,
  revertImport,
  type ImportRequest,
  type ImportResult,
} from '@/usecases/diaryTransfer';

import {
  clearUndoableImport,
  selectImportStep,
  setImportProgress,
  setImportStep,
  type ImportStep,
} from './importSlice';
import { api, createQueryFn, defineDiaryMutation } from '../api';
import type { AppThunk } from '../createAppStore';

interface WriteImportArgument {
  request: ImportRequest;
  onProgress: (fraction: number) => void;
}

const { endpoints } = api.injectEndpoints({
  endpoints: (build) => ({
    writeImport: build.mutation<ImportResult, WriteImportArgument>({
      queryFn: createQueryFn(({ request, onProgress }, { clock, database }) =>
        database.runTransaction((repos) =>
          applyImport(repos, request, clock.getTimestamp(), onProgress),
        ),
      ),
      invalidatesTags: ['Diary', 'Settings'],
    }),
    revertImport: build.mutation<'reverted' | 'outdated', ImportResult>({
      ...defineDiaryMutation(revertImport),
      invalidatesTags: ['Diary', 'Settings'],
    }),
  }),
});

export function writeImport(request: ImportRequest): AppThunk<Promise<void>> {
  return async (dispatch, getState, { haptics }) => {
    if (selectImportStep(getState())?.status === 'writing') {
      return;
    }
    const busyStep: ImportStep = { status: 'writing' };
    const onProgress = (fraction: number) => void dispatch(setImportProgress(fraction));
    dispatch(setImportStep(busyStep));
    const { data: result } = await dispatch(
      endpoints.writeImport.initiate({ request, onProgress }, { track: false }),
    );
    // An erase during the write ends the session, and must leave nothing to undo.
    if (selectImportStep(getState()) !== busyStep) {
      return;
    }
    dispatch(
      setImportStep(result ? { status: 'complete', result } : { status: 'writeFailed', request }),
    );
    if (result) {
      haptics.playImpact();
    }
  };
}

/** Rejects if the write fails, in which case the import stays undoable. */
export function undoImport(result: ImportResult): AppThunk<Promise<'reverted' | 'outdated'>> {
  return async (dispatch) => {
    const outcome = await dispatch(
      endpoints.revertImport.initiate(result, { track: false }),
    ).unwrap();
    dispatch(clearUndoableImport());
    return outcome;
  };
}
