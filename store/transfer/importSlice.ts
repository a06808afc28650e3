import { createSlice, freeze, isFulfilled, type PayloadAction } from '@reduxjs/toolkit';

import type { ProtectedBackup } from '@/domain/transfer/backup/protectedBackup';
import type { Resolution } from '@/domain/transfer/csv/comparison';
import type { CsvDraft } from '@/domain/transfer/csv/csvDraft';
import type { CsvPreview } from '@/domain/transfer/csv/preview';
import type { CsvRecords } from '@/domain/transfer/csv/records';
import type { MergeSummary } from '@/domain/transfer/merge/planMerge';
import type { FileKind, ImportedDiary } from '@/domain/transfer/types';
import type { ImportRequest, ImportResult } from '@/usecases/diaryTransfer';

export interface MappingStep {
  status: 'mapping';
  draft: CsvDraft;
  /** True while `draft.analysis` still describes the previous columns. */
  isAnalyzing: boolean;
}

export interface CsvPreviewStep {
  status: 'csvPreview';
  page: 'summary' | 'differingDays' | 'excludedRows';
  draft: CsvDraft;
  /** If true, Back from the summary returns to the mapping step. */
  followsMapping: boolean;
  records: CsvRecords;
  preview: CsvPreview;
  resolution: Resolution | null;
}

export interface BackupPreviewStep {
  status: 'backupPreview';
  diary: ImportedDiary;
  summary: MergeSummary;
  includesPreferences: boolean;
}

export type ImportStep =
  | { status: 'reading' }
  | { status: 'invalid'; message: string }
  | { status: 'password'; backup: ProtectedBackup }
  | MappingStep
  | CsvPreviewStep
  | BackupPreviewStep
  | { status: 'writing' }
  | { status: 'writeFailed'; request: ImportRequest }
  | { status: 'complete'; result: ImportResult };

interface ImportSession {
  fileName: string;
  kind: FileKind;
  step: ImportStep;
  /** The completed fraction of a `reading` or `writing` step. */
  progress: number;
}

interface ImportState {
  /** Holds the picked file until the user leaves its screen, so that it outlives a relock. */
  session: ImportSession | null;
  /** The last import, until the diary changes again. */
  undoableImport: ImportResult | null;
}

const initialState: ImportState = { session: null, undoableImport: null };

/** A write to the diary returns its `DiaryChange`, alone or as `change`, and a revert `reverted`. */
function isDiaryWriteResult(result: unknown): boolean {
  if (typeof result !== 'object' || result === null) {
    return result === 'reverted';
  }
  return 'after' in result || ('change' in result && Boolean(result.change));
}

// Immer skips a frozen object, so the shallow `freeze` calls avoid a traversal of every row.
export const importSlice = createSlice({
  name: 'fileImport',
  initialState,
  reducers: {
    startImport(state, { payload }: PayloadAction<Pick<ImportSession, 'fileName' | 'kind'>>) {
      state.session = { ...payload, step: { status: 'reading' }, progress: 0 };
    },
    setImportStep(state, { payload: step }: PayloadAction<ImportStep>) {
      if (state.session) {
        state.session.step = freeze(step);
        state.session.progress = 0;
      }
      if (step.status === 'complete') {
        state.undoableImport = freeze(step.result);
      }
    },
    setImportProgress(state, { payload }: PayloadAction<number>) {
      if (state.session) {
        state.session.progress = payload;
      }
    },
    clearImport(state) {
      state.session = null;
    },
    clearUndoableImport(state) {
      state.undoableImport = null;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isFulfilled, (state, { type, payload }) => {
      if (type.includes('Mutation') && isDiaryWriteResult(payload)) {
        state.undoableImport = null;
      }
    }),
  selectors: {
    selectImportStep: ({ session }) => session?.step,
    selectImportFileName: ({ session }) => session?.fileName,
    selectImportKind: ({ session }) => session?.kind ?? 'backup',
    selectImportProgress: ({ session }) => session?.progress ?? 0,
    selectUndoableImport: ({ undoableImport }) => undoableImport,
  },
});

export const { startImport, setImportStep, setImportProgress, clearImport, clearUndoableImport } =
  importSlice.actions;
export const {
  selectImportStep,
  selectImportFileName,
  selectImportKind,
  selectImportProgress,
  selectUndoableImport,
} = importSlice.selectors;
