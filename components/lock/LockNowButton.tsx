import { IconButton } from '@/components/ui/IconButton';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { lockApp, selectHasPattern } from '@/store/lock/lockSlice';

export function LockNowButton() {
  const dispatch = useAppDispatch();
  const hasPattern = useAppSelector(selectHasPattern);
  if (!hasPattern) {
    return null;
  }
  return (
    <IconButton
      isRaised
      icon="lock-closed-outline"
      label="Lock now"
      // The user is looking at the phone, so a Face ID prompt would unlock it again at once.
      onPress={() => dispatch(lockApp({ shouldPromptBiometrics: false }))}
    />
  );
}
