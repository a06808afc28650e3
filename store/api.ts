import { miniSerializeError, type SerializedError } from '@reduxjs/toolkit';
import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import type { Services } from '@/services/types';

/** Caches database reads. Each feature injects its endpoints. */
export const api = createApi({
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: ['Diary', 'Settings'],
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
