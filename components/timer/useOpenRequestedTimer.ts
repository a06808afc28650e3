import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAppSelector, useAppStore } from '@/hooks/useAppStore';
import { setIsTimerScreenRequested } from '@/store/timer/timerSlice';

import { useTimerPhase } from './useTimer';

/** Opens the timer screen after a tap on its reminder, and to prompt after an automatic stop. */
export function useOpenRequestedTimer(): void {
  const store = useAppStore();
  const isRequested = useAppSelector((state) => state.timer.isScreenRequested);
  const isAutoStopped = useTimerPhase() === 'autoStopped';

  useEffect(() => {
    if (isAutoStopped) {
      store.dispatch(setIsTimerScreenRequested(true));
    }
  }, [store, isAutoStopped]);

  useEffect(() => {
    if (!isRequested) {
      return;
    }
    store.dispatch(setIsTimerScreenRequested(false));
    // An open form has priority, because "Save as log" would replace its draft.
    if (!store.getState().entryDraft.draft) {
      router.navigate('/timer');
    }
  }, [store, isRequested]);
}
