import { screen } from 'expo-router/testing-library';

import { buildDiary, repeatDays } from '../support/diaryFactory';
import { renderApp, restartApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const PROMPT_TITLE = 'Time for a backup?';

function renderDiary(dayCount: number, settings = {}) {
  return renderApp('/', { ...buildDiary(repeatDays(dayCount, { types: [4] })), settings });
}

async function createBackup(answer: string) {
  for (const buttonName of ['Back up', 'Create a backup', 'Without', answer, 'Back']) {
    await pressButton(buttonName);
  }
}

test('the prompt counts the days since the last backup', async () => {
  await renderDiary(40, { backupDayCount: 10 });

  expect(screen.getByText(/^Your diary has grown by 30 days/)).toBeVisible();
});

test('a dismissed prompt stays hidden after a restart', async () => {
  const services = await renderDiary(30);

  await pressButton('Not now');
  await restartApp(services);

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

test('a backup that was saved hides the prompt', async () => {
  await renderDiary(30);

  await createBackup('Yes');

  expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
});

test('a backup that was not saved keeps the prompt', async () => {
  await renderDiary(30);

  await createBackup('Not yet');

  expect(screen.getByText(PROMPT_TITLE)).toBeVisible();
});
