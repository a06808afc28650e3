import { isFullyRecognized, listDraftQuestions } from '@/domain/transfer/csv/csvDraft';

import {
  listOpenQuestionIds,
  NOW,
  openCsv,
  readCsv,
  readCsvEntries,
} from '../../support/diaryFiles';

test.each([
  '2026-03-05',
  '2026/3/5',
  '20260305',
  '5 Mar 2026',
  '05-MAR-26',
  'March 5th, 2026',
  'Thursday, 5 March 2026',
  '46086',
])('the date %j is local noon of 5 March 2026', async (text) => {
  expect((await readCsvEntries(`date;type\n${text};4`))[0].occurredAt).toBe(
    '2026-03-05T12:00:00-08:00',
  );
});

test.each(['25/03/2026', '3/25/26', '25.03.2026', '03-25-2026'])(
  '%j decides its own order',
  async (text) => {
    expect((await readCsvEntries(`date,type\n${text},4`))[0].dayKey).toBe('2026-03-25');
  },
);

test.each([
  ['7:05', '07:05:00'],
  ['19:05:30', '19:05:30'],
  ['7:05 PM', '19:05:00'],
  ['12:05 a.m.', '00:05:00'],
  ['12pm', '12:00:00'],
  ['19.05', '19:05:00'],
  ['19h05', '19:05:00'],
  ['0705', '07:05:00'],
  ['0.3125', '07:30:00'],
  ['"0,3125"', '07:30:00'],
  ['0.75', '18:00:00'],
  ['0.333333333', '08:00:00'],
  ['0.9999999', '23:59:59'],
  ['0.00', '00:00:00'],
  ['00.25', '00:25:00'],
])('the time %j is %s', async (text, expected) => {
  const [entry] = await readCsvEntries(`date,time,type\n2026-01-20,${text},4`);

  expect(entry.occurredAt).toBe(`2026-01-20T${expected}-08:00`);
});

test.each([
  ['1/20/2026 7:05 PM', '2026-01-20T19:05:00-08:00'],
  ['Jan 20, 2026 at 7pm', '2026-01-20T19:00:00-08:00'],
  ['2026-01-20 07:05:00+0900', '2026-01-20T07:05:00+09:00'],
  ['2026-01-20T03:05:00.250Z', '2026-01-19T19:05:00-08:00'],
  ['2026-03-25T07:30-05:00', '2026-03-25T07:30:00-05:00'],
  ['2026-03-25T07:30-08:00', '2026-03-25T07:30:00-08:00'],
  ['2026-03-25T07:30+05:00', '2026-03-25T07:30:00+05:00'],
  ['2026-03-25 07:30 GMT-05:00', '2026-03-25T07:30:00-05:00'],
  ['20.01.2026 0.25', '2026-01-20T00:25:00-08:00'],
  ['1768921500', '2026-01-20T07:05:00-08:00'],
  ['46086.3125', '2026-03-05T07:30:00-08:00'],
  ['2026-03-08 01:30', '2026-03-08T01:30:00-08:00'],
  ['2026-03-08 03:30', '2026-03-08T03:30:00-07:00'],
])('the date and time %j is %s', async (text, expected) => {
  expect((await readCsvEntries(`occurredAt;type\n${text};4`))[0].occurredAt).toBe(expected);
});

test('the time column replaces the midnight that a spreadsheet appended to the date', async () => {
  const [entry] = await readCsvEntries('date,time,type\n2026-01-20 00:00:00,7:05,4');

  expect(entry.occurredAt).toBe('2026-01-20T07:05:00-08:00');
});

test.each([
  ['dayFirst', '2026-04-03'],
  ['monthFirst', '2026-03-04'],
])('applies the answer %s', async (dateOrder, expected) => {
  expect(
    (await readCsvEntries('date,type\n03/04/2026,4', { answers: { dateOrder } }))[0].dayKey,
  ).toBe(expected);
});

test('a later row decides the order of the earlier ones', async () => {
  expect((await readCsvEntries('date,type\n03/04/2026,4\n03/25/2026,4'))[0].dayKey).toBe(
    '2026-03-04',
  );
});

test('the number of time zone lookups does not grow with the rows of a day', async () => {
  const timeZone = { getUtcOffset: jest.fn(() => 0) };

  await readCsvEntries(`date,time,type${'\n2026-03-25,7:30,4'.repeat(100)}`, { timeZone });

  expect(timeZone.getUtcOffset).toHaveBeenCalledTimes(2);
});

test.each([
  ['day and month', ['03/03/2026', '03/04/2026 7:30'], ['dayFirst', 'monthFirst']],
  ['all three orders', ['04/03/25'], ['dayFirst', 'monthFirst', 'yearFirst']],
  ['rows that disagree', ['25/03/2026', '03/26/2026'], ['dayFirst', 'monthFirst']],
])('asks about %s', async (_name, dates, expected) => {
  const [question] = listDraftQuestions(await openCsv(`date,type\n${dates.join(',4\n')},4`));

  expect(question.answer).toBeUndefined();
  expect(question.options.map(({ order }) => order)).toEqual(expected);
});

test.each([
  ['only one reading is not in the future', '01/05/2027,4', '2027-01-05'],
  ['the year first would be in the future', '28/03/26,4', '2026-03-28'],
  ['both orders give the same day', '03/03/2026,4', '2026-03-03'],
  ['another row has a mistyped year', '25/03/2026,4\n26/03/2062,4', '2026-03-25'],
  ['dates are filled in ahead', '02/01/2027,4\n01/02/2027,\n13/02/2027,', '2027-01-02'],
])('asks nothing if %s', async (_name, rows, expected) => {
  const content = `date,type\n${rows}`;

  expect(await listOpenQuestionIds(content)).toEqual([]);
  expect((await readCsvEntries(content))[0].dayKey).toBe(expected);
});

test('a row that disagrees with the chosen order is left out', async () => {
  const { excludedRows } = await readCsv('date,type\n25/03/2026,4\n03/26/2026,4', {
    answers: { dateOrder: 'dayFirst' },
  });

  expect(excludedRows).toMatchObject([
    { rowNumber: 3, reason: expect.stringContaining('another order') },
  ]);
});

test.each([
  ['no time', 'date,type\n2026-03-25,4'],
  ['only the midnight that a spreadsheet appends', 'date,type\n2026-03-25 00:00:00,4'],
])('a row with %s has an unknown time', async (_name, content) => {
  expect(await readCsvEntries(content)).toMatchObject([
    { dayKey: '2026-03-25', timeUnknown: true },
  ]);
});

test('midnight is a time if other rows have times', async () => {
  const [entry] = await readCsvEntries('date,type\n2026-01-20 00:00,4\n2026-01-20 07:00,4');

  expect(entry).toMatchObject({ occurredAt: '2026-01-20T00:00:00-08:00', timeUnknown: false });
});

test('a row dated tomorrow is imported', async () => {
  expect(await readCsvEntries('date,type\n2027-01-10,4')).toHaveLength(1);
});

test('an edited occurredAt decides the day', async () => {
  const content = 'id,occurredAt,dayKey,bristol\nabc,2026-03-05T07:00:00+09:00,2026-03-04,4';

  expect((await readCsvEntries(content))[0].dayKey).toBe('2026-03-05');
});

test('a future updatedAt counts as now', async () => {
  const [entry] = await readCsvEntries('date,type,updatedAt\n2026-03-25,4,2062-03-25T07:00:00Z');

  expect(entry.updatedAt).toBe(NOW);
});

test.each([
  ['2026/03/05 7:30:12 PM GMT+1', '2026-03-05T19:30:12+01:00'],
  ['2026/03/05 7:30:12 AM GMT+5:30', '2026-03-05T07:30:12+05:30'],
  ['2026/03/05 7:30:12 PM PST', '2026-03-05T19:30:12-08:00'],
  ['March 5, 2026 7:30 PM (GMT-5)', '2026-03-05T19:30:00-05:00'],
  ['Thu Mar 05 2026 19:30:00 GMT+0100 (Central European Time)', '2026-03-05T19:30:00+01:00'],
  ['2026-03-05 07:30 -0500', '2026-03-05T07:30:00-05:00'],
  ['5 Mar 2026 - 7:30 p. m.', '2026-03-05T19:30:00-08:00'],
])('the timestamp %j is %s', async (text, expected) => {
  expect(await readCsvEntries(`timestamp;type\n${text};4`)).toMatchObject([
    { occurredAt: expected },
  ]);
});

test.each(['2026-03-05T00:00:00.000Z', '2026-03-05T00:00:00+01:00'])(
  'a column of midnights such as %s holds days without times',
  async (text) => {
    expect(await readCsvEntries(`date,type\n${text},4`)).toMatchObject([
      { dayKey: '2026-03-05', timeUnknown: true },
    ]);
  },
);

test('an exported movement at midnight keeps its time', async () => {
  const timestamp = '2026-03-05T00:00:00+01:00';
  const content = `id,kind,occurredAt,dayKey,bristol,createdAt,updatedAt
abc,movement,${timestamp},2026-03-05,4,${timestamp},${timestamp}\n`;

  expect(await readCsvEntries(content)).toMatchObject([
    { occurredAt: timestamp, timeUnknown: false },
  ]);
});

test('PM does not turn the midnight of a date cell into noon', async () => {
  const entries = await readCsvEntries('date,time,AM/PM,type\n2026-03-05 00:00:00,7:30,PM,4');

  expect(entries).toMatchObject([{ occurredAt: '2026-03-05T19:30:00-08:00' }]);
});

test('a 12-hour time with an empty AM/PM cell is left out', async () => {
  const { excludedRows } = await readCsv(
    'date,time,AM/PM,type\n2026-03-05,7:30,PM,4\n2026-03-06,7:30,,4\n2026-03-07,19:30,,4',
  );

  expect(excludedRows).toMatchObject([{ rowNumber: 3 }]);
});

test('a time cell loses the 1899 date that a spreadsheet put before it', async () => {
  const entries = await readCsvEntries('Date,Time,Type\n2026-03-05,1899-12-30 19:30:00,4');

  expect(entries).toMatchObject([{ occurredAt: '2026-03-05T19:30:00-08:00' }]);
});

describe('a form’s submission time', () => {
  const content = 'Timestamp,Time,Type\n2026-03-05 21:04:11,7:30 AM,4';

  test('beside a typed time is shown to the user', async () => {
    expect(isFullyRecognized(await openCsv(content))).toBe(false);
  });

  test('loses to the matched time column', async () => {
    expect(await readCsvEntries(content, { columns: { time: 'Time' } })).toMatchObject([
      { occurredAt: '2026-03-05T07:30:00-08:00' },
    ]);
  });

  test('is shown to the user if only a late row is backdated', async () => {
    const rows = `${'2026-03-01 08:00,2026-03-01,4\n'.repeat(500)}2026-03-09 08:00,2026-03-05,6`;

    expect(isFullyRecognized(await openCsv(`Timestamp,Date,Type\n${rows}`))).toBe(false);
  });
});

test('a month name between two-digit numbers leaves the order open', async () => {
  expect(await listOpenQuestionIds('Date,Type\n26-Mar-05,4')).toEqual(['dateOrder']);
});
