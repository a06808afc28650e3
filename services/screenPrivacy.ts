import { requireNativeModule } from 'expo';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacyService } from './types';

const MAX_BLUR_INTENSITY = 1;

/** Defined in modules/ios-privacy. */
interface IosPrivacyModule {
  dismissShareSheet: () => Promise<void>;
}

/** The library skips a repeated call, but a recreated activity has a new window without the flag. */
async function setSecureFlag(): Promise<void> {
  await allowScreenCaptureAsync();
  await preventScreenCaptureAsync();
}

export const deviceScreenPrivacy: ScreenPrivacyService = {
  setProtection(isEnabled) {
    // The app-switcher functions throw on Android, where FLAG_SECURE blanks the switcher's preview.
    if (Platform.OS === 'android') {
      void (isEnabled ? setSecureFlag() : allowScreenCaptureAsync());
    } else {
      void (isEnabled
        ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
        : disableAppSwitcherProtectionAsync());
    }
  },

  dismissShareSheet() {
    // Android's chooser is an activity of the system, which closes it when the user leaves.
    if (Platform.OS === 'ios') {
      void requireNativeModule<IosPrivacyModule>('IosPrivacy').dismissShareSheet();
    }
  },
};
