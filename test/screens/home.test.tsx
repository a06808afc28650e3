import { fireEvent, screen } from '@testing-library/react-native';

import { buildDayRecord, buildMovement, buildNoPoopEntry } from '../support/factories';
import { NOW, renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import {
  advanceTime,
  flushUpdates,
  openTab,
  pressButton,
  pressControl,
} from '../support/userActions';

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

test('a tile gives the degree and the count of a bad day', async () => {
  const entries = Array.from({ length: 8 }, () => buildMovement(YESTERDAY, { bristol: 7 }));

  await renderApp('/', { entries });

  expect(screen.getByLabelText('Yesterday: Abnormal, high degree, 8 movements')).toBeVisible();
});

test('a tile opens its day', async () => {
  await renderApp();

  await pressButton('Thursday, January 7: Not logged');

  expect(screen).toHavePathname('/day/2027-01-07');
});

test('a one-tap log renders no other tile and no earlier row again', async () => {
  await renderApp('/', {
    entries: [buildMovement(TODAY, { bristol: 3 }), buildMovement(YESTERDAY)],
    settings: { foodPromptMode: 'daily' },
  });
  // A render creates new props objects, so unchanged identities prove that none happened.
  const listProps = () =>
    screen
      .getAllByRole('button', { name: /^(Yesterday:|Type 3 · Cracked)/ })
      .map((button) => button.props);
  const propsBeforeLog = listProps();

  await pressButton('Normal');

  expect(listProps().map((props) => propsBeforeLog.includes(props))).toEqual([true, true]);
});

test('a row shows the text of a note that starts with blank lines', async () => {
  await renderApp('/', { entries: [buildMovement(TODAY, { notes: '\n\n\nAfter lunch' })] });

  expect(screen.getByText(/After lunch/).props.children).toBe('After lunch');
});

test('a row shows no time if the time is unknown', async () => {
  await renderApp('/', { entries: [buildMovement(TODAY, { bristol: 7, timeUnknown: true })] });

  expect(screen.getByRole('button', { name: 'Type 7 · Liquid, Abnormal' })).not.toHaveTextContent(
    /8:00/,
  );
});

describe('the warning note', () => {
  test('follows an entry with blood', async () => {
    await renderApp('/', { entries: [buildMovement(TODAY, { blood: true })] });

    expect(screen.getByText(/Get emergency help for heavy bleeding/)).toBeVisible();
  });

  test('follows severe belly pain without a movement', async () => {
    await renderApp('/', { dayRecords: [buildDayRecord(TODAY, { bellyPain: 3 })] });

    expect(screen.getByText('Worth keeping an eye on')).toBeVisible();
  });

  test('counts repeated bleeding above the entries', async () => {
    const entries = ['2027-01-04', '2027-01-06', TODAY].map((dayKey) =>
      buildMovement(dayKey, { blood: true }),
    );

    await renderApp('/', { entries });

    expect(screen.root).toHaveTextContent(/Blood on 3 of the last 7 days.*Today · 1 movement/);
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
