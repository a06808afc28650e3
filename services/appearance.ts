import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import type { AppearanceService } from './types';

export const deviceAppearance: AppearanceService = {
  applyTheme(themeMode, backgroundColor) {
    Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
    void setBackgroundColorAsync(backgroundColor);
  },
};
