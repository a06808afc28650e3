import { screen } from '@testing-library/react-native';

import { suspendApp } from '../support/deviceEvents';
import { buildMovement } from '../support/factories';
import { renderApp } from '../support/renderApp';
import {
  advanceTime,
  pickDateTime,
  pressButton,
  pressControl,
  typeText,
} from '../support/userActions';

const BEFORE_MIDNIGHT = '2027-01-09T23:59:00-08:00';
const TWO_MINUTES_MS = 120_000;

test('a sheet opened at 23:59 and finished at 00:01 saves to the day of the log', async () => {
  const { database } = await renderApp('/', { now: BEFORE_MIDNIGHT });
  await pressButton('Normal');
  await pressControl('checkbox', 'Spicy');

  await advanceTime(TWO_MINUTES_MS);
  await pressButton('Done');

  expect(database.tables.checkins).toMatchObject([{ dayKey: '2027-01-09', tags: ['spicy'] }]);
});

test('a form opened at 23:59 and saved at 00:01 keeps its day', async () => {
  const { database } = await renderApp('/entry/new', { now: BEFORE_MIDNIGHT });

  await advanceTime(TWO_MINUTES_MS);
  await pressButton('Save');

  expect(database.tables.entries).toMatchObject([{ dayKey: '2027-01-09' }]);
});

test('Home shows the new day at midnight', async () => {
  await renderApp('/', { now: BEFORE_MIDNIGHT });

  await advanceTime(60_000);

  expect(screen.getByText('Sunday, January 10')).toBeVisible();
});

test('Home shows the new day when the app resumes after midnight', async () => {
  await renderApp('/', { now: BEFORE_MIDNIGHT });

  await suspendApp(TWO_MINUTES_MS);

  expect(screen.getByText('Sunday, January 10')).toBeVisible();
});

test('a log at 19:00 in Los Angeles belongs to the local day, not the UTC day', async () => {
  const { database } = await renderApp('/', { now: '2027-01-10T03:00:00Z' });

  await pressButton('Normal');

  expect(database.tables.entries).toMatchObject([
    { dayKey: '2027-01-09', occurredAt: '2027-01-09T19:00:00-08:00' },
  ]);
});

test('a tap uses a time zone that changed after launch', async () => {
  const { database, clock } = await renderApp();
  clock.setTimeZone('Asia/Tokyo');

  await pressButton('Normal');

  expect(database.tables.entries).toMatchObject([
    { dayKey: '2027-01-10', occurredAt: '2027-01-10T06:15:00+09:00' },
  ]);
});

test.each([
  ['starts', '2026-03-10T00:30:00-07:00', '2026-03-04', '2026-03-03'],
  ['ends', '2026-11-03T23:30:00-08:00', '2026-10-28', '2026-10-27'],
])(
  'the week has 7 calendar days when daylight saving %s',
  async (_change, now, firstDayKey, excludedDayKey) => {
    const entries = [buildMovement(firstDayKey), buildMovement(excludedDayKey, { bristol: 7 })];

    await renderApp('/', { now, entries });

    expect(screen.getByText('1 movement, 0 abnormal in the last 7 days')).toBeVisible();
  },
);

test('a new entry dated before a daylight-saving change gets the offset of that date', async () => {
  const { database } = await renderApp('/entry/new');
  pickDateTime('Time', '2026-10-30T09:00:00');

  await pressButton('Save');

  expect(database.tables.entries).toMatchObject([{ occurredAt: '2026-10-30T09:00:00-07:00' }]);
});

describe('an entry logged in Auckland and opened in Los Angeles', () => {
  const entry = buildMovement('2027-01-10', { occurredAt: '2027-01-10T07:30:00+13:00' });

  test('keeps its time and day when its note is edited', async () => {
    const { database } = await renderApp('/history', { entries: [entry] });
    await pressButton(/^Type 4 · Smooth, 7:30\sAM/);

    await typeText('Notes', 'Flight');
    await pressButton('Save');

    expect(database.tables.entries).toMatchObject([
      { notes: 'Flight', dayKey: '2027-01-10', occurredAt: '2027-01-10T07:30:00+13:00' },
    ]);
  });

  test('has its time edited in its own offset', async () => {
    const { database } = await renderApp(`/entry/${entry.id}`, { entries: [entry] });
    pickDateTime('Time', '2027-01-09T23:00:00');

    await pressButton('Save');

    expect(database.tables.entries).toMatchObject([
      { dayKey: '2027-01-09', occurredAt: '2027-01-09T23:00:00+13:00' },
    ]);
  });
});

test('an entry stays editable after the clock is set back', async () => {
  const entry = buildMovement('2027-01-12');
  const { database } = await renderApp(`/entry/${entry.id}`, { entries: [entry] });

  await pressControl('checkbox', 'Mucus');
  await pressButton('Save');

  expect(database.tables.entries).toMatchObject([{ mucus: true, dayKey: '2027-01-12' }]);
});
