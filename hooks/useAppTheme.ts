import { createContext, use } from 'react';

import { createPalette, type Palette, type PaletteOptions } from '@/constants/colors';
import { DEFAULT_SETTINGS } from '@/domain/settings';

interface AppTheme extends PaletteOptions {
  colors: Palette;
}

export function createAppTheme(options: PaletteOptions): AppTheme {
  return { ...options, colors: createPalette(options) };
}

/** The default value serves the root error boundary, which renders outside the provider. */
export const AppThemeContext = createContext(
  createAppTheme({
    colorScheme: 'light',
    accentName: DEFAULT_SETTINGS.accentName,
    isHighContrast: false,
  }),
);

export function useAppTheme(): AppTheme {
  return use(AppThemeContext);
}
