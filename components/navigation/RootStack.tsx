import { Stack } from 'expo-router';

import { BackgroundGuard } from '@/components/lock/BackgroundGuard';
import { useScreenPrivacy } from '@/components/lock/useScreenPrivacy';
import { useReminders } from '@/components/reminders/useReminders';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectHasPattern, selectIsLocked } from '@/store/lock/lockSlice';

export function RootStack() {
  const isLocked = useAppSelector(selectIsLocked);
  const hasPattern = useAppSelector(selectHasPattern);
  useScreenPrivacy();
  useReminders();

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
      {hasPattern && <BackgroundGuard />}
    </>
  );
}
