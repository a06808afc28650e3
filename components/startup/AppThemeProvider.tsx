import { NavigationBar } from 'expo-navigation-bar';
import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { useAppSelector } from '@/hooks/useAppStore';
import { AppThemeContext, createAppTheme } from '@/hooks/useAppTheme';
import { useServices } from '@/hooks/useServices';
import { selectSettings } from '@/store/settingsApi';

export function AppThemeProvider({ children }: { children: ReactNode }) {
  const { appearance } = useServices();
  const { themeMode, accentName, highContrastOn } = useAppSelector(selectSettings);
  const isHighContrast = useAppSelector((state) => state.device.isHighContrast) || highContrastOn;
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = themeMode === 'system' ? systemScheme : themeMode;

  const theme = createAppTheme({ colorScheme, accentName, isHighContrast });
  const { pageBackground } = theme.colors;
  const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme = {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: pageBackground },
  };

  useEffect(() => {
    appearance.applyTheme(themeMode, pageBackground);
  }, [appearance, themeMode, pageBackground]);

  return (
    <AppThemeContext value={theme}>
      <ThemeProvider value={navigationTheme}>
        <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
        {/* `auto` follows the native color scheme, which applyTheme sets. */}
        <NavigationBar style="auto" />
        {children}
      </ThemeProvider>
    </AppThemeContext>
  );
}
