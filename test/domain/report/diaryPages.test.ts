import { buildDiary, LAST_DAY_KEY } from '../../support/diaryFactory';
import { buildMovement, buildNoPoopEntry } from '../../support/factories';
import { buildReportHtml, buildReportText } from '../../support/reportText';

test('lists the movements of a day oldest first, with their details', () => {
  const entries = [
    buildMovement(LAST_DAY_KEY, { occurredAt: '2027-01-09T21:05:00-08:00', bristol: 6, pain: 2 }),
    buildMovement(LAST_DAY_KEY),
  ];

  expect(buildReportText({ entries })).toContain(
    'Sat, Jan 9 08:00 Type 4 · Smooth 21:05 Type 6 · Mushy Moderate pain',
  );
});

test('distinguishes a no-poop day from an unlogged day', () => {
  const diary = buildDiary([{ types: ['noPoop'] }, {}]);

  expect(buildReportText(diary)).toContain('Fri, Jan 8 All day No poop Sat, Jan 9 Not logged');
});

test('merges consecutive unlogged days into one row', () => {
  expect(buildReportText(buildDiary([{ types: [4] }]))).toContain('Dec 11 – Jan 8 Not logged');
});

test('keeps the check-in of an unlogged day', () => {
  const diary = buildDiary([{ tags: ['spicy', 'dairy'] }, {}, { types: [4] }]);

  expect(buildReportText(diary)).toContain('Thu, Jan 7 Not logged Foods: Spicy, Dairy');
});

test('distinguishes an empty check-in from a skipped one', () => {
  const diary = buildDiary([{ types: ['noPoop'] }, { types: ['noPoop'], tags: [] }]);

  expect(buildReportText(diary)).toContain(
    'No poop Sat, Jan 9 All day No poop Foods: none of those listed',
  );
});

test('a note holding HTML stays text', () => {
  const entries = [buildMovement(LAST_DAY_KEY, { notes: '<img src=x>' })];

  const html = buildReportHtml({ entries });

  expect(html).toContain('&#60;img src=x&#62;');
  expect(html).not.toContain('<img');
});

test('omits every note when includesNotes is false', () => {
  const entries = [
    buildNoPoopEntry('2027-01-08', { notes: 'Private remark' }),
    buildMovement(LAST_DAY_KEY, { notes: 'Private remark' }),
  ];

  const html = buildReportHtml({ entries }, { includesNotes: false });

  expect(html).not.toContain('Private remark');
  expect(html).toContain('Notes are left out.');
});
