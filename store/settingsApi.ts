import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import { api, createQueryFn, createVoidQueryFn } from './api';
import type { AppThunk, RootState } from './createAppStore';

const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getSettings: build.query<Settings, void>({
      queryFn: createQueryFn((_argument, { database }) =>
        database.runQuery(({ settingsRepo }) => settingsRepo.readSettings()),
      ),
      providesTags: ['Settings'],
    }),

    updateSettings: build.mutation<null, Partial<Settings>>({
      queryFn: createVoidQueryFn((changes, { database }) =>
        database.runTransaction(({ settingsRepo }) => settingsRepo.updateSettings(changes)),
      ),
      invalidatesTags: ['Settings'],
    }),
    /** Restarts the count of the backup prompt, after a confirmed backup or a dismissal. */
    resetBackupPrompt: build.mutation<null, { isBackupSaved: boolean }>({
      queryFn: createVoidQueryFn(({ isBackupSaved }, { database, clock }) =>
        database.runTransaction(async ({ indexRepo, settingsRepo }) =>
          settingsRepo.updateSettings({
            backupDayCount: await indexRepo.countDiaryDays(),
            ...(isBackupSaved && { lastBackupAt: clock.getTimestamp() }),
          }),
        ),
      ),
      invalidatesTags: ['Settings'],
    }),
  }),
});

export const { useUpdateSettingsMutation, useResetBackupPromptMutation } = settingsApi;

/** Reads the settings and leaves the subscription open, which keeps `selectSettings` current. */
export function loadSettings(): AppThunk<Promise<Settings>> {
  return (dispatch) =>
    dispatch(
      settingsApi.endpoints.getSettings.initiate(undefined, { forceRefetch: true }),
    ).unwrap();
}

const selectSettingsQuery = settingsApi.endpoints.getSettings.select();

export function selectSettings(state: RootState): Settings {
  return selectSettingsQuery(state).data ?? DEFAULT_SETTINGS;
}

export function selectAreSettingsLoaded(state: RootState): boolean {
  return selectSettingsQuery(state).data !== undefined;
}
