import {
  bookingSchema,
  instructorProfileSchema,
  routes,
  userSchema,
  type Booking,
  type RouteDefinition,
  type RouteName,
} from '@kerbside/core';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

import { getQueryKey, isQueryOf } from './query-options';

const STATIC_ROUTES: RouteName[] = ['lookUpPostcode', 'searchTowns'];
const BOOKING_INDEPENDENT_ROUTES: RouteName[] = [
  ...STATIC_ROUTES,
  'getMe',
  'getInstructorProfile',
  'listPlaces',
];

async function invalidateAllExcept(queryClient: QueryClient, names: RouteName[]): Promise<void> {
  const predicate = (query: Query): boolean => !isQueryOf(names, query);
  // Invalidation alone reuses a first fetch that is in flight, whose result may predate the change.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

/** Invalidates everything that a change to a booking can affect. */
export function invalidateBookingData(queryClient: QueryClient): Promise<void> {
  return invalidateAllExcept(queryClient, BOOKING_INDEPENDENT_ROUTES);
}

export function invalidateAccountData(queryClient: QueryClient): Promise<void> {
  return invalidateAllExcept(queryClient, STATIC_ROUTES);
}

export function invalidateAfterMutation(queryClient: QueryClient, name: RouteName): void {
  const route: RouteDefinition = routes[name];
  if (route.response === bookingSchema) void invalidateBookingData(queryClient);
  else if (route.access !== 'public') void invalidateAccountData(queryClient);
}

function getRecordKey(route: RouteDefinition, response: unknown): QueryKey | null {
  switch (route.response) {
    case userSchema:
      return getQueryKey('getMe', {});
    case instructorProfileSchema:
      return getQueryKey('getInstructorProfile', {});
    case bookingSchema:
      return getQueryKey('getBooking', { params: { id: (response as Booking).id } });
    default:
      return null;
  }
}

/** Caches the record that a mutation returned, so that the next screen need not wait for it. */
export function cacheMutationResponse(
  queryClient: QueryClient,
  name: RouteName,
  response: unknown,
): void {
  const queryKey = getRecordKey(routes[name], response);
  if (queryKey) queryClient.setQueryData(queryKey, response);
}
