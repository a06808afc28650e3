import {
  KDF_PARAMETERS,
  KDF_SALT_BYTE_COUNT,
  normalizePassword,
  serializeProtectedBackup,
  type ProtectedBackup,
} from '@/domain/transfer/backup/protectedBackup';
import type { CryptoService } from '@/services/types';

export interface PasswordRequest {
  password: string;
  /** Receives the finished fraction of the key derivation, from 0 to 1. */
  onProgress: (fraction: number) => void;
}

/** Returns the envelope's text. */
export async function encryptBackup(
  crypto: CryptoService,
  backupText: string,
  { password, onProgress }: PasswordRequest,
): Promise<string> {
  const parameters = {
    kdf: KDF_PARAMETERS,
    salt: await crypto.createRandomBytes(KDF_SALT_BYTE_COUNT),
  };
  const key = await crypto.deriveKey(normalizePassword(password), parameters, onProgress);
  const encrypted = await crypto.encryptBytes(new TextEncoder().encode(backupText), key);
  return serializeProtectedBackup({ ...parameters, ...encrypted });
}

/** Returns null for a wrong password and for an altered file, which cannot be told apart. */
export async function decryptBackup(
  crypto: CryptoService,
  backup: ProtectedBackup,
  { password, onProgress }: PasswordRequest,
): Promise<Uint8Array | null> {
  return crypto.decryptBytes(
    backup,
    await crypto.deriveKey(normalizePassword(password), backup, onProgress),
  );
}
