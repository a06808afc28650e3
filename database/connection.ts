export type SqlValue = string | number | null;

/** The subset of expo-sqlite's `SQLiteDatabase` that the repos use. */
export interface SqliteConnection {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, params: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(sql: string, params: SqlValue[]) => Promise<Row[]>;
  isInTransactionAsync: () => Promise<boolean>;
  closeAsync: () => Promise<void>;
}

export interface SqliteDriver {
  openConnection: () => Promise<SqliteConnection>;
  /** Deletes the database file and its journal files. The connection is closed beforehand. */
  deleteFiles: () => Promise<void>;
}

/** Unlike expo-sqlite's `withTransactionAsync`, returns the task's result and keeps its error. */
export async function runInTransaction<Result>(
  connection: SqliteConnection,
  task: () => Promise<Result>,
): Promise<Result> {
  await connection.execAsync('BEGIN');
  try {
    const result = await task();
    await connection.execAsync('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself after SQLITE_FULL or SQLITE_IOERR, and a second ROLLBACK throws.
    if (await connection.isInTransactionAsync()) {
      await connection.execAsync('ROLLBACK');
    }
    throw error;
  }
}
