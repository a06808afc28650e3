import { createSqliteDatabase } from '@/database/sqliteDatabase';

import { createUnsyncedDriver } from './diaryDatabase';

/** Opens real SQLite and calls `onStatement(sql, params, connection)` before every statement. */
export async function openObservedDatabase(onStatement) {
  const driver = createUnsyncedDriver();

  async function openConnection() {
    const connection = await driver.openConnection();
    const observeMethod = (methodName: string) => async (sql, params) => {
      await onStatement(sql, params, connection);
      return connection[methodName](sql, params);
    };
    return {
      ...connection,
      execAsync: observeMethod('execAsync'),
      runAsync: observeMethod('runAsync'),
      getAllAsync: observeMethod('getAllAsync'),
    };
  }

  const database = createSqliteDatabase({ ...driver, openConnection });
  await database.openDatabase();
  return database;
}
