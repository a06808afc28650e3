import { createTaskQueue } from '@/domain/taskQueue';

import { runInTransaction, type SqliteConnection, type SqliteDriver } from './connection';
import { createIndexRepo } from './indexRepo';
import { migrateSchema } from './migrate';
import { createRecordRepos } from './recordRepos';
import { createSettingsRepo } from './settingsRepo';
import type { DiaryDatabase, OpenResult, RepoTask } from './types';

export function createSqliteDatabase(driver: SqliteDriver): DiaryDatabase {
  // A statement on the single connection would join any open transaction, so all work is queued.
  const enqueueTask = createTaskQueue();
  let connection: SqliteConnection | null = null;

  function getConnection(): SqliteConnection {
    if (!connection) {
      throw new Error('connection is null; openDatabase() has not succeeded');
    }
    return connection;
  }

  async function closeConnection(): Promise<void> {
    const closingConnection = connection;
    connection = null;
    await closingConnection?.closeAsync();
  }

  async function openConnection(): Promise<OpenResult> {
    await closeConnection();
    connection = await driver.openConnection();
    try {
      // secure_delete overwrites deleted content, which otherwise stays in the file's free pages.
      await connection.execAsync('PRAGMA secure_delete = ON');
      const openResult = await migrateSchema(connection);
      if (openResult === 'newerVersion') {
        await closeConnection();
      }
      return openResult;
    } catch (error) {
      await closeConnection();
      throw error;
    }
  }

  async function recreateFile(): Promise<void> {
    await closeConnection();
    try {
      await driver.deleteFiles();
    } finally {
      await openConnection();
    }
  }

  function runWithRepos<Result>(task: RepoTask<Result>): Promise<Result> {
    return task({
      ...createRecordRepos(getConnection()),
      indexRepo: createIndexRepo(getConnection()),
      settingsRepo: createSettingsRepo(getConnection()),
    });
  }

  return {
    openDatabase: () => enqueueTask(openConnection),
    runQuery: (task) => enqueueTask(() => runWithRepos(task)),
    runTransaction: (task) =>
      enqueueTask(() => runInTransaction(getConnection(), () => runWithRepos(task))),
    resetDatabase: () => enqueueTask(recreateFile),
  };
}
