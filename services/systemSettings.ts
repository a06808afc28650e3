import { Linking, Platform } from 'react-native';

import type { SystemSettingsService } from './types';

const ANDROID_12_API_LEVEL = 31;
const EXACT_ALARM_INTENT = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

export function createSystemSettings(): SystemSettingsService {
  const hasExactAlarmSetting =
    Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;
  return {
    openAppSettings: () => void Linking.openSettings(),
    openExactAlarmSettings: hasExactAlarmSetting
      ? () => void Linking.sendIntent(EXACT_ALARM_INTENT)
      : null,
  };
}
