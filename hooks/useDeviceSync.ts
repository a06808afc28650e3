import { useEffect } from 'react';
import { AppState } from 'react-native';

import { MS_PER_MINUTE } from '@/domain/timestamps';
import {
  readDeviceState,
  setAccessibilityPreferences,
  setDeviceState,
  setIsForeground,
} from '@/store/deviceSlice';

import { subscribeToClockTicks } from './subscribeToClockTicks';
import { useAppDispatch } from './useAppStore';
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
