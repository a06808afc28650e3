import { screen } from '@testing-library/react-native';

import { suspendApp } from '../support/deviceEvents';
import { buildBackupText } from '../support/diaryFiles';
import { buildMovement } from '../support/factories';
import { CORRECT_PATTERN, enterPattern, renderUnlockedApp } from '../support/patternLock';
import { TODAY } from '../support/renderApp';
import { blockDatabase, buildPickResult, pickFile } from '../support/transferActions';
import { flushUpdates, pressButton } from '../support/userActions';

const entries = [buildMovement(TODAY)];
const backupText = buildBackupText({ entries });

/** Opens the picker and returns a function that resolves it. */
async function openPicker({ files }) {
  let resolvePicker;
  files.pickFile.mockReturnValueOnce(new Promise((resolve) => (resolvePicker = resolve)));
  await pressButton('Restore a backup');
  return () => {
    resolvePicker(buildPickResult(backupText));
    return flushUpdates();
  };
}

async function eraseFromLockScreen() {
  await pressButton('Forgot pattern?');
  await pressButton('Continue');
  await pressButton('Erase everything');
}

test('a file that arrives after the app has locked opens after the unlock', async () => {
  const resolvePicker = await openPicker(await renderUnlockedApp());
  await suspendApp(61_000);

  await resolvePicker();
  expect(screen).toHavePathname('/lock');
  await enterPattern(CORRECT_PATTERN);

  expect(screen.getByText('Ready to restore')).toBeVisible();
});

test('a preview can be restored after a relock', async () => {
  const services = await renderUnlockedApp();
  await pickFile(services, backupText);

  await suspendApp(61_000);
  await enterPattern(CORRECT_PATTERN);
  await pressButton('Restore');

  expect(services.database.tables.entries).toEqual(entries);
});

test('a write does not prevent the relock, and its result shows after the unlock', async () => {
  const services = await renderUnlockedApp();
  await pickFile(services, backupText);
  const unblockDatabase = blockDatabase(services);
  await pressButton('Restore');

  await suspendApp(61_000);
  expect(screen.queryByText('Restoring', { includeHiddenElements: true })).toBeNull();
  unblockDatabase();
  await flushUpdates();
  await enterPattern(CORRECT_PATTERN);

  expect(screen.getByText('Restore complete')).toBeVisible();
});

test('a closed preview does not reopen', async () => {
  await pickFile(await renderUnlockedApp(), backupText);
  await pressButton('Back');

  await suspendApp(61_000);
  await enterPattern(CORRECT_PATTERN);

  expect(screen).toHavePathname('/');
});

test('an erase discards the picked file', async () => {
  await pickFile(await renderUnlockedApp(), backupText);
  await suspendApp(61_000);

  await eraseFromLockScreen();

  expect(screen).toHavePathname('/');
});

test('a file that arrives after an erase is discarded', async () => {
  const resolvePicker = await openPicker(await renderUnlockedApp());
  await suspendApp(61_000);
  await eraseFromLockScreen();

  await resolvePicker();

  expect(screen).toHavePathname('/');
});
