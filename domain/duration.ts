import { SECONDS_PER_MINUTE } from './timestamps';

/** The limit of the toilet timer and of the form's duration stepper. */
export const MAX_DURATION_SEC = 3600;

/** Returns the next whole minute above `durationSec`, in seconds. */
export function incrementDuration(durationSec: number | null): number {
  return (Math.floor((durationSec ?? 0) / SECONDS_PER_MINUTE) + 1) * SECONDS_PER_MINUTE;
}

/** Returns the next whole minute below `durationSec`, in seconds, or null instead of zero. */
export function decrementDuration(durationSec: number): number | null {
  const minutes = Math.ceil(durationSec / SECONDS_PER_MINUTE) - 1;
  return minutes > 0 ? minutes * SECONDS_PER_MINUTE : null;
}

/** Returns "45 s", "6 min" or "4 min 32 s". */
export function formatDuration(durationSec: number): string {
  const minutes = Math.floor(durationSec / SECONDS_PER_MINUTE);
  const seconds = durationSec % SECONDS_PER_MINUTE;
  if (minutes === 0) {
    return `${seconds} s`;
  }
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}
