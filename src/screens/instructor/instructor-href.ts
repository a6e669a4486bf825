import type { Href } from 'expo-router';

import { toPrefillParams, type BookingPrefill } from '@/screens/booking/booking-href';

/** The profile passes `prefill` on to Booking. */
export function getInstructorHref(id: string, prefill: BookingPrefill = {}): Href {
  return { pathname: '/learner/instructors/[id]', params: { id, ...toPrefillParams(prefill) } };
}
