import { readFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';

import { clickButton, getControl } from './pageActions';
import { buildDiary, repeatDays } from '../support/diaryFactory';
import { buildReportHtml } from '../support/reportText';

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

async function countSummaryPages(reportPage: Page, format: string) {
  await reportPage.addStyleTag({ content: '.diary { display: none }' });
  const pdf = await reportPage.pdf({ format });
  return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

function buildDiaryWithEveryFinding() {
  const diary = buildDiary(repeatDays(90, { types: Array(15).fill(7), tags: ['dairy'] }));
  const entries = diary.entries.map((entry, index) => ({
    ...entry,
    blood: true,
    color: ['black', 'red', 'pale'][index % 3],
    pain: 1 + (index % 3),
    urgency: 1 + (index % 3),
  }));
  return { ...diary, entries };
}

test('a note holding HTML is rendered as text', async ({ page }) => {
  const note = '<img src=x> & </div><h1>Heading</h1>';
  await page.goto('/');
  await clickButton(page, 'Detailed log');
  await getControl(page, 'textbox', 'Notes').fill(note);
  await clickButton(page, 'Save');
  await clickButton(page, 'Skip');
  await page.goto('/settings/report');

  const reportPage = await openReport(page);

  await expect(reportPage.getByText(note, { exact: true })).toBeVisible();
  await expect(reportPage.locator('img')).toHaveCount(0);
});

test('the summary of 15 movements a day for 90 days prints on one page', async ({ page }) => {
  await page.goto('/settings/report?sampleDayCount=90&sampleEntriesPerDay=15');
  await getControl(page, 'radio', '90 days').click();

  const reportPage = await openReport(page);

  await expect(reportPage.getByText('· 90 days')).toBeVisible();
  expect(await countSummaryPages(reportPage, 'Letter')).toBe(1);
});

for (const languageTag of ['en-US', 'pt-BR', 'ja-JP']) {
  test(`the longest summary fits on one page with ${languageTag} dates`, async ({ page }) => {
    const html = buildReportHtml(buildDiaryWithEveryFinding(), { dayCount: 90, languageTag });
    await page.setViewportSize(WEBKIT_PAGE_SIZE);

    await page.setContent(html);

    const { height } = await getControl(page, 'region', 'Summary').boundingBox();
    expect(height).toBeLessThan(WEBKIT_PAGE_SIZE.height);
    expect(await countSummaryPages(page, 'Letter')).toBe(1);
    expect(await countSummaryPages(page, 'A4')).toBe(1);
  });
}
