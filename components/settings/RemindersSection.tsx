import { router } from 'expo-router';

import { useDailyReminderTime } from '@/components/reminders/DailyReminderFields';
import { TimerReminderFields } from '@/components/reminders/TimerReminderFields';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAppSelector } from '@/hooks/useAppStore';
import { useDateFormatter } from '@/hooks/useDevice';
import { useServices } from '@/hooks/useServices';
import { selectSettings } from '@/store/settingsApi';

export function RemindersSection() {
  const { openAppSettings, openExactAlarmSettings } = useServices().systemSettings;
  const { formatTime } = useDateFormatter();
  const { dailyReminderOn } = useAppSelector(selectSettings);
  const isDenied = useAppSelector((state) => state.notification.permission === 'denied');
  const reminderTime = useDailyReminderTime();

  return (
    <Section label="Reminders">
      <ListCard>
        <TimerReminderFields />
        <ListRow
          icon="notifications-outline"
          title="Daily reminder"
          value={dailyReminderOn ? formatTime(reminderTime) : 'Off'}
          onPress={() => router.navigate('/settings/daily-reminder')}
        />
        {isDenied && (
          <ListRow
            icon="notifications-off-outline"
            title="Allow notifications"
            description="Reminders are off until you allow them in your phone’s settings."
            onPress={openAppSettings}
          />
        )}
        {openExactAlarmSettings && (
          <ListRow
            icon="alarm-outline"
            title="On-time reminders"
            description="Allow “Alarms & reminders” for Fennel, or a reminder can come minutes late."
            onPress={openExactAlarmSettings}
          />
        )}
      </ListCard>
    </Section>
  );
}
