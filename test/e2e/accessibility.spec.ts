import { AxeBuilder } from '@axe-core/playwright';
import { expect, test, type Page } from '@playwright/test';

import { openScreenState, SCREEN_STATES } from '../screenStates/screenStates';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
// The target of a switch is its whole row.
const CONTROL_SELECTOR =
  'input:not([role=switch]), textarea, [role=button], [role=tab], [role=radio], [role=checkbox], :has(> * > [role=switch])';

async function listAxeViolations(page: Page, colorScheme: string) {
  await page.emulateMedia({ colorScheme });
  const { violations } = await new AxeBuilder({ page })
    .withTags(WCAG_TAGS)
    // A phone scrolls by touch or screen reader, without a focusable element.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${colorScheme} ${id}: ${html}`),
  );
}

function listSmallTargets(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((controls) =>
      controls
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
        .map((control) => `target under 44 pt: ${control.ariaLabel ?? control.textContent}`),
    );
}

// axe would otherwise measure the contrast of a toast in the middle of its fade.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
  test(`${stateName} has no accessibility violation`, async ({ page }) => {
    await openScreenState(page, state);

    const violations = [
      ...(await listSmallTargets(page)),
      ...(await listAxeViolations(page, 'light')),
      ...(await listAxeViolations(page, 'dark')),
    ];

    expect(violations).toEqual([]);
  });
}
