import { parseFile, readFixture } from '../../support/diaryFiles';

test.each([
  ['', 'This file is empty.'],
  ['\ufeff \n', 'This file is empty.'],
  ['date,type\n', 'This file has no entries'],
  ['name,price\nTea,3', 'This file isn’t a Fennel backup, or a CSV'],
  ['date,notes\n2026-03-25,Fine', 'no column for the stool type'],
  ['type,notes\n4,Fine', 'no column for the date'],
  ['date,type\n2026-03-25,4.5', 'Row 2: type is “4.5”.'],
  ['date,type\n2026-03-25,4-5', 'Row 2: type is “4-5”.'],
  ['date,type,notes\n2026-03-25,,Cramps', 'Row 2: type is missing.'],
  ['date,kind,type\n2026-03-25,no_poop,4', 'A no-poop day can’t have a stool type.'],
  ['date,type\n2026-02-31,4', 'Row 2: the date is “2026-02-31”. It must be a real date'],
  ['date,type\n2026-02-31T07:00:00+01:00,4', 'Row 2: the date is “2026-02-31”.'],
  ['date,type\nMarch 25,4', 'Row 2: the date is “March 25”. It must be a real date with a year'],
  ['date,type\n,4', 'Row 2: the date is missing.'],
  ['date,type\n25/03/2026,4\n03/26/2026,4', 'Other dates in this file have the day first.'],
  ['date,time,type\n2027-01-09,9:31,4', '“2027-01-09 9:31”. It can’t be in the future.'],
  ['date,type,tags\n2027-01-10,,dairy', '“2027-01-10”. It can’t be in the future.'],
  ['date,time,type\n2026-03-25,25:00,4', 'Row 2: the time is “25:00”.'],
  ['date,time,type\n2026-03-25,07:30-07:45,4', 'Row 2: the time is “07:30-07:45”.'],
  ['date,type\n2026-03-25 07:30-08:00,4', 'Row 2: the time is “07:30-08:00”.'],
  ['date,time,type\n2026-03-25,0.25,4', 'the time is “0.25”. That could mean 00:25 or 06:00.'],
  ['date,time,type\n2026-03-25,0.5,4', 'the time is “0.5”. That could mean 00:50 or 12:00.'],
  ['Date,Stool Type\n2026-03-25,9', 'Row 2: Stool Type is “9”.'],
  ['date,type,Diet logged\n2026-03-25,4,maybe', 'Row 2: Diet logged is “maybe”.'],
  ['date,type,pain\n2026-03-25,4,8', 'Row 2: pain is “8”. It must be 0, 1, 2 or 3.'],
  ['date,type,blood\n2026-03-25,4,maybe', 'Row 2: blood is “maybe”.'],
  ['date,type,color\n2026-03-25,4,blue', 'Row 2: color is “blue”.'],
  ['date,type,durationSec\n2026-03-25,4,-5', 'Row 2: durationSec is “-5”. It must be a whole'],
  ['date,type,dietLogged\n2026-03-25,4,maybe', 'Row 2: dietLogged is “maybe”.'],
  ['date,type,notes\n2026-03-25,4,Tea, toast', 'Row 2: the text after the last column is “toast”.'],
  ['date,type,notes\n2026-03-25,4,"Tea', 'Row 2: a quotation mark isn’t closed'],
  ['id,date,type\nabc,2026-03-25,4\nabc,2026-03-26,4', 'Row 3: id is “abc”. Row 2 has the same id'],
])('rejects %j', (content, expected) => {
  expect(parseFile(content)).toEqual({
    status: 'invalid',
    message: expect.stringContaining(expected),
  });
});

test('row numbers count titles and empty rows, and not line breaks in a note', () => {
  const result = parseFile('Diary\n\ndate,type,notes\n2026-03-25,4,"one\ntwo"\n\n2026-03-26,9,');

  expect(result.message).toBe('Row 6: type is “9”. A movement needs a stool type from 1 to 7.');
});

test('rejects a note of over 500 characters', () => {
  const result = parseFile(`date,type,notes\n2026-03-25,4,${'a'.repeat(501)}`);

  expect(result.message).toContain('…”. It has 501 characters, and the limit is 500.');
});

test('a file that is not UTF-8 gets advice on saving it', () => {
  const result = parseFile(Buffer.from('date,type,notes\n2026-03-25,4,café au lait', 'latin1'));

  expect(result.message).toContain('save it as “CSV UTF-8”');
});

test.each([3, 11, 27, 40, 170])('rejects an export that lacks its last %i characters', (count) => {
  const result = parseFile(readFixture('export-v1.csv').slice(0, -count));

  expect(result.message).toContain('Row 6: the file is cut off');
});
