import { createCsvFile } from '@/domain/transfer/csv/createCsvFile';
import { applyImport, previewImport } from '@/store/transfer/diaryImport';

import { createFakeDatabase } from '../fakes/database';
import {
  createDiaryDatabase,
  importFile,
  readSettings,
  readSortedDiary,
} from '../support/diaryDatabase';
import { buildBackupText, NOW, parseValidFile } from '../support/diaryFiles';
import { buildCheckin, buildMovement, buildNoPoopEntry } from '../support/factories';

const DAY = '2027-01-05';
const movement = buildMovement(DAY);
const mark = buildNoPoopEntry(DAY, { notes: 'Bloated' });

async function mergeBackup(storedDiary, backup) {
  const database = await createDiaryDatabase(storedDiary);
  const summary = await importFile(database, buildBackupText(backup));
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

  test('a row without updatedAt overwrites nothing', async () => {
    const database = await createDiaryDatabase({ entries: [movement] });

    await importFile(database, `id,date,type\n${movement.id},2027-01-08,7`);

    expect((await readSortedDiary(database)).entries).toEqual([movement]);
  });

  test('a second import of a spreadsheet with equal rows skips both', async () => {
    const database = await createDiaryDatabase();
    const content = 'date,type\n2027-01-05,4\n2027-01-05,4';
    await importFile(database, content);

    const summary = await importFile(database, content);

    expect(summary.entries).toMatchObject({ addedCount: 0, skippedCount: 2, conflictCount: 0 });
  });
});

describe('no-poop marks', () => {
  test('a movement removes the stored mark, whose note is reported', async () => {
    const { entries, summary } = await mergeBackup({ entries: [mark] }, { entries: [movement] });

    expect(entries).toEqual([movement]);
    expect(summary).toMatchObject({
      entries: { addedCount: 1, removedCount: 1 },
      discardedNotes: [{ source: 'diary', dayKey: DAY, notes: 'Bloated' }],
    });
  });

  test.each([
    ['the diary', [movement], [mark]],
    ['the same file', [], [mark, movement]],
  ])('a mark is skipped for a movement in %s', async (_name, storedEntries, fileEntries) => {
    const { entries, summary } = await mergeBackup(
      { entries: storedEntries },
      { entries: fileEntries },
    );

    expect(entries).toEqual([movement]);
    expect(summary.discardedNotes).toEqual([{ source: 'file', dayKey: DAY, notes: 'Bloated' }]);
  });

  test('the newer of two marks on one day wins', async () => {
    const newerMark = buildNoPoopEntry(DAY, { updatedAt: NOW });

    const { entries } = await mergeBackup({ entries: [mark] }, { entries: [newerMark] });

    expect(entries).toEqual([newerMark]);
  });

  test('a mark without updatedAt does not replace the stored one', async () => {
    const database = await createDiaryDatabase({ entries: [mark] });

    await importFile(database, 'date,time,type\n2027-01-05,23:00,none');

    expect((await readSortedDiary(database)).entries).toEqual([mark]);
  });

  test('two marks can swap days', async () => {
    const otherMark = buildNoPoopEntry('2027-01-06');
    const swappedMarks = [
      { ...otherMark, id: mark.id, updatedAt: NOW },
      { ...mark, id: otherMark.id, updatedAt: NOW },
    ];

    const { entries } = await mergeBackup(
      { entries: [mark, otherMark] },
      { entries: swappedMarks },
    );

    expect(entries).toEqual(swappedMarks);
  });

  test('a mark can take the day that a movement leaves', async () => {
    const fileEntries = [buildMovement('2027-01-06', { id: movement.id }), mark];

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

  test('a CSV does not overwrite foods, however new its entry is', async () => {
    const database = await createDiaryDatabase({ checkins: [newerCheckin] });
    const diary = { entries: [{ ...movement, updatedAt: NOW }], checkins: [olderCheckin] };

    const summary = await importFile(database, createCsvFile(diary, NOW).content);

    expect((await readSortedDiary(database)).checkins).toEqual([newerCheckin]);
    expect(summary.checkins).toMatchObject({ skippedCount: 1, conflictCount: 1 });
  });
});

test.each([
  ['is empty', {}, 'dark'],
  ['has an entry', { entries: [movement] }, 'system'],
  ['has a check-in', { checkins: [buildCheckin(DAY)] }, 'system'],
])('preferences apply only to an empty diary: the diary %s', async (_name, diary, expected) => {
  const { settings } = await mergeBackup(diary, { settings: { themeMode: 'dark' } });

  expect(settings.themeMode).toBe(expected);
});

test('a preview counts the changes and writes nothing', async () => {
  const database = await createDiaryDatabase({ entries: [mark] });
  const file = parseValidFile(buildBackupText({ entries: [movement] }));

  const summary = await database.runQuery((repos) => previewImport(repos, file));

  expect(summary.entries).toMatchObject({ addedCount: 1, removedCount: 1 });
  expect((await readSortedDiary(database)).entries).toEqual([mark]);
});

test('a write that fails halfway leaves the diary unchanged', async () => {
  const database = await createDiaryDatabase({ entries: [mark] });
  const file = parseValidFile(buildBackupText({ entries: [movement] }));

  const result = database.runTransaction((repos) => {
    jest.spyOn(repos.checkinRepo, 'saveAll').mockRejectedValue(new Error('SQLITE_FULL'));
    return applyImport(repos, file, jest.fn());
  });

  await expect(result).rejects.toThrow('SQLITE_FULL');
  expect((await readSortedDiary(database)).entries).toEqual([mark]);
});

test('reports the progress of a large file', async () => {
  const onProgress = jest.fn();

  await importFile(createFakeDatabase(), `date,type${'\n2027-01-05,4'.repeat(5000)}`, onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0, 0.4, 0.8, 1]);
});
