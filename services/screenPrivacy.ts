import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacyService } from './types';

const MAX_BLUR_INTENSITY = 1;

export const deviceScreenPrivacy: ScreenPrivacyService = {
  setProtection(isEnabled) {
    // The app-switcher functions throw on Android, where FLAG_SECURE blanks the switcher's preview.
    if (Platform.OS === 'android') {
      void (isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync());
    } else {
      void (isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync());
    }
  },
};
