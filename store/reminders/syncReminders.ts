import type { SettingsRepo } from '@/database/types';
import {
  DAILY_REMINDER_ID,
  planDailyReminder,
  planTimerReminder,
  type Reminder,
} from '@/domain/reminders';
import type { Services } from '@/services/types';

import type { AppThunk } from '../createAppStore';
import { openToast } from '../toastSlice';
import { setNotificationPermission } from './notificationSlice';

async function rescheduleReminders(
  { notifications, clock }: Services,
  settingsRepo: SettingsRepo,
  isGranted: boolean,
) {
  async function replaceReminder(id: string, reminder: Reminder | null) {
    await notifications.cancelReminder(id);
    if (reminder && isGranted) {
      await notifications.scheduleReminder(reminder);
    }
  }

  const settings = await settingsRepo.readSettings();
  const session = await settingsRepo.readTimerSession();
  if (session?.notificationId) {
    await replaceReminder(
      session.notificationId,
      planTimerReminder(session, settings, clock.getEpochMs()),
    );
  }
  await replaceReminder(DAILY_REMINDER_ID, planDailyReminder(settings));
}

/** Makes the pending notifications match the permission, the settings and the timer session. */
export function syncReminders({ shouldRequestPermission = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const { database, notifications } = services;
    try {
      const permission = await (shouldRequestPermission
        ? notifications.requestPermission()
        : notifications.readPermission());
      dispatch(setNotificationPermission(permission));
      // The database queue orders this against Stop, so a stopped timer never gets a reminder.
      await database.runQuery(({ settingsRepo }) =>
        rescheduleReminders(services, settingsRepo, permission === 'granted'),
      );
    } catch {
      dispatch(openToast({ kind: 'error', message: 'Could not update your reminders' }));
    }
  };
}
