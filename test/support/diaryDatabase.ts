import { createSqliteDatabase } from '@/database/sqliteDatabase';
import { readDiary } from '@/store/transfer/diaryExport';
import { applyImport } from '@/store/transfer/diaryImport';

import { parseValidFile } from './diaryFiles';
import { createNodeSqliteDriver } from './nodeSqliteDriver';

/** Property tests open hundreds of databases, and would spend most of their time in fsync. */
export function createUnsyncedDriver() {
  const driver = createNodeSqliteDriver();
  async function openConnection() {
    const connection = await driver.openConnection();
    await connection.execAsync('PRAGMA synchronous = OFF');
    return connection;
  }
  return { ...driver, openConnection };
}

/** Returns a real SQLite database that holds the given records. */
export async function createDiaryDatabase({ entries = [], checkins = [] } = {}) {
  const database = createSqliteDatabase(createUnsyncedDriver());
  await database.openDatabase();
  await database.runTransaction(async ({ entryRepo, checkinRepo }) => {
    await entryRepo.saveAll(entries);
    await checkinRepo.saveAll(checkins);
  });
  return database;
}

export function sortDiary({ entries, checkins }) {
  return {
    entries: entries.toSorted((left, right) => left.id.localeCompare(right.id)),
    checkins: checkins.toSorted((left, right) => left.dayKey.localeCompare(right.dayKey)),
  };
}

export async function readSortedDiary(database) {
  return sortDiary(await database.runQuery(readDiary));
}

export function readSettings(database) {
  return database.runQuery(({ settingsRepo }) => settingsRepo.readSettings());
}

export function importFile(database, content: string, onProgress = jest.fn()) {
  const file = parseValidFile(content);
  return database.runTransaction((repos) => applyImport(repos, file, onProgress));
}
