import { buildDiary, repeatDays } from '../../support/diaryFactory';
import { buildMovement } from '../../support/factories';
import { buildReportHtml, buildReportText } from '../../support/reportText';

const DIARY = buildDiary([{ types: [1, 4] }, {}, { types: ['noPoop'] }, { types: [6, 7] }]);

test('states the range', () => {
  expect(buildReportText(DIARY, { dayCount: 14 })).toContain(
    'Dec 27, 2026 – Jan 9, 2027 · 14 days',
  );
});

test.each([
  'Days logged 3 of 30 4 movements',
  'Movements a week 9.3 Most in one day: 2',
  'Hard (types 1–2) 25% 1 movement',
  'Loose (types 6–7) 50% 2 movements',
  'No-poop days 1 Most in a row: 1',
  'Trends only. Not causation, not medical advice.',
])('states "%s"', (expectedText) => {
  expect(buildReportText(DIARY)).toContain(expectedText);
});

test('ignores the days outside the range', () => {
  const entries = ['2026-12-10', '2026-12-11', '2027-01-10'].map((dayKey) => buildMovement(dayKey));

  expect(buildReportText({ entries })).toContain('Days logged 1 of 30 1 movement ');
});

test('a range of no-poop days has no share of hard stools', () => {
  const diary = buildDiary(repeatDays(3, { types: ['noPoop'] }));

  expect(buildReportText(diary)).toContain('Hard (types 1–2) – 0 movements');
});

test('draws one dot for each type on each day', () => {
  const diary = buildDiary([{ types: [4, 4, 6] }, { types: [4] }]);

  expect(buildReportHtml(diary).match(/<circle/g)).toHaveLength(3);
});

test.each([
  [{ blood: true }, 'Blood'],
  [{ color: 'black' }, 'Black stool'],
  [{ color: 'red' }, 'Red stool'],
  [{ color: 'pale' }, 'Pale/clay stool'],
  [{ pain: 3 }, 'Pain 3 severe'],
  [{ urgency: 1 }, 'Urgency 3 mild'],
])('lists the movement count, day count and dates of %j', (fields, expectedLabel) => {
  const entries = [
    buildMovement('2027-01-02', fields),
    buildMovement('2027-01-02', fields),
    buildMovement('2027-01-03'),
    buildMovement('2027-01-05', fields),
  ];

  expect(buildReportText({ entries })).toContain(`${expectedLabel} 3 2 Jan 5, Jan 2 `);
});

test('states that a finding was not recorded', () => {
  expect(buildReportText(DIARY)).toContain('Blood 0 0 None recorded');
});

test('counts the dates that do not fit', () => {
  const { entries } = buildDiary(repeatDays(20, { types: [4] }));

  const text = buildReportText({ entries: entries.map((entry) => ({ ...entry, blood: true })) });

  expect(text).toContain('Dec 28, Dec 27 and 6 earlier days');
});

test('compares each food on the same day and the next day', () => {
  const diary = buildDiary([
    ...repeatDays(3, { types: [7], tags: ['fried'] }),
    { types: [4], tags: ['fried'] },
    ...repeatDays(5, { types: [4], tags: [] }),
    { types: [7], tags: [] },
  ]);

  expect(buildReportText(diary)).toContain('Fried 75% 3/4 17% 1/6 +58 50% 2/4 20% 1/5 +30');
});

test('a food with too few days has no difference', () => {
  const diary = buildDiary([{ types: [7], tags: ['dairy'] }]);

  expect(buildReportText(diary)).toContain('Dairy 100% 1/1 – 0/0 not enough data');
});

test('a range without check-ins has a sentence instead of the food table', () => {
  const text = buildReportText(DIARY);

  expect(text).toContain('No foods were logged in this period.');
  expect(text).not.toContain('Dairy');
});
