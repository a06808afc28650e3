import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { EntryDraft } from '@/domain/entryDraft';

/** Holds the open form's draft, so that it outlives an unmount that the user did not request. */
const initialState: { draft: EntryDraft | null } = { draft: null };

export const entryDraftSlice = createSlice({
  name: 'entryDraft',
  initialState,
  reducers: {
    storeEntryDraft: (_state, { payload }: PayloadAction<EntryDraft>) => ({ draft: payload }),
    clearEntryDraft: () => initialState,
  },
});

export const { storeEntryDraft, clearEntryDraft } = entryDraftSlice.actions;
