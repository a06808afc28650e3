import { createSelector } from '@reduxjs/toolkit';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

import { createDateFormatter, type DateFormatter } from '@/domain/dateFormatter';
import type { DayKey } from '@/domain/days';
import { MS_PER_MINUTE } from '@/domain/timestamps';
import type { RootState } from '@/store/createAppStore';
import {
  readDeviceState,
  setAccessibilityPreferences,
  setDeviceState,
  setIsForeground,
} from '@/store/deviceSlice';

import { useAppDispatch, useAppSelector } from './useAppStore';
import { subscribeToClockTicks } from './useClockValue';
import { useServices } from './useServices';

/** Keeps the `device` slice equal to the phone's date, locale, app state and accessibility settings. */
export function useDeviceSync(): void {
  const dispatch = useAppDispatch();
  const services = useServices();

  // Polling at each minute boundary detects midnight, and also a changed clock or time zone.
  useEffect(
    () =>
      subscribeToClockTicks(services.clock, MS_PER_MINUTE, () =>
        dispatch(setDeviceState(readDeviceState(services))),
      ),
    [dispatch, services],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      dispatch(setIsForeground(appState === 'active')),
    );
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    async function syncPreferences() {
      dispatch(setAccessibilityPreferences(await services.accessibility.readPreferences()));
    }
    void syncPreferences();
    return services.accessibility.subscribeToPreferences(() => void syncPreferences());
  }, [dispatch, services]);
}

/** Returns the current day for rendering. A write reads the clock service instead. */
export function useTodayKey(): DayKey {
  return useAppSelector((state) => state.device.todayKey);
}

export const selectDateFormatter = createSelector(
  [(state: RootState) => state.device.locale, (state: RootState) => state.device.todayKey],
  createDateFormatter,
);

export function useDateFormatter(): DateFormatter {
  return useAppSelector(selectDateFormatter);
}

export function useOnForeground(onForeground: () => void): void {
  const handleForeground = useEffectEvent(onForeground);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') {
        handleForeground();
      }
    });
    return () => subscription.remove();
  }, []);
}
