import { createCipheriv, createDecipheriv, createHash, randomBytes, randomUUID } from 'node:crypto';

import type { CryptoService } from '@/services/types';

const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;

function concatenateBytes(...chunks: Uint8Array[]) {
  return new Uint8Array(Buffer.concat(chunks));
}

export function createFakeCrypto(): CryptoService {
  return {
    // One hash stands in for Argon2id, which takes seconds.
    deriveKey: async (password, { salt }) =>
      concatenateBytes(createHash('sha256').update(password).update(salt).digest()),
    createUuid: () => randomUUID(),
    createRandomBytes: async (byteCount) => new Uint8Array(randomBytes(byteCount)),
    createSalt: async () => randomBytes(16).toString('hex'),
    computeSha256: async (text) => createHash('sha256').update(text).digest('hex'),

    async encryptBytes(plaintext, key) {
      const nonce = new Uint8Array(randomBytes(NONCE_BYTE_COUNT));
      const cipher = createCipheriv('aes-256-gcm', key, nonce);
      const chunks = [cipher.update(plaintext), cipher.final(), cipher.getAuthTag()];
      return { nonce, ciphertext: concatenateBytes(...chunks) };
    },

    async decryptBytes({ nonce, ciphertext }, key) {
      try {
        const decipher = createDecipheriv('aes-256-gcm', key, nonce, {
          authTagLength: TAG_BYTE_COUNT,
        });
        decipher.setAuthTag(ciphertext.subarray(-TAG_BYTE_COUNT));
        const plaintext = decipher.update(ciphertext.subarray(0, -TAG_BYTE_COUNT));
        return concatenateBytes(plaintext, decipher.final());
      } catch {
        return null;
      }
    },
  };
}
