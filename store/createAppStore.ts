import {
  combineSlices,
  configureStore,
  type Reducer,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/types';

import { api } from './api';
import { deviceSlice, readDeviceState } from './deviceSlice';
import { dietSheetSlice } from './diary/dietSheetSlice';
import { entryDraftSlice } from './diary/entryDraftSlice';
import { lockSlice } from './lock/lockSlice';
import { notificationSlice } from './reminders/notificationSlice';
import { resetUserState } from './resetUserState';
import { startupSlice } from './startupSlice';
import { timerSlice } from './timer/timerSlice';
import { toastSlice } from './toastSlice';
import { importSlice } from './transfer/importSlice';

const combinedReducer = combineSlices(
  api,
  deviceSlice,
  dietSheetSlice,
  entryDraftSlice,
  importSlice,
  lockSlice,
  notificationSlice,
  startupSlice,
  timerSlice,
  toastSlice,
);

const rootReducer: Reducer<RootState, UnknownAction, Partial<RootState>> = (state, action) => {
  if (state && resetUserState.match(action)) {
    // Every slice that is not named here returns to its initial state.
    const { device, lock, startup } = state;
    return combinedReducer({ api: state.api, device, lock, startup }, action);
  }
  return combinedReducer(state, action);
};

export function createAppStore(services: Services) {
  // The development checks would traverse thousands of cached or imported rows after every action.
  const ignoredPaths = [api.reducerPath, importSlice.reducerPath];
  return configureStore({
    reducer: rootReducer,
    preloadedState: { device: { ...deviceSlice.getInitialState(), ...readDeviceState(services) } },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: { ignoredPaths },
        serializableCheck: { ignoredPaths, ignoreActions: true },
      }).concat(api.middleware),
    // The default notifies subscribers in the next animation frame, which delays every read.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });
}

export type RootState = ReturnType<typeof combinedReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
