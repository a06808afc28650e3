import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { Platform } from 'react-native';

import { deviceSecureStore } from '@/services/secureStore';

jest.mock('expo-secure-store', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const RECORD = {
  patternHash: 'hash',
  patternSalt: 'salt',
  failedAttempts: 5,
  lockedUntil: 1000,
  isBiometricUnlockEnabled: true,
};
const RECORD_JSON =
  '{"patternHash":"hash","patternSalt":"salt","failedAttempts":5,"lockedUntil":1000,"isBiometricUnlockEnabled":true}';

afterEach(() => jest.restoreAllMocks());

test('stores the record as one value that does not migrate to another device', async () => {
  await deviceSecureStore.saveLockRecord(RECORD);

  expect(setItemAsync).toHaveBeenCalledWith('lockRecord', RECORD_JSON, {
    keychainAccessible: 'whenUnlockedThisDeviceOnly',
  });
});

test('reads the stored record', async () => {
  getItemAsync.mockResolvedValue(RECORD_JSON);

  expect(await deviceSecureStore.readLockRecord()).toEqual(RECORD);
});

test('reads a record of version 1.0 with biometric unlock disabled', async () => {
  getItemAsync.mockResolvedValue(
    '{"patternHash":"hash","patternSalt":"salt","failedAttempts":5,"lockedUntil":1000}',
  );

  expect(await deviceSecureStore.readLockRecord()).toEqual({
    ...RECORD,
    isBiometricUnlockEnabled: false,
  });
});

test('rejects a malformed value instead of reporting no lock', async () => {
  getItemAsync.mockResolvedValue('{}');

  await expect(deviceSecureStore.readLockRecord()).rejects.toThrow('patternHash');
});

test('reports a failed read as a lost value on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  getItemAsync.mockRejectedValue(new Error('decryption failed'));

  expect(await deviceSecureStore.readLockRecord()).toBeNull();
});

test('rejects a failed read on iOS', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  getItemAsync.mockRejectedValue(new Error('keychain locked'));

  await expect(deviceSecureStore.readLockRecord()).rejects.toThrow('keychain locked');
});

test('null deletes the value', async () => {
  await deviceSecureStore.saveLockRecord(null);

  expect(deleteItemAsync).toHaveBeenCalledWith('lockRecord');
});
