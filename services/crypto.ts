import {
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomBytesAsync,
  randomUUID,
} from 'expo-crypto';

import type { CryptoService } from './types';

const SALT_BYTE_COUNT = 16;

export const deviceCrypto: CryptoService = {
  createUuid: () => randomUUID(),

  async createSalt() {
    // The synchronous getRandomBytes can fall back to Math.random in a debug build.
    const bytes = await getRandomBytesAsync(SALT_BYTE_COUNT);
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },

  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
