import ExpoHaptics from 'expo-haptics/src/ExpoHaptics';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking, Platform } from 'react-native';

import { createSystemSettings, deviceAppearance, deviceHaptics } from '@/services/systemUi';

jest.mock('expo-haptics/src/ExpoHaptics', () => ({
  impactAsync: jest.fn(),
  performHapticsAsync: jest.fn(),
  selectionAsync: jest.fn(),
}));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

describe('appearance', () => {
  test.each([
    ['dark', 'dark'],
    ['system', 'unspecified'],
  ])('the %s theme sets the native color scheme to %s', (themeMode, expected) => {
    const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

    deviceAppearance.applyTheme(themeMode, '#1C1C1E');

    expect(setColorScheme).toHaveBeenCalledWith(expected);
  });

  test('colors the root view', () => {
    deviceAppearance.applyTheme('dark', '#1C1C1E');

    expect(setBackgroundColorAsync).toHaveBeenCalledWith('#1C1C1E');
  });
});

describe('haptics', () => {
  function listNativeCalls() {
    return Object.entries(ExpoHaptics).flatMap(([functionName, { mock }]) =>
      mock.calls.map((args) => [functionName, ...args]),
    );
  }

  test('a save plays a light impact', () => {
    deviceHaptics.playImpact();

    expect(listNativeCalls()).toEqual([
      Platform.select({
        ios: ['impactAsync', 'light'],
        android: ['performHapticsAsync', 'virtual-key'],
      }),
    ]);
  });

  test('a selection plays a tick', () => {
    deviceHaptics.playSelection();

    expect(listNativeCalls()).toEqual([
      Platform.select({ ios: ['selectionAsync'], android: ['performHapticsAsync', 'clock-tick'] }),
    ]);
  });
});

describe('system settings', () => {
  test('the exact-alarm setting opens on Android 12, and not on iOS', () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);

    createSystemSettings().openExactAlarmSettings?.();

    expect(Linking.sendIntent.mock.calls).toEqual(
      Platform.select({ ios: [], android: [['android.settings.REQUEST_SCHEDULE_EXACT_ALARM']] }),
    );
  });

  test('an earlier version has no exact-alarm setting', () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);

    expect(createSystemSettings().openExactAlarmSettings).toBeNull();
  });
});
