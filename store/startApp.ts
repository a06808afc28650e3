import type { AppThunk } from './createAppStore';
import { settingsApi } from './settingsApi';
import { setStartupStatus } from './startupSlice';

/** Opens the database and loads the state that the first screen needs. */
export function startApp(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    try {
      const openResult = await database.openDatabase();
      if (openResult === 'newerVersion') {
        dispatch(setStartupStatus('newerVersion'));
        return;
      }
      await dispatch(
        settingsApi.endpoints.getSettings.initiate(undefined, { forceRefetch: true }),
      ).unwrap();
      dispatch(setStartupStatus('ready'));
    } catch {
      dispatch(setStartupStatus('failed'));
    }
  };
}
