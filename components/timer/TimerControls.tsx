import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import type { TimerSession } from '@/domain/timer';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDoubleTapGuard, useWriteAction } from '@/hooks/useExclusiveAction';
import { clearTimer, selectTimerSession, startTimer, stopTimer } from '@/store/timerApi';

import { useTimerPhase } from './useTimer';

export function TimerControls() {
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectTimerSession);
  const phase = useTimerPhase();
  const doubleTapGuard = useDoubleTapGuard();

  const handleStart = useWriteAction(async () => {
    doubleTapGuard.recordFirstTap();
    await dispatch(startTimer());
  });
  const handleStop = useWriteAction(async (runningSession: TimerSession) => {
    // Stop takes the position of Start, so it receives the second tap of a double tap.
    if (!doubleTapGuard.isSecondTap()) {
      await dispatch(stopTimer(runningSession));
    }
  });
  const handleDiscard = useWriteAction(() => dispatch(clearTimer()));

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
      <Button label="Save as log" onPress={() => router.replace('/entry/new?source=timer')} />
    </>
  );
}
