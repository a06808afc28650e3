import { readdirSync } from 'node:fs';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { suspendApp } from '../support/deviceEvents';
import { buildMovement } from '../support/factories';
import { renderLockedApp, renderUnlockedApp } from '../support/patternLock';
import { TODAY } from '../support/renderApp';
import { flushUpdates, pressButton } from '../support/userActions';

const entry = buildMovement(TODAY, { notes: 'Private note' });

const LOCK_SCREEN_TEXTS = [
  'Fennel',
  'Draw your pattern to unlock',
  'Tap the dots instead',
  'A forgotten pattern can only be cleared by erasing all data.',
  'Forgot pattern?',
];

const ROUTE_URLS = readdirSync('app', { recursive: true })
  .filter((filePath) => filePath.endsWith('.tsx') && !filePath.endsWith('_layout.tsx'))
  .map((filePath) => `/${filePath.replace(/(index)?\.tsx$/, '')}`)
  .map((url) => url.replace('[id]', entry.id).replace('[dayKey]', TODAY));

function listMountedTexts() {
  return screen
    .getAllByText(/\w/, { includeHiddenElements: true })
    .map((element) => element.props.children);
}

test.each(ROUTE_URLS)('a launch at %s mounts only the lock screen', async (url) => {
  await renderLockedApp(url, { entries: [entry] });

  expect(listMountedTexts()).toEqual(LOCK_SCREEN_TEXTS);
});

test.each(ROUTE_URLS)('a link to %s while locked mounts only the lock screen', async (url) => {
  await renderLockedApp('/', { entries: [entry] });

  act(() => router.navigate(url));
  await flushUpdates();

  expect(listMountedTexts()).toEqual(LOCK_SCREEN_TEXTS);
});

test('a relock unmounts the open sheet and toast', async () => {
  await renderUnlockedApp({ entries: [entry] });
  await pressButton('Normal');

  await suspendApp(61_000);
  await pressButton('Draw the pattern instead');

  expect(listMountedTexts()).toEqual(LOCK_SCREEN_TEXTS);
});
