import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';

/** Renders nothing unless notification permission is known to be missing. */
export function PermissionNotice() {
  const { systemSettings } = useServices();
  const permission = useAppSelector((state) => state.notification.permission);
  if (permission === null || permission === 'granted') {
    return null;
  }
  return (
    <Notice
      icon="notifications-off-outline"
      tone="noPoop"
      title="Reminders are off"
      message="Your phone doesn’t allow notifications from Fennel."
    >
      <Button variant="pill" label="Open phone settings" onPress={systemSettings.openAppSettings} />
    </Notice>
  );
}
