import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifications } from '@/services/notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 'high', NONE: 'none' },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval', DAILY: 'daily' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

test.each([
  [
    { type: 'delay', delaySec: 300 },
    { type: 'timeInterval', seconds: 300 },
  ],
  [
    { type: 'daily', hour: 20, minute: 5 },
    { type: 'daily', hour: 20, minute: 5 },
  ],
])(
  'schedules %j with a typed trigger on the reminder channel',
  async (trigger, expectedTrigger) => {
    await createDeviceNotifications().scheduleReminder({
      id: 'reminder',
      message: 'Message',
      trigger,
    });

    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: 'reminder',
      content: { title: 'Fennel', body: 'Message', sound: true },
      trigger: { ...expectedTrigger, channelId: 'reminders' },
    });
  },
);

test('shows a banner with sound in the foreground', async () => {
  createDeviceNotifications();

  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test.each([
  [{ status: 'denied', granted: false, canAskAgain: true }, 1],
  [{ status: 'denied', granted: false, canAskAgain: false }, 0],
  [{ status: 'granted', granted: true, canAskAgain: true }, 0],
])('the permission %j prompts %i times', async (permission, expectedCount) => {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);

  await createDeviceNotifications().requestPermission();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});

test.each([
  [null, 'granted'],
  [{ importance: 'high' }, 'granted'],
  [{ importance: 'none' }, Platform.select({ ios: 'granted', android: 'denied' })],
])('a granted permission with the channel %j reads as %s', async (channel, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: true, canAskAgain: true });
  Notifications.getNotificationChannelAsync.mockResolvedValue(channel);

  expect(await createDeviceNotifications().readPermission()).toBe(expected);
});

test('the prompt creates a high-importance channel on Android only', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });

  await createDeviceNotifications().requestPermission();

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({
      ios: [],
      android: [['reminders', { name: 'Reminders', importance: 'high' }]],
    }),
  );
});

test('cancelling removes the pending and the delivered notification', async () => {
  await createDeviceNotifications().cancelReminder('reminder');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('reminder');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('reminder');
});

test('cancelling all removes pending and delivered notifications', async () => {
  await createDeviceNotifications().cancelAllReminders();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(1);
});

test('consumes the tap that launched the app, with its delivery time in milliseconds', () => {
  const onTap = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: {
      request: { identifier: 'reminder' },
      date: Platform.select({ ios: 1_799_000_000.25, android: 1_799_000_000_250 }),
    },
  });

  createDeviceNotifications().subscribeToTaps(onTap);

  expect(onTap).toHaveBeenCalledWith({ reminderId: 'reminder', deliveredAtMs: 1_799_000_000_250 });
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
