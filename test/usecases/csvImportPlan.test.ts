import { sortEntries } from '@/domain/entry';
import { createCsvFile } from '@/domain/transfer/csv/createCsvFile';
import { previewCsv } from '@/domain/transfer/csv/preview';

import {
  createDiaryDatabase,
  importFile,
  readSortedDiary,
  sortDiary,
} from '../support/diaryDatabase';
import { ignoreProgress, NOW, readCsv } from '../support/diaryFiles';
import { buildCheckin, buildDayRecord, buildMovement } from '../support/factories';

const DAY = '2027-01-05';
const HEADER = 'date,time,type';
const storedMovement = buildMovement(DAY, {
  occurredAt: `${DAY}T07:30:20-08:00`,
  pain: 2,
  notes: 'Cramps',
});

async function importCsv(storedDiary, content: string, resolution?: string) {
  const database = await createDiaryDatabase(storedDiary);
  const { summary } = await importFile(database, content, { resolution });
  const diary = await readSortedDiary(database);
  return { ...diary, entries: sortEntries(diary.entries), summary };
}

async function listDifferingDayKeys(storedDiary, content: string) {
  const { differingDays } = await previewCsv(
    sortDiary(storedDiary),
    await readCsv(content),
    NOW,
    ignoreProgress,
  );
  return differingDays.map(({ file }) => file.dayKey);
}

test.each([
  ['the same minute and type', `${HEADER}\n${DAY},7:30,4`],
  ['the same instant in another zone', `date,type\n${DAY}T16:30:00+01:00,4`],
  ['the same type and no time', `date,type\n${DAY},4`],
  ['another day', `${HEADER}\n2027-01-06,7:30,6`],
])('no day differs for a row with %s', async (_name, content) => {
  expect(await listDifferingDayKeys({ entries: [storedMovement] }, content)).toEqual([]);
});

test.each([
  ['another type', `${HEADER}\n${DAY},7:30,6`],
  ['another note', `${HEADER},notes\n${DAY},7:30,4,Fine`],
  ['one more row', `${HEADER}\n${DAY},7:30,4\n${DAY},19:00,4`],
  ['other foods', `${HEADER},foods\n${DAY},7:30,4,dairy`],
])('a day differs if the file has %s', async (_name, content) => {
  const diary = { entries: [storedMovement], checkins: [buildCheckin(DAY, ['spicy'])] };

  expect(await listDifferingDayKeys(diary, content)).toEqual([DAY]);
});

describe('a type that was corrected in a spreadsheet', () => {
  const content = `${HEADER}\n${DAY},7:30,6\n2027-01-06,8:00,3`;

  test.each([
    ['useFile', [3, 6]],
    ['addNew', [3, 4, 6]],
    ['skip', [3, 4]],
  ])('with %s leaves the types %j', async (resolution, expected) => {
    const { entries } = await importCsv({ entries: [storedMovement] }, content, resolution);

    expect(entries.map(({ bristol }) => bristol).sort()).toEqual(expected);
  });

  test('reports the note that useFile removes', async () => {
    const { summary } = await importCsv({ entries: [storedMovement] }, content, 'useFile');

    expect(summary.discardedNotes).toEqual([{ source: 'diary', dayKey: DAY, notes: 'Cramps' }]);
  });
});

test('a cell that was corrected in an export comes in without a new updatedAt', async () => {
  const { content } = createCsvFile({ entries: [storedMovement], checkins: [] }, NOW);

  const { entries } = await importCsv(
    { entries: [storedMovement] },
    content.replace('Cramps', 'Fine'),
    'useFile',
  );

  expect(entries).toEqual([{ ...storedMovement, notes: 'Fine', updatedAt: expect.any(String) }]);
});

test('an entry whose occurredAt was edited moves to that day', async () => {
  const content = `id,occurredAt,type\n${storedMovement.id},2027-01-03T07:30:00-08:00,4`;

  const { entries } = await importCsv({ entries: [storedMovement] }, content, 'useFile');

  expect(entries).toMatchObject([{ id: storedMovement.id, dayKey: '2027-01-03' }]);
});

test('useFile keeps the details that the file has no column for', async () => {
  const { entries } = await importCsv(
    { entries: [storedMovement] },
    `${HEADER},blood\n${DAY},7:30,4,yes`,
    'useFile',
  );

  expect(entries).toMatchObject([{ blood: true, pain: 2, notes: 'Cramps' }]);
});

test.each([
  ['useFile', ['dairy']],
  ['addNew', ['spicy', 'dairy']],
  ['skip', ['spicy']],
])('with %s the foods become %j', async (resolution, expected) => {
  const diary = { checkins: [buildCheckin(DAY, ['spicy'])] };

  const { checkins } = await importCsv(diary, `date,type,foods\n${DAY},,dairy`, resolution);

  expect(checkins).toMatchObject([{ tags: expected }]);
});

test('a day’s note gains the file’s text once, and keeps the rest of its record', async () => {
  const database = await createDiaryDatabase({
    dayRecords: [buildDayRecord(DAY, { note: 'Train ride', factors: ['stress'] })],
  });
  const content = `date,type,blood,mucus\n${DAY},none,yes,yes`;
  await importFile(database, content);

  await importFile(database, content);

  expect((await readSortedDiary(database)).dayRecords).toMatchObject([
    { note: 'Train ride\nMucus', factors: ['stress', 'bleeding'] },
  ]);
});

test('a no-poop row is not added beside a movement', async () => {
  const { entries } = await importCsv(
    { entries: [storedMovement] },
    `date,type\n${DAY},none`,
    'addNew',
  );

  expect(entries).toEqual([storedMovement]);
});

describe('a file that version 1 imported creates no duplicate', () => {
  const noonFields = { occurredAt: `${DAY}T12:00:00-08:00`, id: 'csv-20270105-4-0' };

  test.each([
    [
      'with times',
      `${HEADER}\n${DAY},7:30,4`,
      { occurredAt: `${DAY}T07:30:00-08:00`, id: 'csv-20270105T073000-4-0' },
    ],
    ['without times', `date,type\n${DAY},4`, noonFields],
    ['with times that it dropped', `timestamp,date,type\n${DAY} 21:30,${DAY},4`, noonFields],
    ['with ids', `id,date,type\nA1,${DAY},4`, { ...noonFields, id: 'A1' }],
  ])('%s', async (_name, content, overrides) => {
    const { entries } = await importCsv(
      { entries: [buildMovement(DAY, overrides)] },
      content,
      'addNew',
    );

    expect(entries).toHaveLength(1);
  });

  test('with an AM/PM column that it ignored', async () => {
    const stored = buildMovement(DAY, {
      occurredAt: `${DAY}T07:30:00-08:00`,
      id: 'csv-20270105T073000-4-0',
    });

    const { entries } = await importCsv(
      { entries: [stored] },
      `${HEADER},AM/PM\n${DAY},7:30,4,PM`,
      'useFile',
    );

    expect(entries).toMatchObject([{ occurredAt: `${DAY}T19:30:00-08:00` }]);
  });
});
