import { readFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';

import { DAY_FACTORS } from '@/domain/dayRecord';
import { createTrailingRange } from '@/domain/days';
import { groupByDay } from '@/domain/diaryDay';
import { BLOOD_AMOUNTS } from '@/domain/entry';
import { computeFrequency, findLongestGap } from '@/domain/insights/frequency';

import { clickButton, getControl, openTab } from './pageActions';
import { buildDiary, LAST_DAY_KEY, repeatDays } from '../support/diaryFactory';
import { buildDayRecord, buildMedicine } from '../support/factories';
import { renderReportHtml } from '../support/reportText';

/** US Letter inside 36 pt margins, at WebKit's print scale of 1.25 CSS pixels per point. */
const WEBKIT_PAGE_SIZE = { width: 675, height: 900 };

/** Returns a new page with the HTML that the preview downloads instead of a PDF. */
async function openReport(page: Page) {
  const downloadPromise = page.waitForEvent('download');
  await clickButton(page, 'Create and share PDF');
  const download = await downloadPromise;
  const reportPage = await page.context().newPage();
  await reportPage.setContent(await readFile(await download.path(), 'utf8'));
  return reportPage;
}

/** Prints only the sections whose label starts with `labelPrefix`. */
async function countPrintedPages(reportPage: Page, labelPrefix: string, format: string) {
  await reportPage.addStyleTag({
    content: `section:not([aria-label^="${labelPrefix}"]) { display: none }`,
  });
  const pdf = await reportPage.pdf({ format });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

/** Has every symptom at every level, every factor, 8 medicines, and enough gaps for "At least". */
function buildWorstCaseData(note = '') {
  const fullDay = { types: Array(15).fill(7), tags: ['dairy'] };
  const diary = buildDiary(repeatDays(18, fullDay, { types: ['noPoop'] }, {}, {}, fullDay));
  const entries = diary.entries.map((entry, index) => {
    const level = 1 + (index % 3);
    const fields = {
      blood: true,
      mucus: true,
      nocturnal: true,
      incomplete: true,
      accident: true,
      pain: level,
      strain: level,
      urgency: level,
      bloodAmount: BLOOD_AMOUNTS[index % 3],
      color: ['black', 'red', 'pale'][index % 3],
      timeUnknown: index % 4 === 0,
    };
    return entry.kind === 'movement' ? { ...entry, ...fields } : entry;
  });
  const medicines = [...'ABCDEFGH'].map((letter) => buildMedicine(letter.padEnd(40, ' medicine')));
  const dayRecords = diary.checkins.map(({ dayKey }, index) =>
    buildDayRecord(dayKey, {
      bellyPain: 1 + (index % 3),
      bloating: 1 + (index % 3),
      factors: DAY_FACTORS,
      medicineIds: medicines.map(({ id }) => id),
      note,
    }),
  );
  const days = groupByDay({ ...diary, entries, dayRecords });
  const range = createTrailingRange(LAST_DAY_KEY, 90);
  return {
    days,
    range,
    medicines,
    countedRange: range,
    frequency: computeFrequency(days, range),
    longestGap: findLongestGap(days, range),
    comparisons: [],
    endedTrials: [],
  };
}

test('a note holding HTML is rendered as text', async ({ page }) => {
  const note = '<img src=x> & </div><h1>Heading</h1>';
  await page.goto('/');
  await clickButton(page, 'Detailed log');
  await getControl(page, 'textbox', 'Notes').fill(note);
  await clickButton(page, 'Save');
  await clickButton(page, 'Skip');
  await openTab(page, 'Settings');
  await clickButton(page, 'Report for your doctor');

  const reportPage = await openReport(page);

  await expect(reportPage.getByText(note, { exact: true })).toBeVisible();
  await expect(reportPage.locator('img')).toHaveCount(0);
});

test('each day-by-day section of a flare prints as one page', async ({ page }) => {
  await page.goto('/settings/report?sampleDayCount=90&sampleProfile=flare');
  await getControl(page, 'radio', '90 days').click();

  const reportPage = await openReport(page);

  const sectionCount = await reportPage.getByRole('region', { name: 'Day by day' }).count();
  expect(sectionCount).toBeGreaterThan(1);
  expect(await countPrintedPages(reportPage, 'Day by day', 'Letter')).toBe(sectionCount);
});

for (const languageTag of ['en-US', 'pt-BR', 'ja-JP']) {
  test(`the fullest page one fits with ${languageTag} dates`, async ({ page }) => {
    await page.setViewportSize(WEBKIT_PAGE_SIZE);

    await page.setContent(renderReportHtml(buildWorstCaseData(), { languageTag }));

    const { height } = await getControl(page, 'region', 'Summary').boundingBox();
    expect(height).toBeLessThan(WEBKIT_PAGE_SIZE.height);
    expect(await countPrintedPages(page, 'Summary', 'Letter')).toBe(1);
    expect(await countPrintedPages(page, 'Summary', 'A4')).toBe(1);
  });
}

const LONG_NOTES = {
  prose: 'Woke with cramps and had to run, then again before noon. '.repeat(120),
  capitals: 'MUCH WORSE NOW '.repeat(400),
  'line breaks': 'Cramps\n\n'.repeat(80),
  'one word': 'a'.repeat(6000),
};

for (const [noteKind, note] of Object.entries(LONG_NOTES)) {
  test(`no day-by-day page overflows with long notes of ${noteKind}`, async ({ page }) => {
    await page.setViewportSize(WEBKIT_PAGE_SIZE);

    await page.setContent(renderReportHtml(buildWorstCaseData(note), { languageTag: 'pt-BR' }));

    const heights = await page
      .locator('.diary')
      .evaluateAll((sections) => sections.map((section) => section.clientHeight));
    expect(Math.max(...heights)).toBeLessThan(WEBKIT_PAGE_SIZE.height);
  });
}
