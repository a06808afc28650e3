import { fireEvent, screen } from '@testing-library/react-native';

import { buildMovement, buildNoPoopEntry } from '../support/factories';
import { NOW, renderApp, TODAY } from '../support/renderApp';
import { flushUpdates, pressButton } from '../support/userActions';

test('the first launch shows the welcome card', async () => {
  await renderApp();

  expect(screen.getByText('Welcome to Fennel')).toBeVisible();
  expect(screen.getByText('No entries in the last 7 days')).toBeVisible();
});

test('a diary with only old entries has no welcome card', async () => {
  await renderApp('/', { entries: [buildMovement('2026-06-01')] });

  expect(screen.getByText('No entries in the last 7 days')).toBeVisible();
  expect(screen.queryByText('Welcome to Fennel')).toBeNull();
});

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

test('No poop today marks the day and opens the diet sheet', async () => {
  const { database } = await renderApp();

  await pressButton('No poop today');

  expect(database.tables.entries).toMatchObject([
    { kind: 'no_poop', dayKey: TODAY, bristol: null },
  ]);
  expect(screen.getByText('What did you eat today?')).toBeVisible();
});

test('acceptance 3: No poop today on a marked day adds nothing and says so', async () => {
  const mark = buildNoPoopEntry(TODAY);
  const { database } = await renderApp('/', { entries: [mark] });

  await pressButton('No poop today');

  expect(screen.getByText('Today is already marked as a no-poop day')).toBeVisible();
  expect(database.tables.entries).toEqual([mark]);
});

test('No poop today on a day with a movement adds nothing and says why', async () => {
  const movement = buildMovement(TODAY);
  const { database } = await renderApp('/', { entries: [movement] });

  await pressButton('No poop today');

  expect(screen.getByText(/^Today already has a movement/)).toBeVisible();
  expect(database.tables.entries).toEqual([movement]);
});

describe('Normal on a no-poop day', () => {
  const mark = buildNoPoopEntry(TODAY);

  test('replaces the mark after confirmation', async () => {
    const { database } = await renderApp('/', { entries: [mark] });

    await pressButton('Normal');
    await pressButton('Remove and save');

    expect(database.tables.entries).toMatchObject([{ kind: 'movement' }]);
  });

  test('writes nothing after Cancel', async () => {
    const { database } = await renderApp('/', { entries: [mark] });

    await pressButton('Normal');
    await pressButton('Cancel');

    expect(database.tables.entries).toEqual([mark]);
  });

  test('keeps the mark when the movement fails to save', async () => {
    const { database } = await renderApp('/', { entries: [mark] });
    await pressButton('Normal');
    database.failNextWrite({ skipCount: 1 });

    await pressButton('Remove and save');

    expect(database.tables.entries).toEqual([mark]);
  });
});

test('acceptance 5: the summary of 7 logged days reports the 2 abnormal ones', async () => {
  const entries = [4, 4, 7, 4, 1, 4, 4].map((bristol, index) =>
    buildMovement(`2027-01-0${index + 3}`, { bristol }),
  );

  await renderApp('/', { entries });

  expect(screen.getByText('7 movements, 2 abnormal in the last 7 days')).toBeVisible();
});

test('the week strip names the status of each day', async () => {
  await renderApp('/', {
    entries: [buildNoPoopEntry('2027-01-08'), buildMovement('2027-01-07', { bristol: 7 })],
  });

  expect(screen.getByLabelText('Today: Not logged')).toBeVisible();
  expect(screen.getByLabelText('Yesterday: No poop')).toBeVisible();
  expect(screen.getByLabelText('Thursday, January 7: Abnormal')).toBeVisible();
});

test('a day with many movements shows the earlier ones on request', async () => {
  await renderApp('/', { entries: Array.from({ length: 7 }, () => buildMovement(TODAY)) });

  await pressButton('Show 2 earlier entries');

  expect(screen.getAllByText('Type 4 · Smooth')).toHaveLength(7);
});

test('a one-tap log is shown before the refetch completes', async () => {
  const { database } = await renderApp();
  database.runQuery.mockReturnValue(new Promise(jest.fn()));

  await pressButton('Normal');

  expect(screen.getByText('1 movement, 0 abnormal in the last 7 days')).toBeVisible();
});

test('an entry with blood shows the advice under today', async () => {
  await renderApp('/', { entries: [buildMovement(TODAY, { blood: true })] });

  expect(screen.getByText(/Get emergency help for heavy bleeding/)).toBeVisible();
});
