import { screen } from '@testing-library/react-native';

import { MS_PER_DAY } from '@/domain/days';

import { suspendApp } from '../support/deviceEvents';
import { buildDiary, repeatDays } from '../support/diaryFactory';
import { renderApp, restartApp, YESTERDAY } from '../support/renderApp';
import { flushUpdates, pressButton } from '../support/userActions';

const WITH_CHECKIN = { types: [4], tags: [] };
const WITHOUT_CHECKIN = { types: [4] };

function renderHome(checkinDayCount: number, loggedDayCount: number) {
  const daySpecs = [
    ...repeatDays(loggedDayCount - checkinDayCount, WITHOUT_CHECKIN),
    ...repeatDays(checkinDayCount, WITH_CHECKIN),
  ];
  return renderApp('/', buildDiary(daySpecs));
}

function queryNudge() {
  return screen.queryByRole('button', { name: 'Fill in foods' });
}

test('counts the logged days that have foods', async () => {
  await renderHome(2, 5);

  expect(screen.getByText('Diet logged on 2 of 5 days')).toBeVisible();
});

test('opens the newest logged day without a check-in', async () => {
  const { database } = await renderHome(1, 5);

  await pressButton('Fill in foods');
  await pressButton('None of these');

  expect(database.tables.checkins.at(-1).dayKey).toBe(YESTERDAY);
});

test('names the next day without a check-in after a save', async () => {
  await renderHome(1, 5);

  await pressButton('Fill in foods');
  await pressButton('None of these');

  expect(screen.getByText(/^Thursday, January 7 has no foods yet/)).toBeVisible();
});

test('stays dismissed after a restart on the same day', async () => {
  const services = await renderHome(0, 5);

  await pressButton('Not today');
  await restartApp(services);

  expect(queryNudge()).toBeNull();
});

test('returns on the day after its dismissal', async () => {
  await renderHome(0, 5);
  await pressButton('Not today');
  expect(queryNudge()).toBeNull();

  await suspendApp(MS_PER_DAY);
  await flushUpdates();

  expect(queryNudge()).toBeVisible();
});

test('a failed dismissal shows the error and keeps the nudge', async () => {
  const { database } = await renderHome(0, 5);
  database.failNextWrite();

  await pressButton('Not today');

  expect(screen.getByText('Could not save, try again')).toBeVisible();
  expect(queryNudge()).toBeVisible();
});
