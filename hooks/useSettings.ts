import type { Settings } from '@/domain/settings';
import { selectSettings, useUpdateSettingsMutation } from '@/store/settingsApi';

import { useAppSelector } from './useAppStore';
import { useWriteAction } from './useExclusiveAction';

/** Returns the settings and their setter, which shows a failed write as a toast. */
export function useSettings(): [Settings, (changes: Partial<Settings>) => void] {
  const settings = useAppSelector(selectSettings);
  const [writeSettings] = useUpdateSettingsMutation();

  const updateSettings = useWriteAction(async (changes: Partial<Settings>) => {
    await writeSettings(changes).unwrap();
  });

  return [settings, updateSettings];
}
