import type { LockRecord } from '@/domain/lock';
import type { SecureStoreService } from '@/services/types';

const STORAGE_KEY = 'lockRecord';

export const browserSecureStore: SecureStoreService = {
  readLockRecord: () =>
    Promise.resolve(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null') as LockRecord | null),
  saveLockRecord: (record) =>
    Promise.resolve(localStorage.setItem(STORAGE_KEY, JSON.stringify(record))),
};
