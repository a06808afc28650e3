import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildCheckin,
  buildDayRecord,
  buildMedicine,
  buildMovement,
  buildNoPoopEntry,
} from '../support/factories';
import { DEFAULT_PALETTE, renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import { advanceTime, flushUpdates, pressButton, pressControl } from '../support/userActions';

const DEBOUNCE_DELAY_MS = 150;

const ENTRIES = [
  buildMovement(TODAY, { notes: 'After coffee' }),
  buildMovement(TODAY, { notes: 'Morning walk' }),
  buildMovement(YESTERDAY, { bristol: 6, notes: 'Iced COFFEE' }),
  buildMovement('2026-06-01', { blood: true, notes: 'Long drive' }),
  buildNoPoopEntry('2025-03-02', { notes: 'Flight' }),
];

function renderSearch(records = {}) {
  return renderApp('/search', { entries: ENTRIES, ...records });
}

async function enterSearchText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Search your diary'), text);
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

  expect(screen.getByText(/^Find a note, symptom/)).toBeVisible();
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

test('finds a symptom that a row shows', async () => {
  await renderSearch();

  await enterSearchText('blood');

  expect(listResultNotes()).toEqual(['Long drive']);
});

test('finds a food, without the entries of its day', async () => {
  await renderSearch({ checkins: [buildCheckin(YESTERDAY, ['dairy'])] });

  await enterSearchText('dairy');

  expect(screen.getByRole('button', { name: 'Edit foods, Yesterday: Dairy' })).toBeVisible();
  expect(listResultNotes()).toEqual([]);
});

test('finds the note of a day record', async () => {
  await renderSearch({ dayRecords: [buildDayRecord('2027-01-04', { note: 'Long train ride' })] });

  await enterSearchText('trai');

  expect(screen.getByRole('button', { name: /January 4: Long train ride$/ })).toBeVisible();
});

test('highlights the whole word that matches', async () => {
  await renderSearch({ dayRecords: [buildDayRecord('2027-01-04', { note: 'Long train ride' })] });

  await enterSearchText('trai');

  expect(screen.getByText('train')).toHaveStyle({ backgroundColor: DEFAULT_PALETTE.accentTint });
});

test('finds a day by its medicine', async () => {
  const medicine = buildMedicine('Macrogol');
  await renderSearch({
    medicines: [medicine],
    dayRecords: [buildDayRecord(YESTERDAY, { medicineIds: [medicine.id] })],
  });

  await enterSearchText('macro');

  expect(screen.getByRole('button', { name: /Yesterday: Macrogol$/ })).toBeVisible();
});

test('shows and announces the count of results', async () => {
  const { accessibility } = await renderSearch();

  await enterSearchText('coffee');

  expect(screen.getByText('2 results')).toBeVisible();
  expect(accessibility.announceMessage).toHaveBeenCalledWith('2 results');
});

test('the heading of a result opens the Day screen', async () => {
  await renderSearch();
  await enterSearchText('drive');

  await pressButton('Monday, June 1, 2026');

  expect(screen).toHavePathname('/day/2026-06-01');
});

test.each([
  ['Abnormal', ['Iced COFFEE', 'Long drive', 'Flight']],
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

  expect(screen.getByRole('heading', { name: 'Nothing found' })).toBeVisible();
  expect(accessibility.announceMessage).toHaveBeenCalledWith('Nothing found');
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

  expect(screen.getByLabelText('Search your diary')).toHaveDisplayValue('');
  expect(listResultNotes()).toEqual([]);
});

test('an edited entry that no longer matches leaves the results', async () => {
  await renderSearch();
  await pressControl('checkbox', 'Abnormal');
  await pressButton(/Iced COFFEE$/);

  await pressControl('radio', 'Type 4 · Smooth');
  await pressButton('Save');

  expect(listResultNotes()).toEqual(['Long drive', 'Flight']);
});

test('searches after Retry when a read fails', async () => {
  const { database } = await renderSearch();
  database.runQuery.mockRejectedValueOnce(new Error('read failed'));
  await enterSearchText('walk');

  await pressButton('Retry');

  expect(listResultNotes()).toEqual(['Morning walk']);
});
