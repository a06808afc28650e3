import type { AccessibilityService } from '@/services/types';

const contrastQuery = window.matchMedia('(prefers-contrast: more)');

const liveRegion = document.body.appendChild(document.createElement('div'));
liveRegion.role = 'status';

export const browserAccessibility: AccessibilityService = {
  announceMessage(message) {
    liveRegion.ariaLabel = message;
  },

  moveFocus(target) {
    // A screen reader's focus does not interrupt typing, whereas the browser's would.
    if (target instanceof HTMLElement && !document.activeElement?.matches('input, textarea')) {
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
