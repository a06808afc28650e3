import { screen } from '@testing-library/react-native';

import packageJson from '@/package.json';

import { createFakeServices } from '../fakes/services';
import { renderApp, restartApp } from '../support/renderApp';
import { pressButton, pressControl } from '../support/userActions';

test('the timer threshold survives a restart', async () => {
  const services = await renderApp('/settings');
  await pressControl('radio', '15 min');

  await restartApp(services, '/settings');

  expect(screen.getByRole('radio', { name: '15 min' })).toBeChecked();
});

test('a failed write keeps the previous setting', async () => {
  const { database } = await renderApp('/settings');
  database.failNextWrite();

  await pressControl('radio', '15 min');

  expect(screen.getByText('Could not save, try again')).toBeVisible();
  expect(screen.getByRole('radio', { name: '10 min' })).toBeChecked();
});

test('a denied permission adds a link to the system settings', async () => {
  const services = createFakeServices();
  services.notifications.permission = 'denied';
  await renderApp('/settings', { services });

  await pressButton('Allow notifications');

  expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
});

test('links to the exact-alarm setting where it exists', async () => {
  const { systemSettings } = await renderApp('/settings');

  await pressButton('On-time reminders');

  expect(systemSettings.openExactAlarmSettings).toHaveBeenCalledTimes(1);
});

test('the dark theme changes the text color', async () => {
  await renderApp('/settings/appearance');

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Appearance' })).toHaveStyle({ color: '#F2F2F7' });
});

test('an accent changes the color of selected controls', async () => {
  await renderApp('/settings/appearance');

  await pressControl('radio', 'Purple');

  expect(screen.getByText('System')).toHaveStyle({ color: '#9C27B0' });
});

test('Increase contrast darkens muted text', async () => {
  await renderApp('/settings/appearance');

  await pressControl('switch', 'Increase contrast');

  expect(screen.getByRole('heading', { name: 'Theme' })).toHaveStyle({ color: '#1A1A2E' });
});

test('the contrast setting of the phone darkens muted text', async () => {
  const services = createFakeServices();
  services.accessibility.readPreferences.mockResolvedValue({
    isHighContrast: true,
    isScreenReaderEnabled: false,
  });

  await renderApp('/settings/appearance', { services });

  expect(screen.getByRole('heading', { name: 'Theme' })).toHaveStyle({ color: '#1A1A2E' });
});

test('About explains all seven Bristol types', async () => {
  await renderApp('/settings/about');

  expect(screen.getAllByText(/^Type \d · /)).toHaveLength(7);
});

test('About shows the version of the package', async () => {
  await renderApp('/settings/about');

  expect(screen.getByText(`Fennel ${packageJson.version}`)).toBeVisible();
});
