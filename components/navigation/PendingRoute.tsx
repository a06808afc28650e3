import { router } from 'expo-router';
import { useEffect } from 'react';

import { useTimerPhase } from '@/components/timer/useTimer';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { completeRoute, requestRoute, selectPendingHref } from '@/store/pendingRouteSlice';

const TIMER_HREF = '/timer';

/** Opens the pending route. It is mounted only while the app is unlocked. */
export function PendingRoute() {
  const dispatch = useAppDispatch();
  const href = useAppSelector(selectPendingHref);
  const isTimerAutoStopped = useTimerPhase() === 'autoStopped';

  useEffect(() => {
    if (!isTimerAutoStopped) {
      return;
    }
    dispatch(requestRoute(TIMER_HREF));
    return () => void dispatch(completeRoute(TIMER_HREF));
  }, [dispatch, isTimerAutoStopped]);

  useEffect(() => {
    if (href !== null) {
      dispatch(completeRoute(href));
      router.navigate(href);
    }
  }, [dispatch, href]);

  return null;
}
