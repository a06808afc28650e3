import { miniSerializeError, type SerializedError } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import type { Repos } from '@/database/types';
import type { Services } from '@/services/types';

/** Caches database reads. Each feature injects its endpoints. */
export const api = createApi({
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: ['Diary', 'Settings', 'Timer'],
  endpoints: () => ({}),
});

/** Adapts `operation` to a `queryFn`; a rejection becomes the endpoint's `error`. */
export function createQueryFn<Result, Argument>(
  operation: (argument: Argument, services: Services) => Promise<Result>,
) {
  return async (argument: Argument, { extra }: BaseQueryApi) => {
    try {
      return { data: await operation(argument, extra as Services) };
    } catch (error) {
      return { error: miniSerializeError(error) };
    }
  };
}

/** Like `createQueryFn` for an operation without a result; RTK Query rejects undefined `data`. */
export function createVoidQueryFn<Argument>(
  operation: (argument: Argument, services: Services) => Promise<void>,
) {
  return createQueryFn(async (argument: Argument, services) => {
    await operation(argument, services);
    return null;
  });
}

/** Defines a query that runs `readResult` again after every write to the diary. */
export function defineDiaryQuery<Result, Argument>(
  readResult: (repos: Repos, argument: Argument) => Promise<Result>,
) {
  return {
    queryFn: createQueryFn((argument: Argument, { database }) =>
      database.runQuery((repos) => readResult(repos, argument)),
    ),
    providesTags: ['Diary'] as const,
  };
}

/** Defines a mutation that runs `write` in one transaction. Visible diary queries then read again. */
export function defineDiaryMutation<Result, Argument>(
  write: (repos: Repos, argument: Argument) => Promise<Result>,
) {
  return {
    queryFn: createQueryFn((argument: Argument, { database }) =>
      database.runTransaction((repos) => write(repos, argument)),
    ),
    invalidatesTags: ['Diary'] as const,
  };
}

/** A `selectFromResult` that renders the component only when `data` changes, not on each refetch. */
export function selectDataOnly<Data>({ data }: { data?: Data }) {
  return { data };
}

/** Like `selectDataOnly`, for a screen that shows a placeholder until `data` arrives. */
export function selectDataAndError<Data>({
  data,
  currentData,
  isError,
}: {
  data?: Data;
  currentData?: Data;
  isError: boolean;
}) {
  return { data, currentData, isError };
}
