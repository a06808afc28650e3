import { DateTimeRow } from '@/components/ui/DateTimeRow';
import { ListCard } from '@/components/ui/ListCard';
import { SwitchRow } from '@/components/ui/ListRow';
import { parseUtc } from '@/domain/dayjs';
import { useDateFormatter } from '@/hooks/useDateFormatter';
import { useSettings } from '@/hooks/useSettings';

import { PermissionNotice } from './PermissionNotice';
import { useDailyReminderTime } from './useDailyReminderTime';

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
