import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { BiometricsService } from './types';

const CANCELLATION_ERRORS: LocalAuthenticationError[] = [
  'user_cancel',
  'user_fallback',
  'system_cancel',
  'app_cancel',
];

export const deviceBiometrics: BiometricsService = {
  async readMethod() {
    if ((await getEnrolledLevelAsync()) !== SecurityLevel.BIOMETRIC_STRONG) {
      return null;
    }
    // Android lists its sensors, but not which of them are enrolled or strong.
    if (Platform.OS === 'android') {
      return 'faceOrFingerprint';
    }
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
  },

  async authenticateUser({ message, cancelLabel }) {
    const result = await authenticateAsync({
      promptMessage: message,
      cancelLabel,
      // By default the device passcode is accepted, and so is Android's camera-only face unlock.
      disableDeviceFallback: true,
      biometricsSecurityLevel: 'strong',
      // An empty label removes the "Enter Password" button of iOS.
      fallbackLabel: '',
      requireConfirmation: false,
    });
    if (result.success) {
      return 'match';
    }
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
};
