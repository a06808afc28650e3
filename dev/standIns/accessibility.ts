import type { AccessibilityService } from '@/services/types';

const contrastQuery = window.matchMedia('(prefers-contrast: more)');

const liveRegion = document.body.appendChild(document.createElement('div'));
liveRegion.role = 'status';

export const browserAccessibility: AccessibilityService = {
  announceMessage(message) {
    liveRegion.ariaLabel = message;
  },

  moveFocus(target) {
    if (target instanceof HTMLElement) {
      target.tabIndex = -1;
      target.focus({ preventScroll: true });
    }
  },

  readPreferences: () =>
    Promise.resolve({ isHighContrast: contrastQuery.matches, isScreenReaderEnabled: false }),

  subscribeToPreferences(onChange) {
    contrastQuery.addEventListener('change', onChange);
    return () => contrastQuery.removeEventListener('change', onChange);
  },
};
