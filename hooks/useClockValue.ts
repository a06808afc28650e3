import { useSyncExternalStore } from 'react';

import { MS_PER_SECOND } from '@/domain/timestamps';

import { subscribeToClockTicks } from './subscribeToClockTicks';
import { useServices } from './useServices';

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
