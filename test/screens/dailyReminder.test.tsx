import { act, screen } from '@testing-library/react-native';

import { DAILY_REMINDER_ID } from '@/domain/reminders';

import { tapNotification } from '../support/deviceEvents';
import { CORRECT_PATTERN, enterPattern, renderLockedApp } from '../support/patternLock';
import { renderApp, YESTERDAY } from '../support/renderApp';
import { flushUpdates, pickDateTime, pressButton, pressControl } from '../support/userActions';

async function enableDailyReminder() {
  const services = await renderApp('/settings/daily-reminder');
  await pressControl('switch', 'Remind me every day');
  return services;
}

test('is off by default', async () => {
  await renderApp('/settings');

  expect(screen.getByRole('button', { name: 'Daily reminder, Off' })).toBeVisible();
});

test('is scheduled at the chosen time with neutral wording', async () => {
  const { notifications } = await enableDailyReminder();

  pickDateTime('Time', '2027-01-09T21:30:00');
  await flushUpdates();

  expect(notifications.listPendingReminders()).toMatchObject([
    { message: 'Time for your daily check-in', trigger: { type: 'daily', hour: 21, minute: 30 } },
  ]);
});

test('is cancelled when turned off', async () => {
  const { notifications } = await enableDailyReminder();

  await pressControl('switch', 'Remind me every day');

  expect(notifications.listPendingReminders()).toEqual([]);
});

test('a tap opens the diet sheet of today only after the unlock', async () => {
  const services = await renderLockedApp();

  await tapNotification(services, DAILY_REMINDER_ID);
  expect(screen.queryByText('What did you eat today?')).toBeNull();
  await enterPattern(CORRECT_PATTERN);

  expect(screen.getByText('What did you eat today?')).toBeVisible();
});

test('a tap after midnight opens the day that the reminder was sent for', async () => {
  const { database, notifications } = await renderApp('/', { now: '2027-01-09T00:20:00-08:00' });

  act(() => notifications.emitTap(DAILY_REMINDER_ID, Date.parse('2027-01-08T21:30:00-08:00')));
  await flushUpdates();
  await pressControl('checkbox', 'Spicy');
  await pressButton('Done');

  expect(database.tables.checkins).toMatchObject([{ dayKey: YESTERDAY, tags: ['spicy'] }]);
});
