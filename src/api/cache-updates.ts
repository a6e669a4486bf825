import {
  bookingSchema,
  instructorProfileSchema,
  routes,
  userSchema,
  type Booking,
  type InstructorProfile,
  type RouteDefinition,
  type RouteName,
  type User,
} from '@kerbside/core';
import type { Query, QueryClient } from '@tanstack/react-query';

import { cacheBookingInLists } from './booking-cache';
import { getQueryKey, isQueryOf } from './query-options';

const STATIC_ROUTES: RouteName[] = ['lookUpPostcode', 'searchTowns'];
const BOOKING_INDEPENDENT_ROUTES: RouteName[] = [
  ...STATIC_ROUTES,
  'getMe',
  'getInstructorProfile',
  'listPlaces',
];

async function invalidateAllExcept(queryClient: QueryClient, names: RouteName[]): Promise<void> {
  const isAffected = (query: Query): boolean => !isQueryOf(names, query);
  // Invalidation alone reuses a first fetch that is in flight, whose result may predate the change.
  await queryClient.cancelQueries({ predicate: isAffected });
  await queryClient.invalidateQueries({ predicate: isAffected });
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

/** Caches the record that a mutation returned, so that no screen need wait for its refetch. */
export function cacheMutationResponse(
  queryClient: QueryClient,
  name: RouteName,
  response: unknown,
): void {
  const route: RouteDefinition = routes[name];
  if (route.response === userSchema) {
    queryClient.setQueryData(getQueryKey('getMe', {}), response as User);
  } else if (route.response === instructorProfileSchema) {
    queryClient.setQueryData(
      getQueryKey('getInstructorProfile', {}),
      response as InstructorProfile,
    );
  } else if (route.response === bookingSchema) {
    const booking = response as Booking;
    queryClient.setQueryData(getQueryKey('getBooking', { params: { id: booking.id } }), booking);
    cacheBookingInLists(queryClient, booking);
  }
}
