import { getOtherRole, type Role } from '../roles.ts';
import { getLessonRange } from '../slots/free-slots.ts';
import type { Instant, TimeRange } from '../time/instant.ts';
import type { BookingState, BookingStatus } from './booking.ts';

export type HoldFields = Omit<BookingState, 'moveRequestedBy' | 'closedAt' | 'closedBy'>;

/** A lesson time that a booking reserves, without the buffer. */
interface Hold extends TimeRange {
  /** When the hold ends without a response; null for a confirmed time. */
  expiresAt: Instant | null;
}

export function isAwaitingResponse(status: BookingStatus): boolean {
  return status === 'requested' || status === 'suggested';
}

/** Returns the suggested start if there is one, otherwise the requested or confirmed start. */
export function getHeldStart<Time>(booking: {
  startAt: Time;
  suggestedStartAt: Time | null;
}): Time {
  return booking.suggestedStartAt ?? booking.startAt;
}

/** Returns the start that accepting the request, suggestion or move would confirm. */
export function getProposedStart<Time>(booking: {
  startAt: Time;
  suggestedStartAt: Time | null;
  moveStartAt: Time | null;
}): Time {
  return booking.moveStartAt ?? getHeldStart(booking);
}

/** Returns the deadline of the move if there is one, otherwise of the request or suggestion. */
export function getResponseDeadline<Time>(booking: {
  respondBy: Time;
  moveRespondBy: Time | null;
}): Time {
  return booking.moveRespondBy ?? booking.respondBy;
}

/** Returns the stored holds, including those whose deadline has passed. */
export function listHolds(booking: HoldFields): Hold[] {
  const createHold = (startAt: Instant, expiresAt: Instant | null): Hold => ({
    start: startAt,
    end: getLessonRange(startAt, booking.durationMin).end,
    expiresAt,
  });
  if (isAwaitingResponse(booking.status)) {
    return [createHold(getHeldStart(booking), booking.respondBy)];
  }
  if (booking.status !== 'accepted') return [];
  const confirmedHold = createHold(booking.startAt, null);
  if (booking.moveStartAt === null) return [confirmedHold];
  return [confirmedHold, createHold(booking.moveStartAt, booking.moveRespondBy)];
}

/** Returns the holds in force at `now`. A passed deadline applies before the expiry job runs. */
export function listActiveHolds(booking: HoldFields, now: Instant): Hold[] {
  return listHolds(booking).filter(({ expiresAt }) => expiresAt === null || now < expiresAt);
}

/** Live means requested or suggested within the deadline, or accepted and not yet ended. */
export function isBookingLive(booking: HoldFields, now: Instant): boolean {
  return listActiveHolds(booking, now).some(({ end }) => now < end);
}

/** Returns the status with a passed response deadline applied. */
export function getEffectiveStatus(booking: HoldFields, now: Instant): BookingStatus {
  return isAwaitingResponse(booking.status) && now >= booking.respondBy
    ? 'expired'
    : booking.status;
}

export function hasOpenMove(booking: HoldFields, now: Instant): boolean {
  return booking.moveRespondBy !== null && now < booking.moveRespondBy;
}

/** True for a lesson that was accepted and not cancelled, whether or not it has taken place. */
export function isLessonScheduled(status: BookingStatus): boolean {
  return status === 'accepted' || status === 'completed' || status === 'no_show';
}

/** Returns who must respond to the open request, suggestion or move, or null if none is open. */
export function getRespondent(booking: BookingState, now: Instant): Role | null {
  if (booking.moveRequestedBy && hasOpenMove(booking, now))
    return getOtherRole(booking.moveRequestedBy);
  const status = getEffectiveStatus(booking, now);
  if (status === 'requested') return 'instructor';
  return status === 'suggested' ? 'learner' : null;
}
