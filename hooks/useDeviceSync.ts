import { useCallback, useEffect } from 'react';

import { MS_PER_MINUTE } from '@/domain/timestamps';
import { readDeviceState, setAccessibilityPreferences, setDeviceState } from '@/store/deviceSlice';

import { useAppDispatch } from './useAppStore';
import { useOnForeground } from './useOnForeground';
import { useServices } from './useServices';

/** Keeps the `device` slice equal to the phone's date, locale and accessibility settings. */
export function useDeviceSync(): void {
  const dispatch = useAppDispatch();
  const services = useServices();

  const syncDateAndLocale = useCallback(() => {
    dispatch(setDeviceState(readDeviceState(services)));
  }, [dispatch, services]);

  useOnForeground(syncDateAndLocale);

  // Polling at each minute boundary detects midnight, and also a changed clock or time zone.
  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout>;
    function syncAndReschedule() {
      syncDateAndLocale();
      timeoutId = setTimeout(syncAndReschedule, MS_PER_MINUTE - (Date.now() % MS_PER_MINUTE));
    }
    syncAndReschedule();
    return () => clearTimeout(timeoutId);
  }, [syncDateAndLocale]);

  useEffect(() => {
    async function syncPreferences() {
      dispatch(setAccessibilityPreferences(await services.accessibility.readPreferences()));
    }
    void syncPreferences();
    return services.accessibility.subscribeToPreferences(() => void syncPreferences());
  }, [dispatch, services]);
}
