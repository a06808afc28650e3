import { useState } from 'react';

import { TimerReminderFields } from '@/components/reminders/TimerReminderFields';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSettings } from '@/store/settingsApi';

export function TimerReminderRow() {
  const { remindersOn, timerThresholdMin } = useAppSelector(selectSettings);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon="notifications-outline"
          title="Reminder"
          value={remindersOn ? `After ${timerThresholdMin} min` : 'Off'}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListCard>
      {isSheetOpen && (
        <Sheet
          title="Reminder"
          subtitle="A nudge when you’ve sat a while"
          dismissLabel="Done"
          onDismiss={() => setIsSheetOpen(false)}
        >
          <TimerReminderFields />
        </Sheet>
      )}
    </>
  );
}
