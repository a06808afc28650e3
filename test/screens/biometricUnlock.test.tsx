import { screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { setAppState, suspendApp } from '../support/deviceEvents';
import {
  CORRECT_PATTERN,
  createServicesWithPattern,
  enterPattern,
  renderUnlockedApp,
  WRONG_PATTERN,
} from '../support/patternLock';
import { NOW, renderApp, restartApp } from '../support/renderApp';
import {
  advanceTime,
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
} from '../support/userActions';

const SWITCH = { name: 'Face ID unlock' };
const LOCK_PROMPT = 'Draw your pattern to unlock';

function queryHome() {
  return screen.queryByRole('heading', { name: 'Today' });
}

/** Launches with biometric unlock enabled. Every prompt ends with `promptResult`. */
function launchApp(promptResult: string, recordOverrides = {}) {
  const services = createServicesWithPattern({
    isBiometricUnlockEnabled: true,
    ...recordOverrides,
  });
  services.biometrics.authenticateUser.mockResolvedValue(promptResult);
  return renderApp('/', { services });
}

async function openLockSettings() {
  await openTab('Settings');
  await pressButton('Pattern lock, On');
}

describe('the setting', () => {
  async function toggleSwitch() {
    await openLockSettings();
    await pressControl('switch', SWITCH.name);
  }

  test('is not offered without a pattern', async () => {
    await renderApp('/settings');

    expect(screen.queryByText(/Face ID/)).toBeNull();
  });

  test('is off by default, and the lock screen shows no prompt', async () => {
    const { biometrics } = await renderUnlockedApp();

    await openLockSettings();

    expect(screen.getByRole('switch', SWITCH)).not.toBeChecked();
    expect(biometrics.authenticateUser).not.toHaveBeenCalled();
  });

  test('is turned on with the pattern and survives a restart', async () => {
    const services = await renderUnlockedApp();
    await toggleSwitch();

    await enterPattern(CORRECT_PATTERN);
    expect(screen.getByRole('switch', SWITCH)).toBeChecked();
    await restartApp(services);

    expect(queryHome()).toBeVisible();
  });

  test('stays off after a wrong pattern', async () => {
    const { secureStore } = await renderUnlockedApp();
    await toggleSwitch();

    await enterPattern(WRONG_PATTERN);

    expect(secureStore.record).toMatchObject({
      isBiometricUnlockEnabled: false,
      failedAttempts: 1,
    });
  });

  test.each(['cancelled', 'failed'])('stays off if the first prompt is %s', async (result) => {
    const { biometrics } = await renderUnlockedApp();
    biometrics.authenticateUser.mockResolvedValue(result);
    await toggleSwitch();

    await enterPattern(CORRECT_PATTERN);

    expect(screen.getByRole('switch', SWITCH)).not.toBeChecked();
  });

  test('is turned off without the pattern', async () => {
    const services = await launchApp('match');

    await toggleSwitch();
    await restartApp(services);

    expect(screen.getByText(LOCK_PROMPT)).toBeVisible();
  });

  test('stays on and says so if the write fails', async () => {
    const { secureStore } = await launchApp('match');
    secureStore.saveLockRecord.mockRejectedValueOnce(new Error('write failed'));

    await toggleSwitch();

    expect(screen.getByText('Could not save, try again')).toBeVisible();
    expect(screen.getByRole('switch', SWITCH)).toBeChecked();
  });

  test('appears once a face is enrolled in the system settings', async () => {
    const { biometrics } = await renderUnlockedApp();
    biometrics.readMethod.mockResolvedValue(null);
    await openLockSettings();
    expect(screen.queryByRole('switch')).toBeNull();

    biometrics.readMethod.mockResolvedValue('faceId');
    await suspendApp(30_000);

    expect(screen.getByRole('switch', SWITCH)).toBeVisible();
  });

  test.each(['Change pattern', 'Remove pattern'])('%s still needs the pattern', async (action) => {
    await launchApp('match');
    await openLockSettings();

    await pressButton(action);

    expect(screen.getByText('Draw your current pattern')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Use Face ID' })).toBeNull();
  });

  test('stays on after a change of pattern', async () => {
    const { secureStore } = await launchApp('match');
    await openLockSettings();
    await pressButton('Change pattern');

    await enterPattern(CORRECT_PATTERN);
    await enterPattern(WRONG_PATTERN);
    await enterPattern(WRONG_PATTERN);

    expect(screen.getByText('Pattern saved')).toBeVisible();
    expect(secureStore.record.isBiometricUnlockEnabled).toBe(true);
  });

  test('is off for a pattern that follows a removed one', async () => {
    const { secureStore } = await launchApp('match');
    await openLockSettings();
    await pressButton('Remove pattern');
    await enterPattern(CORRECT_PATTERN);

    await pressButton('Pattern lock, Off');
    await enterPattern(CORRECT_PATTERN);
    await enterPattern(CORRECT_PATTERN);

    expect(secureStore.record.isBiometricUnlockEnabled).toBe(false);
  });
});

describe('the lock screen', () => {
  test('a match at launch opens Home and resets the attempt counter', async () => {
    const { secureStore } = await launchApp('match', { failedAttempts: 3 });

    expect(queryHome()).toBeVisible();
    expect(secureStore.record.failedAttempts).toBe(0);
  });

  test('a launch prompts once the app is active', async () => {
    AppState.currentState = 'inactive';
    await launchApp('match');
    expect(queryHome()).toBeNull();

    await setAppState('active');
    await flushUpdates();

    expect(queryHome()).toBeVisible();
  });

  test('a cancelled prompt does not reopen when the app becomes active', async () => {
    const { biometrics } = await launchApp('cancelled');

    await setAppState('inactive');
    await setAppState('active');

    expect(biometrics.authenticateUser).toHaveBeenCalledTimes(1);
    expect(screen.getByText(LOCK_PROMPT)).toBeVisible();
  });

  test('a relock prompts again', async () => {
    const { biometrics } = await launchApp('match');

    await suspendApp(61_000);
    await flushUpdates();

    expect(biometrics.authenticateUser).toHaveBeenCalledTimes(2);
  });

  test('Lock now waits for a press of the button', async () => {
    await launchApp('match');

    await pressButton('Lock now');
    expect(queryHome()).toBeNull();
    await pressButton('Use Face ID');

    expect(queryHome()).toBeVisible();
  });

  test('the pattern unlocks after a failed prompt', async () => {
    await launchApp('failed');
    expect(screen.getByText('That didn’t work. Draw your pattern.')).toBeVisible();

    await enterPattern(CORRECT_PATTERN);

    expect(queryHome()).toBeVisible();
  });

  test('an error of the prompt stays locked', async () => {
    const { biometrics } = await launchApp('cancelled');
    biometrics.authenticateUser.mockRejectedValue(new Error('no activity'));

    await pressButton('Use Face ID');

    expect(screen.getByText('That didn’t work. Draw your pattern.')).toBeVisible();
  });

  test('the lockout also holds for biometrics, after a restart too', async () => {
    const services = await launchApp('cancelled', { failedAttempts: 4 });
    await enterPattern(WRONG_PATTERN);
    services.biometrics.authenticateUser.mockResolvedValue('match');

    await restartApp(services);

    expect(queryHome()).toBeNull();
    expect(screen.getByRole('button', { name: 'Use Face ID' })).toBeDisabled();
  });

  test('the button works again after the lockout', async () => {
    await launchApp('match', { failedAttempts: 5, lockedUntil: Date.parse(NOW) + 30_000 });

    await advanceTime(31_000);
    await pressButton('Use Face ID');

    expect(queryHome()).toBeVisible();
  });
});
