import { z } from 'zod';
import type { BookingNotificationKind } from './kinds.ts';

export const EVENTS_PATH = '/events';

/** The WebSocket close code for a missing, invalid or revoked token. */
export const UNAUTHENTICATED_CLOSE_CODE = 4401;

/** `account.updated` covers everything but bookings: verification, packages, blocks, progress. */
export const EVENT_NAMES = [
  'request.created',
  'booking.updated',
  'suggestion.created',
  'account.updated',
] as const;
export type EventName = (typeof EVENT_NAMES)[number];

/** An event without `title` and `body` only makes the app refetch. */
export const eventDataSchema = z.object({
  id: z.string(),
  bookingId: z.string().optional(),
  title: z.string().optional(),
  body: z.string().optional(),
});
export type EventData = z.infer<typeof eventDataSchema>;

export const serverFrameSchema = z.discriminatedUnion('event', [
  z.object({ event: z.enum(EVENT_NAMES), data: eventDataSchema }),
  // `refetch` follows a gap in the server's database connection, during which events were lost.
  z.object({ event: z.enum(['ready', 'refetch', 'heartbeat']), data: z.object({}).optional() }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;

export const clientFrameSchema = z.object({
  event: z.literal('authenticate'),
  data: z.object({ token: z.string().max(200) }),
});
export type ClientFrame = z.infer<typeof clientFrameSchema>;

export function getBookingEventName(kind: BookingNotificationKind): EventName {
  if (kind === 'requested') return 'request.created';
  return kind === 'suggested' ? 'suggestion.created' : 'booking.updated';
}
