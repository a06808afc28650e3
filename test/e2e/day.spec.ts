import { expect, test } from '@playwright/test';

import { clickButton, getControl } from './pageActions';
import { NOW, waitForTransitions } from '../screenStates/stateActions';

const DAY_URL = '/day/2027-01-07';

test.beforeEach(({ page }) => page.clock.setSystemTime(NOW));

test('a day record with a new medicine survives a reload', async ({ page }) => {
  await page.goto(DAY_URL);
  await clickButton(page, 'Add symptoms or a note');
  await waitForTransitions(page);
  await clickButton(page, 'Add a medicine');
  await page.keyboard.type('<b>Iron</b>');
  await clickButton(page, 'Save');
  await page.getByText('Day saved · Jan 7').waitFor();

  await page.reload();

  await expect(page.getByText('<b>Iron</b>')).toBeVisible();
});

test('the oldest entry of a very long day can be reached', async ({ page }) => {
  await page.goto('/day/2027-01-09?sampleDayCount=1&sampleEntriesPerDay=5000');
  await clickButton(page, /^See all/);
  const rows = getControl(page, 'button', /^Type \d/);
  await rows.first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1_000_000);
    const lastRowText = await page.evaluate(
      () =>
        document.elementFromPoint(innerWidth / 2, innerHeight - 50)?.closest('button')?.textContent,
    );
    expect(lastRowText).toContain('6:30 AM');
  }).toPass({ intervals: [0] });
  expect(await rows.count()).toBeLessThan(100);
});

test.describe('at 200% text on a small phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('an empty day offers both actions without scrolling', async ({ page }) => {
    await page.goto(`${DAY_URL}?fontScale=2`);

    await expect(getControl(page, 'button', 'No poop')).toBeInViewport({ ratio: 1 });
    await expect(getControl(page, 'button', 'Add entry')).toBeInViewport({ ratio: 1 });
  });

  test('a toast leaves the stepper uncovered', async ({ page }) => {
    await page.goto(`${DAY_URL}?fontScale=2`);

    await clickButton(page, 'No poop');

    await getControl(page, 'button', 'Undo').waitFor();
    await getControl(page, 'button', 'Previous day').click({ trial: true });
    await expect(getControl(page, 'button', 'Undo')).toBeVisible();
  });

  test('the food sheet of a day with saved foods shows two whole foods', async ({ page }) => {
    await page.goto('/?fontScale=2&sampleDayCount=3');

    await clickButton(page, /^Edit foods/);

    await expect(getControl(page, 'checkbox', 'Fried')).toBeInViewport({ ratio: 0.99 });
  });

  test('a failed save does not move the food sheet’s buttons', async ({ page }) => {
    await page.goto(`${DAY_URL}?fontScale=2&failWrites=1`);
    await clickButton(page, /^Add foods/);
    await waitForTransitions(page);
    const button = getControl(page, 'button', 'None of these');
    const expectedBox = await button.boundingBox();

    await clickButton(page, 'Done');
    await page.getByText('Could not save').waitFor();
    await waitForTransitions(page);

    expect(await button.boundingBox()).toEqual(expectedBox);
  });
});

test('a tap outside the food sheet asks about unsaved ticks', async ({ page }) => {
  await page.goto(DAY_URL);
  await clickButton(page, /^Add foods/);
  await waitForTransitions(page);
  await getControl(page, 'checkbox', 'Spicy').click();

  await page.mouse.click(200, 80);

  await expect(page.getByText('Discard your changes?')).toBeVisible();
});
