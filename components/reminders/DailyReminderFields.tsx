import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/ListRow';
import { parseUtc, type LocalDateTime } from '@/domain/timestamps';
import { useAppSelector } from '@/hooks/useAppStore';
import { useDateFormatter, useTodayKey } from '@/hooks/useDevice';
import { useSettings } from '@/hooks/useSettings';
import { selectSettings } from '@/store/settingsApi';

import { PermissionNotice } from './PermissionNotice';

/** Returns today's occurrence of the daily reminder, in the form that pickers and formatters take. */
export function useDailyReminderTime(): LocalDateTime {
  const { dailyReminderTime } = useAppSelector(selectSettings);
  return `${useTodayKey()}T${dailyReminderTime}:00`;
}

export function DailyReminderFields() {
  const [settings, updateSettings] = useSettings();
  const { formatTime } = useDateFormatter();
  const reminderTime = useDailyReminderTime();
  return (
    <>
      <ListCard>
        <SwitchRow
          icon="notifications-outline"
          title="Remind me every day"
          isOn={settings.dailyReminderOn}
          onChange={(dailyReminderOn) => updateSettings({ dailyReminderOn })}
        />
        {settings.dailyReminderOn && (
          <DateTimeRow
            mode="time"
            label="Time"
            value={reminderTime}
            formattedValue={formatTime(reminderTime)}
            onChange={(pickedTime) =>
              updateSettings({ dailyReminderTime: parseUtc(pickedTime).format('HH:mm') })
            }
          />
        )}
      </ListCard>
      {settings.dailyReminderOn && <PermissionNotice />}
    </>
  );
}
