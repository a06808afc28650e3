import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/services';
import { suspendApp } from '../support/deviceEvents';
import { buildMovement, buildNoPoopEntry } from '../support/factories';
import { CORRECT_PATTERN, enterPattern, renderUnlockedApp } from '../support/patternLock';
import { renderApp, TODAY } from '../support/renderApp';
import {
  advanceTime,
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
} from '../support/userActions';

test('Undo of a log removes the entry and closes its diet sheet', async () => {
  const { database } = await renderApp();
  await pressButton('Normal');

  await pressButton('Undo');

  expect(database.tables.entries).toEqual([]);
  expect(screen.queryByText('What did you eat today?')).toBeNull();
});

test('Undo of a log restores the no-poop entry that it replaced', async () => {
  const noPoopEntry = buildNoPoopEntry(TODAY, { notes: 'Bloated' });
  const { database } = await renderApp('/', { entries: [noPoopEntry] });
  await pressButton('Normal');
  await pressButton('Remove and save');

  await pressButton('Undo');

  expect(database.tables.entries).toEqual([noPoopEntry]);
});

test('Undo of a delete restores the entry', async () => {
  const entry = buildMovement(TODAY, { notes: 'After lunch' });
  const { database } = await renderApp(`/entry/${entry.id}`, { entries: [entry] });
  await pressButton('Delete entry');
  await pressButton('Delete');

  await pressButton('Undo');

  expect(database.tables.entries).toEqual([entry]);
});

test('a failed Undo can be retried', async () => {
  const { database } = await renderApp();
  await pressButton('Normal');
  database.failNextWrite();
  await pressButton('Undo');
  expect(screen.getByText('Could not save, try again')).toBeVisible();

  await pressButton('Undo');

  expect(database.tables.entries).toEqual([]);
});

test('Undo expires after 8 seconds', async () => {
  await renderApp();
  await pressButton('Normal');

  await advanceTime(8000);

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('Undo does not expire while a screen reader is enabled', async () => {
  const services = createFakeServices();
  services.accessibility.readPreferences.mockResolvedValue({
    isHighContrast: false,
    isScreenReaderEnabled: true,
  });
  await renderApp('/', { services });
  await pressButton('Normal');

  await advanceTime(30_000);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeVisible();
});

test('Undo stays when a form opens', async () => {
  await renderApp();
  await pressButton('Normal');
  await pressButton('Skip');

  await pressButton('Detailed log');

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('Undo of a log stays after Done on its diet sheet', async () => {
  const { database } = await renderApp();
  await pressButton('Normal');
  await pressControl('checkbox', 'Spicy');
  await pressButton('Done');

  await pressButton('Undo');

  expect(database.tables.entries).toEqual([]);
});

test('Undo works from another tab', async () => {
  const { database } = await renderApp();
  await pressButton('Normal');
  await pressButton('Skip');
  await openTab('History');

  await pressButton('Undo');

  expect(database.tables.entries).toEqual([]);
});

test('Undo stays beside another message', async () => {
  await renderApp();
  await pressButton('Normal');
  await pressButton('Skip');

  await pressButton('No poop today');

  expect(screen.getByText(/^Today already has a movement/)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('a sheet shows one toast at a time', async () => {
  await renderApp();
  await pressButton('Normal');
  await pressButton('Done');

  await pressButton(/^Edit foods/);

  expect(screen.getByText('Foods saved')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('Undo returns above a sheet when the later message expires', async () => {
  await renderApp();
  await pressButton('Normal');
  await pressButton('Done');
  await pressButton(/^Edit foods/);

  await advanceTime(4000);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('a new Undo replaces an earlier message', async () => {
  await renderApp();
  await pressButton('Normal');
  await pressButton('Done');

  await pressButton('Normal');

  expect(screen.queryByText('Foods saved')).toBeNull();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('Undo of a delete stays when the second tap of a double tap opens another entry', async () => {
  const entry = buildMovement(TODAY);
  const otherEntry = buildMovement(TODAY, { bristol: 3 });
  const { database } = await renderApp(`/entry/${entry.id}`, { entries: [otherEntry, entry] });
  await pressButton('Delete entry');
  await pressButton('Delete');
  await pressButton(/^Type 3 · Cracked/);

  await pressButton('Undo');

  expect(database.tables.entries).toEqual([otherEntry, entry]);
});

test('Undo of a delete works after a second tap during the write', async () => {
  const entry = buildMovement(TODAY);
  const { database } = await renderApp(`/entry/${entry.id}`, { entries: [entry] });
  await pressButton('Delete entry');
  await advanceTime(1000);
  const deleteButton = screen.getByRole('button', { name: 'Delete' });
  fireEvent.press(deleteButton);
  fireEvent.press(deleteButton);
  await flushUpdates();

  await pressButton('Undo');

  expect(database.tables.entries).toEqual([entry]);
});

test('a failed Undo does not expire', async () => {
  const { database } = await renderApp();
  await pressButton('Normal');
  database.failNextWrite();
  await pressButton('Undo');

  await advanceTime(60_000);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('a failed Undo is still offered after a lock', async () => {
  const { database } = await renderUnlockedApp();
  await pressButton('Normal');
  database.failNextWrite();
  await pressButton('Undo');

  await suspendApp(60_000);
  await enterPattern(CORRECT_PATTERN);

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('Undo of a log keeps the unsaved ticks of the diet sheet', async () => {
  await renderApp();
  await pressButton('Normal');
  await pressControl('checkbox', 'Spicy');

  await pressButton('Undo');

  expect(screen.getByRole('checkbox', { name: 'Spicy' })).toBeChecked();
});
