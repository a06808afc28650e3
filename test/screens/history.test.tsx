import { screen } from '@testing-library/react-native';

import { buildCheckin, buildMovement, buildNoPoopEntry } from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import { pressButton, openTab, pressControl } from '../support/userActions';

test('an empty diary points to Home', async () => {
  await renderApp('/history');

  expect(screen.getByText('No entries yet, log your first one on Home.')).toBeVisible();
});

test('lists days newest first', async () => {
  await renderApp('/history', { entries: [buildMovement(YESTERDAY), buildMovement(TODAY)] });

  const [firstHeading, secondHeading] = screen.getAllByRole('heading', { name: /Today|Yesterday/ });

  expect(firstHeading).toHaveTextContent('Today');
  expect(secondHeading).toHaveTextContent('Yesterday');
});

test('marks an abnormal movement and its day', async () => {
  await renderApp('/history', {
    entries: [buildMovement(TODAY, { bristol: 6 }), buildMovement(YESTERDAY)],
  });

  expect(screen.getByRole('button', { name: /^Type 6 · Mushy, Abnormal/ })).toBeVisible();
  expect(screen.getByText('Abnormal day')).toBeVisible();
});

test('marks a no-poop day as abnormal', async () => {
  await renderApp('/history', { entries: [buildNoPoopEntry(TODAY)] });

  expect(screen.getByText('Abnormal day')).toBeVisible();
});

test('shows a check-in on an unlogged day', async () => {
  await renderApp('/history', { checkins: [buildCheckin(YESTERDAY, ['alcohol'])] });

  expect(screen.getByRole('button', { name: 'Edit foods, Yesterday: Alcohol' })).toBeVisible();
});

test('the tags of a day open the diet sheet of that day', async () => {
  const { database } = await renderApp('/history', {
    checkins: [buildCheckin(YESTERDAY, ['alcohol'])],
  });

  await pressButton(/^Edit foods, Yesterday/);
  await pressControl('checkbox', 'Spicy');
  await pressButton('Done');

  expect(database.tables.checkins).toMatchObject([
    { dayKey: YESTERDAY, tags: ['spicy', 'alcohol'] },
  ]);
});

test('shows an entry that was logged while the tab was hidden', async () => {
  await renderApp('/history');
  await pressButton('Go to Home');
  await pressButton('Normal');
  await pressButton('Skip');

  await openTab('History');

  expect(screen.getByText('1 movement')).toBeVisible();
});

test('loads after Retry when the first read fails', async () => {
  const { database } = await renderApp('/', { entries: [buildMovement(YESTERDAY)] });
  database.runQuery.mockRejectedValueOnce(new Error('read failed'));
  await openTab('History');

  await pressButton('Retry');

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
});
