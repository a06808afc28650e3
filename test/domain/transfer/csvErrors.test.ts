import { isFullyRecognized } from '@/domain/transfer/csv/csvDraft';

import {
  listOpenQuestionIds,
  openCsv,
  readCsv,
  readCsvEntries,
  readFixture,
} from '../../support/diaryFiles';

test.each([
  ['', 'This file is empty.'],
  ['\ufeff \n', 'This file is empty.'],
  ['date,type\n', 'This file has no entries'],
  ['name,price\nTea,3', 'This file isn’t a Fennel backup, or a CSV with dates in it.'],
  [Buffer.from('date,type,notes\n2026-03-25,4,café noir', 'latin1'), 'save it as “CSV UTF-8”'],
])('refuses %j', async (content, expected) => {
  await expect(readCsv(content)).rejects.toThrow(expected);
});

test.each([
  ['date,type,notes\n2026-03-25,,Cramps', 'It has no stool type.'],
  ['date,type,tags,pain\n2026-03-25,,dairy,2', 'only its foods and bloating are kept'],
  ['date,kind,type\n2026-03-25,no_poop,4', 'A no-poop day can’t have a stool type.'],
  ['date,count,type\n2026-03-25,2,none', 'A movement needs a stool type'],
  ['date,count,type\n2026-03-25,900,4', 'count is “900”. It must be a number from 0 to 50.'],
  ['date,type\n2026-02-31,4', 'The date is “2026-02-31”. It must be a real date'],
  ['date,type\n2026-02-31T07:00:00+01:00,4', 'It must be a real date'],
  ['date,type\nMarch 25,4', 'It must be a real date with a year'],
  ['date,type\n,4', 'The date is missing.'],
  ['date,type,tags\n2027-01-11,,dairy', 'which is in the future'],
  ['date,time,type\n2026-03-25,25:00,4', 'The time is “25:00”.'],
  ['date,time,am/pm,type\n2026-03-25,19:30,AM,4', 'The time is “19:30 AM”.'],
  ['date,time,type\n2026-03-25,07:30-07:45,4', 'The time is “07:30-07:45”.'],
  ['date,type\n2026-03-25 07:30-08:00,4', 'The time is “07:30-08:00”.'],
  ['date,time,type\n2026-03-25,0.25,4', 'That could mean 00:25 or 06:00.'],
  ['date,time,type\n2026-03-25,0.5,4', 'That could mean 00:50 or 12:00.'],
  ['date,type,Diet logged\n2026-03-25,4,maybe', 'Diet logged is “maybe”.'],
  ['date,type,notes\n2026-03-25,4,Tea, toast', 'It has more cells than the header.'],
  ['date,type,notes\n2026-03-25,4,"Tea', 'A quotation mark isn’t closed.'],
  ['date,type\n2026-03-25,none\n2026-03-25,4', 'no poop on a day that another row covers'],
])('leaves out row 2 of %j', async (content, expected) => {
  expect((await readCsv(content)).excludedRows).toEqual([
    { rowNumber: 2, reason: expect.stringContaining(expected) },
  ]);
});

test.each([
  ['type', '4.5', 'value:bristol:4.5'],
  ['type', '4-5', 'value:bristol:4-5'],
  ['type', '9', 'value:bristol:9'],
  ['type', '6 (twice)', 'value:bristol:6 (twice)'],
  ['type', '6 - three times', 'value:bristol:6 - three times'],
  ['pain', '8', 'scale:pain'],
  ['pain (1-5)', '2', 'value:pain:2'],
  ['blood', 'Maybe', 'value:blood:maybe'],
  ['color', 'blue', 'value:color:blue'],
])('asks about the %s %j', async (columnName, cell, expected) => {
  expect(await listOpenQuestionIds(`date,${columnName}\n2026-03-25,${cell}`)).toEqual([expected]);
});

test('an unclosed quotation mark rejects only its own row', async () => {
  const entries = await readCsvEntries('date,type,notes\n2026-03-25,4,"Tea\n2026-03-26,5,"Toast"');

  expect(entries).toMatchObject([{ notes: 'Toast' }]);
});

test('row numbers count titles and empty rows, and not line breaks in a note', async () => {
  const { excludedRows } = await readCsv(
    'Diary\n\ndate,type,notes\n2026-03-25,4,"one\ntwo"\n\n2026-03-26,,',
  );

  expect(excludedRows).toMatchObject([{ rowNumber: 6 }]);
});

describe('Fennel’s own export', () => {
  const exportText = readFixture('export-v1.csv');

  test.each([
    ...[3, 11, 27, 40, 170].map((count) => ['export-v1.csv', count]),
    ...[4, 7, 8, 30].map((count) => ['export-v2.csv', count]),
  ])('%s is refused without its last %i characters', async (name, count) => {
    await expect(readCsv(readFixture(name).slice(0, -count))).rejects.toThrow(
      'Row 6: the file is cut off',
    );
  });

  test('is refused if a value is damaged', async () => {
    await expect(readCsv(exportText.replace('2027-01-03,3', '2027-01-03,9'))).rejects.toThrow(
      'Row 6: bristol is “9”.',
    );
  });

  test('is refused if a row was copied and edited', async () => {
    const lastRow = exportText.split('\r\n').at(-2);

    await expect(readCsv(exportText + lastRow.replace('brown', 'green'))).rejects.toThrow(
      'Row 6 has the same id and other details.',
    );
  });

  test.each(['2027-01-04\r\n', '2027-01-04', '1/4/2027 10:00', 'yesterday'])(
    'is accepted if its last updatedAt is retyped as %j',
    async (text) => {
      expect(await readCsvEntries(exportText.replace(/[^,]+$/, text))).toHaveLength(5);
    },
  );

  test.each(['export-v1.csv', 'export-v2.csv'])('%s needs no question', async (name) => {
    expect(isFullyRecognized(await openCsv(readFixture(name)))).toBe(true);
  });
});
