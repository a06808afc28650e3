import { screen } from 'expo-router/testing-library';

import { suspendApp } from '../support/deviceEvents';
import { buildCheckin, buildDayRecord, buildMedicine, buildMovement } from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import { flushUpdates, pressButton } from '../support/userActions';

const PAST_DAY_KEY = '2027-01-07';
const MS_PER_HOUR = 3_600_000;

function buildMovements(dayKey: string, count: number) {
  return Array.from({ length: count }, () => buildMovement(dayKey));
}

function countEntryRows() {
  return screen.getAllByRole('button', { name: /^Type 4/ }).length;
}

test('shows the entries, foods and record of the day', async () => {
  const medicine = buildMedicine('Macrogol');
  await renderApp(`/day/${PAST_DAY_KEY}`, {
    entries: [buildMovement(PAST_DAY_KEY, { bristol: 2 }), buildMovement(PAST_DAY_KEY)],
    checkins: [buildCheckin(PAST_DAY_KEY, ['dairy'])],
    medicines: [medicine],
    dayRecords: [
      buildDayRecord(PAST_DAY_KEY, { bloating: 3, medicineIds: [medicine.id], note: 'Train' }),
    ],
  });
  await flushUpdates();

  expect(screen.getByText('2 movements · Abnormal day')).toBeVisible();
  expect(screen.getByText('Dairy')).toBeVisible();
  expect(screen.getByLabelText('Bloating: Severe')).toBeVisible();
  expect(screen.getByText('Macrogol')).toBeVisible();
  expect(screen.getByText('Train')).toBeVisible();
});

test('two past days take a step and a tap each, without a food sheet', async () => {
  const { database } = await renderApp(`/day/${YESTERDAY}`);

  await pressButton('No poop');
  await pressButton('Previous day');
  await pressButton('No poop');

  expect(database.tables.entries).toMatchObject([{ dayKey: YESTERDAY }, { dayKey: PAST_DAY_KEY }]);
});

test('the message after No poop names the day', async () => {
  await renderApp(`/day/${PAST_DAY_KEY}`);

  await pressButton('No poop');

  expect(screen.getByText('Marked as a no-poop day · Jan 7')).toBeVisible();
});

test('Add entry saves on the shown day', async () => {
  const { database } = await renderApp(`/day/${PAST_DAY_KEY}`);

  await pressButton('Add entry');
  await pressButton('Save');

  expect(database.tables.entries).toMatchObject([{ dayKey: PAST_DAY_KEY }]);
});

test('Add foods saves on the shown day', async () => {
  const { database } = await renderApp(`/day/${PAST_DAY_KEY}`);

  await pressButton(/^Add foods/);
  await pressButton('None of these');

  expect(database.tables.checkins).toMatchObject([{ dayKey: PAST_DAY_KEY }]);
});

test('the message after saving foods names the day', async () => {
  await renderApp(`/day/${PAST_DAY_KEY}`);

  await pressButton(/^Add foods/);
  await pressButton('None of these');

  expect(screen.getByText('Foods saved · Jan 7')).toBeVisible();
});

test('does not step past today', async () => {
  await renderApp(`/day/${TODAY}`);

  expect(screen.getByRole('button', { name: 'Next day' })).toBeDisabled();
});

test('keeps and names its day when left open overnight', async () => {
  const { database } = await renderApp(`/day/${TODAY}`);

  await suspendApp(12 * MS_PER_HOUR);
  await pressButton('No poop');

  expect(screen.getByRole('heading', { name: 'Yesterday' })).toBeVisible();
  expect(database.tables.entries).toMatchObject([{ dayKey: TODAY }]);
});

test('a link with an invalid date leads to today', async () => {
  await renderApp('/day/2027-02-30');

  await pressButton('Go to today');

  expect(screen).toHavePathname(`/day/${TODAY}`);
});

test('a future day offers nothing to add', async () => {
  await renderApp('/day/2027-01-10');

  expect(screen.getByText('This day is still to come.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^(Add|No poop)/ })).toBeNull();
});

test('a future day shows the entries that it holds', async () => {
  await renderApp('/day/2027-01-10', { entries: [buildMovement('2027-01-10')] });

  expect(countEntryRows()).toBe(1);
});

test('offers Retry instead of an empty day when the read fails', async () => {
  const { database } = await renderApp(`/day/${YESTERDAY}`, {
    entries: [buildMovement(PAST_DAY_KEY)],
  });
  database.runQuery.mockRejectedValueOnce(new Error('read failed'));
  await pressButton('Previous day');

  await pressButton('Retry');

  expect(countEntryRows()).toBe(1);
});

test('a long day unfolds', async () => {
  await renderApp(`/day/${PAST_DAY_KEY}`, { entries: buildMovements(PAST_DAY_KEY, 14) });

  await pressButton('Show 4 earlier entries');

  expect(countEntryRows()).toBe(14);
});

test('a day of 5,000 entries shows ten and offers the rest', async () => {
  await renderApp(`/day/${PAST_DAY_KEY}`, { entries: buildMovements(PAST_DAY_KEY, 5000) });

  expect(countEntryRows()).toBe(10);
  expect(screen.getByRole('button', { name: 'See all 5,000 entries' })).toBeVisible();
});
