import { screen } from '@testing-library/react-native';

import {
  CORRECT_PATTERN,
  enterPattern,
  PATTERN_DIGEST,
  renderUnlockedApp,
  WRONG_PATTERN,
} from '../support/patternLock';
import { renderApp, restartApp } from '../support/renderApp';
import { pressButton, openTab } from '../support/userActions';

const NEW_PATTERN = [0, 3, 6, 7];

async function enterPatternTwice(pattern: number[]) {
  await enterPattern(pattern);
  await enterPattern(pattern);
}

async function openPatternAction(actionName: string) {
  const services = await renderUnlockedApp();
  await openTab('Settings');
  await pressButton('Pattern lock, On');
  await pressButton(actionName);
  return services;
}

test('a new pattern is stored only as a salted hash', async () => {
  const { secureStore } = await renderApp('/settings/pattern-lock');

  await enterPatternTwice(NEW_PATTERN);

  expect(secureStore.record).toEqual({
    patternHash: expect.stringMatching(/^[0-9a-f]{64}$/),
    patternSalt: expect.stringMatching(/^[0-9a-f]{32}$/),
    failedAttempts: 0,
    lockedUntil: null,
    isBiometricUnlockEnabled: false,
  });
});

test('a new pattern enables the app-switcher protection', async () => {
  const { screenPrivacy } = await renderApp('/settings/pattern-lock');

  await enterPatternTwice(NEW_PATTERN);

  expect(screenPrivacy.setProtection.mock.calls).toEqual([[false], [true]]);
});

test('a mismatch on the second draw stores nothing', async () => {
  const { secureStore } = await renderApp('/settings/pattern-lock');

  await enterPattern(NEW_PATTERN);
  await enterPattern(WRONG_PATTERN);

  expect(screen.getByText('The patterns didn’t match. Start again.')).toBeVisible();
  expect(secureStore.record).toBeNull();
});

test('a failed secure-store write leaves no copy that would lock the app', async () => {
  const { secureStore, database } = await renderApp('/settings/pattern-lock');
  secureStore.saveLockRecord.mockRejectedValueOnce(new Error('write failed'));

  await enterPatternTwice(NEW_PATTERN);

  expect(screen.getByText('Could not save, try again')).toBeVisible();
  expect(database.tables.patternDigest).toBeNull();
});

test('a changed pattern unlocks after a restart', async () => {
  const services = await openPatternAction('Change pattern');
  await enterPattern(CORRECT_PATTERN);
  await enterPatternTwice(NEW_PATTERN);

  await restartApp(services);
  await enterPattern(NEW_PATTERN);

  expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test.each(['Change pattern', 'Remove pattern'])(
  '%s counts a wrong current pattern as an attempt',
  async (actionName) => {
    const { secureStore } = await openPatternAction(actionName);

    await enterPattern(WRONG_PATTERN);

    expect(secureStore.record).toMatchObject({ ...PATTERN_DIGEST, failedAttempts: 1 });
  },
);

test('a removed pattern is not asked for after a restart', async () => {
  const services = await openPatternAction('Remove pattern');
  await enterPattern(CORRECT_PATTERN);

  await restartApp(services);

  expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('tap mode carries over from the current pattern to the new one', async () => {
  await openPatternAction('Change pattern');

  await enterPattern(CORRECT_PATTERN);

  expect(screen.getByRole('heading', { name: 'New pattern' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Draw the pattern instead' })).toBeVisible();
});
