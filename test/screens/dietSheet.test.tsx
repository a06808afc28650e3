import { fireEvent, screen } from '@testing-library/react-native';

import { buildCheckin } from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import { flushUpdates, pressButton, openTab, pressControl } from '../support/userActions';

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
  const { database } = await renderApp();
  await pressButton('Add foods, Today');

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
  const { database } = await renderApp(`/day/${YESTERDAY}`, {
    checkins: [buildCheckin(YESTERDAY, ['fried'])],
  });
  database.runQuery.mockRejectedValueOnce(new Error('read failed'));
  await pressButton(/^Edit foods/);

  await pressButton('Retry');

  expect(screen.getByRole('checkbox', { name: 'Fried' })).toBeChecked();
});

test('a dismissal other than Skip asks about unsaved ticks', async () => {
  await renderApp();
  await pressButton('Add foods, Today');
  await pressControl('checkbox', 'Spicy');

  fireEvent(screen.getByLabelText('What did you eat today?'), 'accessibilityEscape');
  await flushUpdates();

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

describe('with saved foods', () => {
  const checkins = [buildCheckin(YESTERDAY, ['alcohol']), buildCheckin(TODAY, ['spicy', 'dairy'])];
  let database;

  function getSavedTags(dayKey: string) {
    return database.tables.checkins.find((checkin) => checkin.dayKey === dayKey)?.tags;
  }

  beforeEach(async () => {
    ({ database } = await renderApp('/', { checkins }));
    await pressButton(/^Edit foods/);
  });

  test('None of these names them and waits for an answer', async () => {
    await pressButton('None of these');

    expect(screen.getByText(/^You saved Spicy, Dairy\./)).toBeVisible();
    expect(getSavedTags(TODAY)).toEqual(['spicy', 'dairy']);
  });

  test('a confirmed None of these clears them', async () => {
    await pressButton('None of these');

    await pressButton('Clear foods');

    expect(getSavedTags(TODAY)).toEqual([]);
  });

  test('Done with every tick removed asks, then makes the day unrecorded', async () => {
    await pressControl('checkbox', 'Spicy');
    await pressControl('checkbox', 'Dairy');

    await pressButton('Done');
    await pressButton('Remove');

    expect(getSavedTags(TODAY)).toBeUndefined();
  });

  test('Remove foods makes the day unrecorded', async () => {
    await pressButton('Remove foods');

    expect(screen.getByRole('button', { name: 'Add foods, Today' })).toBeVisible();
  });

  test('Remove foods can be undone', async () => {
    await pressButton('Remove foods');

    await pressButton('Undo');

    expect(getSavedTags(TODAY)).toEqual(['spicy', 'dairy']);
  });

  test('Add to yesterday adds only the new ticks and leaves today as it is', async () => {
    await pressControl('checkbox', 'Fried');

    await pressButton('Add to yesterday');

    expect(getSavedTags(YESTERDAY)).toEqual(['fried', 'alcohol']);
    expect(getSavedTags(TODAY)).toEqual(['spicy', 'dairy']);
  });

  test('Add to yesterday names the day in its toast', async () => {
    await pressControl('checkbox', 'Fried');

    await pressButton('Add to yesterday');

    expect(screen.getByText('Foods added · Yesterday')).toBeVisible();
  });

  test('Add to yesterday keeps an unsaved removal in the sheet', async () => {
    await pressControl('checkbox', 'Fried');
    await pressControl('checkbox', 'Spicy');

    await pressButton('Add to yesterday');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Dairy');
  });

  test('Add to yesterday without new ticks shows yesterday’s foods', async () => {
    await pressButton('Add to yesterday');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveAccessibleName('Alcohol');
  });
});
