import { getRespondent, MINUTE_MS, toBookingState, type Role } from '@kerbside/core';
import { skipToken, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useApi } from '@/api/api-context';
import { createListOptions, createQueryOptions } from '@/api/query-options';
import { useServerNow } from '@/api/server-clock';

/** The number of bookings that wait for this person's answer. Shares its queries with the tabs. */
export function useWaitingCount(role: Role): number {
  const api = useApi();
  const now = useServerNow(MINUTE_MS);
  const isLearner = role === 'learner';
  const dashboard = useQuery(createQueryOptions(api, 'getDashboard', isLearner ? skipToken : {}));
  const bookings = useInfiniteQuery(
    createListOptions(api, 'listBookings', isLearner ? { query: {} } : skipToken),
  );

  const candidates = (isLearner ? bookings.data?.pages[0]?.items : dashboard.data?.requests) ?? [];
  return candidates.filter((booking) => getRespondent(toBookingState(booking), now) === role)
    .length;
}
