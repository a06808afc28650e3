import { createSqliteDatabase } from '@/database/sqliteDatabase';
import { mapRecordNames, RECORD_TYPES } from '@/domain/recordTypes';
import { readDiary, writeRecords } from '@/usecases/diaryRecords';
import { applyImport } from '@/usecases/diaryTransfer';

import { NOW, parseBackupText, readCsv } from './diaryFiles';
import { createNodeSqliteDriver } from './nodeSqliteDriver';
import { createFakeDatabase } from '../fakes/database';

/** The in-memory fake must pass the same repo tests as SQLite. */
export const DATABASE_FACTORIES = [
  ['SQLite', () => createSqliteDatabase(createNodeSqliteDriver())],
  ['in-memory fake', createFakeDatabase],
];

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
export async function createDiaryDatabase(records = {}) {
  const database = createSqliteDatabase(createUnsyncedDriver());
  await database.openDatabase();
  await database.runTransaction((repos) => writeRecords(repos, { saved: records }));
  return database;
}

/** Returns a whole diary with each list in key order. */
export function sortDiary(diary) {
  return mapRecordNames((name) => {
    const { getKey } = RECORD_TYPES[name];
    return (diary[name] ?? []).toSorted((left, right) => getKey(left).localeCompare(getKey(right)));
  });
}

export async function readSortedDiary(database) {
  return sortDiary(await database.runQuery(readDiary));
}

export function readSettings(database) {
  return database.runQuery(({ settingsRepo }) => settingsRepo.readSettings());
}

/** Imports a backup or a CSV file. `options` also takes the choices of `readCsv`. */
export async function importFile(database, content: string, options = {}) {
  const {
    resolution = 'skip',
    includesPreferences = true,
    now = NOW,
    onProgress = jest.fn(),
  } = options;
  const request = content.startsWith('{')
    ? { kind: 'backup', diary: await parseBackupText(content), includesPreferences }
    : { kind: 'csv', records: await readCsv(content, options), resolution };
  return database.runTransaction((repos) => applyImport(repos, request, now, onProgress));
}
