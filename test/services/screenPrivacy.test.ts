import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceScreenPrivacy } from '@/services/screenPrivacy';

jest.mock('expo-screen-capture');

const [enableProtection, disableProtection] = Platform.select({
  ios: [
    ScreenCapture.enableAppSwitcherProtectionAsync,
    ScreenCapture.disableAppSwitcherProtectionAsync,
  ],
  android: [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync],
});

test('enables the protection of this platform', async () => {
  deviceScreenPrivacy.setProtection(true);
  await new Promise(setImmediate);

  expect(enableProtection).toHaveBeenCalledTimes(1);
});

test('disables the protection of this platform', () => {
  deviceScreenPrivacy.setProtection(false);

  expect(disableProtection).toHaveBeenCalledTimes(1);
});
