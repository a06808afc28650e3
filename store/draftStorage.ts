import type { AppThunk, StartAppListening } from './createAppStore';
import {
  closeForm,
  closeSheet,
  restoreDrafts,
  selectHasOpenSheet,
  selectOpenFormHref,
  type DraftState,
} from './draftSlice';

export function loadDrafts(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    const json = await database.runQuery(({ settingsRepo }) => settingsRepo.readDrafts());
    if (json !== null) {
      dispatch(restoreDrafts(JSON.parse(json) as DraftState));
    }
  };
}

/**
 * Stores the drafts when the app leaves the foreground, after which the system can end the process
 * without notice, and again when one closes, so that no closed draft stays in the file.
 */
export function startDraftStorage(startListening: StartAppListening): void {
  startListening({
    predicate: (action, state, previousState) =>
      state.startup.status === 'ready' &&
      (closeForm.match(action) ||
        closeSheet.match(action) ||
        (previousState.device.isForeground && !state.device.isForeground)),
    async effect(_action, listenerApi) {
      const { database } = listenerApi.extra;
      // The state is read inside the task, so a write that waited behind an erase stores nothing.
      function serializeDrafts() {
        const state = listenerApi.getState();
        const hasDraft = selectOpenFormHref(state) !== null || selectHasOpenSheet(state);
        return hasDraft ? JSON.stringify(state.drafts) : null;
      }
      // After a failure the drafts are still in memory, and the next trigger writes them again.
      await database
        .runTransaction(({ settingsRepo }) => settingsRepo.saveDrafts(serializeDrafts()))
        .catch(() => undefined);
    },
  });
}
