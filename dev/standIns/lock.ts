import type { LockRecord } from '@/domain/lock';
import type { ScreenPrivacyService, SecureStoreService } from '@/services/types';

const STORAGE_KEY = 'lockRecord';

export const browserSecureStore: SecureStoreService = {
  readLockRecord: () =>
    Promise.resolve(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? 'null') as LockRecord | null),
  saveLockRecord: (record) =>
    Promise.resolve(localStorage.setItem(STORAGE_KEY, JSON.stringify(record))),
};

/** A browser has neither an app switcher nor a share sheet. */
export const browserScreenPrivacy: ScreenPrivacyService = {
  setProtection: () => undefined,
  dismissShareSheet: () => undefined,
};
