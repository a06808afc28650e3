import { expect, test } from '@playwright/test';

import { clickButton, openTab } from './pageActions';

test('no request leaves localhost', async ({ context, page, baseURL }) => {
  const requestOrigins = new Set();
  context.on('request', (request) => requestOrigins.add(new URL(request.url()).origin));

  await page.goto('/?sampleDayCount=30');
  await clickButton(page, 'Normal');
  await clickButton(page, 'Done');
  for (const tabName of ['History', 'Insights', 'Settings']) {
    await openTab(page, tabName);
  }
  await Promise.all([page.waitForEvent('download'), clickButton(page, 'Export CSV')]);
  await clickButton(page, 'Report for your doctor');
  await Promise.all([page.waitForEvent('download'), clickButton(page, 'Create and share PDF')]);

  expect([...requestOrigins]).toEqual([baseURL]);
});
