import { expect, test } from '@playwright/test';

import { clickButton, getControl } from './pageActions';

test('a timer survives a reload and is saved as a log', async ({ page }) => {
  await page.clock.setFixedTime('2027-01-09T13:09:00-08:00');
  await page.goto('/timer');
  await clickButton(page, 'Start');
  await getControl(page, 'button', 'Stop').waitFor();
  await page.clock.setFixedTime('2027-01-09T13:13:32-08:00');

  await page.reload();
  await clickButton(page, 'Stop');
  await clickButton(page, 'Save as log');
  await clickButton(page, 'Save');
  await clickButton(page, 'Skip');

  await expect(getControl(page, 'button', /^Type 4 · Smooth, 1:09\sPM, 4 min 32 s$/)).toBeVisible();
});
