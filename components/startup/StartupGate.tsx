import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDeviceSync } from '@/hooks/useDeviceSync';
import { startApp } from '@/store/startApp';

import { DatabaseErrorScreen } from './DatabaseErrorScreen';
import { MessageScreen } from './MessageScreen';
import { useAreFontsSettled } from './useAreFontsSettled';

/** Renders `children` once the fonts and the database are ready, and then hides the splash. */
export function StartupGate({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.startup.status);
  const isLoading = !useAreFontsSettled() || status === 'loading';
  useDeviceSync();

  useEffect(() => {
    void dispatch(startApp());
  }, [dispatch]);

  useEffect(() => {
    if (!isLoading) {
      SplashScreen.hide();
    }
  }, [isLoading]);

  if (isLoading) {
    return null;
  }
  if (status === 'newerVersion') {
    return (
      <MessageScreen
        icon="arrow-up-circle-outline"
        title="Update Fennel"
        message="This diary was saved by a newer Fennel. Update the app to open it."
      />
    );
  }
  return status === 'failed' ? <DatabaseErrorScreen /> : children;
}
