import ExpoLocalAuthentication from 'expo-local-authentication/build/ExpoLocalAuthentication';
import { Platform } from 'react-native';

import { deviceBiometrics } from '@/services/biometrics';

jest.mock('expo-local-authentication/build/ExpoLocalAuthentication', () => ({
  authenticateAsync: jest.fn(async () => ({ success: true })),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

/** The values that the native modules return. */
const LEVELS = { none: 0, passcode: 1, weak: 2, strong: 3 };
const TYPES = { fingerprint: 1, face: 2 };

const PROMPT = { message: 'Unlock Fennel', cancelLabel: 'Use pattern' };

test.each(['none', 'passcode', 'weak'])('the enrolled level %s gives no method', async (level) => {
  ExpoLocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(LEVELS[level]);

  expect(await deviceBiometrics.readMethod()).toBeNull();
});

test.each([
  ['face', Platform.select({ ios: 'faceId', android: 'faceOrFingerprint' })],
  ['fingerprint', Platform.select({ ios: 'touchId', android: 'faceOrFingerprint' })],
])('a strong %s sensor gives the method %s', async (type, expected) => {
  ExpoLocalAuthentication.getEnrolledLevelAsync.mockResolvedValue(LEVELS.strong);
  ExpoLocalAuthentication.supportedAuthenticationTypesAsync.mockResolvedValue([TYPES[type]]);

  expect(await deviceBiometrics.readMethod()).toBe(expected);
});

test('the prompt accepts only strong biometrics, and never the passcode', async () => {
  await deviceBiometrics.authenticateUser(PROMPT);

  expect(ExpoLocalAuthentication.authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock Fennel',
    cancelLabel: 'Use pattern',
    disableDeviceFallback: true,
    biometricsSecurityLevel: 'strong',
    fallbackLabel: '',
    requireConfirmation: false,
  });
});

test.each([
  [{ success: true }, 'match'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'authentication_failed' }, 'failed'],
  [{ success: false, error: 'lockout' }, 'failed'],
  [{ success: false, error: 'unknown: -1004, User interaction required.' }, 'failed'],
])('the response %j is reported as %s', async (response, expected) => {
  ExpoLocalAuthentication.authenticateAsync.mockResolvedValueOnce(response);

  expect(await deviceBiometrics.authenticateUser(PROMPT)).toBe(expected);
});
