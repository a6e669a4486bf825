import {
  durationSchema,
  getNextWeeklyStart,
  idSchema,
  instantInputSchema,
  LESSON_GEARBOXES,
  packageHoursSchema,
  toInstant,
  toIso,
  type Booking,
} from '@kerbside/core';
import type { Href } from 'expo-router';
import { z } from 'zod';

import { getServerNow } from '@/api/server-clock';

export const REQUESTS_HREF = '/learner/lessons?tab=requests';

/** The route params that prefill Booking. They can come from a link, so an invalid one is dropped. */
export const bookingPrefillSchema = z.object({
  startAt: instantInputSchema
    .transform((startAt) => toIso(toInstant(startAt)))
    .optional()
    .catch(undefined),
  durationMin: z.coerce.number().pipe(durationSchema).optional().catch(undefined),
  packageHours: z.coerce.number().pipe(packageHoursSchema).optional().catch(undefined),
  placeId: idSchema.optional().catch(undefined),
  gearbox: z.enum(LESSON_GEARBOXES).optional().catch(undefined),
});

export type BookingPrefill = z.output<typeof bookingPrefillSchema>;

type NullablePrefill = { [Key in keyof BookingPrefill]?: BookingPrefill[Key] | null };

export function toPrefillParams(prefill: NullablePrefill): Record<string, string> {
  return Object.fromEntries(
    Object.entries(prefill).flatMap(([key, value]) => (value ? [[key, String(value)]] : [])),
  );
}

export function getBookingHref(instructorId: string, prefill: NullablePrefill = {}): Href {
  return {
    pathname: '/learner/book/[instructorId]',
    params: { instructorId, ...toPrefillParams(prefill) },
  };
}

/** Opens Booking with the choices of `booking`, at the same time in the next bookable week. */
export function getBookAgainHref(booking: Booking): Href {
  const { instructorId, durationMin, placeId, gearbox } = booking;
  const startAt = toIso(getNextWeeklyStart(booking.startAt, getServerNow()));
  return getBookingHref(instructorId, { startAt, durationMin, placeId, gearbox });
}
