import { screen } from '@testing-library/react-native';

import {
  buildCheckin,
  buildDayRecord,
  buildMovement,
  buildNoPoopEntry,
} from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import { openTab, pressButton, pressControl } from '../support/userActions';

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

test('the heading of an abnormal day gives the count and the marker', async () => {
  await renderApp('/history', {
    entries: [buildMovement(TODAY, { bristol: 6 }), buildMovement(TODAY)],
  });

  expect(screen.getByText('2 movements · Abnormal day')).toBeVisible();
});

test('labels a no-poop day as abnormal', async () => {
  await renderApp('/history', { entries: [buildNoPoopEntry(TODAY)] });

  expect(screen.getByText(/Abnormal day$/)).toBeVisible();
});

test('a heading opens the Day screen', async () => {
  await renderApp('/history', { entries: [buildMovement(YESTERDAY)] });

  await pressButton('Yesterday, 1 movement');

  expect(screen).toHavePathname('/day/2027-01-08');
});

test('lists a day that has only a day record', async () => {
  await renderApp('/history', { dayRecords: [buildDayRecord(YESTERDAY, { note: 'Long flight' })] });

  expect(screen.getByRole('button', { name: 'Yesterday, Not logged' })).toBeVisible();
  expect(screen.getByText('Long flight')).toBeVisible();
});

test('folds a day of 5,000 entries', async () => {
  await renderApp('/history', {
    entries: Array.from({ length: 5000 }, () => buildMovement(TODAY)),
  });

  expect(screen.getByText('5,000 movements')).toBeVisible();
  expect(screen.getAllByRole('button', { name: /^Type 4/ })).toHaveLength(5);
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
