import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';

import type { MergeSummary } from '@/domain/transfer/merge/planMerge';
import type {
  AmbiguousDate,
  DateOrder,
  IgnoredContent,
  ImportedDiary,
} from '@/domain/transfer/types';

export type ImportStep =
  | { status: 'reading'; bytes: Uint8Array; dateOrder?: DateOrder }
  | { status: 'needsDateOrder'; bytes: Uint8Array; example: AmbiguousDate }
  | { status: 'invalid'; message: string }
  | { status: 'preview'; diary: ImportedDiary; ignored: IgnoredContent; summary: MergeSummary }
  | { status: 'writing'; progress: number }
  | { status: 'writeFailed'; diary: ImportedDiary }
  | { status: 'complete'; summary: MergeSummary };

interface ImportSession {
  fileName: string;
  step: ImportStep;
}

/** Holds the picked file until the user leaves the restore screen, so that it outlives a relock. */
const initialState: { session: ImportSession | null } = { session: null };

export const importSlice = createSlice({
  name: 'fileImport',
  initialState,
  reducers: {
    startImport: (_state, { payload }: PayloadAction<ImportSession>) => ({ session: payload }),
    setImportStep(state, { payload }: PayloadAction<ImportStep>) {
      if (state.session) {
        // Immer skips a frozen object, so this shallow freeze avoids a traversal of every row.
        state.session.step = freeze(payload);
      }
    },
    clearImport: () => initialState,
  },
  selectors: {
    selectImportStep: ({ session }) => session?.step,
    selectImportFileName: ({ session }) => session?.fileName,
  },
});

export const { startImport, setImportStep, clearImport } = importSlice.actions;
export const { selectImportStep, selectImportFileName } = importSlice.selectors;
