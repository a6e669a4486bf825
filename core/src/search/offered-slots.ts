import type { BookingState } from '../bookings/booking.ts';
import { SUGGESTION_NOTICE_MS } from '../bookings/deadlines.ts';
import { listFreeSlots, type Schedule } from '../slots/free-slots.ts';
import { DAY_MS, type Instant } from '../time/instant.ts';

interface SlotRequest {
  now: Instant;
  durationMin: number;
  days: number;
  /** The booking for which another time is being chosen. Its duration replaces `durationMin`. */
  booking: Pick<BookingState, 'status' | 'startAt' | 'durationMin'> | null;
}

/** Returns the starts that a new request, a suggestion or a move would be allowed to take. */
export function listOfferedSlots(schedule: Schedule, request: SlotRequest): Instant[] {
  const { now, days, booking } = request;
  const starts = listFreeSlots(schedule, {
    now,
    durationMin: booking?.durationMin ?? request.durationMin,
    earliestStart: booking?.status === 'requested' ? now + SUGGESTION_NOTICE_MS : now,
    latestStart: now + days * DAY_MS,
  });
  return starts.filter((start) => start !== booking?.startAt);
}
