import { runInTransaction, type SqliteConnection } from './connection';
import { CREATE_DIARY } from './migrations/001-create-diary';
import { ADD_DAY_RECORDS } from './migrations/002-add-day-records';
import { refreshSearchColumns } from './recordRepos';
import type { OpenResult } from './types';

/** The migration at index N upgrades schema version N to N + 1. A released one is never edited. */
const MIGRATIONS = [CREATE_DIARY, ADD_DAY_RECORDS];

async function readSchemaVersion(connection: SqliteConnection): Promise<number> {
  const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  if (!row) {
    throw new Error('PRAGMA user_version returned no row');
  }
  return row.user_version;
}

/** Applies the pending migrations in one transaction, so a failure leaves the file unchanged. */
export async function migrateSchema(connection: SqliteConnection): Promise<OpenResult> {
  const schemaVersion = await readSchemaVersion(connection);
  if (schemaVersion > MIGRATIONS.length) {
    return 'newerVersion';
  }
  if (schemaVersion < MIGRATIONS.length) {
    await runInTransaction(connection, async () => {
      for (const migration of MIGRATIONS.slice(schemaVersion)) {
        await connection.execAsync(migration);
      }
      await refreshSearchColumns(connection);
      await connection.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
    });
  }
  return schemaVersion === 0 ? 'created' : 'opened';
}
