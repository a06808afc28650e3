import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { Notice } from '@/components/ui/Notice';
import { formatTimerReminder } from '@/domain/reminders';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectSettings } from '@/store/settingsApi';

import { useTimerPhase } from './useTimer';

export function TimerNotice() {
  const { remindersOn, timerThresholdMin } = useAppSelector(selectSettings);
  const phase = useTimerPhase();

  if (phase === 'autoStopped') {
    return (
      <Notice
        icon="hourglass-outline"
        tone="noPoop"
        title="The timer stopped after 60 minutes"
        message="Left it running? Save it and correct the duration, or discard it."
      />
    );
  }
  if (!remindersOn || phase === 'idle' || phase === 'stopped') {
    return null;
  }
  return (
    <>
      {phase === 'overdue' && (
        <Notice
          icon="notifications-outline"
          tone="abnormal"
          title={formatTimerReminder(timerThresholdMin)}
          message="It’s fine to get up and try again later."
        />
      )}
      <PermissionNotice />
    </>
  );
}
