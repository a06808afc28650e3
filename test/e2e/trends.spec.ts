import { expect, test, type Page } from '@playwright/test';

import { clickButton, getControl } from './pageActions';
import { NOW, waitForTransitions } from '../screenStates/stateActions';

async function openTrends(page: Page) {
  await page.clock.setSystemTime(NOW);
  await page.goto('/insights?sampleDayCount=90&sampleProfile=flare');
  await getControl(page, 'radio', 'Trends').click();
  const chart = getControl(page, 'img', /^Chart of 30 days/);
  await chart.waitFor();
  await waitForTransitions(page);
  return chart.boundingBox();
}

test('a tap on a bar shows its day and leads to the Day screen', async ({ page }) => {
  const { x, y, width } = await openTrends(page);

  await page.mouse.click(x + width - 12, y + 80);

  await expect(getControl(page, 'heading', 'Yesterday')).toBeVisible();
  await clickButton(page, 'Open day');
  await expect(page).toHaveURL(/\/day\/2027-01-08/);
});

test('a drag past the start of the chart selects its first day', async ({ page }) => {
  const { x, y, width } = await openTrends(page);

  await page.mouse.move(x + width / 2, y + 80);
  await page.mouse.down();
  await page.mouse.move(x, y + 80, { steps: 20 });
  await page.mouse.up();

  await expect(getControl(page, 'heading', 'Friday, December 11, 2026')).toBeVisible();
});

test('a change is marked, compared, deleted and brought back', async ({ page }) => {
  await openTrends(page);
  await clickButton(page, 'Mark a change');
  await page.getByLabel('What changed?').fill('Cut out dairy');
  await page.getByLabel('First day', { exact: true }).fill('2026-11-20');
  await clickButton(page, 'Save');

  await clickButton(page, /^Cut out dairy/);
  await expect(page.getByText(/bad spells often pass by themselves/)).toBeVisible();

  await clickButton(page, 'Delete change');
  await expect(getControl(page, 'button', /^Cut out dairy/)).toBeHidden();

  await clickButton(page, 'Undo');
  await expect(getControl(page, 'button', /^Cut out dairy/)).toBeVisible();
});
