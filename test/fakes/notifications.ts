import type { Reminder } from '@/domain/reminders';

/** Delivers delayed reminders on Jest's fake timers and records what was cancelled. */
export function createFakeNotifications() {
  const pendingById = new Map();
  const tapListeners = new Set();

  function cancelPendingReminder(id: string) {
    if (pendingById.has(id)) {
      clearTimeout(pendingById.get(id).timeoutId);
      pendingById.delete(id);
      notifications.cancelledIds.push(id);
    }
  }

  function deliverReminder({ id, message }: Reminder) {
    pendingById.delete(id);
    notifications.deliveredMessages.push(message);
  }

  const notifications = {
    permission: 'requestable',
    /** The user's answer to the system prompt. A pending promise keeps the prompt open. */
    promptResult: 'granted',
    cancelledIds: [],
    deliveredMessages: [],
    listPendingReminders: () => [...pendingById.values()].map(({ reminder }) => reminder),
    emitTap: (reminderId: string, deliveredAtMs = Date.now()) =>
      tapListeners.forEach((onTap) => onTap({ reminderId, deliveredAtMs })),

    readPermission: async () => notifications.permission,
    async requestPermission() {
      if (notifications.permission === 'requestable') {
        notifications.permission = await notifications.promptResult;
      }
      return notifications.permission;
    },
    scheduleReminder: jest.fn(async (reminder: Reminder) => {
      const { id, trigger } = reminder;
      const timeoutId =
        trigger.type === 'delay'
          ? setTimeout(deliverReminder, trigger.delaySec * 1000, reminder)
          : undefined;
      pendingById.set(id, { reminder, timeoutId });
    }),
    cancelReminder: async (id: string) => cancelPendingReminder(id),
    cancelAllReminders: async () => [...pendingById.keys()].forEach(cancelPendingReminder),
    subscribeToTaps(onTap) {
      tapListeners.add(onTap);
      return () => void tapListeners.delete(onTap);
    },
  };
  return notifications;
}
