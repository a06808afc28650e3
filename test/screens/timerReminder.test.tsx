import { screen } from '@testing-library/react-native';

import { setAppState, suspendApp, tapNotification } from '../support/deviceEvents';
import { renderApp, restartApp } from '../support/renderApp';
import { advanceTime, flushUpdates, pressButton, pressControl } from '../support/userActions';

const MINUTE_MS = 60_000;
const FIVE_MINUTE_MESSAGE = "You've been sitting for 5 minutes";

async function startTimer({ promptResult = 'granted', remindersOn = true } = {}) {
  const services = await renderApp('/timer', { settings: { timerThresholdMin: 5, remindersOn } });
  services.notifications.promptResult = promptResult;
  await pressButton('Start');
  return services;
}

test('acceptance 10: a notification arrives after 5 minutes', async () => {
  const { notifications } = await startTimer();

  await advanceTime(5 * MINUTE_MS);

  expect(notifications.deliveredMessages).toEqual([FIVE_MINUTE_MESSAGE]);
});

test('acceptance 10: no notification arrives after an earlier Stop', async () => {
  const { notifications } = await startTimer();
  await advanceTime(4 * MINUTE_MS);

  await pressButton('Stop');
  await advanceTime(2 * MINUTE_MS);

  expect(notifications.deliveredMessages).toEqual([]);
});

test('the session stores the id of its notification', async () => {
  const { notifications, database } = await startTimer();

  expect(notifications.listPendingReminders()).toMatchObject([
    { id: database.tables.timerSession.notificationId },
  ]);
});

test('the timer screen shows the reminder too', async () => {
  await startTimer();

  await advanceTime(5 * MINUTE_MS);

  expect(screen.getByText(FIVE_MINUTE_MESSAGE)).toBeVisible();
});

test('a restart does not duplicate the reminder', async () => {
  const services = await startTimer();

  await restartApp(services);
  await advanceTime(6 * MINUTE_MS);

  expect(services.notifications.deliveredMessages).toEqual([FIVE_MINUTE_MESSAGE]);
});

test('a new threshold is measured from the start of the timer', async () => {
  const { notifications } = await startTimer();
  await advanceTime(2 * MINUTE_MS);

  await pressButton('Reminder, After 5 min');
  await pressControl('radio', '10 min');
  await advanceTime(8 * MINUTE_MS + 1000);

  expect(notifications.deliveredMessages).toEqual(["You've been sitting for 10 minutes"]);
});

test('turning the reminder off cancels it', async () => {
  const { notifications, database } = await startTimer();

  await pressButton('Reminder, After 5 min');
  await pressControl('switch', 'Timer reminder');

  expect(notifications.cancelledIds).toContain(database.tables.timerSession.notificationId);
  expect(notifications.listPendingReminders()).toEqual([]);
});

test('a timer with the reminder off does not ask for permission', async () => {
  const { notifications } = await startTimer({ remindersOn: false });

  expect(notifications.permission).toBe('requestable');
});

test('Stop during the permission prompt leaves nothing scheduled', async () => {
  let resolvePrompt;
  const { notifications } = await startTimer({
    promptResult: new Promise((resolve) => (resolvePrompt = resolve)),
  });

  await advanceTime(2000);
  await pressButton('Stop');
  resolvePrompt('granted');
  await flushUpdates();

  expect(notifications.listPendingReminders()).toEqual([]);
});

test('a denied permission shows a note while the timer runs', async () => {
  await startTimer({ promptResult: 'denied' });

  expect(screen.getByText('Reminders are off')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Stop' })).toBeVisible();
});

test('a permission granted in the system settings schedules the reminder on return', async () => {
  const { notifications } = await startTimer({ promptResult: 'denied' });
  notifications.permission = 'granted';

  await suspendApp(10_000);

  expect(notifications.listPendingReminders()).toMatchObject([{ message: FIVE_MINUTE_MESSAGE }]);
});

test('leaving the foreground cancels no reminder', async () => {
  const { notifications } = await startTimer();

  await setAppState('inactive');
  await flushUpdates();

  expect(notifications.cancelledIds).toEqual([]);
});

test('a scheduling failure is shown', async () => {
  const { notifications } = await renderApp('/timer');
  notifications.scheduleReminder.mockRejectedValue(new Error('schedule failed'));

  await pressButton('Start');

  expect(screen.getByText('Could not update your reminders')).toBeVisible();
});

test('tapping the reminder opens the timer', async () => {
  const services = await startTimer();
  await pressButton('Back');

  await tapNotification(services, services.database.tables.timerSession.notificationId);

  expect(screen).toHavePathname('/timer');
});

test('a reminder tapped over an open form opens the timer when the form closes', async () => {
  const services = await startTimer();
  await pressButton('Back');
  await pressButton('Detailed log');
  await tapNotification(services, services.database.tables.timerSession.notificationId);

  await pressButton('Cancel');

  expect(screen).toHavePathname('/timer');
});

test('the note prompts again while the system allows it', async () => {
  const { notifications } = await startTimer({ promptResult: 'requestable' });
  notifications.promptResult = 'granted';

  await pressButton('Allow notifications');

  expect(notifications.listPendingReminders()).toHaveLength(1);
});
