import { screen, userEvent } from '@testing-library/react-native';

import { buildMovement, buildNoPoopEntry } from '../support/factories';
import { NOW, renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import {
  flushUpdates,
  pickDateTime,
  pressButton,
  openTab,
  pressControl,
} from '../support/userActions';

const movement = buildMovement(TODAY);
const noPoopEntry = buildNoPoopEntry(YESTERDAY);

test('an edit changes the field and updatedAt only', async () => {
  const { database } = await renderApp(`/entry/${movement.id}`, { entries: [movement] });

  await pressControl('radio', 'Type 7 · Liquid');
  await pressButton('Save');

  expect(database.tables.entries).toEqual([{ ...movement, bristol: 7, updatedAt: NOW }]);
});

test('an edit returns to History without the diet sheet', async () => {
  await renderApp('/history', { entries: [movement] });
  await pressButton(/^Type 4/);

  await pressButton('Save');

  expect(screen).toHavePathname('/history');
  expect(screen.queryByText('What did you eat today?')).toBeNull();
});

test('reopening an edited entry shows the saved values', async () => {
  await renderApp(`/entry/${movement.id}`, { entries: [movement] });
  await pressControl('radio', 'Type 7 · Liquid');
  await pressButton('Save');

  await pressButton(/^Type 7 · Liquid/);

  expect(screen.getByRole('radio', { name: 'Type 7 · Liquid' })).toBeChecked();
});

test('moving a movement onto a no-poop day replaces the no-poop entry after confirmation', async () => {
  const { database } = await renderApp(`/entry/${movement.id}`, {
    entries: [movement, noPoopEntry],
  });
  pickDateTime('Time', '2027-01-08T21:00:00');

  await pressButton('Save');
  await pressButton('Remove and save');

  expect(database.tables.entries).toMatchObject([{ id: movement.id, dayKey: YESTERDAY }]);
});

test('acceptance 9: a confirmed delete removes the entry from History and the counts', async () => {
  await renderApp('/', { entries: [movement, buildMovement(YESTERDAY, { bristol: 7 })] });
  await openTab('History');
  await pressButton(/^Type 7 · Liquid/);

  await pressButton('Delete entry');
  await pressButton('Delete');

  expect(screen.queryByRole('button', { name: /^Type 7 · Liquid/ })).toBeNull();
  await openTab('Home');
  expect(screen.getByText('1 movement, 0 abnormal in the last 7 days')).toBeVisible();
});

test('a cancelled delete keeps the entry', async () => {
  const { database } = await renderApp(`/entry/${movement.id}`, { entries: [movement] });

  await pressButton('Delete entry');
  await pressButton('Cancel');

  expect(database.tables.entries).toEqual([movement]);
});

test('a failed delete shows the error', async () => {
  const { database } = await renderApp(`/entry/${movement.id}`, { entries: [movement] });
  await pressButton('Delete entry');
  database.failNextWrite();

  await pressButton('Delete');

  expect(screen.getByText('Could not save, try again')).toBeVisible();
});

test('a link to a missing entry says so', async () => {
  await renderApp('/entry/unknown');

  expect(screen.getByText('This entry is no longer in your diary.')).toBeVisible();
});

describe('a no-poop entry', () => {
  test('has only a date and notes', async () => {
    await renderApp(`/entry/${noPoopEntry.id}`, { entries: [noPoopEntry] });

    expect(screen.getByLabelText('Date')).toBeVisible();
    expect(screen.getByLabelText('Notes')).toBeVisible();
    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  test('survives a double tap on Delete', async () => {
    const { database } = await renderApp(`/entry/${noPoopEntry.id}`, { entries: [noPoopEntry] });
    await pressButton('Delete entry');

    await userEvent.press(screen.getByRole('button', { name: 'Delete' }));
    await flushUpdates();

    expect(database.tables.entries).toEqual([noPoopEntry]);
  });

  test('moves to local noon of a past day', async () => {
    const { database } = await renderApp(`/entry/${noPoopEntry.id}`, { entries: [noPoopEntry] });
    pickDateTime('Date', '2027-01-05T00:00:00');

    await pressButton('Save');

    expect(database.tables.entries).toMatchObject([
      { dayKey: '2027-01-05', occurredAt: '2027-01-05T12:00:00-08:00' },
    ]);
  });

  test.each([
    ['2027-01-10', /^That day is in the future/],
    ['2027-01-09', /^Today already has a movement/],
    ['2027-01-07', /^Thursday, January 7 is already marked/],
  ])('cannot move to %s', async (dayKey, expectedMessage) => {
    const entries = [movement, noPoopEntry, buildNoPoopEntry('2027-01-07')];
    const { database } = await renderApp(`/entry/${noPoopEntry.id}`, { entries });
    pickDateTime('Date', `${dayKey}T12:00:00`);

    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(database.tables.entries).toEqual(entries);
  });
});

describe('a movement with an unknown time', () => {
  const entry = buildMovement(YESTERDAY, { timeUnknown: true });

  test('shows no time', async () => {
    await renderApp(`/entry/${entry.id}`, { entries: [entry] });

    expect(screen.getByRole('button', { name: 'Time, Not known' })).toBeVisible();
  });

  test('keeps it unknown when its date changes', async () => {
    const { database } = await renderApp(`/entry/${entry.id}`, { entries: [entry] });
    pickDateTime('Date', '2027-01-05T08:00:00');

    await pressButton('Save');

    expect(database.tables.entries).toMatchObject([{ dayKey: '2027-01-05', timeUnknown: true }]);
  });

  test('stores a picked time', async () => {
    const { database } = await renderApp(`/entry/${entry.id}`, { entries: [entry] });
    pickDateTime('Time', '2027-01-08T21:30:00');

    await pressButton('Save');

    expect(database.tables.entries).toMatchObject([
      { occurredAt: '2027-01-08T21:30:00-08:00', timeUnknown: false },
    ]);
  });
});
