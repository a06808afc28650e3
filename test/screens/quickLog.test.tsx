import { fireEvent, screen } from '@testing-library/react-native';

import { buildMovement, buildNoPoopEntry } from '../support/factories';
import { NOW, renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import {
  advanceTime,
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
} from '../support/userActions';

test('acceptance 1: Normal adds a type 4 entry under today and opens the diet sheet', async () => {
  await renderApp();

  await pressButton('Normal');

  expect(screen.getByRole('heading', { name: 'What did you eat today?' })).toBeVisible();
  await pressButton('Skip');
  expect(screen.getByRole('button', { name: /^Type 4 · Smooth, 1:15\sPM$/ })).toBeVisible();
});

test('Normal stores no color and no symptoms', async () => {
  const { database } = await renderApp();

  await pressButton('Normal');

  expect(database.tables.entries).toMatchObject([
    {
      occurredAt: NOW,
      bristol: 4,
      color: null,
      pain: 0,
      strain: 0,
      urgency: 0,
      blood: false,
      mucus: false,
    },
  ]);
});

test('a second tap during the write saves nothing', async () => {
  const { database } = await renderApp();
  const normalButton = screen.getByRole('button', { name: 'Normal' });

  fireEvent.press(normalButton);
  fireEvent.press(normalButton);
  await flushUpdates();

  expect(database.tables.entries).toHaveLength(1);
});

test('a second tap while the diet sheet opens saves nothing', async () => {
  const { database } = await renderApp();
  const normalButton = screen.getByRole('button', { name: 'Normal' });
  await pressButton('Normal');

  fireEvent.press(normalButton);
  await flushUpdates();

  expect(database.tables.entries).toHaveLength(1);
});

test('a tap after the diet sheet closes saves a second movement', async () => {
  const { database } = await renderApp();
  await pressButton('Normal');
  await pressButton('Skip');

  await pressButton('Normal');

  expect(database.tables.entries).toHaveLength(2);
});

test('a failed one-tap write shows the error instead of the diet sheet', async () => {
  const { database } = await renderApp();
  database.failNextWrite();

  await pressButton('Normal');

  expect(screen.getByText('Could not save, try again')).toBeVisible();
  expect(screen.queryByText('What did you eat today?')).toBeNull();
});

test('No poop today saves a no-poop entry and opens the diet sheet', async () => {
  const { database } = await renderApp();

  await pressButton('No poop today');

  expect(database.tables.entries).toMatchObject([
    { kind: 'no_poop', dayKey: TODAY, bristol: null },
  ]);
  expect(screen.getByText('What did you eat today?')).toBeVisible();
});

test('acceptance 3: No poop today on a no-poop day adds nothing and says so', async () => {
  const noPoopEntry = buildNoPoopEntry(TODAY);
  const { database } = await renderApp('/', { entries: [noPoopEntry] });

  await pressButton('No poop today');

  expect(screen.getByText('Today is already marked as a no-poop day')).toBeVisible();
  expect(database.tables.entries).toEqual([noPoopEntry]);
});

test('No poop today on a day with a movement adds nothing and says why', async () => {
  const movement = buildMovement(TODAY);
  const { database } = await renderApp('/', { entries: [movement] });

  await pressButton('No poop today');

  expect(screen.getByText(/^Today already has a movement/)).toBeVisible();
  expect(database.tables.entries).toEqual([movement]);
});

describe('Normal on a no-poop day', () => {
  const noPoopEntry = buildNoPoopEntry(TODAY);

  test('replaces the no-poop entry after confirmation', async () => {
    const { database } = await renderApp('/', { entries: [noPoopEntry] });

    await pressButton('Normal');
    await pressButton('Remove and save');

    expect(database.tables.entries).toMatchObject([{ kind: 'movement' }]);
  });

  test('the second tap of a double tap cannot confirm', async () => {
    await renderApp('/', { entries: [noPoopEntry] });

    await pressButton('Normal');

    expect(screen.getByRole('button', { name: 'Remove and save' })).toBeDisabled();
  });

  test('writes nothing after Cancel', async () => {
    const { database } = await renderApp('/', { entries: [noPoopEntry] });

    await pressButton('Normal');
    await pressButton('Cancel');

    expect(database.tables.entries).toEqual([noPoopEntry]);
  });

  test('keeps the no-poop entry when the movement fails to save', async () => {
    const { database } = await renderApp('/', { entries: [noPoopEntry] });
    await pressButton('Normal');
    database.failNextWrite({ skipCount: 1 });

    await pressButton('Remove and save');

    expect(database.tables.entries).toEqual([noPoopEntry]);
  });
});

describe('with "Ask about foods" set to once a day', () => {
  const settings = { foodPromptMode: 'daily' };

  test('the choice in Settings is stored', async () => {
    const { database } = await renderApp();
    await openTab('Settings');

    await pressControl('radio', 'Once a day');

    expect(database.tables.settings.foodPromptMode).toBe('daily');
  });

  test('the first log of the day opens the diet sheet', async () => {
    await renderApp('/', { settings, entries: [buildMovement(YESTERDAY)] });

    await pressButton('Normal');

    expect(screen.getByText('What did you eat today?')).toBeVisible();
  });

  test('a later log opens no sheet', async () => {
    await renderApp('/', { settings, entries: [buildMovement(TODAY)] });

    await pressButton('Normal');

    expect(screen.getByText('Today · 2 movements')).toBeVisible();
    expect(screen.queryByText('What did you eat today?')).toBeNull();
  });

  test('a double tap logs one movement although no sheet opens', async () => {
    const { database } = await renderApp('/', { settings, entries: [buildMovement(TODAY)] });

    await pressButton('Normal');
    await pressButton('Normal');

    expect(database.tables.entries).toHaveLength(2);
  });

  test('two taps a second apart log two movements', async () => {
    const { database } = await renderApp('/', { settings, entries: [buildMovement(TODAY)] });
    await pressButton('Normal');
    await advanceTime(1000);

    await pressButton('Normal');

    expect(database.tables.entries).toHaveLength(3);
  });
});
