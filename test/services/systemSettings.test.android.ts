import { Linking, Platform } from 'react-native';

import { createSystemSettings } from '@/services/systemSettings';

test('Android 12 opens the exact-alarm setting', () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(31);

  createSystemSettings().openExactAlarmSettings();

  expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
});

test('Android 11 has no exact-alarm setting', () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(30);

  expect(createSystemSettings().openExactAlarmSettings).toBeNull();
});
