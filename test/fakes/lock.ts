import type { LockRecord } from '@/domain/lock';

/** Tests read and seed the stored value through `record`. */
export function createFakeSecureStore() {
  const secureStore = {
    record: null as LockRecord | null,
    readLockRecord: jest.fn(async () => secureStore.record),
    saveLockRecord: jest.fn(async (record) => {
      secureStore.record = record;
    }),
  };
  return secureStore;
}

/** A phone with Face ID that recognizes its user. */
export function createFakeBiometrics() {
  return {
    readMethod: jest.fn(async () => 'faceId'),
    authenticateUser: jest.fn(async () => 'match'),
  };
}
