import { test, type Page } from '@playwright/test';

import { openScreenState, SCREEN_STATES } from '../screenStates/screenStates';
import { waitForTransitions } from '../screenStates/stateActions';

const VARIANTS = {
  light: { colorScheme: 'light', viewport: { width: 390, height: 844 }, fontScale: 1 },
  dark: { colorScheme: 'dark', viewport: { width: 390, height: 844 }, fontScale: 1 },
  'large-text': { colorScheme: 'light', viewport: { width: 320, height: 568 }, fontScale: 2 },
  'largest-text': { colorScheme: 'light', viewport: { width: 390, height: 844 }, fontScale: 3.57 },
};

const MAX_FULL_HEIGHT = 4000;

/** Returns the height that the scroll view at the center of the viewport hides. */
function measureOverflowHeight(page: Page) {
  return page.evaluate(() => {
    const scrollView = document
      .elementsFromPoint(innerWidth / 2, innerHeight / 2)
      .find(
        (element) =>
          getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
      );
    return scrollView ? scrollView.scrollHeight - scrollView.clientHeight : 0;
  });
}

for (const [variantName, { colorScheme, viewport, fontScale }] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use({ colorScheme, viewport, deviceScaleFactor: 2 });

    for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
      test(stateName, async ({ page }) => {
        await openScreenState(page, state, fontScale);
        await page.screenshot({ path: `screenshots/${variantName}/${stateName}.png` });

        const overflowHeight = await measureOverflowHeight(page);
        if (overflowHeight > 0) {
          await page.setViewportSize({
            ...viewport,
            height: Math.min(viewport.height + overflowHeight, MAX_FULL_HEIGHT),
          });
          await waitForTransitions(page);
          await page.screenshot({
            path: `screenshots/${variantName}/${stateName}.full-height.png`,
          });
        }
      });
    }
  });
}
