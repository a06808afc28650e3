import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { DAILY_REMINDER_ID, planDailyReminder, planTimerReminder } from '@/domain/reminders';
import { createTaskQueue } from '@/domain/taskQueue';
import type { NotificationPermission, Services } from '@/services/types';

import type { RootState, StartAppListening } from './createAppStore';
import { selectAreSettingsLoaded, selectSettings } from './settingsApi';
import { selectTimerSession } from './timerApi';
import { openToast } from './toastSlice';

/** `permission` is null until it is first read. */
const initialState: { permission: NotificationPermission | null } = { permission: null };

export const notificationSlice = createSlice({
  name: 'notification',
  initialState,
  reducers: {
    setNotificationPermission: (_state, { payload }: PayloadAction<NotificationPermission>) => ({
      permission: payload,
    }),
  },
});

const { setNotificationPermission } = notificationSlice.actions;

export const requestNotificationPermission = createAction('notification/requestPermission');

/** The pending notifications are updated whenever one of these values changes. */
function selectReminderInputs(state: RootState) {
  const { remindersOn, timerThresholdMin, dailyReminderOn, dailyReminderTime } =
    selectSettings(state);
  return {
    isReady: state.startup.status === 'ready' && selectAreSettingsLoaded(state),
    timerNotificationId: selectTimerSession(state)?.notificationId ?? null,
    remindersOn,
    timerThresholdMin,
    dailyReminderOn,
    dailyReminderTime,
  };
}

type ReminderInputs = ReturnType<typeof selectReminderInputs>;

/** Returns whether the user has just turned on a reminder, or started a timer that has one. */
function isReminderEnabled(inputs: ReminderInputs, previous: ReminderInputs): boolean {
  const isTimerStarted =
    inputs.timerNotificationId !== null &&
    inputs.timerNotificationId !== previous.timerNotificationId;
  return (
    previous.isReady &&
    ((inputs.remindersOn && (isTimerStarted || !previous.remindersOn)) ||
      (inputs.dailyReminderOn && !previous.dailyReminderOn))
  );
}

async function rescheduleReminders(
  { notifications, clock }: Services,
  state: RootState,
  previousTimerNotificationId: string | null,
): Promise<void> {
  const settings = selectSettings(state);
  const session = selectTimerSession(state);
  for (const id of new Set([
    previousTimerNotificationId,
    session?.notificationId,
    DAILY_REMINDER_ID,
  ])) {
    if (id) {
      await notifications.cancelReminder(id);
    }
  }

  const reminders = [
    session && planTimerReminder(session, settings, clock.getEpochMs()),
    planDailyReminder(settings),
  ];
  for (const reminder of reminders) {
    if (reminder && state.notification.permission === 'granted') {
      await notifications.scheduleReminder(reminder);
    }
  }
}

/** Keeps the pending notifications equal to what the permission, the settings and the timer imply. */
export function startReminderSync(startListening: StartAppListening): void {
  // Each update reads the state when its turn comes, so a stopped timer never gets a reminder.
  const enqueueTask = createTaskQueue();

  startListening({
    predicate(action, state, previousState) {
      const inputs = selectReminderInputs(state);
      // The permission can change while the app is away. Leaving triggers no update, which would
      // dismiss a delivered reminder and could be suspended between its cancel and its schedule.
      const hasEnteredForeground = state.device.isForeground && !previousState.device.isForeground;
      return (
        requestNotificationPermission.match(action) ||
        (inputs.isReady &&
          (hasEnteredForeground || !shallowEqual(inputs, selectReminderInputs(previousState))))
      );
    },
    async effect(action, listenerApi) {
      const { dispatch, extra: services } = listenerApi;
      const previous = selectReminderInputs(listenerApi.getOriginalState());
      const shouldPrompt =
        requestNotificationPermission.match(action) ||
        isReminderEnabled(selectReminderInputs(listenerApi.getState()), previous);
      const { readPermission, requestPermission } = services.notifications;
      try {
        dispatch(
          setNotificationPermission(await (shouldPrompt ? requestPermission() : readPermission())),
        );
        await enqueueTask(() =>
          rescheduleReminders(services, listenerApi.getState(), previous.timerNotificationId),
        );
      } catch {
        dispatch(openToast({ kind: 'error', message: 'Could not update your reminders' }));
      }
    },
  });
}
