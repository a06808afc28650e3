import { screen } from '@testing-library/react-native';

import {
  buildChangeMarker,
  buildFoodTrial,
  buildMedicine,
  buildMovement,
} from '../support/factories';
import { renderApp, TODAY } from '../support/renderApp';
import { pressButton, typeText } from '../support/userActions';

const entries = [buildMovement(TODAY)];

async function createPlainBackup() {
  await pressButton('Create a backup');
  await pressButton('Without');
}

async function createProtectedBackup(password: string, repeatedPassword = password) {
  await pressButton('Create a backup');
  await pressButton('With a password');
  await typeText('Password', password);
  await typeText('Repeat the password', repeatedPassword);
  await pressButton('Create backup');
}

test('Create a backup shares the diary as JSON', async () => {
  const { files } = await renderApp('/settings', { entries });
  await pressButton('Back up and restore');

  await createPlainBackup();

  const [{ fileName, text }] = files.shareText.mock.lastCall;
  expect(fileName).toBe('fennel-backup-2027-01-09.json');
  expect(JSON.parse(text).entries).toEqual(entries);
});

test.each([
  ['Yes', 'Last backup created Jan 9, 2027'],
  ['Not yet', 'No backup yet'],
])('answering "%s" after the share sheet shows "%s"', async (answer, expected) => {
  await renderApp('/settings/backup', { entries });
  await createPlainBackup();

  await pressButton(answer);

  expect(screen.getByText(expected)).toBeVisible();
});

test('a backup with a password is shared as an envelope', async () => {
  const { files } = await renderApp('/settings/backup', { entries });

  await createProtectedBackup('correct horse');

  expect(JSON.parse(files.shareText.mock.lastCall[0].text).format).toBe('fennel-protected-backup');
});

test.each([
  ['short', 'short', 'Use 8 characters or more'],
  ['correct horse', 'correct hose', 'The two passwords don’t match'],
])(
  'the passwords %j and %j are refused with "%s"',
  async (password, repeatedPassword, expected) => {
    const { files } = await renderApp('/settings/backup', { entries });

    await createProtectedBackup(password, repeatedPassword);

    expect(screen.getByText(expected)).toBeVisible();
    expect(files.shareText).not.toHaveBeenCalled();
  },
);

test.each([
  ['Sharing isn’t available on this phone', async () => 'unavailable'],
  ['Could not create the file, try again', () => Promise.reject(new Error('ENOSPC'))],
])('"%s" does not count as a backup', async (expected, shareText) => {
  const { files } = await renderApp('/settings/backup', { entries });
  files.shareText.mockImplementationOnce(shareText);

  await createPlainBackup();

  expect(screen.getByText(expected)).toBeVisible();
  expect(screen.getByText('No backup yet')).toBeVisible();
});

test('an empty diary is refused before the password question', async () => {
  await renderApp('/settings/backup');

  await pressButton('Create a backup');

  expect(screen.getByText(/nothing to back up yet/)).toBeVisible();
  expect(screen.queryByText('Protect this backup?')).toBeNull();
});

test('a failed read before the password question shows the error', async () => {
  const { database } = await renderApp('/settings/backup', { entries });
  database.runQuery.mockRejectedValueOnce(new Error('read failed'));

  await pressButton('Create a backup');

  expect(screen.getByText('Could not create the file, try again')).toBeVisible();
});

test.each([
  ['medicines', buildMedicine('Senna')],
  ['changeMarkers', buildChangeMarker(TODAY)],
  ['foodTrials', buildFoodTrial(TODAY)],
])('a diary that has only %s is backed up', async (recordName, record) => {
  const { files } = await renderApp('/settings/backup', { [recordName]: [record] });

  await createPlainBackup();

  expect(JSON.parse(files.shareText.mock.lastCall[0].text)[recordName]).toEqual([record]);
});

test('a backup of over 50 MB in UTF-8 is refused', async () => {
  const notes = '痛'.repeat(500);
  const { files } = await renderApp('/settings/backup', {
    entries: Array(30_000).fill(buildMovement('2026-01-01', { notes })),
  });

  await createPlainBackup();

  expect(screen.getByText(/^No backup was created: it would be over 50 MB/)).toBeVisible();
  expect(screen.getByText('No backup yet')).toBeVisible();
  expect(files.shareText).not.toHaveBeenCalled();
});
