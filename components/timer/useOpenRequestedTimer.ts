import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { setIsTimerScreenRequested } from '@/store/timer/timerSlice';

import { useTimerPhase } from './useTimer';

/** Opens the timer screen after a tap on its reminder, and to prompt after an automatic stop. */
export function useOpenRequestedTimer(): void {
  const dispatch = useAppDispatch();
  const hasDraft = useAppSelector((state) => state.entryDraft.draft !== null);
  const isRequested = useAppSelector((state) => state.timer.isScreenRequested);
  const isAutoStopped = useTimerPhase() === 'autoStopped';

  useEffect(() => {
    if (isAutoStopped) {
      dispatch(setIsTimerScreenRequested(true));
    }
  }, [dispatch, isAutoStopped]);

  useEffect(() => {
    // The request waits for an open form, because "Save as log" would replace its draft.
    if (isRequested && !hasDraft) {
      dispatch(setIsTimerScreenRequested(false));
      router.navigate('/timer');
    }
  }, [dispatch, isRequested, hasDraft]);
}
