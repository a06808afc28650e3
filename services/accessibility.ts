import { AccessibilityInfo } from 'react-native';

import type { AccessibilityService } from './types';

const PREFERENCE_EVENTS = [
  'screenReaderChanged',
  'highTextContrastChanged',
  'darkerSystemColorsChanged',
] as const;

export const deviceAccessibility: AccessibilityService = {
  // Without `queue`, VoiceOver drops the announcement when a sheet takes focus at the same time.
  announceMessage: (message) =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),

  moveFocus: (target) => AccessibilityInfo.sendAccessibilityEvent(target, 'focus'),

  async readPreferences() {
    const [isAndroidHighContrast, isIosHighContrast, isScreenReaderEnabled] = await Promise.all([
      AccessibilityInfo.isHighTextContrastEnabled(),
      AccessibilityInfo.isDarkerSystemColorsEnabled(),
      AccessibilityInfo.isScreenReaderEnabled(),
    ]);
    return { isHighContrast: isAndroidHighContrast || isIosHighContrast, isScreenReaderEnabled };
  },

  subscribeToPreferences(onChange) {
    const subscriptions = PREFERENCE_EVENTS.map((eventName) =>
      AccessibilityInfo.addEventListener(eventName, onChange),
    );
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};
