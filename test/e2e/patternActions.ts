import type { Page } from '@playwright/test';

import { getDotCenter } from '@/components/lock/gridGeometry';

import { clickButton, getControl, openTab } from './pageActions';

export const TEST_PATTERN = [0, 1, 4, 8];

/** Presses the pointer on the first dot and drags it through the others without releasing it. */
export async function dragThroughDots(page: Page, [firstIndex, ...otherIndices]: number[]) {
  const grid = getControl(page, 'img', 'Pattern grid, 3 by 3 dots');
  await grid.evaluate((element) => element.scrollIntoView({ block: 'nearest' }));
  await grid.hover({ position: getDotCenter(firstIndex) });
  const bounds = await grid.boundingBox();
  await page.mouse.down();
  for (const { x, y } of otherIndices.map(getDotCenter)) {
    await page.mouse.move(bounds.x + x, bounds.y + y, { steps: 4 });
  }
}

export async function drawPattern(page: Page, pattern: number[]) {
  await dragThroughDots(page, pattern);
  await page.mouse.up();
}

export async function setPattern(page: Page, pattern = TEST_PATTERN) {
  await openTab(page, 'Settings');
  await clickButton(page, 'Pattern lock, Off');
  await drawPattern(page, pattern);
  await page.getByText('Draw it again to confirm').waitFor();
  await drawPattern(page, pattern);
  await clickButton(page, 'Pattern saved');
}
