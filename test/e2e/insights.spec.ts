import { expect, test } from '@playwright/test';

import { clickButton, getControl, openTab } from './pageActions';

test('a log and its foods appear in both views of Insights', async ({ page }) => {
  await page.goto('/insights');
  await clickButton(page, 'Go to Home');
  await clickButton(page, 'Normal');
  await getControl(page, 'checkbox', 'Dairy').click();
  await clickButton(page, 'Done');

  await openTab(page, 'Insights');

  await expect(getControl(page, 'button', /^Dairy\. With: 1 day, 0% abnormal/)).toBeVisible();
  await getControl(page, 'radio', 'Trends').click();
  await expect(page.getByText('100% were types 3 to 5')).toBeVisible();
});

test('the food that stands out in the sample diary opens its sheet', async ({ page }) => {
  await page.goto('/insights?sampleDayCount=180');
  await expect(page.getByText('More abnormal days with fried food')).toBeVisible();
  await getControl(page, 'radio', '90 days').click();

  await clickButton(page, /^Fried.*Stands out$/);

  const sheet = getControl(page, 'dialog', 'Fried');
  await expect(sheet.getByText('Last 90 days')).toBeInViewport();
  await expect(sheet.getByText(/days with fried food were abnormal/)).toBeInViewport();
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
  await expect(page.getByText('Diff.', { exact: true })).toBeHidden();
});
