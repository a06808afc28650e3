import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { FONT_FAMILIES } from '@/constants/textStyles';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDeviceSync, useOnForeground } from '@/hooks/useDevice';
import { deleteCachedFiles, startApp } from '@/store/startApp';

import { DatabaseErrorScreen, NewerVersionScreen } from './ErrorScreens';

/** Loads the bundled fonts. After a load error, text falls back to the system font. */
function useAreFontsSettled(): boolean {
  const [isLoaded, error] = useFonts({
    [FONT_FAMILIES.regular]: Inter_400Regular,
    [FONT_FAMILIES.semibold]: Inter_600SemiBold,
    [FONT_FAMILIES.bold]: Inter_700Bold,
    ...Ionicons.font,
  });
  return isLoaded || error !== null;
}

/** Renders `children` once the fonts and the database are ready, and then hides the splash. */
export function StartupGate({ children }: { children: ReactNode }) {
  const dispatch = useAppDispatch();
  const status = useAppSelector((state) => state.startup.status);
  const isLoading = !useAreFontsSettled() || status === 'loading';
  useDeviceSync();
  useOnForeground(() => dispatch(deleteCachedFiles('expired')));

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
    return <NewerVersionScreen />;
  }
  return status === 'failed' ? <DatabaseErrorScreen /> : children;
}
