import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/services';
import { suspendApp } from '../support/deviceEvents';
import { buildDayRecord, buildMovement, buildNoPoopEntry } from '../support/factories';
import { renderApp, TODAY, YESTERDAY } from '../support/renderApp';
import { flushUpdates, openTab, pressButton, pressControl } from '../support/userActions';

const END_OF_JANUARY = '2027-01-31T23:00:00-08:00';
const EIGHT_HOURS_MS = 28_800_000;

async function renderCalendar(options = {}) {
  const services = await renderApp('/history', options);
  await pressControl('radio', 'Calendar');
  return services;
}

function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

test('each tile names the degree and the count of its day', async () => {
  await renderCalendar({
    entries: [
      buildMovement(TODAY),
      buildNoPoopEntry(YESTERDAY),
      ...Array.from({ length: 8 }, () => buildMovement('2027-01-07', { bristol: 7 })),
    ],
  });

  expect(getButton('Today: Normal')).toBeVisible();
  expect(getButton('Yesterday: No poop')).toBeVisible();
  expect(getButton('Thursday, January 7: Abnormal, high degree, 8 movements')).toBeVisible();
});

test('the day record raises the degree of a tile', async () => {
  await renderCalendar({
    entries: [buildMovement(TODAY, { bristol: 1 })],
    dayRecords: [buildDayRecord(TODAY, { bellyPain: 3 })],
  });

  expect(getButton('Today: Abnormal, medium degree')).toBeVisible();
});

test('the week starts on the first weekday of the locale', async () => {
  const services = createFakeServices();
  services.locale.getLocale.mockReturnValue({
    languageTag: 'en-GB',
    uses24HourClock: true,
    firstWeekdayIndex: 1,
  });

  await renderCalendar({ services });

  const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });
  expect(initials.map((initial) => initial.props.children).join('')).toBe('MTWTFSS');
});

test('a tile opens the Day screen', async () => {
  await renderCalendar();

  await pressButton('Monday, January 4: Not logged');

  expect(screen).toHavePathname('/day/2027-01-04');
});

test('a future day cannot be opened', async () => {
  await renderCalendar();

  expect(screen.queryByRole('button', { name: /January 10/ })).toBeNull();
});

test('a future month cannot be opened', async () => {
  await renderCalendar();

  expect(getButton('Next month')).toBeDisabled();
});

test('an entry dated tomorrow, in the next month, is reachable', async () => {
  await renderCalendar({
    now: END_OF_JANUARY,
    entries: [buildMovement('2027-02-01', { occurredAt: '2027-02-01T00:30:00+09:00' })],
  });

  await pressButton('Next month');

  expect(getButton('Monday, February 1: Normal')).toBeVisible();
});

test('keeps its month across a tab switch', async () => {
  await renderCalendar();
  await pressButton('Previous month');

  await openTab('Home');
  await openTab('History');

  expect(getHeading('December 2026')).toBeVisible();
});

describe('left open overnight', () => {
  async function waitUntilMorning() {
    await suspendApp(EIGHT_HOURS_MS);
    await flushUpdates();
  }

  test('the current month follows the date, also after a visit to another month', async () => {
    await renderCalendar({ now: END_OF_JANUARY });
    await pressButton('Previous month');
    await pressButton('Next month');

    await waitUntilMorning();
    await pressButton('Today: Not logged');

    expect(screen).toHavePathname('/day/2027-02-01');
  });

  test('a past month stays', async () => {
    await renderCalendar({ now: END_OF_JANUARY });
    await pressButton('Previous month');

    await waitUntilMorning();

    expect(getHeading('December 2026')).toBeVisible();
  });
});

describe('the year', () => {
  test('follows the year of the shown month', async () => {
    await renderCalendar({
      entries: [buildMovement('2026-03-02'), buildMovement(TODAY, { bristol: 7 })],
    });

    await pressButton('Previous month');

    expect(getButton('1 day logged in 2026: 1 normal. Choose a month')).toBeVisible();
  });

  test('jumps to a month of another year', async () => {
    await renderCalendar({ entries: [buildMovement('2026-03-02')] });

    await pressButton(/Choose a month$/);
    await pressButton('Previous year');
    await pressControl('radio', 'March 2026');

    expect(getButton('Monday, March 2, 2026: Normal')).toBeVisible();
  });

  test('offers no future month or year', async () => {
    await renderCalendar();

    await pressButton(/Choose a month$/);

    expect(screen.getByRole('radio', { name: 'February 2027' })).toBeDisabled();
    expect(getButton('Next year')).toBeDisabled();
  });

  test('returns to the current month on Today', async () => {
    await renderCalendar();
    await pressButton('Previous month');

    await pressButton('Today');

    expect(getHeading('January 2027')).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Today' })).toBeNull();
  });

  test('does not delay the month', async () => {
    const { database } = await renderApp('/history', { entries: [buildMovement(TODAY)] });
    database.runQuery
      .mockImplementationOnce(database.runQuery.getMockImplementation())
      .mockReturnValueOnce(new Promise(() => undefined));

    await pressControl('radio', 'Calendar');

    expect(getButton('Today: Normal')).toBeVisible();
    expect(screen.queryByText('2027 at a glance')).toBeNull();
  });
});

test('loads the month after Retry when its read fails', async () => {
  const { database } = await renderCalendar({ entries: [buildMovement('2026-12-09')] });
  database.runQuery.mockRejectedValueOnce(new Error('read failed'));
  await pressButton('Previous month');

  await pressButton('Retry');

  expect(getButton('Wednesday, December 9, 2026: Normal')).toBeVisible();
});
