import { screen } from '@testing-library/react-native';

import { getDotPosition } from '@/domain/pattern';

import { renderApp } from './renderApp';
import { pressButton } from './userActions';
import { createFakeServices } from '../fakes/services';

export const CORRECT_PATTERN = [0, 1, 2, 5];
export const WRONG_PATTERN = [6, 7, 8, 5];

/** The digest of CORRECT_PATTERN. It is a literal, so a change to the hash format fails the tests. */
export const PATTERN_DIGEST = {
  patternSalt: 'salt',
  patternHash: 'f5ed6da02007eb8cdf0601d2242ff3141c19229c946aa445e66265f0d3efe2c9',
};

export function createServicesWithPattern(recordOverrides = {}) {
  const services = createFakeServices();
  services.database.tables.patternDigest = PATTERN_DIGEST;
  services.secureStore.record = {
    ...PATTERN_DIGEST,
    failedAttempts: 0,
    lockedUntil: null,
    isBiometricUnlockEnabled: false,
    ...recordOverrides,
  };
  return services;
}

/** Enters `pattern` in the grid's tap mode. */
export async function enterPattern(pattern: number[]) {
  if (screen.queryByRole('button', { name: 'Tap the dots instead' })) {
    await pressButton('Tap the dots instead');
  }
  for (const dotIndex of pattern) {
    const { row, column } = getDotPosition(dotIndex);
    await pressButton(`Row ${row + 1}, column ${column + 1}`);
  }
  await pressButton('Submit');
}

export function renderLockedApp(initialUrl = '/', options = {}) {
  return renderApp(initialUrl, { services: createServicesWithPattern(), ...options });
}

export async function renderUnlockedApp(options = {}) {
  const services = await renderLockedApp('/', options);
  await enterPattern(CORRECT_PATTERN);
  return services;
}
