// Users hold files like these, so every release must open them. Add fixtures; never edit one.
import { createSqliteDatabase } from '@/database/sqliteDatabase';
import { parseSearchTerms } from '@/domain/history/search';
import { readSearchPage } from '@/usecases/dayReads';

import {
  createDiaryDatabase,
  importFile,
  readSettings,
  readSortedDiary,
} from '../support/diaryDatabase';
import { readFixture } from '../support/diaryFiles';
import { VERSION_1_DIARY, VERSION_2_DIARY } from '../support/fixtureDiary';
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

async function openDump(fixtureName: string, extraSql = '') {
  const driver = createNodeSqliteDriver();
  const connection = await driver.openConnection();
  await connection.execAsync(readFixture(fixtureName) + extraSql);
  await connection.closeAsync();
  const database = createSqliteDatabase(driver);
  await database.openDatabase();
  return database;
}

test('a version 1 backup restores the diary and the preferences', async () => {
  const database = await createDiaryDatabase();

  await importFile(database, readFixture('backup-v1.json'));

  expect(await readSortedDiary(database)).toEqual(VERSION_1_DIARY);
  expect(await readSettings(database)).toMatchObject(FIXTURE_PREFERENCES);
});

test('a version 1 export imports the entries and the tags of their days', async () => {
  const database = await createDiaryDatabase();

  await importFile(database, readFixture('export-v1.csv'));

  expect(await readSortedDiary(database)).toMatchObject({
    entries: VERSION_1_DIARY.entries,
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

  expect(await readSortedDiary(database)).toEqual(VERSION_1_DIARY);
  expect(await readSettings(database)).toMatchObject({
    ...FIXTURE_PREFERENCES,
    nudgeDismissedOn: '2027-01-04',

    lastBackupAt: '2026-12-01T10:00:00-08:00',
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

test.each([
  ['the days up to the last dismissal', 0, 3],
  ['no day that an import added since', 1, 2],
  ['no less than zero', 12, 0],
])(
  'the backup count of a version 1 database is %s',
  async (_name, backfilledDayCount, expected) => {
    const database = await openDump(
      'database-v1.sql',
      `UPDATE settings SET backfilledDayCount = ${backfilledDayCount}`,
    );

    expect((await readSettings(database)).backupDayCount).toBe(expected);
  },
);

test('the notes of a version 1 database can be searched', async () => {
  const database = await openDump('database-v1.sql');
  const criteria = { terms: parseSearchTerms('pebbles'), isAbnormalOnly: true, isBloodOnly: false };

  const { records } = await database.runQuery((repos) => readSearchPage(repos, criteria, 0));

  expect(records.entries).toEqual([VERSION_1_DIARY.entries[1]]);
});

test('a version 2 database opens with its diary', async () => {
  expect(await readSortedDiary(await openDump('database-v2.sql'))).toEqual(VERSION_2_DIARY);
});

test('a version 2 backup restores the diary', async () => {
  const database = await createDiaryDatabase();

  await importFile(database, readFixture('backup-v2.json'));

  expect(await readSortedDiary(database)).toEqual(VERSION_2_DIARY);
});

test('a version 2 export imports the entries', async () => {
  const database = await createDiaryDatabase();

  await importFile(database, readFixture('export-v2.csv'));

  expect((await readSortedDiary(database)).entries).toEqual(VERSION_2_DIARY.entries);
});
