import { screen } from '@testing-library/react-native';

import { buildMedicine } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { pressButton, typeText } from '../support/userActions';

const MEDICINES_URL = '/settings/medicines';

test('a medicine that is added from Settings is listed', async () => {
  await renderApp('/settings');
  await pressButton('Medicines and supplements');

  await pressButton('Add a medicine');
  await typeText('Name', 'Iron');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Iron' })).toBeVisible();
});

test('an empty name gets a message', async () => {
  await renderApp(MEDICINES_URL);
  await pressButton('Add a medicine');

  await pressButton('Save');

  expect(screen.getByText('Type a name first.')).toBeVisible();
});

test('a renamed medicine keeps its id', async () => {
  const { database } = await renderApp(MEDICINES_URL, { medicines: [buildMedicine('Iron')] });
  await pressButton('Iron');

  await typeText('Name', ' pill');
  await pressButton('Save');

  expect(database.tables.medicines).toMatchObject([{ id: 'medicine-Iron', name: 'Iron pill' }]);
});

test.each([
  ['Archive', true],
  ['Bring back', false],
])('%s sets archived to %s', async (buttonName, archived) => {
  const medicines = [buildMedicine('Iron', { archived: !archived })];
  const { database } = await renderApp(MEDICINES_URL, { medicines });
  await pressButton('Iron');

  await pressButton(buttonName);

  expect(database.tables.medicines).toMatchObject([{ archived }]);
});

test('keeps the name when the write fails', async () => {
  const { database } = await renderApp(MEDICINES_URL);
  await pressButton('Add a medicine');
  await typeText('Name', 'Iron');
  database.failNextWrite();

  await pressButton('Save');

  expect(screen.getByText('Could not save, try again')).toBeVisible();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Iron');
});
