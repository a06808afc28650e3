import { fromByteArray, toByteArray } from 'base64-js';
import * as v from 'valibot';

import { countCharacters } from '@/domain/text';
import { InvalidFileError } from '@/domain/transfer/invalidFile';

import { checkFormatVersion } from './backupFormat';

const PROTECTED_BACKUP_FORMAT = 'fennel-protected-backup';
const PROTECTED_BACKUP_VERSION = 1;
export const MIN_PASSWORD_LENGTH = 8;
const NONCE_BYTE_COUNT = 12;
/** The smallest `memoryKiB` that Argon2 allows with one lane. */
const MIN_MEMORY_KIB = 8;

export const KDF_SALT_BYTE_COUNT = 16;

export interface KdfParameters {
  memoryKiB: number;
  passCount: number;
  laneCount: number;
}

/** The Argon2id cost of a new backup, and the highest that a restore accepts. */
export const KDF_PARAMETERS: KdfParameters = { memoryKiB: 19 * 1024, passCount: 2, laneCount: 1 };

/** Holds the envelope of a 50 MB backup, which Base64 makes a third larger. */
export const MAX_PICKED_FILE_SIZE_BYTES = 67 * 1024 * 1024;

export interface ProtectedBackup {
  kdf: KdfParameters;
  salt: Uint8Array;
  nonce: Uint8Array;
  /** Ends with the authentication tag. */
  ciphertext: Uint8Array;
}

const formatSchema = v.object({ format: v.literal(PROTECTED_BACKUP_FORMAT) });

const bytesSchema = v.pipe(
  v.string(),
  v.check((text) => text.length % 4 === 0),
  v.transform((text) => toByteArray(text)),
);

function createCostSchema(minValue: number, maxValue: number) {
  return v.pipe(v.number(), v.integer(), v.minValue(minValue), v.maxValue(maxValue));
}

const envelopeSchema = v.object({
  version: v.literal(PROTECTED_BACKUP_VERSION),
  kdf: v.object({
    name: v.literal('argon2id'),
    memoryKiB: createCostSchema(MIN_MEMORY_KIB, KDF_PARAMETERS.memoryKiB),
    passCount: createCostSchema(1, KDF_PARAMETERS.passCount),
    laneCount: createCostSchema(1, KDF_PARAMETERS.laneCount),
  }),
  salt: v.pipe(bytesSchema, v.length(KDF_SALT_BYTE_COUNT)),
  nonce: v.pipe(bytesSchema, v.length(NONCE_BYTE_COUNT)),
  ciphertext: bytesSchema,
});

export function serializeProtectedBackup({
  kdf,
  salt,
  nonce,
  ciphertext,
}: ProtectedBackup): string {
  return JSON.stringify({
    format: PROTECTED_BACKUP_FORMAT,
    version: PROTECTED_BACKUP_VERSION,
    kdf: { name: 'argon2id', ...kdf },
    salt: fromByteArray(salt),
    nonce: fromByteArray(nonce),
    ciphertext: fromByteArray(ciphertext),
  });
}

/** Returns null if `json` is not an envelope, and throws `InvalidFileError` if it is an unusable one. */
export function parseProtectedBackup(json: unknown): ProtectedBackup | null {
  if (!v.is(formatSchema, json)) {
    return null;
  }
  checkFormatVersion(json, PROTECTED_BACKUP_VERSION);
  const result = v.safeParse(envelopeSchema, json, { abortEarly: true });
  if (!result.success) {
    throw new InvalidFileError(
      'This backup is damaged or was altered, so it can’t be restored. Try another copy of it.',
    );
  }
  return result.output;
}

/** Keyboards differ in how they compose an accented letter. */
export function normalizePassword(password: string): string {
  return password.normalize('NFC');
}

/** Returns the message for each field of a new password, or null where the field is valid. */
export function validateNewPassword(password: string, repeatedPassword: string) {
  const isTooShort = countCharacters(normalizePassword(password)) < MIN_PASSWORD_LENGTH;
  const isRepeated = normalizePassword(password) === normalizePassword(repeatedPassword);
  return {
    passwordError: isTooShort ? `Use ${MIN_PASSWORD_LENGTH} characters or more` : null,
    repetitionError: isRepeated ? null : 'The two passwords don’t match',
  };
}
