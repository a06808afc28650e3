import { api } from './api';
import type { AppThunk } from './createAppStore';
import { disableLock } from './lock/lockSlice';
import { loadSettings } from './settingsApi';
import { completeErase, resetUserState } from './startupSlice';
import { loadTimerSession } from './timerApi';
import { openToast } from './toastSlice';

/** The pattern is deleted last, so an erase that fails halfway leaves the remainder locked. */
export function eraseAllData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database, files, notifications, secureStore }) => {
    await database.resetDatabase();
    dispatch(resetUserState());
    dispatch(api.util.resetApiState());
    await dispatch(loadSettings());
    await dispatch(loadTimerSession());
    files.deleteCachedFiles();
    await notifications.cancelAllReminders();

    await secureStore.saveLockRecord(null);
    dispatch(disableLock());

    dispatch(completeErase());
    dispatch(openToast({ kind: 'success', message: 'All data erased' }));
  };
}
