import {
  aesDecryptAsync,
  aesEncryptAsync,
  AESEncryptionKey,
  AESSealedData,
  CryptoDigestAlgorithm,
  digestStringAsync,
  getRandomBytesAsync,
  randomUUID,
} from 'expo-crypto';

import { deriveKey } from './keyDerivation';
import type { CryptoService } from './types';

const SALT_BYTE_COUNT = 16;
const TAG_BYTE_COUNT = 16;

export const deviceCrypto: CryptoService = {
  deriveKey,
  createUuid: () => randomUUID(),

  // The synchronous getRandomBytes can fall back to Math.random in a debug build.
  createRandomBytes: (byteCount) => getRandomBytesAsync(byteCount),

  async createSalt() {
    const bytes = await getRandomBytesAsync(SALT_BYTE_COUNT);
    return Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },

  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),

  async encryptBytes(plaintext, key) {
    const sealedData = await aesEncryptAsync(plaintext, await AESEncryptionKey.import(key));
    return {
      nonce: await sealedData.iv(),
      ciphertext: await sealedData.ciphertext({ includeTag: true }),
    };
  },

  async decryptBytes({ nonce, ciphertext }, key) {
    const encryptionKey = await AESEncryptionKey.import(key);
    try {
      const sealedData = AESSealedData.fromParts(nonce, ciphertext, TAG_BYTE_COUNT);
      const output = await aesDecryptAsync(sealedData, encryptionKey);
      // Android returns its whole buffer of Cipher.getOutputSize() bytes, which is an upper bound.
      return output.subarray(0, ciphertext.length - TAG_BYTE_COUNT);
    } catch {
      // Neither platform has a separate error code for a failed authentication.
      return null;
    }
  },
};
