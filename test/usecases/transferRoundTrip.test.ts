import * as fc from 'fast-check';

import { FOOD_TAG_IDS } from '@/domain/diet';
import {
  BRISTOL_TYPES,
  findDayConflict,
  isMovement,
  SEVERITIES,
  STOOL_COLORS,
} from '@/domain/entry';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { createBackupFile } from '@/domain/transfer/backup/backupFormat';
import { createCsvFile } from '@/domain/transfer/csv/createCsvFile';
import { revertImport } from '@/usecases/diaryTransfer';

import {
  createDiaryDatabase,
  importFile,
  readSortedDiary,
  sortDiary,
} from '../support/diaryDatabase';
import { NOW } from '../support/diaryFiles';
import { buildDayRecord, buildMovement, buildNoPoopEntry } from '../support/factories';

const PARAMETERS = { seed: 20270109, numRuns: 50 };

// Few days and ids, so that two generated diaries collide often.
const dayKeyArbitrary = fc.constantFrom('2024-02-29', '2026-03-08', '2026-11-01', '2027-01-08');
const idArbitrary = fc.constantFrom('a', 'b', 'c', 'd', 'e', '1');
const timeArbitrary = fc.constantFrom(
  '00:00:00+14:00',
  '07:42:09+05:45',
  '12:00:00+00:00',
  '23:59:59-11:00',
);
const timestampArbitrary = fc.tuple(dayKeyArbitrary, timeArbitrary).map((parts) => parts.join('T'));
const notesArbitrary = fc.oneof(
  fc.string({ unit: 'grapheme' }),
  fc.string({ unit: fc.constantFrom(...`=+-@'",; \t\r\n\ufeffa`) }),
);
const detailsArbitrary = fc.record({
  bristol: fc.constantFrom(...BRISTOL_TYPES),
  color: fc.constantFrom(null, ...STOOL_COLORS),
  pain: fc.constantFrom(...SEVERITIES),
  strain: fc.constantFrom(...SEVERITIES),
  urgency: fc.constantFrom(...SEVERITIES),
  blood: fc.boolean(),
  mucus: fc.boolean(),
  nocturnal: fc.boolean(),
  incomplete: fc.boolean(),
  accident: fc.boolean(),
  durationSec: fc.option(fc.nat(3600)),
});
const entryArbitrary = fc
  .record({
    id: idArbitrary,
    dayKey: dayKeyArbitrary,
    time: timeArbitrary,
    details: fc.option(detailsArbitrary, { freq: 2 }),
    notes: notesArbitrary,
    timeUnknown: fc.boolean(),
    createdAt: timestampArbitrary,
    updatedAt: timestampArbitrary,
  })
  .map(({ dayKey, time, details, ...fields }) => {
    const overrides = { ...fields, ...details, occurredAt: `${dayKey}T${time}` };
    return details ? buildMovement(dayKey, overrides) : buildNoPoopEntry(dayKey, overrides);
  });
const checkinArbitrary = fc.record({
  dayKey: dayKeyArbitrary,
  tags: fc.subarray([...FOOD_TAG_IDS]),
  updatedAt: timestampArbitrary,
});
const dayRecordArbitrary = fc
  .tuple(dayKeyArbitrary, fc.constantFrom(...SEVERITIES), notesArbitrary)
  .map(([dayKey, bellyPain, note]) => buildDayRecord(dayKey, { bellyPain, note }));
const diaryArbitrary = fc.record({
  entries: fc
    .uniqueArray(entryArbitrary, { minLength: 1, maxLength: 6, selector: ({ id }) => id })
    .map((entries) =>
      entries.filter((entry, index) => !hasConflict(entry, entries.slice(0, index))),
    ),
  checkins: fc.uniqueArray(checkinArbitrary, { maxLength: 4, selector: ({ dayKey }) => dayKey }),
  dayRecords: fc.uniqueArray(dayRecordArbitrary, {
    maxLength: 2,
    selector: ({ dayKey }) => dayKey,
  }),
});

function hasConflict(entry, entries) {
  return (
    findDayConflict(
      entry,
      entries.filter(({ dayKey }) => dayKey === entry.dayKey),
    ) !== null
  );
}

function exportBackup(diary) {
  return createBackupFile(diary, DEFAULT_SETTINGS, NOW);
}

function exportCsv(diary) {
  return createCsvFile(diary, NOW);
}

function listMovementIds(entries) {
  return new Set(entries.filter(isMovement).map(({ id }) => id));
}

/** Exports `fileDiary`, and imports the file into a database that holds `storedDiary`. */
async function transferDiary(exportFile, fileDiary, storedDiary = {}, resolution = 'skip') {
  const { content } = exportFile(fileDiary);
  const database = await createDiaryDatabase(storedDiary);
  const result = await importFile(database, content, { resolution });
  return { database, content, result, diary: await readSortedDiary(database) };
}

function assertForEachDiary(checkDiary) {
  return fc.assert(fc.asyncProperty(diaryArbitrary.map(sortDiary), checkDiary), PARAMETERS);
}

/** Calls `checkResult` with the result of merging each generated diary into another. */
function assertForEachMerge(exportFile, resolution, checkResult) {
  const property = fc.asyncProperty(
    diaryArbitrary,
    diaryArbitrary,
    async (fileDiary, storedDiary) => {
      const transfer = await transferDiary(exportFile, fileDiary, storedDiary, resolution);
      await checkResult({ ...transfer, fileDiary, storedDiary });
    },
  );
  return fc.assert(property, PARAMETERS);
}

test('a restored backup is the same diary', () =>
  assertForEachDiary(async (original) => {
    expect((await transferDiary(exportBackup, original)).diary).toEqual(original);
  }));

test('an imported export has the same entries', () =>
  assertForEachDiary(async (original) => {
    expect((await transferDiary(exportCsv, original)).diary.entries).toEqual(original.entries);
  }));

test('an imported export has the foods of the days with entries', () =>
  assertForEachDiary(async (original) => {
    const expectedCheckins = original.checkins
      .filter(({ dayKey }) => original.entries.some((entry) => entry.dayKey === dayKey))
      .map((checkin) => ({ ...checkin, updatedAt: expect.any(String) }));

    expect((await transferDiary(exportCsv, original)).diary.checkins).toEqual(expectedCheckins);
  }));

test('a merged backup keeps every movement of both sides', () =>
  assertForEachMerge(exportBackup, undefined, ({ diary, fileDiary, storedDiary }) => {
    expect(listMovementIds(diary.entries)).toEqual(
      listMovementIds([...fileDiary.entries, ...storedDiary.entries]),
    );
  }));

test.each(['addNew', 'skip'])('a CSV imported with %s changes no stored movement', (resolution) =>
  assertForEachMerge(exportCsv, resolution, ({ diary, storedDiary }) => {
    expect(diary.entries).toEqual(expect.arrayContaining(storedDiary.entries.filter(isMovement)));
  }),
);

describe.each([
  ['a backup', exportBackup, undefined],
  ['a CSV with useFile', exportCsv, 'useFile'],
  ['a CSV with addNew', exportCsv, 'addNew'],
  ['a CSV with skip', exportCsv, 'skip'],
])('%s, merged into another diary,', (_name, exportFile, resolution) => {
  test('leaves no no-poop entry beside another entry', () =>
    assertForEachMerge(exportFile, resolution, ({ diary: { entries } }) => {
      expect(entries.filter((entry) => hasConflict(entry, entries))).toEqual([]);
    }));

  test('changes nothing the second time', () =>
    assertForEachMerge(exportFile, resolution, async ({ database, content, diary }) => {
      await importFile(database, content, { resolution });

      expect(await readSortedDiary(database)).toEqual(diary);
    }));

  test('is undone exactly', () =>
    assertForEachMerge(exportFile, resolution, async ({ database, result, storedDiary }) => {
      await database.runTransaction((repos) => revertImport(repos, result));

      expect(await readSortedDiary(database)).toEqual(sortDiary(storedDiary));
    }));
});
