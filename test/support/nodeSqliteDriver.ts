import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Database } from 'node-sqlite3-wasm';

import type { SqliteConnection, SqliteDriver } from '@/database/connection';

const cleanupCallbacks = [];

afterEach(() => {
  cleanupCallbacks
    .splice(0)
    .reverse()
    .forEach((runCleanup) => runCleanup());
});

function openConnection(filePath: string): SqliteConnection {
  const database = new Database(filePath);
  cleanupCallbacks.push(() => database.isOpen && database.close());
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, params) => database.run(sql, params),
    getAllAsync: async (sql, params) => database.all(sql, params),
    isInTransactionAsync: async () => database.inTransaction,
    closeAsync: async () => database.close(),
  };
}

/** Runs real SQLite on a temporary file, which is deleted after the test. */
export function createNodeSqliteDriver(): SqliteDriver & { filePath: string } {
  const directory = mkdtempSync(path.join(tmpdir(), 'fennel-'));
  cleanupCallbacks.push(() => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, 'fennel.db');
  return {
    filePath,
    openConnection: async () => openConnection(filePath),
    deleteFiles: async () => rmSync(filePath, { force: true }),
  };
}
