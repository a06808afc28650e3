import * as v from 'valibot';

import { MS_PER_SECOND } from './timestamps';

const ATTEMPTS_PER_LOCKOUT = 5;
export const LOCKOUT_DURATION_SEC = 30;
const RELOCK_TIMEOUT_MS = 60_000;

/** The salted hash of the lock pattern. */
export interface PatternDigest {
  patternHash: string;
  patternSalt: string;
}

export const lockRecordSchema = v.object({
  patternHash: v.string(),
  patternSalt: v.string(),
  failedAttempts: v.number(),
  /** The end of the lockout in epoch milliseconds. */
  lockedUntil: v.nullable(v.number()),
  /** Version 1.0 stored records without this field. */
  isBiometricUnlockEnabled: v.optional(v.boolean(), false),
});

export type LockRecord = v.InferOutput<typeof lockRecordSchema>;

export type AttemptState = Pick<LockRecord, 'failedAttempts' | 'lockedUntil'>;

export const NO_ATTEMPTS: AttemptState = { failedAttempts: 0, lockedUntil: null };

export function createLockRecord({ patternHash, patternSalt }: PatternDigest): LockRecord {
  return { patternHash, patternSalt, ...NO_ATTEMPTS, isBiometricUnlockEnabled: false };
}

export function startLockout({ failedAttempts }: AttemptState, nowMs: number): AttemptState {
  return { failedAttempts, lockedUntil: nowMs + LOCKOUT_DURATION_SEC * MS_PER_SECOND };
}

export function addFailedAttempt({ failedAttempts }: AttemptState, nowMs: number): AttemptState {
  const attempts = { failedAttempts: failedAttempts + 1, lockedUntil: null };
  return attempts.failedAttempts % ATTEMPTS_PER_LOCKOUT === 0
    ? startLockout(attempts, nowMs)
    : attempts;
}

/** The result exceeds `LOCKOUT_DURATION_SEC` only if the clock was set back. */
export function getRemainingLockoutSec(lockedUntil: number | null, nowMs: number): number {
  return lockedUntil === null ? 0 : Math.max(0, Math.ceil((lockedUntil - nowMs) / MS_PER_SECOND));
}

/** A clock that went backwards hides the time away, so it also locks the app. */
export function shouldRelock(backgroundedAtMs: number, nowMs: number): boolean {
  const elapsedMs = nowMs - backgroundedAtMs;
  return elapsedMs < 0 || elapsedMs >= RELOCK_TIMEOUT_MS;
}
