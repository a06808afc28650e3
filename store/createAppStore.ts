import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/types';

import { api } from './api';
import { deviceSlice, readDeviceState } from './deviceSlice';
import { dietSheetSlice } from './diary/dietSheetSlice';
import { entryDraftSlice } from './diary/entryDraftSlice';
import { startupSlice } from './startupSlice';
import { toastSlice } from './toastSlice';

const rootReducer = combineSlices(
  api,
  deviceSlice,
  dietSheetSlice,
  entryDraftSlice,
  startupSlice,
  toastSlice,
);

export function createAppStore(services: Services) {
  // The development checks would traverse thousands of cached rows after every action.
  const ignoredPaths = [api.reducerPath];
  return configureStore({
    reducer: rootReducer,
    preloadedState: { device: { ...deviceSlice.getInitialState(), ...readDeviceState(services) } },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: { ignoredPaths },
        serializableCheck: { ignoredPaths, ignoreActions: true },
      }).concat(api.middleware),
    devTools: false,
  });
}

export type RootState = ReturnType<typeof rootReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;
