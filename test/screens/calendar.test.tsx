import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/services';
import { buildMovement, buildNoPoopEntry } from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import { pressButton, openTab, pressControl } from '../support/userActions';

function renderCalendar(dayKey: string, options = {}) {
  return renderApp(`/history?dayKey=${dayKey}`, options);
}

test('the calendar opens on today', async () => {
  await renderApp('/history');

  await pressControl('radio', 'Calendar');

  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Today: Not logged' })).toBeChecked();
});

test('each tile names the status of its day', async () => {
  await renderCalendar(TODAY, {
    entries: [
      buildMovement(TODAY),
      buildNoPoopEntry(YESTERDAY),
      buildMovement('2027-01-07', { bristol: 7 }),
    ],
  });

  expect(screen.getByRole('radio', { name: 'Today: Normal' })).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Yesterday: No poop' })).toBeVisible();
  expect(screen.getByRole('radio', { name: 'Thursday, January 7: Abnormal' })).toBeVisible();
});

test('the week starts on the first weekday of the locale', async () => {
  const services = createFakeServices();
  services.locale.getLocale.mockReturnValue({
    languageTag: 'en-GB',
    uses24HourClock: true,
    firstWeekdayIndex: 1,
  });

  await renderCalendar(TODAY, { services });

  const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });
  expect(initials.map((initial) => initial.props.children).join('')).toBe('MTWTFSS');
});

test('a tile shows the entries of its day', async () => {
  await renderCalendar(TODAY, { entries: [buildMovement('2027-01-04', { bristol: 2 })] });

  await pressControl('radio', /^Monday, January 4/);

  expect(screen.getByRole('heading', { name: 'Monday, January 4' })).toBeVisible();
  expect(screen.getByRole('button', { name: /^Type 2 · Lumpy/ })).toBeVisible();
});

test('the previous month opens on the same day of the month', async () => {
  await renderCalendar(TODAY, { entries: [buildMovement('2026-12-09')] });

  await pressButton('Previous month');

  expect(screen.getByRole('radio', { name: 'Wednesday, December 9, 2026: Normal' })).toBeChecked();
});

test('future days and months are not selectable', async () => {
  await renderCalendar(TODAY);

  expect(screen.queryByRole('radio', { name: /January 10/ })).toBeNull();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('Add entry saves a movement at noon of a past day', async () => {
  const { database } = await renderCalendar('2027-01-04');

  await pressButton('Add entry');
  await pressButton('Save');
  await pressButton('Skip');

  expect(database.tables.entries).toMatchObject([{ occurredAt: '2027-01-04T12:00:00-08:00' }]);
  expect(screen.getByRole('radio', { name: 'Monday, January 4: Normal' })).toBeChecked();
});

test('a cancelled entry does not backdate the next detailed log', async () => {
  const { database } = await renderCalendar('2027-01-04');
  await pressButton('Add entry');
  await pressButton('Cancel');
  await openTab('Home');

  await pressButton('Detailed log');
  await pressButton('Save');

  expect(database.tables.entries).toMatchObject([{ dayKey: TODAY }]);
});

test('marks a past day as a no-poop day', async () => {
  await renderCalendar('2027-01-04');

  await pressButton('Mark no poop');
  await pressButton('Skip');

  expect(screen.getByRole('radio', { name: 'Monday, January 4: No poop' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Mark no poop' })).toBeNull();
});

test('adds foods to an unlogged past day', async () => {
  const { database } = await renderCalendar('2027-01-04');

  await pressButton('Add foods, Monday, January 4');
  await pressControl('checkbox', 'Dairy');
  await pressButton('Done');

  expect(database.tables.checkins).toMatchObject([{ dayKey: '2027-01-04', tags: ['dairy'] }]);
});

describe('with an entry dated tomorrow, in the next month', () => {
  const options = {
    now: '2027-01-31T18:00:00-08:00',
    entries: [buildMovement('2027-02-01', { occurredAt: '2027-02-01T00:30:00+09:00' })],
  };

  test('the entry is reachable', async () => {
    await renderCalendar('2027-01-31', options);

    await pressButton('Next month');
    await pressButton(/^Type 4 · Smooth/);

    expect(screen.getByRole('heading', { name: 'Edit entry' })).toBeVisible();
  });

  test('its day accepts nothing new', async () => {
    await renderCalendar('2027-02-01', options);

    expect(screen.getByRole('heading', { name: 'Monday, February 1' })).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Add|^Mark/ })).toBeNull();
  });
});

test('the week strip opens the calendar on the tapped day', async () => {
  await renderApp();

  await pressButton('Tuesday, January 5: Not logged');

  expect(screen.getByRole('radio', { name: /^Tuesday, January 5/ })).toBeChecked();
});

test('the week strip opens the same day a second time', async () => {
  await renderApp();
  await pressButton(/^Tuesday, January 5/);
  await pressButton('Previous month');
  await pressControl('radio', 'List');
  await openTab('Home');

  await pressButton(/^Tuesday, January 5/);

  expect(screen.getByRole('radio', { name: /^Tuesday, January 5/ })).toBeChecked();
});

test('keeps the selected day across a tab switch', async () => {
  await renderCalendar('2027-01-05');
  await pressControl('radio', /^Monday, January 4/);

  await openTab('Home');
  await openTab('History');

  expect(screen.getByRole('radio', { name: /^Monday, January 4/ })).toBeChecked();
});

test('an invalid dayKey parameter opens the list', async () => {
  await renderCalendar('2026-02-31');

  expect(screen.getByRole('radio', { name: 'List' })).toBeChecked();
});

test('loads the month after Retry when its read fails', async () => {
  const { database } = await renderCalendar(TODAY, { entries: [buildMovement('2026-12-09')] });
  database.runQuery.mockRejectedValueOnce(new Error('read failed'));
  await pressButton('Previous month');

  await pressButton('Retry');

  expect(screen.getByRole('button', { name: /^Type 4 · Smooth/ })).toBeVisible();
});
