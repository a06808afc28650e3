import { parse, unparse } from 'papaparse';

import { createCsvFile } from '@/domain/transfer/csv/createCsvFile';
import { EXCLUDED_VALUE } from '@/domain/transfer/csv/valueMapping';

import { NOW, openCsv, readCsv, readCsvEntries, readFixture } from '../../support/diaryFiles';
import { buildCheckin, buildMovement } from '../../support/factories';

async function readCheckins(content: string) {
  return (await readCsv(content)).checkins.map(({ dayKey, tags }) => [dayKey, tags]);
}

describe('layout', () => {
  test.each([
    ['semicolons', 'date;type;notes\n2026-03-25;6;Cramps'],
    ['tabs', 'date\ttype\tnotes\n2026-03-25\t6\tCramps'],
    ['other case and spaces', ' DATE , Stool Type , Notes\n 2026-03-25 , 6 , Cramps '],
    ['a title and empty rows', 'My diary, 2026\n\ndate;type;notes\n;;\n2026-03-25;6;Cramps\n\n'],
    ['CR line endings', 'date,type,notes\r2026-03-25,6,Cramps\r'],
    ['mixed line endings', 'date,type,notes\r\n2026-03-25,6,Cramps\n,,\r\n'],
    ['hints in the header', 'Date (YYYY-MM-DD),Bristol type (1–7),Comments\n2026-03-25,6,Cramps'],
    ['a delimiter after every row', 'date,type,notes\n2026-03-25,6,Cramps,'],
    [
      'details above the header',
      'Name,Kim\nExported,2026-04-01\n\ndate,type,notes\n2026-03-25,6,Cramps',
    ],
    ['a repeated header', 'date,type,notes\ndate,type,notes\n2026-03-25,6,Cramps'],
    ['a summary row', 'date,type,notes\n2026-03-25,6,Cramps\nAverage,6.0,'],
    ['other column names and order', 'notes,bristol,dayKey\nCramps,6,2026-03-25'],
  ])('reads a file with %s', async (_name, content) => {
    expect(await readCsvEntries(content)).toMatchObject([
      { id: 'csv-20260325-6-0', dayKey: '2026-03-25', bristol: 6, notes: 'Cramps' },
    ]);
  });

  test.each([
    ['"a, b"', 'a, b'],
    ['"Cramps" ', 'Cramps'],
    ['"one\ntwo"\r\n', 'one\ntwo'],
    ['"a, ""b"", c"', 'a, "b", c'],
    ['"Bad" day', '"Bad" day'],
  ])('reads the cell %j after a delimiter and a space as %j', async (cell, expected) => {
    expect((await readCsvEntries(`date, type, notes\n2026-03-25, "4", ${cell}`))[0].notes).toBe(
      expected,
    );
  });

  test('a space after each delimiter of an export is not a note', async () => {
    const entries = await readCsvEntries(
      'id, date, notes, type, updatedAt\nabc, 2026-03-25, , 4, 2026-03-25',
    );

    expect(entries).toMatchObject([{ notes: '' }]);
  });

  test('reads a quoted column name after a delimiter and a space', async () => {
    expect(
      (await readCsvEntries('date, "where, when", type\n2026-03-25, Home, 4'))[0].bristol,
    ).toBe(4);
  });

  test('reads an export that a spreadsheet saved with its own dates and booleans', async () => {
    const exportText = readFixture('export-v1.csv');
    const rows = parse(exportText).data.map((row) =>
      row.map((cell) =>
        cell
          .replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$2/$3/$1')
          .replace(/^(true|false)$/, (text) => text.toUpperCase()),
      ),
    );

    expect(await readCsv(unparse(rows, { delimiter: ';' }))).toEqual(await readCsv(exportText));
  });
});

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
      excludedRows: [{ rowNumber: 3 }],
    });
  });

  test('starts a table that is offered, however short it is', async () => {
    const { tables } = await openCsv('Date,Type\n2026-03-30,4\n\nWhen,Stool\n2026-04-01,4');

    expect(tables.map(({ header }) => header.number)).toEqual([1, 4]);
  });
});

describe('cells', () => {
  test.each([
    ['4', 'movement', 4],
    ['Type 4', 'movement', 4],
    ['7.0', 'movement', 7],
    ['type 1 - hard lumps', 'movement', 1],
    ['0', 'no_poop', null],
    ['None', 'no_poop', null],
  ])('the type %j is a %s', async (text, kind, bristol) => {
    expect(await readCsvEntries(`date,type\n2026-03-25,${text}`)).toMatchObject([
      { kind, bristol },
    ]);
  });

  test('reads labels and yes or no', async () => {
    const entries = await readCsvEntries(
      'date,type,colour,pain,blood,mucus\n2026-03-25,4,Pale/clay,Moderate,Yes,no',
    );

    expect(entries).toMatchObject([{ color: 'pale', pain: 2, blood: true, mucus: false }]);
  });

  test.each([
    [0, 0],
    [3, 1],
    [4, 2],
    [6, 2],
    [7, 3],
    [10, 3],
  ])('a pain of %i on a scale to 10 is severity %i', async (cell, expected) => {
    const answers = { 'scale:pain': '0-10' };

    expect(
      (await readCsvEntries(`date,type,pain\n2026-03-25,4,${cell}`, { answers }))[0].pain,
    ).toBe(expected);
  });

  test('a color that the user leaves out does not reject its row', async () => {
    const answers = { 'value:color:blue': EXCLUDED_VALUE };

    expect(await readCsvEntries('date,type,color\n2026-03-25,4,Blue', { answers })).toMatchObject([
      { color: null },
    ]);
  });

  test.each([
    ['2.5', { durationSec: 150, notes: '' }],
    ['5-10', { durationSec: null, notes: 'Duration: 5-10' }],
  ])('reads a duration of %j minutes', async (cell, expected) => {
    expect(await readCsvEntries(`date,type,Duration (min)\n2026-03-25,4,${cell}`)).toMatchObject([
      expected,
    ]);
  });

  test('a day gets the worst bloating of its rows', async () => {
    const { dayRecords } = await readCsv('date,type,bloating\n2026-03-25,4,2\n2026-03-25,5,1');

    expect(dayRecords).toMatchObject([{ bloating: 2 }]);
  });

  test('a note that is too long for an entry goes to the day’s note', async () => {
    const note = 'a'.repeat(501);

    expect(await readCsv(`date,type,notes\n2026-03-25,4,${note}`)).toMatchObject({
      entries: [{ notes: '' }],
      dayRecords: [{ note }],
    });
  });

  test('keeps an apostrophe that escapes nothing', async () => {
    expect((await readCsvEntries("date,type,notes\n2026-03-25,4,'twas fine"))[0].notes).toBe(
      "'twas fine",
    );
  });
});

describe('ids', () => {
  test('two equal rows get two ids', async () => {
    const entries = await readCsvEntries('date,time,type\n2026-03-25,7:30,4\n2026-03-25,7:30,4');

    expect(entries.map(({ id }) => id)).toEqual([
      'csv-20260325T073000-4-0',
      'csv-20260325T073000-4-1',
    ]);
  });

  test('the id of a row dated today depends on neither the clock nor the zone', async () => {
    const options = { now: '2027-01-09T22:00:00+09:00', timeZone: { getUtcOffset: () => 540 } };

    expect((await readCsvEntries('date,type\n2027-01-09,4', options))[0].id).toBe(
      'csv-20270109-4-0',
    );
  });

  test('a derived id avoids an id that the file states', async () => {
    const entries = await readCsvEntries(
      'id,date,type\n,2026-03-25,4\ncsv-20260325-4-0,2026-03-25,4',
    );

    expect(entries[0].id).toBe('csv-20260325-4-1');
  });

  test('a row that a later version replaces is listed as left out', async () => {
    const { excludedRows } = await readCsv(
      'id,date,type,updated_at\na1,2026-03-01,4,2026-03-01 08:00\na1,2026-03-02,6,2026-03-02 08:00',
    );

    expect(excludedRows).toEqual([
      { rowNumber: 2, reason: 'Another row has the same id and was updated later.' },
    ]);
  });

  test('an id that several rows share identifies none of them', async () => {
    const entries = await readCsvEntries('id,date,type\nP001,2026-03-01,4\nP001,2026-03-02,5');

    expect(entries.map(({ id }) => id)).toEqual(['csv-20260301-4-0', 'csv-20260302-5-0']);
  });

  test('a row number in an ID column is not used as the id', async () => {
    expect((await readCsvEntries('ID,date,type\n1,2026-03-25,4'))[0].id).toBe('csv-20260325-4-0');
  });
});

describe('foods', () => {
  test('a day gets the ids and labels of all its rows', async () => {
    const checkins = await readCheckins(
      'date,type,tags\n2026-03-25,4,"Gluten/wheat, Red meat"\n2026-03-25,5,spicy;red-meat',
    );

    expect(checkins).toEqual([['2026-03-25', ['spicy', 'red-meat', 'gluten-wheat']]]);
  });

  test('empty tags make a check-in only if dietLogged is true', async () => {
    const checkins = await readCheckins(
      'date,type,dietLogged,tags\n2026-03-25,4,true,\n2026-03-26,4,false,',
    );

    expect(checkins).toEqual([['2026-03-25', []]]);
  });

  test('a row with foods and no type makes only a check-in', async () => {
    expect(await readCsv('date,type,tags\n2026-03-25,,dairy')).toMatchObject({
      entries: [],
      checkins: [{ tags: ['dairy'] }],
    });
  });
});

describe('the foods of an export with two rows on a day', () => {
  const dayKey = '2027-01-05';
  const { content } = createCsvFile(
    {
      entries: [buildMovement(dayKey), buildMovement(dayKey)],
      checkins: [buildCheckin(dayKey, ['spicy', 'dairy'])],
    },
    NOW,
  );

  test.each([
    ['lacks a food', 'spicy'],
    ['lacks every food', ''],
    ['has one more food', 'spicy;dairy;fried'],
    ['has another food', 'spicy;fried'],
  ])('are inconsistent if one row %s', async (_name, tags) => {
    const { inconsistentFoodDayKeys } = await readCsv(content.replace('spicy;dairy', tags));

    expect(inconsistentFoodDayKeys).toEqual([dayKey]);
  });

  test.each([
    ['both rows lack a food', content.replaceAll('spicy;dairy', 'spicy')],
    ['one row has another order', content.replace('spicy;dairy', 'Dairy;Spicy')],
    ['a row without foods is added by hand', `${content},,${dayKey} 19:00,,6\r\n`],
  ])('are consistent if %s', async (_name, editedContent) => {
    expect(await readCsv(editedContent)).toMatchObject({
      inconsistentFoodDayKeys: [],
      excludedRows: [],
    });
  });
});

test('the rows of a day in a spreadsheet can each have their own foods', async () => {
  const records = await readCsv('date,type,foods\n2026-03-25,4,dairy\n2026-03-25,5,spicy');

  expect(records.inconsistentFoodDayKeys).toEqual([]);
});
