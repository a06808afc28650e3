import { fireEvent, screen } from '@testing-library/react-native';

import { createTrailingRange, listCalendarDayKeys } from '@/domain/days';

import { buildMovement, buildNoPoopEntry } from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import {
  advanceTime,
  flushUpdates,
  pressButton,
  pressControl,
  typeText,
} from '../support/userActions';

const DEBOUNCE_DELAY_MS = 150;
const READ_DURATION_MS = 1000;

const ENTRIES = [
  buildMovement(TODAY, { notes: 'After coffee' }),
  buildMovement(TODAY, { notes: 'Morning walk' }),
  buildMovement(YESTERDAY, { bristol: 6, notes: 'Iced COFFEE' }),
  buildMovement('2026-06-01', { blood: true, notes: 'Long drive' }),
  buildNoPoopEntry('2025-03-02', { notes: 'Flight' }),
];

function renderSearch(entries = ENTRIES) {
  return renderApp('/search', { entries });
}

async function enterSearchText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search notes'), text);
  await advanceTime(DEBOUNCE_DELAY_MS);
  await flushUpdates();
}

function listResultNotes() {
  const rows = screen.queryAllByRole('button', { name: /^Type \d|^No poop/ });
  return rows.map((row) => row.props.accessibilityLabel.split(', ').at(-1));
}

test('History opens the search with a prompt', async () => {
  await renderApp('/history', { entries: ENTRIES });

  await pressButton('Search');

  expect(screen.getByText('Type a word from your notes, or choose a filter.')).toBeVisible();
});

test('lists the entries whose notes match, newest first', async () => {
  await renderSearch();

  await enterSearchText('Coffee');

  expect(listResultNotes()).toEqual(['After coffee', 'Iced COFFEE']);
});

test('finds the notes of a no-poop day', async () => {
  await renderSearch();

  await enterSearchText('flight');

  expect(screen.getByRole('heading', { name: 'Sunday, March 2, 2025' })).toBeVisible();
});

test.each([
  ['Abnormal', ['Iced COFFEE', 'Long drive']],
  ['Blood', ['Long drive']],
])('the %s filter works without text', async (filterLabel, expectedNotes) => {
  await renderSearch();

  await pressControl('checkbox', filterLabel);

  expect(listResultNotes()).toEqual(expectedNotes);
});

test('a filter narrows the text matches', async () => {
  await renderSearch();
  await enterSearchText('coffee');

  await pressControl('checkbox', 'Abnormal');

  expect(listResultNotes()).toEqual(['Iced COFFEE']);
});

test('shows and announces that nothing matches', async () => {
  const { accessibility } = await renderSearch();

  await enterSearchText('pizza');

  expect(screen.getByRole('heading', { name: 'No matching entries' })).toBeVisible();
  expect(accessibility.announceMessage).toHaveBeenCalledWith('No matching entries');
});

test('Clear filters keeps the text', async () => {
  await renderSearch();
  await enterSearchText('walk');
  await pressControl('checkbox', 'Blood');

  await pressButton('Clear filters');

  expect(listResultNotes()).toEqual(['Morning walk']);
});

test('Clear search removes the text and its results', async () => {
  await renderSearch();
  await enterSearchText('walk');

  await pressButton('Clear search');
  await advanceTime(DEBOUNCE_DELAY_MS);

  expect(screen.getByLabelText('Search notes')).toHaveDisplayValue('');
  expect(listResultNotes()).toEqual([]);
});

test('an edited entry that no longer matches leaves the results', async () => {
  await renderSearch();
  await pressControl('checkbox', 'Abnormal');
  await pressButton(/Iced COFFEE$/);

  await pressControl('radio', 'Type 4 · Smooth');
  await pressButton('Save');

  expect(listResultNotes()).toEqual(['Long drive']);
});

test('searches after Retry when a read fails', async () => {
  const { database } = await renderSearch();
  database.runQuery.mockRejectedValueOnce(new Error('read failed'));
  await enterSearchText('walk');

  await pressButton('Retry');

  expect(listResultNotes()).toEqual(['Morning walk']);
});

test('fast typing starts one search', async () => {
  const { database } = await renderSearch();
  database.runQuery.mockClear();

  await typeText('Search notes', 'coffee');
  await advanceTime(DEBOUNCE_DELAY_MS);
  await flushUpdates();

  expect(database.runQuery).toHaveBeenCalledTimes(1);
});

describe('during a slow scan of ten batches', () => {
  async function startSlowScan(searchText: string) {
    const dayKeys = listCalendarDayKeys(createTrailingRange(TODAY, 365));
    const { database } = await renderSearch([
      buildMovement(TODAY, { notes: 'Pizza' }),
      ...dayKeys.map((dayKey) => buildMovement(dayKey)),
    ]);
    const runQuery = database.runQuery.getMockImplementation();
    database.runQuery.mockClear().mockImplementation(async (task) => {
      await new Promise((resolve) => setTimeout(resolve, READ_DURATION_MS));
      return runQuery(task);
    });
    await enterSearchText(searchText);
    return database;
  }

  test('new text stops the superseded scan after its first batch', async () => {
    const database = await startSlowScan('salad');

    await enterSearchText('pasta');
    await advanceTime(30 * READ_DURATION_MS);

    expect(database.runQuery).toHaveBeenCalledTimes(11);
  });

  test('an edit is shown before the scan ends', async () => {
    await startSlowScan('pizza');
    await advanceTime(READ_DURATION_MS);
    await pressButton(/Pizza$/);
    await advanceTime(READ_DURATION_MS);

    await typeText('Notes', ' night');
    await pressButton('Save');
    await advanceTime(READ_DURATION_MS);

    expect(listResultNotes()).toEqual(['Pizza night']);
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('Back stops the scan', async () => {
    const database = await startSlowScan('salad');

    await pressButton('Back');
    await advanceTime(30 * READ_DURATION_MS);

    expect(database.runQuery).toHaveBeenCalledTimes(1);
  });
});
