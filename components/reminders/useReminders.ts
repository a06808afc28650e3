import { useEffect } from 'react';

import { DAILY_REMINDER_ID } from '@/domain/reminders';
import { getDayKey } from '@/domain/timestamps';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useOnForeground } from '@/hooks/useOnForeground';
import { useServices } from '@/hooks/useServices';
import { openDietSheet } from '@/store/diary/dietSheetSlice';
import { syncReminders } from '@/store/reminders/syncReminders';
import { selectSettings } from '@/store/settingsApi';
import { setIsTimerScreenRequested } from '@/store/timer/timerSlice';

/** Keeps the reminders scheduled and records a tap in the store, where it waits for the unlock. */
export function useReminders(): void {
  const dispatch = useAppDispatch();
  const { clock, notifications } = useServices();
  const { remindersOn, timerThresholdMin, dailyReminderOn, dailyReminderTime } =
    useAppSelector(selectSettings);
  const timerNotificationId = useAppSelector((state) => state.timer.session?.notificationId);

  useEffect(() => {
    void dispatch(syncReminders());
  }, [
    dispatch,
    remindersOn,
    timerThresholdMin,
    dailyReminderOn,
    dailyReminderTime,
    timerNotificationId,
  ]);

  // The permission can change in the system settings while the app is in the background.
  useOnForeground(() => void dispatch(syncReminders()));

  useEffect(
    () =>
      notifications.subscribeToTaps(({ reminderId }) => {
        if (reminderId === DAILY_REMINDER_ID) {
          dispatch(openDietSheet(getDayKey(clock.getTimestamp())));
        } else {
          dispatch(setIsTimerScreenRequested(true));
        }
      }),
    [clock, dispatch, notifications],
  );
}
