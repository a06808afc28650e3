import { expect, test } from '@playwright/test';

import { clickButton, getControl, openTab } from './pageActions';

test('a one-tap log and its foods are in History after a reload', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Normal');
  await getControl(page, 'checkbox', 'Spicy').click();
  await getControl(page, 'checkbox', 'Dairy').click();
  await clickButton(page, 'Done');
  await openTab(page, 'History');

  await page.reload();

  await expect(getControl(page, 'heading', 'History')).toBeVisible();
  await expect(getControl(page, 'button', /^Type 4 · Smooth/)).toBeVisible();
  await expect(getControl(page, 'button', 'Edit foods, Today: Spicy, Dairy')).toBeVisible();
});

test('a double tap logs one movement and leaves the diet sheet open', async ({ page }) => {
  await page.goto('/');

  await getControl(page, 'button', 'Normal').dblclick({ delay: 40 });
  await clickButton(page, 'Skip');

  await expect(page.getByText('1 movement, 0 abnormal in the last 7 days')).toBeVisible();
});

test('a detailed log is listed under its picked day', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Detailed log');
  await page.getByLabel('Time', { exact: true }).fill('2024-03-05T07:42');
  await getControl(page, 'radio', 'Type 6 · Mushy').click();
  await page.getByLabel('Notes').fill('After lunch 🌶️');

  await clickButton(page, 'Save');
  await clickButton(page, 'Skip');
  await openTab(page, 'History');

  await expect(getControl(page, 'heading', 'Tuesday, March 5, 2024')).toBeVisible();
  await expect(
    getControl(page, 'button', /^Type 6 · Mushy, Abnormal, 7:42\sAM, After lunch 🌶️$/),
  ).toBeVisible();
});

test('swiping the diet sheet down closes it without a check-in', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Add foods, Today');
  await getControl(page, 'checkbox', 'Spicy').click();

  await getControl(page, 'heading', 'What did you eat today?').hover();
  await page.mouse.down();
  await page.mouse.move(150, 830, { steps: 20 });
  await page.mouse.up();

  await expect(getControl(page, 'button', 'Add foods, Today')).toBeVisible();
});
