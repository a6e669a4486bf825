import { DAY_MS, SECOND_MS } from '@kerbside/core';
import { onlineManager, QueryClient } from '@tanstack/react-query';

import { RequestFailure } from './api-error';

/** How long unused data stays in memory and on disk. It must fit a timer: under 24 days. */
export const CACHE_LIFETIME_MS = 14 * DAY_MS;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isTransient = error instanceof RequestFailure && error.kind !== 'timeout';
  return isTransient && failureCount === 0 && onlineManager.isOnline();
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // With `networkMode: 'always'`, a call made offline fails visibly instead of being queued.
    defaultOptions: {
      queries: {
        networkMode: 'always',
        staleTime: 30 * SECOND_MS,
        gcTime: CACHE_LIFETIME_MS,
        retry: shouldRetryQuery,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
      },
      // A mutation's variables can hold a password, so none outlives its screen.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
