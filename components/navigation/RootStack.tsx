import { Stack } from 'expo-router';

import { BackgroundGuard } from '@/components/lock/BackgroundGuard';
import { useReminders } from '@/components/reminders/useReminders';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsLocked } from '@/store/lock/lockSlice';

export function RootStack() {
  const isLocked = useAppSelector(selectIsLocked);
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
      <BackgroundGuard />
    </>
  );
}
