import type { AppearanceService, SystemSettingsService } from '@/services/types';

/** Shows `message` above the page until it is clicked or the returned element is removed. */
export function showBanner(message: string, onClick?: () => void): HTMLElement {
  const banner = document.body.appendChild(document.createElement('button'));
  banner.className = 'preview-banner';
  banner.textContent = message;
  banner.onclick = () => {
    banner.remove();
    onClick?.();
  };
  return banner;
}

export const browserAppearance: AppearanceService = {
  applyTheme(themeMode, backgroundColor) {
    document.body.style.colorScheme = themeMode === 'system' ? 'light dark' : themeMode;
    document.body.style.backgroundColor = backgroundColor;
  },
};

export const browserSystemSettings: SystemSettingsService = {
  openAppSettings: () => showBanner('On a phone, this opens the system settings.'),
  openExactAlarmSettings: null,
};
