import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import { api, createQueryFn, createVoidQueryFn } from './api';
import type { RootState } from './createAppStore';

export const settingsApi = api.injectEndpoints({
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
  }),
});

export const { useUpdateSettingsMutation } = settingsApi;

const selectSettingsQuery = settingsApi.endpoints.getSettings.select();

/** `startApp` holds the subscription that keeps this query loaded. */
export function selectSettings(state: RootState): Settings {
  return selectSettingsQuery(state).data ?? DEFAULT_SETTINGS;
}
