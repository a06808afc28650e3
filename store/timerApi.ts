import type { TimerSession } from '@/domain/timer';

import { api, createQueryFn, createVoidQueryFn } from './api';
import type { AppThunk, RootState } from './createAppStore';

const timerApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTimerSession: build.query<TimerSession | null, void>({
      queryFn: createQueryFn((_argument, { database }) =>
        database.runQuery(({ settingsRepo }) => settingsRepo.readTimerSession()),
      ),
      providesTags: ['Timer'],
    }),
    saveTimerSession: build.mutation<null, TimerSession | null>({
      queryFn: createVoidQueryFn((session, { database }) =>
        database.runTransaction(({ settingsRepo }) => settingsRepo.saveTimerSession(session)),
      ),
      invalidatesTags: ['Timer'],
    }),
  }),
});

/** Reads the session and leaves the subscription open, which keeps `selectTimerSession` current. */
export function loadTimerSession(): AppThunk<Promise<TimerSession | null>> {
  return (dispatch) =>
    dispatch(
      timerApi.endpoints.getTimerSession.initiate(undefined, { forceRefetch: true }),
    ).unwrap();
}

const selectTimerQuery = timerApi.endpoints.getTimerSession.select();

export function selectTimerSession(state: RootState): TimerSession | null {
  return selectTimerQuery(state).data ?? null;
}

function saveTimerSession(session: TimerSession | null): AppThunk<Promise<void>> {
  return async (dispatch) => {
    await dispatch(
      timerApi.endpoints.saveTimerSession.initiate(session, { track: false }),
    ).unwrap();
  };
}

export function startTimer(): AppThunk<Promise<void>> {
  return (dispatch, _getState, { clock, crypto }) =>
    dispatch(
      saveTimerSession({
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
      saveTimerSession({
        startedAt,
        running: false,
        stoppedAt: clock.getTimestamp(),
        notificationId: null,
      }),
    );
}

export function clearTimer(): AppThunk<Promise<void>> {
  return saveTimerSession(null);
}
