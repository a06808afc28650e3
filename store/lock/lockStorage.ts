import { createLockRecord, type LockRecord } from '@/domain/lock';
import { serializePattern, type Pattern } from '@/domain/pattern';
import type { Services } from '@/services/types';

export function hashPattern({ crypto }: Services, pattern: Pattern, salt: string): Promise<string> {
  return crypto.computeSha256(`${salt}:${serializePattern(pattern)}`);
}

/** Android returns null after it loses a Keystore key, so null falls back to the database's copy. */
export async function readLockRecord({
  secureStore,
  database,
}: Services): Promise<LockRecord | null> {
  const record = await secureStore.readLockRecord();
  if (record) {
    return record;
  }
  const digest = await database.runQuery(({ settingsRepo }) => settingsRepo.readPatternDigest());
  return digest && createLockRecord(digest);
}

export async function requireLockRecord(services: Services): Promise<LockRecord> {
  const record = await readLockRecord(services);
  if (!record) {
    throw new Error('expected a lock record in the secure store or the database, found none');
  }
  return record;
}

export async function updateLockRecord(
  services: Services,
  changes: Partial<LockRecord>,
): Promise<void> {
  await services.secureStore.saveLockRecord({ ...(await requireLockRecord(services)), ...changes });
}

/** Writes the database's copy and then the secure store. If the latter fails, restores the copy. */
export async function replaceLockRecord(
  { secureStore, database }: Services,
  record: LockRecord | null,
): Promise<void> {
  const digest = record && { patternHash: record.patternHash, patternSalt: record.patternSalt };
  const previousDigest = await database.runQuery(({ settingsRepo }) =>
    settingsRepo.readPatternDigest(),
  );
  await database.runTransaction(({ settingsRepo }) => settingsRepo.savePatternDigest(digest));
  try {
    await secureStore.saveLockRecord(record);
  } catch (error) {
    await database.runTransaction(({ settingsRepo }) =>
      settingsRepo.savePatternDigest(previousDigest),
    );
    throw error;
  }
}
