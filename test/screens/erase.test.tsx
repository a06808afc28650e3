import { screen } from '@testing-library/react-native';

import { createEmptyDiary } from '@/domain/recordTypes';
import { DEFAULT_SETTINGS } from '@/domain/settings';

import { suspendApp } from '../support/deviceEvents';
import { buildCheckin, buildMovement } from '../support/factories';
import { renderLockedApp, renderUnlockedApp } from '../support/patternLock';
import { renderApp, TODAY } from '../support/renderApp';
import { openTab, pressButton, typeText } from '../support/userActions';

const diary = {
  entries: [buildMovement(TODAY)],
  checkins: [buildCheckin(TODAY, ['spicy'])],
  settings: { accentName: 'teal' },
};

async function confirmErase() {
  await pressButton('Continue');
  await pressButton('Erase everything');
}

async function eraseFromSettings() {
  await openTab('Settings');
  await pressButton('Erase all data');
  await confirmErase();
}

test('erase empties every table and the secure store', async () => {
  const { database, secureStore } = await renderUnlockedApp(diary);

  await eraseFromSettings();

  expect(database.tables).toEqual({
    ...createEmptyDiary(),
    drafts: null,
    settings: DEFAULT_SETTINGS,
    patternDigest: null,
    timerSession: null,
  });
  expect(secureStore.record).toBeNull();
});

test('erase returns to the first-launch Home', async () => {
  await renderApp('/', diary);

  await eraseFromSettings();

  expect(screen.getByText('Welcome to Fennel')).toBeVisible();
});

test('erase stops the timer and cancels its reminder', async () => {
  const { notifications } = await renderApp();
  await pressButton('Toilet timer');
  await pressButton('Start');
  await pressButton('Back');

  await eraseFromSettings();

  expect(screen.getByRole('button', { name: 'Toilet timer' })).toBeVisible();
  expect(notifications.listPendingReminders()).toEqual([]);
});

test('cached exports are deleted at launch', async () => {
  const { files } = await renderApp();

  expect(files.deleteCachedFiles).toHaveBeenCalledTimes(1);
});

test('erase deletes cached exports', async () => {
  const { files } = await renderApp();
  files.deleteCachedFiles.mockClear();

  await eraseFromSettings();

  expect(files.deleteCachedFiles).toHaveBeenCalledTimes(1);
});

test('a forgotten pattern is cleared by erasing', async () => {
  await renderLockedApp('/', diary);

  await pressButton('Forgot pattern?');
  await confirmErase();

  expect(screen.getByText('Welcome to Fennel')).toBeVisible();
});

test('erasing from the lock screen discards an unsaved form', async () => {
  await renderUnlockedApp();
  await pressButton('Detailed log');
  await typeText('Notes', 'Private');
  await suspendApp(61_000);

  await pressButton('Forgot pattern?');
  await confirmErase();
  await pressButton('Detailed log');

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('');
});

test('the pattern stays if the cached files cannot be deleted', async () => {
  const { files, secureStore } = await renderLockedApp('/', diary);
  files.deleteCachedFiles.mockImplementationOnce(() => {
    throw new Error('delete failed');
  });

  await pressButton('Forgot pattern?');
  await confirmErase();

  expect(screen.getByText('Could not erase everything, try again')).toBeVisible();
  expect(secureStore.record).not.toBeNull();
});

test('a return to the foreground deletes the expired exports', async () => {
  const { files } = await renderApp();

  await suspendApp(600_000);

  expect(files.deleteExpiredExports.mock.calls).toEqual([[Date.now()]]);
});

test.each([
  ['in Settings without a pattern', () => renderApp('/settings'), 'Erase all data'],
  ['on the lock screen', () => renderLockedApp(), 'Forgot pattern?'],
])('the final erase step closes after time away %s', async (_location, openScreen, buttonName) => {
  await openScreen();
  await pressButton(buttonName);
  await pressButton('Continue');
  expect(screen.getByText('Erase for good?')).toBeVisible();

  await suspendApp(600_000);

  expect(screen.queryByText('Erase for good?')).toBeNull();
});
