import { screen } from '@testing-library/react-native';

import { suspendApp } from '../support/deviceEvents';
import {
  CORRECT_PATTERN,
  createServicesWithPattern,
  enterPattern,
  renderLockedApp,
  WRONG_PATTERN,
} from '../support/patternLock';
import { renderApp, restartApp } from '../support/renderApp';
import { advanceTime, pressButton } from '../support/userActions';

const FIRST_DOT = { name: 'Row 1, column 1' };

test('the correct pattern opens Home', async () => {
  await renderLockedApp();

  await enterPattern(CORRECT_PATTERN);

  expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
});

test('a wrong pattern stays locked and says so', async () => {
  await renderLockedApp();

  await enterPattern(WRONG_PATTERN);

  expect(screen.getByText('Wrong pattern, try again')).toBeVisible();
});

test('fewer than 4 dots is not an attempt', async () => {
  const { secureStore } = await renderLockedApp();

  await enterPattern([0, 1, 2]);

  expect(screen.getByText('Connect at least 4 dots')).toBeVisible();
  expect(secureStore.record.failedAttempts).toBe(0);
});

test('an unlock resets the attempt counter', async () => {
  const { secureStore } = await renderApp('/', {
    services: createServicesWithPattern({ failedAttempts: 4 }),
  });

  await enterPattern(CORRECT_PATTERN);

  expect(secureStore.record.failedAttempts).toBe(0);
});

test('a screen reader starts in tap mode', async () => {
  const services = createServicesWithPattern();
  services.accessibility.readPreferences.mockResolvedValue({
    isHighContrast: false,
    isScreenReaderEnabled: true,
  });

  await renderApp('/', { services });

  expect(screen.getAllByRole('button', { name: /^Row \d, column \d$/ })).toHaveLength(9);
});

describe('the lockout', () => {
  async function triggerLockout(failedAttempts = 4) {
    const services = await renderApp('/', {
      services: createServicesWithPattern({ failedAttempts }),
    });
    await enterPattern(WRONG_PATTERN);
    return services;
  }

  test('ends after 30 seconds', async () => {
    await triggerLockout();

    await advanceTime(31_000);
    await enterPattern(CORRECT_PATTERN);

    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  });

  test('does not start at the sixth wrong attempt', async () => {
    await triggerLockout(5);

    expect(screen.getByRole('button', FIRST_DOT)).toBeEnabled();
  });

  test('starts again at the tenth wrong attempt', async () => {
    await triggerLockout(9);

    expect(screen.getByRole('button', FIRST_DOT)).toBeDisabled();
  });

  test('continues after a restart', async () => {
    const services = await triggerLockout();
    await advanceTime(10_000);

    await restartApp(services);

    expect(screen.getByText('Too many tries. Try again in 20 s')).toBeVisible();
  });

  test('ends within 30 seconds after the clock is set back', async () => {
    await triggerLockout();

    await suspendApp(-3_600_000);
    await advanceTime(31_000);
    await enterPattern(CORRECT_PATTERN);

    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  });
});

describe('the secure store', () => {
  test('a read error stays locked until Retry succeeds', async () => {
    const services = createServicesWithPattern();
    services.secureStore.readLockRecord.mockRejectedValueOnce(new Error('read failed'));
    await renderApp('/', { services });
    expect(screen.getByText(/^Could not read the lock/)).toBeVisible();

    await pressButton('Retry');

    expect(screen.getByText('Draw your pattern to unlock')).toBeVisible();
  });

  test('a relock after a read error loads the stored attempt counter', async () => {
    const services = createServicesWithPattern({ failedAttempts: 4 });
    services.secureStore.readLockRecord.mockRejectedValueOnce(new Error('read failed'));
    await renderApp('/', { services });

    await suspendApp(61_000);
    await enterPattern(WRONG_PATTERN);

    expect(screen.getByRole('button', FIRST_DOT)).toBeDisabled();
  });

  test('the correct pattern unlocks although the attempt counter cannot be reset', async () => {
    const services = createServicesWithPattern({ failedAttempts: 2 });
    services.secureStore.saveLockRecord.mockRejectedValue(new Error('write failed'));
    await renderApp('/', { services });

    await enterPattern(CORRECT_PATTERN);

    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  });

  test('wrong patterns start the lockout although they cannot be stored', async () => {
    const services = createServicesWithPattern({ failedAttempts: 3 });
    services.secureStore.saveLockRecord.mockRejectedValue(new Error('write failed'));
    await renderApp('/', { services });

    await enterPattern(WRONG_PATTERN);
    await enterPattern(WRONG_PATTERN);

    expect(screen.getByText('Too many tries. Try again in 30 s')).toBeVisible();
  });

  test('a dropped value still requires the pattern', async () => {
    const services = createServicesWithPattern();
    services.secureStore.record = null;
    await renderApp('/', { services });

    await enterPattern(CORRECT_PATTERN);

    expect(screen.getByRole('heading', { name: 'Today' })).toBeVisible();
  });

  test('a value left over from an earlier install is deleted', async () => {
    const services = createServicesWithPattern();
    services.database.tables.patternDigest = null;
    services.database.openDatabase.mockResolvedValue('created');

    await renderApp('/', { services });

    expect(screen.getByText('Welcome to Fennel')).toBeVisible();
    expect(services.secureStore.record).toBeNull();
  });
});
