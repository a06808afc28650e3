import { screen } from '@testing-library/react-native';

import { buildCheckin } from '../support/factories';
import { renderApp, TODAY } from '../support/renderApp';
import { pressButton, openTab, pressControl } from '../support/userActions';

test('acceptance 2: ticked foods appear as chips on today in History', async () => {
  await renderApp();
  await pressButton('Normal');

  await pressControl('checkbox', 'Spicy');
  await pressControl('checkbox', 'Dairy');
  await pressButton('Done');
  await openTab('History');

  expect(screen.getByRole('button', { name: 'Edit foods, Today: Spicy, Dairy' })).toBeVisible();
});

test('offers 12 foods', async () => {
  await renderApp();

  await pressButton('Add foods, Today');

  expect(screen.getAllByRole('checkbox')).toHaveLength(12);
});

test('preselects the foods already ticked that day', async () => {
  await renderApp('/', { checkins: [buildCheckin(TODAY, ['fried'])] });

  await pressButton('Normal');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Fried');
});

test('None of these saves an empty check-in', async () => {
  const { database } = await renderApp('/', { checkins: [buildCheckin(TODAY, ['fried'])] });
  await pressButton(/^Edit foods/);

  await pressButton('None of these');

  expect(database.tables.checkins).toMatchObject([{ dayKey: TODAY, tags: [] }]);
});

test('Skip discards the ticks', async () => {
  const { database } = await renderApp();
  await pressButton('Normal');
  await pressControl('checkbox', 'Spicy');

  await pressButton('Skip');

  expect(database.tables.checkins).toEqual([]);
});

test('keeps the ticks when the write fails', async () => {
  const { database } = await renderApp();
  await pressButton('Add foods, Today');
  await pressControl('checkbox', 'Spicy');
  database.failNextWrite();

  await pressButton('Done');

  expect(screen.getByText('Could not save, try again')).toBeVisible();
  expect(screen.getByRole('checkbox', { name: 'Spicy' })).toBeChecked();
});

test('offers Retry instead of empty ticks when the day fails to load', async () => {
  const { database } = await renderApp('/', { checkins: [buildCheckin(TODAY, ['fried'])] });
  database.runQuery.mockRejectedValueOnce(new Error('read failed'));
  await pressButton(/^Edit foods/);

  await pressButton('Retry');

  expect(screen.getByRole('checkbox', { name: 'Fried' })).toBeChecked();
});
