import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { MS_PER_SECOND } from '@/domain/timestamps';
import type { ClockService, Unsubscribe } from '@/services/types';

import { useServices } from './useServices';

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

/**
 * Returns a value derived from the current time. While `isTicking`, it is recomputed every second,
 * and the component renders again only if it changed.
 */
export function useClockValue<Value extends string | number | boolean>(
  isTicking: boolean,
  computeValue: (nowMs: number) => Value,
): Value {
  const { clock } = useServices();
  const subscribe = (onTick: () => void) =>
    isTicking ? subscribeToClockTicks(clock, MS_PER_SECOND, onTick) : () => undefined;
  return useSyncExternalStore(subscribe, () => computeValue(clock.getEpochMs()));
}
