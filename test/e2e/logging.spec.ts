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

test('swiping the diet sheet down asks before it discards a tick', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Add foods, Today');
  await getControl(page, 'checkbox', 'Spicy').click();

  await getControl(page, 'heading', 'What did you eat today?').hover();
  await page.mouse.down();
  await page.mouse.move(150, 830, { steps: 20 });
  await page.mouse.up();
  await clickButton(page, 'Discard');

  await expect(getControl(page, 'button', 'Add foods, Today')).toBeVisible();
});

test('an error does not move Save', async ({ page }) => {
  await page.goto('/entry/new?failWrites=1');
  const saveButton = getControl(page, 'button', 'Save');
  const boxBeforeError = await saveButton.boundingBox();

  await saveButton.click();

  await expect(page.getByText('Could not save, try again')).toBeVisible();
  expect(await saveButton.boundingBox()).toEqual(boxBeforeError);
});

test('a double tap on "Same as last time" logs one copy', async ({ page }) => {
  await page.goto('/settings');
  await getControl(page, 'radio', 'Once a day').click();
  await openTab(page, 'Home');
  await clickButton(page, 'Detailed log');
  await getControl(page, 'radio', 'Type 6 · Mushy').click();
  await getControl(page, 'checkbox', 'Mucus').click();
  await getControl(page, 'checkbox', 'Woke me up').click();
  await clickButton(page, 'Save');
  await clickButton(page, 'Skip');

  await getControl(page, 'button', 'Same as last time: Type 6 · Mucus').dblclick({ delay: 80 });

  await expect(getControl(page, 'button', /^Type 6 · Mushy, .*, Mucus$/)).toBeVisible();
  await expect(page.getByText('Today · 2 movements')).toBeVisible();
});

test('Undo restores an entry after a double tap on Delete', async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Normal');
  await clickButton(page, 'Skip');
  await clickButton(page, /^Type 4 · Smooth/);
  await clickButton(page, 'Delete entry');

  await getControl(page, 'button', 'Delete').dblclick({ delay: 80 });
  await page.getByText('Entry deleted').waitFor();
  await clickButton(page, 'Undo');
  await page.getByText('Undone').waitFor();
  await page.goto('/');

  await expect(page.getByText('Today · 1 movement')).toBeVisible();
});
