import { readFile } from 'node:fs/promises';

import { expect, test, type Page } from '@playwright/test';

import { clickButton, getControl, openTab, pickFile } from './pageActions';

async function downloadBackup(page: Page) {
  await openTab(page, 'Settings');
  await clickButton(page, 'Back up and restore');
  await clickButton(page, 'Create a backup');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, /^Without/),
  ]);
  await clickButton(page, 'Yes');
  await clickButton(page, 'Back');
  return readFile(await download.path(), 'utf8');
}

test('backup, erase and restore return the same diary', async ({ page }) => {
  await page.goto('/?sampleDayCount=90');
  const backupText = await downloadBackup(page);
  await clickButton(page, 'Erase all data');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Erase everything');

  await pickFile(page, 'Restore a backup', backupText);
  await clickButton(page, 'Restore');
  await clickButton(page, 'Done');

  expect(JSON.parse(await downloadBackup(page))).toEqual({
    ...JSON.parse(backupText),
    createdAt: expect.any(String),
  });
});

test('a diary from a spreadsheet appears in History', async ({ page }) => {
  await page.goto('/settings');
  await clickButton(page, 'Back up and restore');

  await pickFile(page, 'Import a CSV', 'Date;Stool type\n03/04/2026;Type 6\n');
  await clickButton(page, 'Date order, Choose');
  await getControl(page, 'radio', /^Day first/).click();
  await clickButton(page, 'Continue');
  await clickButton(page, 'Import');
  await clickButton(page, 'Done');
  await clickButton(page, 'Back');
  await openTab(page, 'History');

  await expect(page.getByText(/^Friday, April 3/)).toBeVisible();
  await expect(getControl(page, 'button', /^Type 6/)).toBeVisible();
});

test('a corrected spreadsheet replaces its day, and the import can be undone', async ({ page }) => {
  await page.goto('/settings');
  await clickButton(page, 'Back up and restore');
  await pickFile(page, 'Import a CSV', 'Date,Time,Type\n2026-03-25,7:30,4\n');
  await clickButton(page, 'Import');
  await clickButton(page, 'Done');

  await pickFile(page, 'Import a CSV', 'Date,Time,Type\n2026-03-25,7:30,6\n');
  await clickButton(page, /^1 day differs/);
  await getControl(page, 'radio', /^Use the file/).click();
  await clickButton(page, 'Continue');
  await clickButton(page, 'Import');
  await expect(page.getByText('Removed')).toBeVisible();
  await clickButton(page, 'Undo import');
  await expect(page.getByText('Import undone')).toBeVisible();
  await clickButton(page, 'Back');
  await openTab(page, 'History');

  await expect(getControl(page, 'button', /^Type \d/)).toHaveText([/Type 4/]);
});
