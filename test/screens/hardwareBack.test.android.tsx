import { screen } from '@testing-library/react-native';

import { pressHardwareBack } from '../support/deviceEvents';
import { buildMovement } from '../support/factories';
import { renderApp, TODAY } from '../support/renderApp';
import { pressButton, pressControl, typeText } from '../support/userActions';

test('Back closes the diet sheet without a check-in', async () => {
  const { database } = await renderApp();
  await pressButton('Normal');
  await pressControl('checkbox', 'Spicy');

  await pressHardwareBack();

  expect(screen.queryByText('What did you eat today?')).toBeNull();
  expect(database.tables.checkins).toEqual([]);
});

test('Back closes a dialog and keeps the form below it', async () => {
  const entry = buildMovement(TODAY);
  await renderApp(`/entry/${entry.id}`, { entries: [entry] });
  await pressButton('Delete entry');

  await pressHardwareBack();

  expect(screen.queryByText('Delete this entry?')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Edit entry' })).toBeVisible();
});

test('Back asks before it discards typed notes', async () => {
  await renderApp();
  await pressButton('Detailed log');
  await typeText('Notes', 'Draft');

  await pressHardwareBack();

  expect(screen.getByText('Discard what you typed?')).toBeVisible();
});
