import { AppState } from 'react-native';

import type { ClockService, Unsubscribe } from '@/services/types';

/**
 * Calls `onTick` whenever the clock passes a multiple of `intervalMs`. Timers stop in the
 * background, so it is also called when the app state changes.
 */
export function subscribeToClockTicks(
  clock: ClockService,
  intervalMs: number,
  onTick: () => void,
): Unsubscribe {
  let timeoutId: ReturnType<typeof setTimeout>;

  function scheduleTick() {
    const delayMs = intervalMs - (clock.getEpochMs() % intervalMs);
    timeoutId = setTimeout(() => {
      scheduleTick();
      onTick();
    }, delayMs);
  }

  scheduleTick();
  const subscription = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timeoutId);
    subscription.remove();
  };
}
