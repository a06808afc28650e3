import {
  buildChangeMarker,
  buildDayRecord,
  buildFoodTrial,
  buildMedicine,
  buildMovement,
  buildNoPoopEntry,
} from '../../support/factories';
import { buildReportHtml, buildReportText } from '../../support/reportText';

const DAY_KEY = '2027-01-08';
const ENTRIES = [buildMovement(DAY_KEY)];
const MARKUP = '"><img src=x>';

function buildMedicineRecords(name: string, dayKey = DAY_KEY) {
  const medicine = buildMedicine(name);
  return {
    medicines: [medicine],
    dayRecords: [buildDayRecord(dayKey, { medicineIds: [medicine.id] })],
  };
}

test.each([
  ['an entry note', { entries: [buildMovement(DAY_KEY, { notes: MARKUP })] }],
  ['a day note', { dayRecords: [buildDayRecord(DAY_KEY, { note: MARKUP })] }],
  ['a medicine name', buildMedicineRecords(MARKUP)],
  ['a marker label', { changeMarkers: [buildChangeMarker(DAY_KEY, MARKUP)] }],
  ['a portion', { foodTrials: [buildFoodTrial('2026-11-25', { portion: MARKUP })] }],
])('HTML in %s stays text', async (_, records) => {
  const markup = await buildReportHtml({ entries: ENTRIES, ...records });

  expect(markup).toContain('&#34;&#62;&#60;img src=x&#62;');
  expect(markup).not.toContain('<img');
});

// Each day record precedes the first entry, so it could also show in the range.
describe.each([
  ['includesNotes', { dayRecords: [buildDayRecord('2027-01-05', { note: 'Private' })] }],
  ['includesNotes', { entries: [{ ...ENTRIES[0], notes: 'Private' }] }],
  ['includesPeriod', { dayRecords: [buildDayRecord('2027-01-05', { factors: ['period'] })] }],
  ['includesMedicines', buildMedicineRecords('Sertraline', '2027-01-05')],
])('%s, case %#', (switchName, records) => {
  function buildBothReports(isOn: boolean) {
    return Promise.all(
      [{ entries: ENTRIES, ...records }, { entries: ENTRIES }].map((diary) =>
        buildReportHtml(diary, { [switchName]: isOn }),
      ),
    );
  }

  test('when false, the document equals that of a diary without the content', async () => {
    const [withContent, withoutContent] = await buildBothReports(false);

    expect(withContent).toBe(withoutContent);
  });

  test('when true, the document has the content', async () => {
    const [withContent, withoutContent] = await buildBothReports(true);

    expect(withContent).not.toBe(withoutContent);
  });
});

test('includesNotes covers the note of a no-poop entry', async () => {
  const entries = [buildNoPoopEntry(DAY_KEY, { notes: 'Private' })];

  expect(await buildReportHtml({ entries }, { includesNotes: false })).not.toContain('Private');
});

test('includesPeriod leaves the other factors of the day', async () => {
  const dayRecords = [buildDayRecord(DAY_KEY, { factors: ['period', 'stress'] })];

  expect(await buildReportText({ dayRecords }, { includesPeriod: false })).toContain('Day Stress');
});

test('includesMedicines covers the label of a marker and keeps its date', async () => {
  const diary = { entries: ENTRIES, changeMarkers: [buildChangeMarker(DAY_KEY, 'Started pred')] };

  const markup = await buildReportHtml(diary, { includesMedicines: false });

  expect(markup).not.toContain('Started pred');
  expect(markup).toContain('<bdi>A change</bdi> · Jan 8');
});

test.each([
  ['includesNotes', 'Notes are left out.'],
  ['includesMedicines', 'Medicines are left out.'],
])('the reader is told when %s is false', async (switchName, expectedText) => {
  expect(await buildReportText({ entries: ENTRIES }, { [switchName]: false })).toContain(
    expectedText,
  );
});
