import { expect, test, type Page } from '@playwright/test';

import { clickButton, getControl, openTab } from './pageActions';

const SAMPLE_DIARY_URL = '/?sampleDayCount=365';
const ENTRY_NAME = /^Type \d/;

/** Scrolls the list at the center of the viewport, then waits until its rows are recycled. */
function scrollList(page: Page, distance: number) {
  return page.evaluate(async (top) => {
    const list = document
      .elementsFromPoint(innerWidth / 2, innerHeight / 2)
      .find((element) => getComputedStyle(element).overflowY === 'auto');
    list.scrollBy({ top });
    await new Promise(requestAnimationFrame);
    await new Promise((resolve) => requestIdleCallback(resolve));
  }, distance);
}

/** Scrolls down until a day of September, 100 days or more in the past, is mounted. */
async function scrollToSeptember(page: Page) {
  await expect(async () => {
    await scrollList(page, 1000);
    expect(await getControl(page, 'heading', /September/).count()).toBeGreaterThan(0);
  }).toPass({ intervals: [0] });
}

test.beforeEach(({ page }) => page.clock.setSystemTime('2027-01-09T13:15:00-08:00'));

async function openCalendar(page: Page, url = '/') {
  await page.goto(url);
  await openTab(page, 'History');
  await getControl(page, 'radio', 'Calendar').click();
}

test('a day of last year is reached from the year and logged', async ({ page }) => {
  await openCalendar(page);
  await clickButton(page, /Choose a month$/);
  await clickButton(page, 'Previous year');
  await getControl(page, 'radio', 'March 2026').click();
  await clickButton(page, 'Tuesday, March 24, 2026: Not logged');

  await clickButton(page, 'No poop');
  await clickButton(page, 'Back');

  await expect(getControl(page, 'button', 'Tuesday, March 24, 2026: No poop')).toBeVisible();
  await expect(getControl(page, 'button', /^1 day logged in 2026: 1 with no poop/)).toBeVisible();
});

test('Today brings the month back into a small window', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openCalendar(page);
  await clickButton(page, 'Previous month');

  await clickButton(page, 'Today');

  await expect(getControl(page, 'heading', 'January 2027')).toBeInViewport();
});

test('a calendar tile is a 44 pt target in a 360 pt window', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 740 });
  await openCalendar(page);

  const { width, height } = await getControl(page, 'button', /^Yesterday:/).boundingBox();

  expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
});

test('search finds a note that is older than a year of entries', async ({ page }) => {
  await page.goto(SAMPLE_DIARY_URL);
  await clickButton(page, 'Detailed log');
  await page.getByLabel('Time', { exact: true }).fill('2024-03-05T07:42');
  await page.getByLabel('Notes').fill('Oma’s scharfe Soße');
  await clickButton(page, 'Save');
  await clickButton(page, 'Skip');
  await clickButton(page, /^Logged at/);
  await openTab(page, 'History');
  await clickButton(page, 'Search');
  await expect(getControl(page, 'searchbox', 'Search your diary')).toBeFocused();

  await page.keyboard.type("SOSSE oma's");

  await expect(getControl(page, 'heading', 'Tuesday, March 5, 2024')).toBeVisible();
  await expect(getControl(page, 'button', ENTRY_NAME)).toHaveCount(1);
});

test('a new search starts at the top after older results were loaded', async ({ page }) => {
  await page.goto(SAMPLE_DIARY_URL);
  await openTab(page, 'History');
  await clickButton(page, 'Search');
  await getControl(page, 'checkbox', 'Abnormal').click();
  await scrollToSeptember(page);

  await getControl(page, 'searchbox', 'Search your diary').fill('cramps');

  await expect(getControl(page, 'checkbox', 'Abnormal')).toBeInViewport();
  await expect(getControl(page, 'button', /Cramps/).first()).toBeVisible();
});

test('scrolling loads older pages and keeps few rows mounted', async ({ page }) => {
  await page.goto(SAMPLE_DIARY_URL);
  await openTab(page, 'History');

  await scrollToSeptember(page);

  expect(await page.getByLabel(ENTRY_NAME).count()).toBeLessThan(40);
});

test('the list keeps its scroll position after an edit', async ({ page }) => {
  await page.goto(SAMPLE_DIARY_URL);
  await openTab(page, 'History');
  await scrollToSeptember(page);
  const date = await getControl(page, 'heading', /September/)
    .first()
    .textContent();
  const row = getControl(page, 'heading', date)
    .locator('../../..')
    .getByLabel(/^Type|^No poop/)
    .first();
  await row.evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await row.hover();
  const { y: initialTop } = await row.boundingBox();

  await row.click();
  await page.getByLabel('Notes').fill('Edited');
  await clickButton(page, 'Save');

  const editedRow = getControl(page, 'button', /, Edited$/);
  await expect.poll(async () => (await editedRow.boundingBox()).y).toBeCloseTo(initialTop, 0);
});

test('the list keeps its scroll position across a tab switch', async ({ page }) => {
  await page.goto(SAMPLE_DIARY_URL);
  await openTab(page, 'History');
  await scrollToSeptember(page);

  await openTab(page, 'Home');
  await openTab(page, 'History');

  await expect(getControl(page, 'heading', /September/).first()).toBeVisible();
});

test('the list returns to today after a log on Home', async ({ page }) => {
  await page.goto(SAMPLE_DIARY_URL);
  await openTab(page, 'History');
  await scrollToSeptember(page);
  await openTab(page, 'Home');
  await clickButton(page, 'Normal');
  await clickButton(page, 'Skip');

  await openTab(page, 'History');

  await expect(getControl(page, 'heading', 'History')).toBeInViewport();
  await expect(getControl(page, 'button', /^Type 4 · Smooth, 1:1\d\sPM$/).first()).toBeInViewport();
});
