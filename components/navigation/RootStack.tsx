import { Stack } from 'expo-router';
import { useEffect } from 'react';

import { BackgroundGuard } from '@/components/lock/LockTriggers';
import { DAILY_REMINDER_ID, getReminderDayKey } from '@/domain/reminders';
import { createTimestamp } from '@/domain/timestamps';
import { useAppDispatch, useAppSelector, useAppStore } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { openDietSheet } from '@/store/draftSlice';
import { selectIsLocked } from '@/store/lock/lockSlice';
import { requestRoute } from '@/store/pendingRouteSlice';
import { selectSettings } from '@/store/settingsApi';

/** Records a tapped reminder in the store, where it waits for the unlock. */
function useReminderTaps(): void {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const { clock, notifications } = useServices();

  useEffect(
    () =>
      notifications.subscribeToTaps(({ reminderId, deliveredAtMs }) => {
        const deliveredAt = createTimestamp(deliveredAtMs, clock.getTimeZone());
        const dayKey = getReminderDayKey(deliveredAt, selectSettings(store.getState()));
        dispatch(reminderId === DAILY_REMINDER_ID ? openDietSheet(dayKey) : requestRoute('/timer'));
      }),
    [clock, dispatch, notifications, store],
  );
}

export function RootStack() {
  const isLocked = useAppSelector(selectIsLocked);
  useReminderTaps();

  return (
    <>
      <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Protected guard={!isLocked}>
          <Stack.Screen name="(unlocked)" />
        </Stack.Protected>
        <Stack.Protected guard={isLocked}>
          <Stack.Screen name="lock" />
        </Stack.Protected>
      </Stack>
      <BackgroundGuard />
    </>
  );
}
