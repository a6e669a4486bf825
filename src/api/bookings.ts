import type { Booking } from '@kerbside/core';
import {
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { findCachedBooking } from './booking-cache';
import { useApiList, useApiQuery } from './use-api-query';

/** The first page holds every booking that is not in Past. */
export function useBookings(): UseInfiniteQueryResult<Booking[]> {
  return useApiList('listBookings', { query: {} });
}

/** Until its own fetch succeeds, `data` comes from a cached list, so it is available offline too. */
export function useBooking(
  id: string,
): Pick<UseQueryResult<Booking>, 'data' | 'error' | 'refetch'> {
  const queryClient = useQueryClient();
  const { data, error, refetch, isFetchedAfterMount } = useApiQuery('getBooking', {
    params: { id },
  });
  const isCurrent = isFetchedAfterMount && !error && data !== undefined;
  return { data: isCurrent ? data : findCachedBooking(queryClient, id), error, refetch };
}
