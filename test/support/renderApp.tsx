import './deviceEvents';

import { screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { createPalette } from '@/constants/colors';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { ServicesContext } from '@/hooks/useServices';

import { flushUpdates } from './userActions';
import { createFakeServices } from '../fakes/services';

export const TODAY = '2027-01-09';
export const YESTERDAY = '2027-01-08';
export const NOW = '2027-01-09T13:15:00-08:00';
export const DEFAULT_PALETTE = createPalette({
  colorScheme: 'light',
  accentName: DEFAULT_SETTINGS.accentName,
  isHighContrast: false,
});

async function mountRoutes(services, initialUrl: string) {
  renderRouter('./app', {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await flushUpdates();
}

/** Launches the real routes on fake services, in Los Angeles, and returns the services. */
export async function renderApp(
  initialUrl = '/',
  { settings = {}, now = NOW, services = createFakeServices(), ...records } = {},
) {
  jest.useFakeTimers({ now: new Date(now) });
  Object.assign(services.database.tables, {
    ...records,
    settings: { ...DEFAULT_SETTINGS, ...settings },
  });
  await mountRoutes(services, initialUrl);
  return services;
}

/** Simulates process death: only what `services` stores survives. */
export async function restartApp(services, initialUrl = '/') {
  screen.unmount();
  await mountRoutes(services, initialUrl);
}
