import { parse, unparse } from 'papaparse';

import { parseEntries, parseFile, parseValidFile, readFixture } from '../../support/diaryFiles';

function parseCheckins(content: string) {
  return parseValidFile(content).checkins.map(({ record }) => [record.dayKey, record.tags]);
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
    ['a repeated header', 'date,type,notes\ndate,type,notes\n2026-03-25,6,Cramps'],
    ['a summary row', 'date,type,notes\n2026-03-25,6,Cramps\nAverage,6.0,'],
    ['other column names and order', 'notes,bristol,dayKey\nCramps,6,2026-03-25'],
  ])('reads a file with %s', (_name, content) => {
    expect(parseEntries(content)).toMatchObject([
      { id: 'csv-20260325-6-0', dayKey: '2026-03-25', bristol: 6, notes: 'Cramps' },
    ]);
  });

  test.each([
    ['"a, b"', 'a, b'],
    ['"Cramps" ', 'Cramps'],
    ['"one\ntwo"\r\n', 'one\ntwo'],
    ['"a, ""b"", c"', 'a, "b", c'],
    ['"Bad" day', '"Bad" day'],
  ])('reads the cell %j after a delimiter and a space as %j', (cell, expected) => {
    expect(parseEntries(`date, type, notes\n2026-03-25, "4", ${cell}`)[0].notes).toBe(expected);
  });

  test('reads a quoted column name after a delimiter and a space', () => {
    expect(parseEntries('date, "where, when", type\n2026-03-25, Home, 4')[0].bristol).toBe(4);
  });

  test('reads an export that a spreadsheet saved with its own dates and booleans', () => {
    const exportText = readFixture('export-v1.csv');
    const rows = parse(exportText).data.map((row) =>
      row.map((cell) =>
        cell
          .replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$2/$3/$1')
          .replace(/^(true|false)$/, (text) => text.toUpperCase()),
      ),
    );

    expect(parseValidFile(unparse(rows, { delimiter: ';' }))).toEqual(parseValidFile(exportText));
  });

  test('names the columns and tags that it ignores', () => {
    const result = parseFile('date,type,Mood,,tags,\n2026-03-25,4,good,stray,Pizza;dairy,');

    expect(result).toMatchObject({ ignoredColumns: ['Mood', 'Column 4'], ignoredTags: ['Pizza'] });
  });

  test('counts a row that holds only a date as ignored', () => {
    const result = parseFile('date,type,blood\n2026-03-25,4,no\n2026-03-26,,FALSE');

    expect(result).toMatchObject({ ignoredRowCount: 1, diary: { entries: [{}] } });
  });

  test('ignores future dates that are filled in ahead of their entries', () => {
    expect(parseFile('date,type\n2027-01-08,4\n2027-01-31,').ignoredRowCount).toBe(1);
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
  ])('the type %j is a %s', (text, kind, bristol) => {
    expect(parseEntries(`date,type\n2026-03-25,${text}`)).toMatchObject([{ kind, bristol }]);
  });

  test('reads labels and yes or no', () => {
    const entries = parseEntries(
      'date,type,colour,pain,blood,mucus\n2026-03-25,4,Pale/clay,Moderate,Yes,no',
    );

    expect(entries).toMatchObject([{ color: 'pale', pain: 2, blood: true, mucus: false }]);
  });

  test('keeps the symptoms of a no-poop day in its notes', () => {
    expect(parseEntries('date,type,pain,notes\n2026-03-25,0,2,Bloated')).toMatchObject([
      { pain: 0, notes: 'Bloated\nModerate pain' },
    ]);
  });

  test('keeps an apostrophe that escapes nothing', () => {
    expect(parseEntries("date,type,notes\n2026-03-25,4,'twas fine")[0].notes).toBe("'twas fine");
  });
});

describe('ids', () => {
  test('two equal rows get two ids', () => {
    const entries = parseEntries('date,time,type\n2026-03-25,7:30,4\n2026-03-25,7:30,4');

    expect(entries.map(({ id }) => id)).toEqual([
      'csv-20260325T073000-4-0',
      'csv-20260325T073000-4-1',
    ]);
  });

  test('the id of a row dated today depends on neither the clock nor the zone', () => {
    const options = { now: '2027-01-09T22:00:00+09:00', timeZone: { getUtcOffset: () => 540 } };

    expect(parseEntries('date,type\n2027-01-09,4', options)[0].id).toBe('csv-20270109-4-0');
  });

  test('a derived id avoids an id that the file states', () => {
    const entries = parseEntries('id,date,type\n,2026-03-25,4\ncsv-20260325-4-0,2026-03-25,4');

    expect(entries[0].id).toBe('csv-20260325-4-1');
  });

  test('a row number in an ID column is not used as the id', () => {
    expect(parseEntries('ID,date,type\n1,2026-03-25,4')[0].id).toBe('csv-20260325-4-0');
  });

  test('a row with an id can be in the future', () => {
    expect(parseEntries('id,date,type\nabc,2027-01-10,4')[0].dayKey).toBe('2027-01-10');
  });
});

describe('foods', () => {
  test('a day gets the ids and labels of all its rows', () => {
    const checkins = parseCheckins(
      'date,type,tags\n2026-03-25,4,"Gluten/wheat, Red meat"\n2026-03-25,5,spicy;red-meat',
    );

    expect(checkins).toEqual([['2026-03-25', ['spicy', 'red-meat', 'gluten-wheat']]]);
  });

  test('empty tags make a check-in only if dietLogged is true', () => {
    const checkins = parseCheckins(
      'date,type,dietLogged,tags\n2026-03-25,4,true,\n2026-03-26,4,false,',
    );

    expect(checkins).toEqual([['2026-03-25', []]]);
  });

  test('unknown foods alone make no check-in', () => {
    expect(parseCheckins('date,type,tags\n2026-03-25,4,pizza')).toEqual([]);
  });

  test('a row with foods and no type makes only a check-in', () => {
    expect(parseValidFile('date,type,tags\n2026-03-25,,dairy')).toMatchObject({
      entries: [],
      checkins: [{ record: { tags: ['dairy'] } }],
    });
  });
});
