import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import * as v from 'valibot';

import { lockRecordSchema } from '@/domain/lock';

import type { SecureStoreService } from './types';

const LOCK_RECORD_KEY = 'lockRecord';

export const deviceSecureStore: SecureStoreService = {
  async readLockRecord() {
    const json = await getItemAsync(LOCK_RECORD_KEY);
    return json === null ? null : v.parse(lockRecordSchema, JSON.parse(json));
  },

  saveLockRecord: (record) =>
    record
      ? setItemAsync(LOCK_RECORD_KEY, JSON.stringify(record), {
          keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY,
        })
      : deleteItemAsync(LOCK_RECORD_KEY),
};
