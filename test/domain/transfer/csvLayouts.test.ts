import { isFullyRecognized } from '@/domain/transfer/csv/csvDraft';

import { listOpenQuestionIds, openCsv, readCsv, readCsvEntries } from '../../support/diaryFiles';

describe('a row of words below the header', () => {
  test('is data if its date is written once a day', async () => {
    const content = `Date,Time,Type,Notes
2026-03-01,morning,Mushy,
,noon,Mushy,
,evening,Mushy,cramps
2026-03-02,morning,Mushy,`;

    expect(await readCsvEntries(content, { answers: { emptyDates: 'yes' } })).toHaveLength(4);
  });

  test('is left out if it is a heading above the first entry', async () => {
    expect(await readCsv('Date,Type,Notes\n\nMarch,new diet\n2026-03-01,4,Tea')).toMatchObject({
      entries: [{ notes: 'Tea' }],
      leftOutRows: [{ rowNumber: 3 }],
    });
  });

  test('starts a table that is offered, however short it is', async () => {
    const { tables } = await openCsv('Date,Type\n2026-03-30,4\n\nWhen,Stool\n2026-04-01,4');

    expect(tables.map(({ header }) => header.number)).toEqual([1, 4]);
  });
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
  const { leftOutRows } = await readCsv(
    'date,time,AM/PM,type\n2026-03-05,7:30,PM,4\n2026-03-06,7:30,,4\n2026-03-07,19:30,,4',
  );

  expect(leftOutRows).toMatchObject([{ rowNumber: 3 }]);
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

test.each(['6 (twice)', '6 - three times'])('the type %j is asked', async (text) => {
  expect(await listOpenQuestionIds(`Date,Type\n2026-03-25,${text}`)).toHaveLength(1);
});

test('a row that a later version replaces is listed as left out', async () => {
  const { leftOutRows } = await readCsv(
    'id,date,type,updated_at\na1,2026-03-01,4,2026-03-01 08:00\na1,2026-03-02,6,2026-03-02 08:00',
  );

  expect(leftOutRows).toEqual([
    { rowNumber: 2, reason: 'Another row has the same id and was updated later.' },
  ]);
});

test('an id that several rows share identifies none of them', async () => {
  const entries = await readCsvEntries('id,date,type\nP001,2026-03-01,4\nP001,2026-03-02,5');

  expect(entries.map(({ id }) => id)).toEqual(['csv-20260301-4-0', 'csv-20260302-5-0']);
});

test('a month name between two-digit numbers leaves the order open', async () => {
  expect(await listOpenQuestionIds('Date,Type\n26-Mar-05,4')).toEqual(['dateOrder']);
});
