import { getOtherRole, type Role } from '../roles.ts';
import { DAY_MS, type Instant } from '../time/instant.ts';
import type { BookingState } from './booking.ts';
import { getLessonEnd } from './deadlines.ts';
import { getEffectiveStatus, isAwaitingResponse } from './holds.ts';

export type LessonTab = 'upcoming' | 'requests' | 'past';

const CLOSED_REQUEST_RETENTION_MS = 7 * DAY_MS;

/**
 * A booking that started longer ago than this is always in Past. The extra day covers a suggestion,
 * which can expire after the time that was first requested.
 */
export const CURRENT_BOOKINGS_LOOKBACK_MS = CLOSED_REQUEST_RETENTION_MS + DAY_MS;
export const PAST_BOOKINGS_PAGE_SIZE = 10;

/** A cancellation by the other party stays prominent until the start, so that it is not missed. */
export function hasCancellationNotice(booking: BookingState, viewer: Role, now: Instant): boolean {
  return (
    booking.status === 'cancelled' &&
    booking.closedBy === getOtherRole(viewer) &&
    now < booking.startAt
  );
}

export function getLessonTab(booking: BookingState, viewer: Role, now: Instant): LessonTab {
  const status = getEffectiveStatus(booking, now);
  if (isAwaitingResponse(status)) return 'requests';
  if (status === 'declined' || status === 'expired') {
    const closedAt = booking.closedAt ?? booking.respondBy;
    return now < closedAt + CLOSED_REQUEST_RETENTION_MS ? 'requests' : 'past';
  }
  if (status === 'accepted' && now < getLessonEnd(booking)) return 'upcoming';
  return hasCancellationNotice(booking, viewer, now) ? 'upcoming' : 'past';
}
