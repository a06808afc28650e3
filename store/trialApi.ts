import type { DayKey } from '@/domain/days';
import type { DiaryChange } from '@/domain/diary';
import type { FoodTrial } from '@/domain/trial/foodTrial';
import type { TrialOverview } from '@/domain/trial/trialOverview';
import {
  readCurrentTrial,
  readTrialOverview,
  readTrialOverviews,
  startTrial,
} from '@/usecases/foodTrials';

import { api, defineDiaryMutation, defineDiaryQuery } from './api';

const trialApi = api.injectEndpoints({
  endpoints: (build) => ({
    getTrialOverview: build.query<TrialOverview | null, { id: string; todayKey: DayKey }>(
      defineDiaryQuery(readTrialOverview),
    ),
    getTrialOverviews: build.query<TrialOverview[], DayKey>(defineDiaryQuery(readTrialOverviews)),
    getCurrentTrial: build.query<TrialOverview | null, DayKey>(defineDiaryQuery(readCurrentTrial)),
    startTrial: build.mutation<DiaryChange | null, FoodTrial>(defineDiaryMutation(startTrial)),
  }),
});

export const {
  useGetTrialOverviewQuery,
  useGetTrialOverviewsQuery,
  useGetCurrentTrialQuery,
  useStartTrialMutation,
} = trialApi;
