import { createNormalMovement } from '@/domain/entry';
import { createEntryDraft } from '@/domain/entryDraft';
import { getElapsedSec, type TimerSession } from '@/domain/timer';

import type { AppThunk } from '../createAppStore';
import { setTimerSession } from './timerSlice';
import { storeEntryDraft } from '../diary/entryDraftSlice';
import { createNewEntryParams } from '../diary/newEntryParams';

export function loadTimerSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { database }) => {
    const session = await database.runQuery(({ settingsRepo }) => settingsRepo.readTimerSession());
    dispatch(setTimerSession(session));
  };
}

/** Stores `session` and cancels the reminder of the session that it replaces. */
function replaceTimerSession(session: TimerSession | null): AppThunk<Promise<void>> {
  return async (dispatch, getState, { database, notifications }) => {
    const previousNotificationId = getState().timer.session?.notificationId;
    await database.runTransaction(({ settingsRepo }) => settingsRepo.saveTimerSession(session));
    dispatch(setTimerSession(session));
    if (previousNotificationId) {
      await notifications.cancelReminder(previousNotificationId);
    }
  };
}

export function startTimer(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { clock, crypto }) =>
    dispatch(
      replaceTimerSession({
        startedAt: clock.getTimestamp(),
        running: true,
        stoppedAt: null,
        notificationId: crypto.createUuid(),
      }),
    );
}

export function stopTimer({ startedAt }: TimerSession): AppThunk<Promise<void>> {
  return (dispatch, _getState, { clock }) =>
    dispatch(
      replaceTimerSession({
        startedAt,
        running: false,
        stoppedAt: clock.getTimestamp(),
        notificationId: null,
      }),
    );
}

export function clearTimer(): AppThunk<Promise<void>> {
  return replaceTimerSession(null);
}

/** Prefills the entry form. The session stays stored until that form is saved. */
export function storeTimerDraft(session: TimerSession): AppThunk {
  return (dispatch, _getState, services) => {
    const movement = createNormalMovement({
      ...createNewEntryParams(services),
      occurredAt: session.startedAt,
    });
    const durationSec = getElapsedSec(session, services.clock.getEpochMs());
    dispatch(storeEntryDraft(createEntryDraft('timer', { ...movement, durationSec })));
  };
}
