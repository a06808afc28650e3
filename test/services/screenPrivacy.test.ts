import { requireNativeModule } from 'expo';
import ExpoScreenCapture from 'expo-screen-capture/build/ExpoScreenCapture';
import { Platform } from 'react-native';

import { deviceScreenPrivacy } from '@/services/screenPrivacy';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: jest.fn() }));
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  allowScreenCapture: jest.fn(),
  preventScreenCapture: jest.fn(),
  enableAppSwitcherProtection: jest.fn(),
  disableAppSwitcherProtection: jest.fn(),
}));

/** The native flag: FLAG_SECURE on Android and the app-switcher blur on iOS. */
let isWindowProtected;

beforeEach(() => {
  isWindowProtected = false;
  const [enableProtection, disableProtection] = Platform.select({
    ios: [
      ExpoScreenCapture.enableAppSwitcherProtection,
      ExpoScreenCapture.disableAppSwitcherProtection,
    ],
    android: [ExpoScreenCapture.preventScreenCapture, ExpoScreenCapture.allowScreenCapture],
  });
  enableProtection.mockImplementation(async () => (isWindowProtected = true));
  disableProtection.mockImplementation(async () => (isWindowProtected = false));
});

async function setProtection(isEnabled: boolean) {
  deviceScreenPrivacy.setProtection(isEnabled);
  await new Promise(setImmediate);
}

test('enabling protects the window', async () => {
  await setProtection(true);

  expect(isWindowProtected).toBe(true);
});

test('disabling removes the protection', async () => {
  await setProtection(true);

  await setProtection(false);

  expect(isWindowProtected).toBe(false);
});

test('enabling again protects the new window of a recreated activity', async () => {
  await setProtection(true);
  isWindowProtected = false;

  await setProtection(true);

  expect(isWindowProtected).toBe(true);
});

test('only iOS dismisses the share sheet through the local module', () => {
  const dismissShareSheet = jest.fn();
  requireNativeModule.mockImplementation((name) => ({ IosPrivacy: { dismissShareSheet } })[name]);

  deviceScreenPrivacy.dismissShareSheet();

  expect(dismissShareSheet).toHaveBeenCalledTimes(Platform.select({ ios: 1, android: 0 }));
});
