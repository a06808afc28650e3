import { parseEntries, parseFile } from '../../support/diaryFiles';

test.each([
  '2026-03-05',
  '2026/3/5',
  '20260305',
  '5 Mar 2026',
  '05-MAR-26',
  'March 5th, 2026',
  'Thursday, 5 March 2026',
  '46086',
])('the date %j is local noon of 5 March 2026', (text) => {
  expect(parseEntries(`date;type\n${text};4`)[0].occurredAt).toBe('2026-03-05T12:00:00-08:00');
});

test.each(['25/03/2026', '3/25/26', '25.03.2026', '03-25-2026'])(
  '%j decides its own order',
  (text) => {
    expect(parseEntries(`date,type\n${text},4`)[0].dayKey).toBe('2026-03-25');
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
])('the time %j is %s', (text, expected) => {
  const [entry] = parseEntries(`date,time,type\n2026-01-20,${text},4`);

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
  ['46086.3125', '2026-03-05T07:30:00-08:00'],
  ['2026-03-08 01:30', '2026-03-08T01:30:00-08:00'],
  ['2026-03-08 03:30', '2026-03-08T03:30:00-07:00'],
])('the date and time %j is %s', (text, expected) => {
  expect(parseEntries(`occurredAt;type\n${text};4`)[0].occurredAt).toBe(expected);
});

test('the time column replaces the midnight that a spreadsheet appended to the date', () => {
  const [entry] = parseEntries('date,time,type\n2026-01-20 00:00:00,7:05,4');

  expect(entry.occurredAt).toBe('2026-01-20T07:05:00-08:00');
});

test('a row dated today without a time gets the current time', () => {
  expect(parseEntries('date,type\n2027-01-09,4')[0].occurredAt).toBe('2027-01-09T09:30:00-08:00');
});

test('asks for the order when no row decides it', () => {
  expect(parseFile('date,type\n03/03/2026,4\n03/04/2026 7:30,4')).toEqual({
    status: 'needsDateOrder',
    example: { text: '03/04/2026', dayFirst: '2026-04-03', monthFirst: '2026-03-04' },
  });
});

test.each([
  ['dayFirst', '2026-04-03'],
  ['monthFirst', '2026-03-04'],
])('applies the answer %s', (dateOrder, expected) => {
  expect(parseEntries('date,type\n03/04/2026,4', { dateOrder })[0].dayKey).toBe(expected);
});

test('a later row decides the order of the earlier ones', () => {
  expect(parseEntries('date,type\n03/04/2026,4\n03/25/2026,4')[0].dayKey).toBe('2026-03-04');
});

test('occurredAt decides the order of dayKey', () => {
  const content = 'id,occurredAt,dayKey,bristol\nabc,2026-03-04T07:00:00+09:00,3/4/2026,4';

  expect(parseEntries(content)[0].dayKey).toBe('2026-03-04');
});

test('the number of time zone lookups does not grow with the rows of a day', () => {
  const timeZone = { getUtcOffset: jest.fn(() => 0) };

  parseEntries(`date,time,type${'\n2026-03-25,7:30,4'.repeat(100)}`, { timeZone });

  expect(timeZone.getUtcOffset).toHaveBeenCalledTimes(2);
});
