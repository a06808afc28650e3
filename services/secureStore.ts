import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import { Platform } from 'react-native';
import * as v from 'valibot';

import { lockRecordSchema } from '@/domain/lock';

import type { SecureStoreService } from './types';

const LOCK_RECORD_KEY = 'lockRecord';

/**
 * Android rejects every read once its Keystore key is unusable, so that counts as a lost value. iOS
 * rejects while the phone is locked, which a retry overcomes.
 */
function readLockJson(): Promise<string | null> {
  const jsonPromise = getItemAsync(LOCK_RECORD_KEY);
  return Platform.OS === 'android' ? jsonPromise.catch(() => null) : jsonPromise;
}

export const deviceSecureStore: SecureStoreService = {
  async readLockRecord() {
    const json = await readLockJson();
    return json === null ? null : v.parse(lockRecordSchema, JSON.parse(json));
  },

  saveLockRecord: (record) =>
    record
      ? setItemAsync(LOCK_RECORD_KEY, JSON.stringify(record), {
          keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
        })
      : deleteItemAsync(LOCK_RECORD_KEY),
};
