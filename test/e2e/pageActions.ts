import type { Page } from '@playwright/test';

export function getControl(
  page: Page,
  role: Parameters<Page['getByRole']>[0],
  name: string | RegExp,
) {
  return page.getByRole(role, { name, exact: true });
}

export function clickButton(page: Page, name: string | RegExp) {
  return getControl(page, 'button', name).click();
}

export function openTab(page: Page, name: string) {
  return getControl(page, 'tab', name).click();
}

export async function pickFile(page: Page, buttonName: string, content: string) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, buttonName),
  ]);
  await fileChooser.setFiles({
    name: 'my-diary.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from(content),
  });
}
