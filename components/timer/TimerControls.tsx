import { router } from 'expo-router';
import { useRef } from 'react';

import { Button } from '@/components/ui/Button';
import type { TimerSession } from '@/domain/timer';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useWriteAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { clearTimer, selectTimerSession, startTimer, stopTimer } from '@/store/timerApi';

import { useTimerPhase } from './useTimer';

const DOUBLE_TAP_TIMEOUT_MS = 400;

export function TimerControls() {
  const dispatch = useAppDispatch();

  const session = useAppSelector(selectTimerSession);
  const phase = useTimerPhase();
  const { clock } = useServices();
  const startTapTimeRef = useRef(0);

  const handleStart = useWriteAction(async () => {
    startTapTimeRef.current = clock.getEpochMs();
    await dispatch(startTimer());
  });
  const handleStop = useWriteAction(async (runningSession: TimerSession) => {
    // Stop takes the position of Start, so it receives the second tap of a double tap.
    if (Math.abs(clock.getEpochMs() - startTapTimeRef.current) > DOUBLE_TAP_TIMEOUT_MS) {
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
