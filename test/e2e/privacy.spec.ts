import { expect, test } from '@playwright/test';

import { clickButton, getControl, openTab } from './pageActions';
import { drawPattern, setPattern, TEST_PATTERN } from './patternActions';
import { waitForTransitions } from '../screenStates/stateActions';

test('a drawn pattern unlocks the app after a reload', async ({ page }) => {
  await page.goto('/');
  await setPattern(page);

  await page.reload();
  await drawPattern(page, TEST_PATTERN);

  await expect(getControl(page, 'heading', 'Today')).toBeVisible();
});

test('a drag across middle dots equals the same dots tapped', async ({ page }) => {
  await page.goto('/');
  await setPattern(page, [0, 2, 8]);
  await page.reload();

  await clickButton(page, 'Tap the dots instead');
  for (const [row, column] of [
    [1, 1],
    [1, 2],
    [1, 3],
    [2, 3],
    [3, 3],
  ]) {
    await clickButton(page, `Row ${row}, column ${column}`);
  }
  await clickButton(page, 'Submit');

  await expect(getControl(page, 'heading', 'Today')).toBeVisible();
});

test('a fingerprint unlocks the app after a reload', async ({ page }) => {
  await page.goto('/');
  await setPattern(page);
  await clickButton(page, 'Pattern lock, On');
  const biometricSwitch = getControl(page, 'switch', 'Face or fingerprint unlock');
  await biometricSwitch.click();
  await drawPattern(page, TEST_PATTERN);
  await clickButton(page, 'Matching finger');
  await expect(biometricSwitch).toBeChecked();

  await page.reload();
  await clickButton(page, 'Matching finger');

  await expect(getControl(page, 'heading', 'Today')).toBeVisible();
});

test('an erase from the lock screen is permanent', async ({ page }) => {
  await page.goto('/?sampleDayCount=30');
  await setPattern(page);
  await openTab(page, 'Home');
  await clickButton(page, 'Lock now');

  await clickButton(page, 'Forgot pattern?');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Erase everything');
  await page.getByText('All data erased').waitFor();
  await page.goto('/');

  await expect(page.getByText('Welcome to Fennel')).toBeVisible();
});

for (const fontScale of [1, 2]) {
  test(`the second tap of a double tap does not erase at font scale ${fontScale}`, async ({
    page,
  }) => {
    await page.clock.install({ time: '2027-01-09T12:00:00Z' });
    await page.goto(`/settings?sampleDayCount=30&fontScale=${fontScale}`);
    await clickButton(page, 'Erase all data');
    await getControl(page, 'button', 'Continue').click({ trial: true });

    // With the clock paused, the second tap is immediate however slow the machine is.
    await page.clock.pauseAt('2027-01-09T12:05:00Z');
    await clickButton(page, 'Continue');
    await getControl(page, 'button', 'Erase everything').click({ force: true });
    await page.clock.resume();
    await waitForTransitions(page);

    await clickButton(page, 'Cancel');
    await openTab(page, 'Home');
    await expect(page.getByText(/^\d+ movements/)).toBeVisible();
  });
}
