import { expect, type Page } from '@playwright/test';

import { DAY_STATES } from './dayStates';
import { FOOD_STATES } from './foodStates';
import { HISTORY_STATES } from './historyStates';
import { IMPORT_STATES } from './importStates';
import { LOGGING_STATES } from './loggingStates';
import { PRIVACY_STATES } from './privacyStates';
import { NOW, waitForTransitions, type ScreenState } from './stateActions';
import { TOAST_STATES } from './toastStates';
import { TRANSFER_STATES } from './transferStates';
import { TREND_STATES } from './trendStates';
import { getControl } from '../e2e/pageActions';

/** The screenshots and the accessibility checks both cover this list. */
export const SCREEN_STATES = {
  ...LOGGING_STATES,
  ...DAY_STATES,
  ...HISTORY_STATES,
  ...FOOD_STATES,
  ...PRIVACY_STATES,
  ...TRANSFER_STATES,
  ...IMPORT_STATES,
  ...TREND_STATES,
  ...TOAST_STATES,
};

export async function openScreenState(
  page: Page,
  { url, steps = [], expectedText }: ScreenState,
  fontScale = 1,
) {
  await page.clock.setSystemTime(NOW);
  await page.goto(`${url}${url.includes('?') ? '&' : '?'}fontScale=${fontScale}`);
  await page.getByRole('main').getByText(/\w/).filter({ visible: true }).first().waitFor();

  for (const step of steps) {
    await (typeof step === 'function'
      ? step(page)
      : getControl(page, 'button', step).first().click());
  }
  await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  await waitForTransitions(page);
}
