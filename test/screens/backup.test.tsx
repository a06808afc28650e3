import { screen } from '@testing-library/react-native';

import { buildMovement } from '../support/factories';
import { renderApp, TODAY } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const entries = [buildMovement(TODAY)];

test('Create a backup shares the diary as JSON', async () => {
  const { files } = await renderApp('/settings', { entries });
  await pressButton('Back up and restore');

  await pressButton('Create a backup');

  const [{ fileName, text }] = files.shareText.mock.lastCall;
  expect(fileName).toBe('fennel-backup-2027-01-09.json');
  expect(JSON.parse(text).entries).toEqual(entries);
});

test('a created backup updates the date', async () => {
  await renderApp('/settings/backup', { entries });

  await pressButton('Create a backup');

  expect(screen.getByText('Last backup created Jan 9, 2027')).toBeVisible();
});

test.each([
  ['Sharing isn’t available on this phone', async () => 'unavailable'],
  ['Could not create the file, try again', () => Promise.reject(new Error('ENOSPC'))],
])('"%s" does not count as a backup', async (expected, shareText) => {
  const { files } = await renderApp('/settings/backup', { entries });
  files.shareText.mockImplementationOnce(shareText);

  await pressButton('Create a backup');

  expect(screen.getByText(expected)).toBeVisible();
  expect(screen.getByText('No backup yet')).toBeVisible();
});

test('an empty diary is not backed up', async () => {
  const { files } = await renderApp('/settings/backup');

  await pressButton('Create a backup');

  expect(screen.getByText(/nothing to back up yet/)).toBeVisible();
  expect(files.shareText).not.toHaveBeenCalled();
});

test('a backup of over 50 MB in UTF-8 is refused', async () => {
  const notes = '痛'.repeat(500);
  const { files } = await renderApp('/settings/backup', {
    entries: Array(30_000).fill(buildMovement('2026-01-01', { notes })),
  });

  await pressButton('Create a backup');

  expect(screen.getByText(/^No backup was created: it would be over 50 MB/)).toBeVisible();
  expect(screen.getByText('No backup yet')).toBeVisible();
  expect(files.shareText).not.toHaveBeenCalled();
});
