import { getElapsedSec, getTimerPhase, type TimerPhase } from '@/domain/timer';
import { useAppSelector } from '@/hooks/useAppStore';
import { useClockValue } from '@/hooks/useClockValue';
import { selectSettings } from '@/store/settingsApi';
import { selectTimerSession } from '@/store/timerApi';

/** Renders the component every second while the timer runs. */
export function useElapsedSec(): number {
  const session = useAppSelector(selectTimerSession);
  return useClockValue(session?.running ?? false, (nowMs) => getElapsedSec(session, nowMs));
}

/** Renders the component only when the phase changes. */
export function useTimerPhase(): TimerPhase {
  const session = useAppSelector(selectTimerSession);
  const thresholdMin = useAppSelector((state) => selectSettings(state).timerThresholdMin);
  return useClockValue(session?.running ?? false, (nowMs) =>
    getTimerPhase(session, thresholdMin, nowMs),
  );
}
