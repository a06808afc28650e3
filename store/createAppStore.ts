import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Reducer,
  type ThunkAction,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Services } from '@/services/types';

import { api } from './api';
import { deviceSlice, readDeviceState } from './deviceSlice';
import { draftSlice } from './draftSlice';
import { startDraftStorage } from './draftStorage';
import { lockSlice } from './lock/lockSlice';
import { pendingRouteSlice } from './pendingRouteSlice';
import { notificationSlice, startReminderSync } from './reminders';
import { resetUserState, startupSlice } from './startupSlice';
import { toastSlice } from './toastSlice';
import { importSlice } from './transfer/importSlice';

const combinedReducer = combineSlices(
  api,
  deviceSlice,
  draftSlice,
  importSlice,
  lockSlice,
  notificationSlice,
  pendingRouteSlice,
  startupSlice,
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
  const listenerMiddleware = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
  });
  startReminderSync(listenerMiddleware.startListening);
  startDraftStorage(listenerMiddleware.startListening);

  return configureStore({
    reducer: rootReducer,
    preloadedState: { device: { ...deviceSlice.getInitialState(), ...readDeviceState(services) } },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: { ignoredPaths },
        serializableCheck: { ignoredPaths, ignoreActions: true },
      })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware),
    // The default notifies subscribers in the next animation frame, which delays every read.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
    devTools: false,
  });
}

export type RootState = ReturnType<typeof combinedReducer>;
export type AppStore = ReturnType<typeof createAppStore>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Services, UnknownAction>;

type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type StartAppListening = TypedStartListening<RootState, AppDispatch, Services>;
