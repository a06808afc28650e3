import type { Repos } from '@/database/types';
import type { DayKey } from '@/domain/days';
import { BACKUP_PROMPT_DAY_COUNT } from '@/domain/transfer/backup/backupPrompt';

import { api, defineDiaryQuery } from '../api';

export function readRecentDayKeys({ entryRepo }: Repos): Promise<DayKey[]> {
  return entryRepo.listDayKeys({ beforeDayKey: null, limit: BACKUP_PROMPT_DAY_COUNT });
}

export const { useGetRecentDayKeysQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getRecentDayKeys: build.query<DayKey[], void>(defineDiaryQuery(readRecentDayKeys)),
  }),
});
