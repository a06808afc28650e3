import { fireEvent, screen } from 'expo-router/testing-library';

import { buildDiary, repeatDays } from '../support/diaryFactory';
import { buildChangeMarker } from '../support/factories';
import { renderApp } from '../support/renderApp';
import {
  flushUpdates,
  pickDateTime,
  pressButton,
  pressControl,
  typeText,
} from '../support/userActions';

const MARKER = buildChangeMarker('2027-01-01');
const MARKER_URL = `/change/${MARKER.id}`;

async function renderTrends(diary) {
  const services = await renderApp('/insights', diary);
  await pressControl('radio', 'Trends');
  return services;
}

describe('the sheet', () => {
  let services;

  beforeEach(async () => {
    services = await renderTrends(buildDiary([{ types: [4] }]));
    await pressButton('Mark a change');
  });

  test('adds a change to the chart and the card', async () => {
    await typeText('What changed?', 'Kiwis ');
    pickDateTime('First day', '2027-01-05T12:00:00');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Kiwis, Jan 5' })).toBeVisible();
    expect(screen.getByLabelText(/Marked change: Kiwis\.$/)).toBeVisible();
  });

  test.each([
    ['an empty label', ' ', '2027-01-09', 'Say what changed, in a few words'],
    ['an overlong label', 'a'.repeat(41), '2027-01-09', 'Keep it to 40 characters. This has 41.'],
    ['a future day', 'Kiwis', '2027-01-10', 'Pick today or an earlier day'],
  ])('refuses %s', async (_description, label, dayKey, expectedMessage) => {
    await typeText('What changed?', label);
    pickDateTime('First day', `${dayKey}T12:00:00`);
    await pressButton('Save');

    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(services.database.tables.changeMarkers).toEqual([]);
  });

  test('keeps the label when the write fails', async () => {
    await typeText('What changed?', 'Kiwis');
    services.database.failNextWrite();

    await pressButton('Save');

    expect(screen.getByText('Could not save, try again')).toBeVisible();
    expect(screen.getByLabelText('What changed?')).toHaveDisplayValue('Kiwis');
  });

  test('asks before it discards a label', async () => {
    await typeText('What changed?', 'Kiwis');

    await pressButton('Cancel');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

test('every marker is reachable, also outside the range and without entries', async () => {
  const changeMarkers = [1, 2, 3, 4, 5].map((month) =>
    buildChangeMarker(`2025-0${month}-01`, `Change ${month}`),
  );
  await renderTrends({ changeMarkers });

  await pressButton('Show all 5 changes');
  await pressButton('Change 1, Jan 1, 2025');

  expect(screen).toHavePathname('/change/marker-2025-01-01');
});

test('a double tap on a marker opens one screen', async () => {
  await renderTrends({ changeMarkers: [MARKER] });
  const markerRow = screen.getByRole('button', { name: /^Started psyllium/ });

  fireEvent.press(markerRow);
  fireEvent.press(markerRow);
  await flushUpdates();
  await pressButton('Back');

  expect(screen).toHavePathname('/insights');
});

test('both sides are shown with a caveat', async () => {
  const diary = buildDiary([
    ...repeatDays(7, { types: [7, 7, 7, 4] }),
    ...repeatDays(9, { types: [4] }),
  ]);

  await renderApp(MARKER_URL, { ...diary, changeMarkers: [MARKER] });

  for (const label of [
    'Before: 4.0',
    'Since: 1.0',
    'Before: 75%',
    'Before: 7 of 7',
    'Since: 0 of 9',
  ]) {
    expect(screen.getByLabelText(label)).toBeVisible();
  }
  expect(screen.getByText(/bad spells often pass by themselves/)).toBeVisible();
});

test('a side with many unlogged days has a minimum rate and no bar', async () => {
  const diary = buildDiary([
    ...repeatDays(7, { types: [1] }, {}),
    ...repeatDays(9, { types: [4] }),
  ]);

  await renderApp(MARKER_URL, { ...diary, changeMarkers: [MARKER] });

  expect(screen.getByText('Before: at least 3.5 a week')).toBeVisible();
  expect(screen.queryByLabelText('Before: 3.5')).toBeNull();
});

test('a side with too few days says how many are missing', async () => {
  await renderApp(MARKER_URL, {
    ...buildDiary(repeatDays(14, { types: [4] })),
    changeMarkers: [MARKER],
  });

  expect(screen.getByText('Needs 2 more logged days before the change')).toBeVisible();
  expect(screen.queryByText('Abnormal days')).toBeNull();
});

test('an edit replaces the marker', async () => {
  const { database } = await renderApp(MARKER_URL, { changeMarkers: [MARKER] });

  await pressButton('Edit');
  await typeText('What changed?', ' husk');
  await pressButton('Save');

  expect(screen.getByRole('heading', { name: 'Started psyllium husk' })).toBeVisible();
  expect(database.tables.changeMarkers).toHaveLength(1);
});

test('a marker that is dated tomorrow after a flight west can be renamed', async () => {
  const marker = buildChangeMarker('2027-01-10', 'Kiwi');
  const { database } = await renderApp(`/change/${marker.id}`, { changeMarkers: [marker] });

  await pressButton('Edit');
  await typeText('What changed?', 's');
  await pressButton('Save');

  expect(database.tables.changeMarkers).toMatchObject([{ dayKey: '2027-01-10', label: 'Kiwis' }]);
});

describe('a deleted marker', () => {
  beforeEach(async () => {
    await renderTrends({ changeMarkers: [MARKER] });
    await pressButton(/^Started psyllium/);
    await pressButton('Delete change');
  });

  test('is no longer listed', () => {
    expect(screen.queryByText('Started psyllium')).toBeNull();
  });

  test('comes back with Undo', async () => {
    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Started psyllium, Jan 1' })).toBeVisible();
  });
});

test('a failed delete keeps the screen', async () => {
  const { database } = await renderApp(MARKER_URL, { changeMarkers: [MARKER] });
  database.failNextWrite();

  await pressButton('Delete change');

  expect(screen.getByText('Could not save, try again')).toBeVisible();
  expect(screen).toHavePathname(MARKER_URL);
});

test('an unknown marker says that it is gone', async () => {
  await renderApp(MARKER_URL);

  expect(screen.getByText('This change is no longer in your diary.')).toBeVisible();
});
