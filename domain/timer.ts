import { splitDuration } from './duration';
import type { TimerThresholdMin } from './settings';
import { getEpochMs, MS_PER_SECOND, SECONDS_PER_MINUTE, type Timestamp } from './timestamps';

const MAX_ELAPSED_SEC = 3600;

export interface TimerSession {
  startedAt: Timestamp;
  running: boolean;
  /** Null exactly while `running` is true. */
  stoppedAt: Timestamp | null;
  /** Assigned at the start, before a reminder is scheduled. Null once the timer is stopped. */
  notificationId: string | null;
}

export type TimerPhase = 'idle' | 'running' | 'overdue' | 'stopped' | 'autoStopped';

/** Derived from `startedAt`, so it is correct after the process was suspended or killed. */
export function getElapsedSec(session: TimerSession | null, nowMs: number): number {
  if (!session) {
    return 0;
  }
  const endMs = session.stoppedAt === null ? nowMs : getEpochMs(session.stoppedAt);
  const elapsedSec = Math.floor((endMs - getEpochMs(session.startedAt)) / MS_PER_SECOND);
  return Math.min(Math.max(elapsedSec, 0), MAX_ELAPSED_SEC);
}

/** `overdue` is a running timer that has reached the reminder threshold. */
export function getTimerPhase(
  session: TimerSession | null,
  thresholdMin: TimerThresholdMin,
  nowMs: number,
): TimerPhase {
  if (!session) {
    return 'idle';
  }
  const elapsedSec = getElapsedSec(session, nowMs);
  if (elapsedSec === MAX_ELAPSED_SEC) {
    return 'autoStopped';
  }
  if (!session.running) {
    return 'stopped';
  }
  return elapsedSec < thresholdMin * SECONDS_PER_MINUTE ? 'running' : 'overdue';
}

/** Returns `mm:ss`. */
export function formatElapsedTime(elapsedSec: number): string {
  const { minutes, seconds } = splitDuration(elapsedSec);
  return [minutes, seconds].map((value) => String(value).padStart(2, '0')).join(':');
}
