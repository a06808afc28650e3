import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { MarkerDraft } from '@/domain/changeMarker';
import { createDayDraft, type DayDraft } from '@/domain/dayDraft';
import type { DayKey } from '@/domain/days';
import type { FoodTagId } from '@/domain/diet';
import type { EntryDraft } from '@/domain/entryDraft';
import type { Medicine } from '@/domain/medicine';
import type { TrialDraft } from '@/domain/trial/trialDraft';

/** The unsaved state of each form that is a route. */
export interface FormDrafts {
  entryForm: EntryDraft;
  trialForm: TrialDraft;
}

/** The unsaved state of each sheet. A sheet is open exactly while it has a draft. */
export interface SheetDrafts {
  /** `tags` is null until the user changes the saved selection. */
  dietSheet: { dayKey: DayKey; tags: FoodTagId[] | null };
  daySheet: DayDraft;
  /** `medicine` is null while a new one is added. */
  medicineSheet: { medicine: Medicine | null; name: string };
  markerSheet: MarkerDraft;
}

export type OpenForms = { [Name in keyof FormDrafts]?: { href: string; draft: FormDrafts[Name] } };

/** The only owner of unsaved input. It is stored as JSON while the app is in the background. */
export interface DraftState {
  forms: OpenForms;
  sheets: Partial<SheetDrafts>;
}

const initialState: DraftState = { forms: {}, sheets: {} };

export const draftSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    restoreDrafts: (_state, { payload }: PayloadAction<DraftState>) => payload,
    /** A form that already has a draft keeps it. */
    openForm(state, { payload }: PayloadAction<OpenForms>) {
      state.forms = { ...payload, ...state.forms };
    },
    setFormDraft(state, { payload }: PayloadAction<OpenForms>) {
      Object.assign(state.forms, payload);
    },
    closeForm(state, { payload: name }: PayloadAction<keyof FormDrafts>) {
      delete state.forms[name];
    },
    setSheetDraft(state, { payload }: PayloadAction<Partial<SheetDrafts>>) {
      Object.assign(state.sheets, payload);
    },
    closeSheet(state, { payload: name }: PayloadAction<keyof SheetDrafts>) {
      delete state.sheets[name];
    },
    openDaySheet({ sheets }, { payload: dayKey }: PayloadAction<DayKey>) {
      sheets.daySheet = createDayDraft(dayKey);
    },
    /** A diet sheet with unsaved ticks stays as it is. */
    openDietSheet({ sheets }, { payload: dayKey }: PayloadAction<DayKey>) {
      if (!sheets.dietSheet?.tags) {
        sheets.dietSheet = { dayKey, tags: null };
      }
    },
  },
  selectors: {
    selectOpenFormHref: ({ forms }) => Object.values(forms).at(-1)?.href ?? null,
    selectHasOpenSheet: ({ sheets }) => Object.keys(sheets).length > 0,
  },
});

export const {
  restoreDrafts,
  openForm,
  setFormDraft,
  closeForm,
  setSheetDraft,
  closeSheet,
  openDaySheet,
  openDietSheet,
} = draftSlice.actions;
export const { selectOpenFormHref, selectHasOpenSheet } = draftSlice.selectors;
