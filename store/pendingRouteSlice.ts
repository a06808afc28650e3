import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from './createAppStore';
import { selectOpenFormHref } from './draftSlice';
import { selectImportFileName } from './transfer/importSlice';

/** A route that something other than a tap on a screen asked for, such as a reminder. */
const initialState: { requestedHref: string | null } = { requestedHref: null };

export const pendingRouteSlice = createSlice({
  name: 'pendingRoute',
  initialState,
  reducers: {
    requestRoute: (_state, { payload }: PayloadAction<string>) => ({ requestedHref: payload }),
    completeRoute: (state, { payload }: PayloadAction<string>) =>
      state.requestedHref === payload ? initialState : state,
  },
});

export const { requestRoute, completeRoute } = pendingRouteSlice.actions;

/** Returns the route to show while unlocked. Unfinished work comes first, and a request waits for it. */
export function selectPendingHref(state: RootState): string | null {
  const importHref = selectImportFileName(state) === undefined ? null : '/restore';
  return selectOpenFormHref(state) ?? importHref ?? state.pendingRoute.requestedHref;
}
