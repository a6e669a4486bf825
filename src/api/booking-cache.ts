import { listDashboardBookings, type Booking, type Dashboard } from '@kerbside/core';
import type { Query, QueryClient } from '@tanstack/react-query';

import {
  flattenPages,
  getListKey,
  getQueryKey,
  sortByFetchTime,
  type ListData,
} from './query-options';

type BookingPages = ListData<'listBookings'>;

function replaceBooking(bookings: Booking[], booking: Booking): Booking[] {
  return bookings.map((item) => (item.id === booking.id ? booking : item));
}

function removeBooking<Item extends Booking>(bookings: Item[], booking: Booking): Item[] {
  return bookings.filter((item) => item.id !== booking.id);
}

function upsertBooking(data: BookingPages, booking: Booking): BookingPages {
  const isListed = data.pages.some((page) => page.items.some(({ id }) => id === booking.id));
  const pages = data.pages.map((page, pageIndex) => ({
    ...page,
    items:
      !isListed && pageIndex === 0 ? [booking, ...page.items] : replaceBooking(page.items, booking),
  }));
  return { ...data, pages };
}

/** Any action answers the booking's card. The refetch that follows adds it to its new section. */
function applyAnswer(dashboard: Dashboard, booking: Booking): Dashboard {
  return {
    ...dashboard,
    requests: removeBooking(dashboard.requests, booking),
    awaitingLearner: removeBooking(dashboard.awaitingLearner, booking),
    toMark: removeBooking(dashboard.toMark, booking),
    today: replaceBooking(dashboard.today, booking),
  };
}

/** Applies a mutation's result to the cached lists, so that they change before their refetch. */
export function cacheBookingInLists(queryClient: QueryClient, booking: Booking): void {
  queryClient.setQueryData(
    getListKey('listBookings', { query: {} }),
    (data) => data && upsertBooking(data, booking),
  );
  queryClient.setQueryData(
    getQueryKey('getDashboard', {}),
    (dashboard) => dashboard && applyAnswer(dashboard, booking),
  );
}

function listQueryBookings({ queryKey, state }: Query): Booking[] {
  switch (queryKey[0]) {
    case 'getBooking':
      return [state.data as Booking];
    case 'listBookings':
      return flattenPages(state.data as BookingPages);
    case 'getDashboard':
      return listDashboardBookings(state.data as Dashboard);
    default:
      return [];
  }
}

/** Returns the most recently fetched copy of the booking that any cached query holds. */
export function findCachedBooking(queryClient: QueryClient, id: string): Booking | undefined {
  const queries = queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => query.state.data !== undefined });
  return sortByFetchTime(queries)
    .flatMap(listQueryBookings)
    .find((booking) => booking.id === id);
}
