import { router } from 'expo-router';

/** Does nothing if that booking is already the current screen. */
export function openBooking(bookingId: string): void {
  router.navigate({ pathname: '/bookings/[id]', params: { id: bookingId } });
}
