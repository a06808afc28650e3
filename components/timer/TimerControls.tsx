import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import type { TimerSession } from '@/domain/settings';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useWriteAction } from '@/hooks/useWriteAction';
import { syncReminders } from '@/store/reminders/syncReminders';
import { selectSettings } from '@/store/settingsApi';
import { selectTimerSession } from '@/store/timer/timerSlice';
import { clearTimer, startTimer, stopTimer, storeTimerDraft } from '@/store/timer/timerThunks';

import { useTimerPhase } from './useTimer';

export function TimerControls() {
  const dispatch = useAppDispatch();
  const { remindersOn } = useAppSelector(selectSettings);
  const session = useAppSelector(selectTimerSession);
  const phase = useTimerPhase();

  const handleStart = useWriteAction(async () => {
    await dispatch(startTimer());
    if (remindersOn) {
      void dispatch(syncReminders({ shouldRequestPermission: true }));
    }
  });
  const handleStop = useWriteAction((runningSession: TimerSession) =>
    dispatch(stopTimer(runningSession)),
  );
  const handleDiscard = useWriteAction(() => dispatch(clearTimer()));

  function handleSaveAsLog(stoppedSession: TimerSession) {
    dispatch(storeTimerDraft(stoppedSession));
    router.replace('/entry/new');
  }

  if (!session) {
    return <Button icon="play" label="Start" onPress={handleStart} />;
  }
  if (phase === 'running' || phase === 'overdue') {
    return <Button icon="stop" label="Stop" onPress={() => handleStop(session)} />;
  }
  // "Save as log" takes the position of Stop, so a double tap on Stop cannot discard the session.
  return (
    <>
      <Button variant="secondary" label="Discard" onPress={handleDiscard} />
      <Button label="Save as log" onPress={() => handleSaveAsLog(session)} />
    </>
  );
}
