import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { requestNotificationPermission } from '@/store/reminders';

/** Renders nothing unless notification permission is known to be missing. */
export function PermissionNotice() {
  const dispatch = useAppDispatch();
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
      {permission === 'requestable' ? (
        <Button
          variant="pill"
          label="Allow notifications"
          onPress={() => dispatch(requestNotificationPermission())}
        />
      ) : (
        <Button
          variant="pill"
          label="Open phone settings"
          onPress={systemSettings.openAppSettings}
        />
      )}
    </Notice>
  );
}
