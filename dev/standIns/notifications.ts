import type { Reminder } from '@/domain/reminders';
import { MS_PER_SECOND } from '@/domain/timestamps';
import type { NotificationPermission, NotificationService, ReminderTap } from '@/services/types';
import dayjs from 'dayjs';

import { showBanner } from './systemUi';

function getDelayMs(trigger: Reminder['trigger']): number {
  if (trigger.type === 'delay') {
    return trigger.delaySec * MS_PER_SECOND;
  }
  const timeToday = dayjs().hour(trigger.hour).minute(trigger.minute).startOf('minute');
  return (timeToday.isAfter() ? timeToday : timeToday.add(1, 'day')).diff();
}

/** Shows each reminder once, as a banner, if the page is still open when it is due. */
export function createBrowserNotifications(
  permission: NotificationPermission,
): NotificationService {
  const cancelCallbacksById = new Map<string, () => void>();
  const tapListeners = new Set<(tap: ReminderTap) => void>();

  function deliverReminder({ id, message }: Reminder) {
    const tap = { reminderId: id, deliveredAtMs: Date.now() };
    const banner = showBanner(`Fennel: ${message}`, () =>
      tapListeners.forEach((onTap) => onTap(tap)),
    );
    cancelCallbacksById.set(id, () => banner.remove());
  }

  return {
    readPermission: () => Promise.resolve(permission),
    requestPermission: () => Promise.resolve(permission),

    scheduleReminder(reminder) {
      const timeoutId = setTimeout(() => deliverReminder(reminder), getDelayMs(reminder.trigger));
      cancelCallbacksById.set(reminder.id, () => clearTimeout(timeoutId));
      return Promise.resolve();
    },

    cancelReminder: (id) => Promise.resolve(cancelCallbacksById.get(id)?.()),
    cancelAllReminders: () =>
      Promise.resolve(cancelCallbacksById.forEach((cancelReminder) => cancelReminder())),

    subscribeToTaps(onTap) {
      tapListeners.add(onTap);
      return () => tapListeners.delete(onTap);
    },
  };
}
