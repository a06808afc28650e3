import type { Settings } from '@/domain/settings';
import { syncReminders } from '@/store/reminders/syncReminders';
import { selectSettings, useUpdateSettingsMutation } from '@/store/settingsApi';

import { useAppDispatch, useAppSelector } from './useAppStore';
import { useWriteAction } from './useWriteAction';

/** Returns the settings and their setter. Turning a reminder on asks for notification permission. */
export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const [writeSettings] = useUpdateSettingsMutation();

  const updateSettings = useWriteAction(async (changes: Partial<Settings>) => {
    await writeSettings(changes).unwrap();
    if (changes.remindersOn || changes.dailyReminderOn) {
      void dispatch(syncReminders({ shouldRequestPermission: true }));
    }
  });

  return [settings, updateSettings];
}
