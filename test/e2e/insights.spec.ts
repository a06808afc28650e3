import { expect, test } from '@playwright/test';

import { clickButton, getControl, openTab } from './pageActions';

test('a log and its foods appear in the table', async ({ page }) => {
  await page.goto('/insights');
  await clickButton(page, 'Go to Home');
  await clickButton(page, 'Normal');
  await getControl(page, 'checkbox', 'Dairy').click();
  await clickButton(page, 'Done');

  await openTab(page, 'Insights');

  await expect(getControl(page, 'button', /^Dairy\. With: 1 day, 0% abnormal/)).toBeVisible();
});

test('the table starts on the first screen, below the food that stands out', async ({ page }) => {
  await page.goto('/insights?sampleDayCount=180');

  await expect(page.getByText('Worse days with fried food')).toBeInViewport();
  await expect(getControl(page, 'button', /Difference:/).nth(2)).toBeInViewport({ ratio: 1 });
});

test('the row of the food that stands out opens its sheet', async ({ page }) => {
  await page.goto('/insights?sampleDayCount=180');
  await getControl(page, 'radio', '90 days').click();

  await clickButton(page, /^Fried.*Stands out$/);

  const sheet = getControl(page, 'dialog', 'Fried');
  await expect(sheet.getByText('Last 90 days')).toBeInViewport();
  await expect(sheet.getByText(/days with fried food were abnormal/)).toBeInViewport();
});

test('a test that is started from a food’s sheet is on Home after a reload', async ({ page }) => {
  await page.goto('/insights?sampleDayCount=20');
  await clickButton(page, /^Dairy\./);
  await getControl(page, 'dialog', 'Dairy').getByText('Test this food').click();
  await clickButton(page, 'Continue');
  await getControl(page, 'switch', 'None of these apply to me').click();
  await clickButton(page, 'Start the test');
  await expect(page.getByText('Your plan')).toBeVisible();

  await page.goto('/');

  await expect(getControl(page, 'button', /^Day 1 of 42 · (Have|No) dairy today$/)).toBeVisible();
});

test('a stopped test shows its finished rounds', async ({ page }) => {
  await page.goto('/?sampleDayCount=60&sampleTrial=running');
  await clickButton(page, /^Day 11 of 42/);

  await clickButton(page, 'Stop the test');
  await clickButton(page, 'Stop');

  await expect(page.getByText(/^You finished 1 of 7 rounds/)).toBeVisible();
});

test('the disclaimer stays in view while the table scrolls', async ({ page }) => {
  await page.goto('/insights?sampleDayCount=90');
  const disclaimer = page.getByText('Trends only. Not causation, not medical advice.');
  await expect(disclaimer).toBeInViewport();

  await page.getByText('Tap a food for details.').scrollIntoViewIfNeeded();

  await expect(getControl(page, 'heading', 'Insights')).not.toBeInViewport();
  await expect(disclaimer).toBeInViewport();
});

test('each food is a card at 200% text on a 320 pt screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await page.goto('/insights?sampleDayCount=90&fontScale=2');

  await expect(page.getByText(/^Without: \d+ days/)).toHaveCount(12);
  await expect(page.getByText('Difference', { exact: true })).toBeHidden();
});
