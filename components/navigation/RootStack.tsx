import { Stack } from 'expo-router';
import { useEffect } from 'react';

import { BackgroundGuard } from '@/components/lock/LockTriggers';
import { DAILY_REMINDER_ID } from '@/domain/reminders';
import { createTimestamp, getDayKey } from '@/domain/timestamps';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { openDietSheet } from '@/store/draftSlice';
import { selectIsLocked } from '@/store/lock/lockSlice';
import { requestRoute } from '@/store/pendingRouteSlice';

/** Records a tapped reminder in the store, where it waits for the unlock. */
function useReminderTaps(): void {
  const dispatch = useAppDispatch();
  const { clock, notifications } = useServices();

  useEffect(
    () =>
      notifications.subscribeToTaps(({ reminderId, deliveredAtMs }) => {
        const dayKey = getDayKey(createTimestamp(deliveredAtMs, clock.getTimeZone()));
        dispatch(reminderId === DAILY_REMINDER_ID ? openDietSheet(dayKey) : requestRoute('/timer'));
      }),
    [clock, dispatch, notifications],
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
