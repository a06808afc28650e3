import type { Page } from '@playwright/test';

import { clickButton, getControl, pickFile } from '../e2e/pageActions';
import { buildDiary } from '../support/diaryFactory';

export const NOW = '2027-01-09T13:15:00-08:00';
export const SAMPLE = 'sampleDayCount=180';
export const FLARE_SAMPLE = `${SAMPLE}&sampleProfile=flare`;
export const CONSTIPATED_SAMPLE = `${SAMPLE}&sampleProfile=constipated`;
export const DENSE_SAMPLE = 'sampleDayCount=180&sampleEntriesPerDay=15';

/** The longest delay plus transition of the app. */
const TRANSITION_TIMEOUT_MS = 700;

export interface ScreenState {
  url: string;
  /** A string or a pattern is the name of a button to click. */
  steps?: (string | RegExp | ((page: Page) => Promise<unknown>))[];
  /** Visible once the state is reached. */
  expectedText: string | RegExp;
}

export function clickControl(role: string, name: string | RegExp) {
  return (page: Page) => getControl(page, role, name).first().click();
}

export function fillField(label: string, text: string) {
  return (page: Page) => page.getByLabel(label, { exact: true }).fill(text);
}

export function advanceClock(durationSec: number) {
  return async (page: Page) => {
    await getControl(page, 'button', 'Stop').waitFor();
    await page.clock.fastForward(durationSec * 1000);
  };
}

export function importCsv(content: string) {
  return (page: Page) => pickFile(page, 'Import a CSV', content);
}

/** Restores a diary from the welcome card of Home. */
export function restoreDays(daySpecs) {
  return async (page: Page) => {
    const backup = { format: 'fennel-backup', version: 1, createdAt: NOW, ...buildDiary(daySpecs) };
    await pickFile(page, 'Restore a backup', JSON.stringify(backup));
    await clickButton(page, 'Restore');
    await clickButton(page, 'Done');
  };
}

/** Drops the messages to the SQLite worker, so every later statement stays pending. */
export function suspendDatabase(page: Page) {
  return page.evaluate(() => {
    Worker.prototype.postMessage = () => undefined;
  });
}

export async function injectDatabaseError(page: Page) {
  // The reads that follow a launch finish first, so only the next action fails.
  await waitForTransitions(page);
  await page.evaluate(() => {
    Worker.prototype.postMessage = undefined;
  });
}

/** Makes the next render of a formatted count throw. */
export function injectRenderError(page: Page) {
  return page.evaluate(() => Reflect.deleteProperty(Intl.NumberFormat.prototype, 'format'));
}

export function waitForTransitions(page: Page) {
  return page.waitForTimeout(TRANSITION_TIMEOUT_MS);
}
