import { readTables } from '@/domain/transfer/csv/tables';

import { openCsv, readCsv, readCsvEntries } from '../../support/diaryFiles';

const ROW = '2026-03-25,4';

test.each([
  [
    'a time of 50,002 characters',
    `date,type,time\n${ROW},7${' '.repeat(50_000)}x`,
    '10,000 characters',
  ],
  ['a time of 101 characters', `date,type,time\n${ROW},7${' '.repeat(99)}x`, 'a time of over 100'],
  ['a date of 100,000 digits', `date,type\n${'1'.repeat(100_000)},4`, '10,000 characters'],
  ['a date of 101 digits', `date,type\n${'1'.repeat(101)},4`, 'a date of over 100'],
  ['a 49 MB note', `date,type,notes\n${ROW},"${'a'.repeat(49e6)}"`, '10,000 characters'],
  [
    '200,000 foods in a cell',
    `date,type,tags\n${ROW},${'dairy;'.repeat(200_000)}`,
    '10,000 characters',
  ],
  ['a food name of 900 KB', `date,type,tags\n${ROW},${'x'.repeat(900_000)}`, '10,000 characters'],
  ['201 filled columns', `date,type\n${ROW}${',x'.repeat(199)}`, '200 filled columns'],
  ['200,001 filled rows', `date,type${`\n${ROW}`.repeat(200_001)}`, '200,000 filled rows'],
  ['over 50 MB', Buffer.alloc(50 * 1024 * 1024 + 1, '\n'), 'over 50 MB'],
])('refuses %s', async (_name, content, expected) => {
  await expect(openCsv(content)).rejects.toThrow(expected);
});

test.each([
  ['a million empty rows', `date,type\n${ROW}${'\n,'.repeat(1_000_000)}`],
  ['50,000 unnamed columns', `date,type${','.repeat(50_000)}\n${ROW}${','.repeat(50_000)}`],
  ['200 filled columns', `date,type${',x'.repeat(198)}\n${ROW}${',x'.repeat(198)}`],
  ['a cell of 10,000 emoji', `date,type,notes\n${ROW},${'😣'.repeat(10_000)}`],
])('reads a file with %s', async (_name, content) => {
  expect(await readCsvEntries(content)).toHaveLength(1);
});

test('a message quotes only the start of a long value', async () => {
  const { excludedRows } = await readCsv(`date,type\n2026-03-25,${'x'.repeat(9000)}`);

  expect(excludedRows[0].reason).toBe(
    `type is “${'x'.repeat(40)}…”. Fennel doesn’t know what that means.`,
  );
});

test('a row whose text would overfill the day’s note is left out', async () => {
  const rows = Array.from({ length: 11 }, (_, index) => `\n${ROW},${index}${'x'.repeat(9900)}`);

  expect((await readCsv(`date,type,notes${rows.join('')}`)).excludedRows).toMatchObject([
    { rowNumber: 12 },
  ]);
});

test('reading a long file reports rising progress', async () => {
  const reportProgress = jest.fn(async () => {});

  await readTables(`date,type${`\n${ROW}`.repeat(20_000)}`, reportProgress);

  const fractions = reportProgress.mock.calls.flat();
  expect(fractions.length).toBeGreaterThan(10);
  expect(fractions).toEqual(fractions.toSorted((left, right) => left - right));
});
