import type { AppearanceService } from '@/services/types';

export const browserAppearance: AppearanceService = {
  applyTheme(themeMode, backgroundColor) {
    document.body.style.colorScheme = themeMode === 'system' ? 'light dark' : themeMode;
    document.body.style.backgroundColor = backgroundColor;
  },
};
