import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Linking, Platform } from 'react-native';

import type { AppearanceService, HapticsService, SystemSettingsService } from './types';

const ANDROID_12_API_LEVEL = 31;
const EXACT_ALARM_INTENT = 'android.settings.REQUEST_SCHEDULE_EXACT_ALARM';

export const deviceAppearance: AppearanceService = {
  applyTheme(themeMode, backgroundColor) {
    Appearance.setColorScheme(themeMode === 'system' ? 'unspecified' : themeMode);
    void setBackgroundColorAsync(backgroundColor);
  },
};

/** On Android, selectionAsync and impactAsync run the vibrator, which needs VIBRATE. */
const androidHaptics: HapticsService = {
  playSelection: () => void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
  playImpact: () => void performAndroidHapticsAsync(AndroidHaptics.Virtual_Key),
};

const iosHaptics: HapticsService = {
  playSelection: () => void selectionAsync(),
  playImpact: () => void impactAsync(ImpactFeedbackStyle.Light),
};

export const deviceHaptics = Platform.OS === 'android' ? androidHaptics : iosHaptics;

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
