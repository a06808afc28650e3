import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from '@/database/connection';
import { memoizeFunction } from '@/domain/memoize';

/**
 * Opens a connection that prepares each statement once. The methods of `SQLiteDatabase` prepare and
 * finalize it on every call, which is two more native calls each time. Closing finalizes them all.
 */
export async function openSqliteConnection(databaseName: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(databaseName);
  // A statement has one cursor, so overlapping calls with the same SQL each take their own.
  const getIdleStatements = memoizeFunction<string, SQLiteStatement[]>(() => []);

  async function executeStatement<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    const statement = getIdleStatements(sql).pop() ?? (await database.prepareAsync(sql));
    try {
      const result = await statement.executeAsync<Row>(params);
      const rows = await result.getAllAsync();
      getIdleStatements(sql).push(statement);
      return rows;
    } catch (error) {
      // A failed statement would report its error again when it is next reset or finalized.
      await statement.finalizeAsync();
      throw error;
    }
  }

  return {
    getAllAsync: executeStatement,
    runAsync: executeStatement,
    execAsync: (sql) => database.execAsync(sql),
    isInTransactionAsync: () => database.isInTransactionAsync(),
    closeAsync: () => database.closeAsync(),
  };
}
