import type { AppThunk } from './createAppStore';
import { startApp } from './startApp';

export function eraseAllData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    await database.resetDatabase();
    await dispatch(startApp());
  };
}
