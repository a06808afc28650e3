import { applyImport, previewBackup, revertImport } from '@/usecases/diaryTransfer';

import { createFakeDatabase } from '../fakes/database';
import {
  createDiaryDatabase,
  importFile,
  readSettings,
  readSortedDiary,
} from '../support/diaryDatabase';
import { buildBackupText, NOW, parseBackupText } from '../support/diaryFiles';
import {
  buildCheckin,
  buildDayRecord,
  buildMedicine,
  buildMovement,
  buildNoPoopEntry,
} from '../support/factories';

const DAY = '2027-01-05';
const movement = buildMovement(DAY);
const noPoopEntry = buildNoPoopEntry(DAY, { notes: 'Bloated' });

async function mergeBackup(storedDiary, backup, options = {}) {
  const database = await createDiaryDatabase(storedDiary);
  const { summary } = await importFile(database, buildBackupText(backup), options);
  return { ...(await readSortedDiary(database)), settings: await readSettings(database), summary };
}

describe('entries', () => {
  test('a newer version in the file replaces the stored one', async () => {
    const newerMovement = { ...movement, bristol: 6, updatedAt: NOW };

    const { entries, summary } = await mergeBackup(
      { entries: [movement] },
      { entries: [newerMovement] },
    );

    expect(entries).toEqual([newerMovement]);
    expect(summary.entries).toMatchObject({ addedCount: 0, updatedCount: 1, skippedCount: 0 });
  });

  test('a version that is older by instant is skipped as a conflict', async () => {
    const olderMovement = { ...movement, bristol: 6, updatedAt: '2027-01-05T23:00:00+09:00' };

    const { entries, summary } = await mergeBackup(
      { entries: [movement] },
      { entries: [olderMovement] },
    );

    expect(entries).toEqual([movement]);
    expect(summary.entries).toMatchObject({ skippedCount: 1, conflictCount: 1 });
  });

  test('of two versions in one file, the newer is added', async () => {
    const newerMovement = { ...movement, bristol: 6, updatedAt: NOW };

    const { entries } = await mergeBackup({}, { entries: [newerMovement, movement] });

    expect(entries).toEqual([newerMovement]);
  });
});

describe('no-poop entries', () => {
  test('a movement removes the stored no-poop entry, whose note is reported', async () => {
    const { entries, summary } = await mergeBackup(
      { entries: [noPoopEntry] },
      { entries: [movement] },
    );

    expect(entries).toEqual([movement]);
    expect(summary).toMatchObject({
      entries: { addedCount: 1, removedCount: 1 },
      discardedNotes: [{ source: 'diary', dayKey: DAY, notes: 'Bloated' }],
    });
  });

  test.each([
    ['the diary', [movement], [noPoopEntry]],
    ['the same file', [], [noPoopEntry, movement]],
  ])(
    'a no-poop entry is skipped for a movement in %s',
    async (_name, storedEntries, fileEntries) => {
      const { entries, summary } = await mergeBackup(
        { entries: storedEntries },
        { entries: fileEntries },
      );

      expect(entries).toEqual([movement]);
      expect(summary.discardedNotes).toEqual([{ source: 'file', dayKey: DAY, notes: 'Bloated' }]);
    },
  );

  test('the newer of two no-poop entries on one day wins', async () => {
    const newerNoPoopEntry = buildNoPoopEntry(DAY, { updatedAt: NOW });

    const { entries } = await mergeBackup(
      { entries: [noPoopEntry] },
      { entries: [newerNoPoopEntry] },
    );

    expect(entries).toEqual([newerNoPoopEntry]);
  });

  test('two no-poop entries can swap days', async () => {
    const otherNoPoopEntry = buildNoPoopEntry('2027-01-06');
    const swappedNoPoopEntries = [
      { ...otherNoPoopEntry, id: noPoopEntry.id, updatedAt: NOW },
      { ...noPoopEntry, id: otherNoPoopEntry.id, updatedAt: NOW },
    ];

    const { entries } = await mergeBackup(
      { entries: [noPoopEntry, otherNoPoopEntry] },
      { entries: swappedNoPoopEntries },
    );

    expect(entries).toEqual(swappedNoPoopEntries);
  });

  test('a no-poop entry can take the day that a movement leaves', async () => {
    const fileEntries = [buildMovement('2027-01-06', { id: movement.id }), noPoopEntry];

    const { entries } = await mergeBackup({ entries: [movement] }, { entries: fileEntries });

    expect(entries).toEqual(fileEntries);
  });
});

describe('check-ins', () => {
  const olderCheckin = buildCheckin(DAY, ['spicy']);
  const newerCheckin = { ...buildCheckin(DAY, ['dairy']), updatedAt: '2027-01-06T08:00:00-08:00' };

  test.each([
    ['file', olderCheckin, newerCheckin],
    ['diary', newerCheckin, olderCheckin],
  ])('the newer one in the %s wins', async (_name, storedCheckin, fileCheckin) => {
    const { checkins } = await mergeBackup(
      { checkins: [storedCheckin] },
      { checkins: [fileCheckin] },
    );

    expect(checkins).toEqual([newerCheckin]);
  });
});

test.each([
  [true, 'dark'],
  [false, 'system'],
])('with includesPreferences %s the theme becomes %s', async (includesPreferences, expected) => {
  const { settings } = await mergeBackup(
    { entries: [movement] },
    { settings: { themeMode: 'dark' } },
    { includesPreferences },
  );

  expect(settings.themeMode).toBe(expected);
});

test('undoing a restore returns the preferences', async () => {
  const database = await createDiaryDatabase();
  const result = await importFile(database, buildBackupText({ settings: { themeMode: 'dark' } }));

  await database.runTransaction((repos) => revertImport(repos, result));

  expect((await readSettings(database)).themeMode).toBe('system');
});

describe('a future updatedAt', () => {
  const backup = { entries: [{ ...movement, updatedAt: '2062-01-05T08:00:00-08:00' }] };

  test('is stored as now', async () => {
    const { entries } = await mergeBackup({}, backup, { now: NOW });

    expect(entries).toEqual([{ ...movement, updatedAt: NOW }]);
  });

  test('does not rewrite an equal record', async () => {
    const { summary } = await mergeBackup({ entries: [movement] }, backup);

    expect(summary.entries).toMatchObject({ updatedCount: 0, skippedCount: 1 });
  });
});

test('a preview counts the changes and writes nothing', async () => {
  const database = await createDiaryDatabase({ entries: [noPoopEntry] });
  const file = await parseBackupText(buildBackupText({ entries: [movement] }));

  const { summary } = await database.runQuery((repos) => previewBackup(repos, file, NOW));

  expect(summary.entries).toMatchObject({ addedCount: 1, removedCount: 1 });
  expect((await readSortedDiary(database)).entries).toEqual([noPoopEntry]);
});

test('a write that fails halfway leaves the diary unchanged', async () => {
  const database = await createDiaryDatabase({ entries: [noPoopEntry] });
  const file = await parseBackupText(buildBackupText({ entries: [movement] }));

  const result = database.runTransaction((repos) => {
    jest.spyOn(repos.entries, 'saveAll').mockRejectedValue(new Error('SQLITE_FULL'));
    return applyImport(repos, { kind: 'backup', diary: file }, NOW, jest.fn());
  });

  await expect(result).rejects.toThrow('SQLITE_FULL');
  expect((await readSortedDiary(database)).entries).toEqual([noPoopEntry]);
});

test('reports the progress of a large file', async () => {
  const onProgress = jest.fn();

  await importFile(createFakeDatabase(), `date,type${'\n2027-01-05,4'.repeat(5000)}`, {
    onProgress,
  });

  expect(onProgress.mock.calls.flat()).toEqual([0, 0.4, 0.8, 1]);
});

describe('day records and medicines', () => {
  test('the note of a replaced day record is reported', async () => {
    const newerRecord = buildDayRecord(DAY, { bloating: 2, updatedAt: NOW });

    const { summary } = await mergeBackup(
      { dayRecords: [buildDayRecord(DAY, { note: 'Train ride' })] },
      { dayRecords: [newerRecord] },
    );

    expect(summary.discardedNotes).toEqual([{ source: 'diary', dayKey: DAY, notes: 'Train ride' }]);
  });

  test('a medicine that was added on two phones stays one', async () => {
    const backup = {
      medicines: [buildMedicine('macrogol', { id: 'other' })],
      dayRecords: [buildDayRecord(DAY, { medicineIds: ['other'] })],
    };

    const diary = await mergeBackup(
      { medicines: [buildMedicine('Macrogol', { id: 'stored' })] },
      backup,
    );

    expect(diary).toMatchObject({
      medicines: [{ id: 'stored' }],
      dayRecords: [{ medicineIds: ['stored'] }],
    });
  });
});
