import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Reminder } from '@/domain/reminders';
import { MS_PER_SECOND } from '@/domain/timestamps';

import type {
  NotificationPermission,
  NotificationService,
  ReminderTap,
  Unsubscribe,
} from './types';

const CHANNEL_ID = 'reminders';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/** The permission stays granted when the user turns off the channel. iOS has no channels. */
async function isChannelDisabled(): Promise<boolean> {
  if (Platform.OS !== 'android') {
    return false;
  }
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function readPermission(): Promise<NotificationPermission> {
  // Android 13 reports the status "denied" before its first prompt, so the status is not used.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) {
    return (await isChannelDisabled()) ? 'denied' : 'granted';
  }
  return canAskAgain ? 'requestable' : 'denied';
}

async function requestPermission(): Promise<NotificationPermission> {
  if ((await readPermission()) === 'requestable') {
    // Android shows no prompt until a channel exists.
    await createAndroidChannel();
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
  }
  return readPermission();
}

function createTriggerInput(trigger: Reminder['trigger']): Notifications.NotificationTriggerInput {
  const { TIME_INTERVAL, DAILY } = Notifications.SchedulableTriggerInputTypes;
  return trigger.type === 'delay'
    ? { type: TIME_INTERVAL, seconds: trigger.delaySec, channelId: CHANNEL_ID }
    : { type: DAILY, hour: trigger.hour, minute: trigger.minute, channelId: CHANNEL_ID };
}

function getReminderTap({ request, date }: Notifications.Notification): ReminderTap {
  // expo-notifications reports `date` in seconds on iOS and in milliseconds on Android.
  const deliveredAtMs = Platform.OS === 'ios' ? Math.floor(date * MS_PER_SECOND) : date;
  return { reminderId: request.identifier, deliveredAtMs };
}

function subscribeToTaps(onTap: (tap: ReminderTap) => void): Unsubscribe {
  function consumeResponse(response: Notifications.NotificationResponse | null) {
    if (response) {
      Notifications.clearLastNotificationResponse();
      onTap(getReminderTap(response.notification));
    }
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
  consumeResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createDeviceNotifications(): NotificationService {
  // Without a handler nothing shows in the foreground, and without sound Android hides the banner.
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  return {
    readPermission,
    requestPermission,
    subscribeToTaps,

    async scheduleReminder({ id, message, trigger }) {
      await createAndroidChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title: 'Fennel', body: message, sound: true },
        trigger: createTriggerInput(trigger),
      });
    },

    async cancelReminder(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },

    async cancelAllReminders() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
