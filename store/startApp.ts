import type { AppThunk } from './createAppStore';
import { loadDrafts } from './draftStorage';
import { loadLockState } from './lock/lockThunks';
import { loadSettings } from './settingsApi';
import { setStartupStatus } from './startupSlice';
import { loadTimerSession } from './timerApi';
import { openToast } from './toastSlice';

/** A failure is reported and does not keep the diary from opening. */
export function deleteCachedFiles(scope: 'all' | 'expired'): AppThunk {
  return (dispatch, _getState, { clock, files }) => {
    try {
      if (scope === 'all') {
        files.deleteCachedFiles();
      } else {
        files.deleteExpiredExports(clock.getEpochMs());
      }
    } catch {
      dispatch(openToast({ kind: 'error', message: 'Could not clear earlier exports' }));
    }
  };
}

/** Opens the database and loads the state that the first screen needs. */
export function startApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, secureStore }) => {
    dispatch(deleteCachedFiles('all'));
    try {
      const openResult = await database.openDatabase();
      if (openResult === 'newerVersion') {
        dispatch(setStartupStatus('newerVersion'));
        return;
      }
      if (openResult === 'created') {
        // iOS keeps Keychain items after an uninstall.
        await secureStore.saveLockRecord(null);
      }
      await dispatch(loadSettings());
      await dispatch(loadTimerSession());
      await dispatch(loadDrafts());
      await dispatch(loadLockState());
      dispatch(setStartupStatus('ready'));
    } catch {
      dispatch(setStartupStatus('failed'));
    }
  };
}
