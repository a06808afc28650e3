import { isAbnormalDay } from '@/domain/abnormality';
import { isFullyRecognized, listDraftQuestions } from '@/domain/transfer/csv/csvDraft';
import { EXCLUDED_VALUE } from '@/domain/transfer/csv/valueMapping';

import { listOpenQuestionIds, openCsv, readCsv, readCsvEntries } from '../../support/diaryFiles';

// Layouts that other apps and people's own spreadsheets use.
describe('a file that mixes movements with other rows', () => {
  const content = `date,time,entry,name,kind,value,urgent,note
2026-05-11,07:15,bowel_movement,,,6,true,after coffee
2026-05-11,13:00,meal,Soup,ingredient,,,
2026-05-11,16:30,symptom,bloating,,7,,
2026-05-12,08:05,bowel_movement,,,4,false,`;
  const choices = { columns: { bristol: 'value' }, filter: ['entry', 'bowel_movement'] };

  test('is not imported before the user has seen its columns', async () => {
    expect(isFullyRecognized(await openCsv(content.replace('value', 'Type')))).toBe(false);
  });

  test('gives only the movements', async () => {
    expect(await readCsvEntries(content, choices)).toMatchObject([
      { bristol: 6, urgency: 1, notes: 'after coffee' },
      { bristol: 4, urgency: 0 },
    ]);
  });

  test('lists the other rows', async () => {
    const reason = 'entry isn’t “bowel_movement”.';

    expect((await readCsv(content, choices)).excludedRows).toEqual([
      { rowNumber: 3, reason },
      { rowNumber: 4, reason },
    ]);
  });
});

describe('a tab-separated file with its own scale', () => {
  const content = `Trackingtype\tTimestamptracking\tValue\tText
stool\t2026-05-11 17:15:00+00:00\t71\t
bloating\t2026-05-11 19:00:00+00:00\t25\t
stool\t2026-05-12 18:05:00+00:00\t42\t`;
  const choices = { columns: { bristol: 'Value' }, filter: ['Trackingtype', 'stool'] };

  test('asks only for the values of the filtered rows', async () => {
    expect(await listOpenQuestionIds(content, choices)).toEqual([
      'value:bristol:71',
      'value:bristol:42',
    ]);
  });

  test('asks for a small number too', async () => {
    const ids = await listOpenQuestionIds(`${content}\nstool\t2026-05-13\t7\t`, choices);

    expect(ids).toContain('value:bristol:7');
  });

  test('gives the types that the user chose', async () => {
    const answers = { 'value:bristol:71': '5', 'value:bristol:42': '3' };

    expect(await readCsvEntries(content, { ...choices, answers })).toMatchObject([
      { bristol: 5, occurredAt: '2026-05-11T17:15:00+00:00' },
      { bristol: 3, occurredAt: '2026-05-12T18:05:00+00:00' },
    ]);
  });
});

describe('a timestamp beside a date', () => {
  const content = `timestamp,date,bristol
2026-01-12 21:30:00,2026-01-12,5
2026-01-13 07:40:15,2026-01-13,4`;

  test('needs no question', async () => {
    expect(isFullyRecognized(await openCsv(content))).toBe(true);
  });

  test('gives the times', async () => {
    expect((await readCsvEntries(content)).map(({ occurredAt }) => occurredAt)).toEqual([
      '2026-01-12T21:30:00-08:00',
      '2026-01-13T07:40:15-08:00',
    ]);
  });

  test('is shown to the user if the two name different days', async () => {
    expect(isFullyRecognized(await openCsv(content.replace(',2026-01-13', ',2026-01-11')))).toBe(
      false,
    );
  });
});

test('other names and a 0 to 10 scale give the symptoms', async () => {
  const entries = await readCsvEntries(
    'Timestamp,BristolType,StrainingLevel,BloodPresent,Abdominal pain (0-10)\n2026-05-11T07:15:00,4,2,true,8',
  );

  expect(entries).toMatchObject([{ bristol: 4, strain: 2, blood: true, pain: 3 }]);
  expect(isAbnormalDay(entries)).toBe(true);
});

describe('typed words', () => {
  const content = `Date,Time,Stool type (Bristol 1-7),Strain,Urgency,Color
21/05/2026,07:15,Type 2 — Lumpy,Yes,No,dark brown
22/05/2026,morning,4 smooth,No,Urgent,
23/05/2026,,No BM,,,
24/05/2026,10:00,5-6,,,`;

  test('are asked where Fennel has no suggestion', async () => {
    expect(await listOpenQuestionIds(content)).toEqual([
      'value:bristol:5-6',
      'value:urgency:urgent',
      'value:color:dark brown',
    ]);
  });

  test('give the suggested and the chosen meanings', async () => {
    const answers = {
      'value:bristol:5-6': EXCLUDED_VALUE,
      'value:urgency:urgent': 'Severe',
      'value:color:dark brown': 'brown',
    };

    expect(await readCsv(content, { answers })).toMatchObject({
      entries: [
        { bristol: 2, strain: 1, color: 'brown', timeUnknown: false },
        { bristol: 4, urgency: 3, timeUnknown: true, notes: 'Time: morning' },
        { kind: 'no_poop', dayKey: '2026-05-23' },
      ],
      excludedRows: [
        { rowNumber: 5, reason: expect.stringContaining('You chose to leave that out') },
      ],
    });
  });
});

describe('a date that is written once a day', () => {
  const content = `Date,Time,AM/PM,Type
2026-02-02,7:30,AM,4
,7:30,PM,6
February,,,
2026-02-03,9:00,AM,3`;

  test('is asked', async () => {
    expect(await listOpenQuestionIds(content)).toEqual(['emptyDates']);
  });

  test('dates the rows below it, and the month heading is left out', async () => {
    expect(await readCsv(content, { answers: { emptyDates: 'yes' } })).toMatchObject({
      entries: [
        { occurredAt: '2026-02-02T07:30:00-08:00' },
        { occurredAt: '2026-02-02T19:30:00-08:00' },
        { occurredAt: '2026-02-03T09:00:00-08:00' },
      ],
      excludedRows: [{ rowNumber: 4 }],
    });
  });

  test('dates no other row if the user disagrees', async () => {
    expect(await readCsvEntries(content, { answers: { emptyDates: 'no' } })).toHaveLength(2);
  });
});

test('a visit without a stool is left out with its reason', async () => {
  const records = await readCsv(`timestamp,visit,bristol_type,color,note
2026-05-11T07:15:00,stool,4,brown,
2026-05-11T14:00:00,nothing,,,only gas`);

  expect(records).toMatchObject({
    entries: [{ bristol: 4 }],
    excludedRows: [{ rowNumber: 3, reason: 'It has no stool type.' }],
  });
});

describe('a two-digit year in front', () => {
  const content = 'Date,Type\n26-05-20,4\n26-05-21,6\n26-05-22,3';

  test('is asked', async () => {
    expect(await listOpenQuestionIds(content)).toEqual(['dateOrder']);
  });

  test('is read year first on request', async () => {
    const entries = await readCsvEntries(content, { answers: { dateOrder: 'yearFirst' } });

    expect(entries.map(({ dayKey }) => dayKey)).toEqual(['2026-05-20', '2026-05-21', '2026-05-22']);
  });
});

test('a mistyped year leaves its row out, with or without an id', async () => {
  expect(
    await readCsv('id,Date,Type\n,1026-05-11,4\nB7,2062-05-11,7\n,2026-05-12,5'),
  ).toMatchObject({
    entries: [{ dayKey: '2026-05-12' }],
    excludedRows: [
      { rowNumber: 2, reason: 'The date is “1026-05-11”, which is before 1990.' },
      { rowNumber: 3, reason: 'The date is “2062-05-11”, which is in the future.' },
    ],
  });
});

test('an unquoted comma leaves its row out, although the excess cell is empty', async () => {
  const records = await readCsv(`Date,Time,Bristol Type,Description,Duration (min),Notes,Extra
5/21/2026,7:15 AM,4,Long, easy,6,no trouble,`);

  expect(records).toMatchObject({
    entries: [],
    excludedRows: [{ rowNumber: 2, reason: expect.stringContaining('more cells than the header') }],
  });
});

describe('food words', () => {
  const content = 'Date,Type,Foods\n2026-05-11,6,"latte, cheese toast, spicy"';

  test('are listed, and the completeness of the list is asked', async () => {
    expect(listDraftQuestions(await openCsv(content))).toMatchObject([
      { kind: 'foodList', answer: undefined },
      { text: 'latte', rowCount: 1 },
      { text: 'cheese toast', rowCount: 1 },
    ]);
  });

  test('make no check-in if the list is incomplete', async () => {
    expect(await readCsv(content, { answers: { foodList: 'no' } })).toMatchObject({
      checkins: [],
      dayRecords: [{ note: 'Foods: latte, cheese toast, spicy' }],
    });
  });

  test('become tags where the user says so, and the day’s note otherwise', async () => {
    const answers = { foodList: 'yes', 'value:tags:cheese toast': 'dairy;gluten-wheat' };

    expect(await readCsv(content, { answers })).toMatchObject({
      checkins: [{ tags: ['spicy', 'dairy', 'gluten-wheat'] }],
      dayRecords: [{ note: 'Foods: latte' }],
    });
  });
});

test('the symptoms of a no-poop row go to the day record', async () => {
  expect(await readCsv('Date,Type,Pain,Blood,Strain\n2026-05-11,none,Severe,yes,2')).toMatchObject({
    entries: [{ kind: 'no_poop', pain: 0, blood: false, notes: '' }],
    dayRecords: [
      { dayKey: '2026-05-11', bellyPain: 3, factors: ['bleeding'], note: 'Moderate strain' },
    ],
  });
});

describe('a count per day', () => {
  const content = 'Date,Count,Type\n2026-05-11,3,6\n2026-05-12,0,';

  test('is shown to the user', async () => {
    expect(isFullyRecognized(await openCsv(content))).toBe(false);
  });

  test('gives that many movements without times, or a no-poop day', async () => {
    const movement = { dayKey: '2026-05-11', bristol: 6, timeUnknown: true };

    expect(await readCsvEntries(content)).toMatchObject([
      movement,
      movement,
      movement,
      { dayKey: '2026-05-12', kind: 'no_poop' },
    ]);
  });
});

describe('several tables', () => {
  const content = `Meals
When,Dish
2026-05-11,Soup
2026-05-12,Rice
2026-05-13,Pasta

Date,Type
2026-05-11,4

Date,Type,Notes
2026-06-01,6,Travel`;

  test('are asked', async () => {
    const draft = await openCsv(content);

    expect(draft.tables.map(({ header }) => header.number)).toEqual([2, 7, 10]);
    expect(isFullyRecognized(draft)).toBe(false);
  });

  test('give the rows of the chosen one', async () => {
    expect(await readCsvEntries(content, { tableIndex: 2 })).toMatchObject([{ notes: 'Travel' }]);
  });
});

test('a file without column names keeps its first row', async () => {
  const entries = await readCsvEntries('2026-05-11;4\n2026-05-12;6', {
    columns: { bristol: 'Column 2' },
  });

  expect(entries).toMatchObject([{ bristol: 4 }, { bristol: 6 }]);
});

test('a file with unknown column names below a title is matched by hand', async () => {
  const entries = await readCsvEntries('My log\nWann;Konsistenz\n21.05.2026;4', {
    columns: { bristol: 'Konsistenz' },
  });

  expect(entries).toMatchObject([{ dayKey: '2026-05-21', bristol: 4 }]);
});
