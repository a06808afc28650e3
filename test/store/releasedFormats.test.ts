// Users hold files like these, so every release must open them. Add fixtures; never edit one.
import { createSqliteDatabase } from '@/database/sqliteDatabase';

import {
  createDiaryDatabase,
  importFile,
  readSettings,
  readSortedDiary,
} from '../support/diaryDatabase';
import { readFixture } from '../support/diaryFiles';
import { FIXTURE_DIARY } from '../support/fixtureDiary';
import { createNodeSqliteDriver } from '../support/nodeSqliteDriver';

const FIXTURE_PREFERENCES = {
  timerThresholdMin: 15,
  remindersOn: false,
  dailyReminderOn: true,
  dailyReminderTime: '21:30',
  themeMode: 'dark',
  accentName: 'teal',
  highContrastOn: true,
};

async function openDump(fixtureName: string) {
  const driver = createNodeSqliteDriver();
  const connection = await driver.openConnection();
  await connection.execAsync(readFixture(fixtureName));
  await connection.closeAsync();
  const database = createSqliteDatabase(driver);
  await database.openDatabase();
  return database;
}

test('a version 1 backup restores the diary and the preferences', async () => {
  const database = await createDiaryDatabase();

  await importFile(database, readFixture('backup-v1.json'));

  expect(await readSortedDiary(database)).toEqual(FIXTURE_DIARY);
  expect(await readSettings(database)).toMatchObject(FIXTURE_PREFERENCES);
});

test('a version 1 export imports the entries and the tags of their days', async () => {
  const database = await createDiaryDatabase();

  await importFile(database, readFixture('export-v1.csv'));

  expect(await readSortedDiary(database)).toMatchObject({
    entries: FIXTURE_DIARY.entries,
    checkins: [
      { dayKey: '2026-11-01', tags: ['spicy', 'red-meat', 'gluten-wheat'] },
      { dayKey: '2026-12-24', tags: [] },
    ],
  });
});

test('the export fixture keeps its byte-order mark and CRLF line endings', () => {
  expect(readFixture('export-v1.csv')).toMatch(/^\ufeffid,.*,updatedAt\r\n/);
});

test('a version 1 database opens with its diary and settings', async () => {
  const database = await openDump('database-v1.sql');

  expect(await readSortedDiary(database)).toEqual(FIXTURE_DIARY);
  expect(await readSettings(database)).toMatchObject({
    ...FIXTURE_PREFERENCES,
    nudgeDismissedOn: '2027-01-04',
    backupPromptDismissedOn: '2027-01-02',
    lastBackupAt: '2026-12-01T10:00:00-08:00',
    backfilledDayCount: 12,
  });
});

test('a version 1 database opens with its lock and its running timer', async () => {
  const database = await openDump('database-v1.sql');

  const [digest, timerSession] = await database.runQuery(({ settingsRepo }) =>
    Promise.all([settingsRepo.readPatternDigest(), settingsRepo.readTimerSession()]),
  );

  expect(digest).toEqual({ patternHash: 'ab'.repeat(32), patternSalt: 'cd'.repeat(16) });
  expect(timerSession).toEqual({
    startedAt: '2027-01-09T11:55:00-08:00',
    running: true,
    stoppedAt: null,
    notificationId: 'timer-reminder',
  });
});
