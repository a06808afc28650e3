import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';

import { deviceAppearance } from '@/services/appearance';

jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn() }));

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
